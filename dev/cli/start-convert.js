// Runs convert.ts from one bundle, because loading its 150 modules one by one takes a fifth of a 40,000-message export.
const { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** `dev/dist` is as deep as `dev/node`, so the relative paths that the Node services resolve stay valid. */
const BUNDLE_PATH = path.join(PROJECT_DIRECTORY, 'dev/dist/convert.js');
const SOURCES_PATH = `${BUNDLE_PATH}.sources.json`;

/** These load on first use, so a run that does not need them does not compile them. */
const LAZY_PACKAGES = ['@cantoo/pdf-lib', 'mediabunny', 'sharp', 'yauzl', 'zod'];

function getModifiedAtMs(sourcePath) {
  return statSync(path.resolve(PROJECT_DIRECTORY, sourcePath), { throwIfNoEntry: false })?.mtimeMs;
}

function isBundleCurrent() {
  if (!existsSync(BUNDLE_PATH) || !existsSync(SOURCES_PATH)) return false;
  const sources = JSON.parse(readFileSync(SOURCES_PATH, 'utf8'));
  return sources.every(({ sourcePath, modifiedAtMs }) => getModifiedAtMs(sourcePath) === modifiedAtMs);
}

/** The rename keeps a concurrent process from reading a partial file. */
function replaceFile(filePath, content) {
  const partialPath = `${filePath}.${process.pid}`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(partialPath, content);
  renameSync(partialPath, filePath);
}

function buildBundle() {
  const { outputFiles, metafile } = require('esbuild').buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['dev/cli/convert.ts'],
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: LAZY_PACKAGES,
    supported: { 'dynamic-import': false },
    metafile: true,
    write: false,
  });
  const sourcePaths = [...Object.keys(metafile.inputs), path.relative(PROJECT_DIRECTORY, __filename)];
  const sources = sourcePaths.map((sourcePath) => ({ sourcePath, modifiedAtMs: getModifiedAtMs(sourcePath) }));
  replaceFile(BUNDLE_PATH, outputFiles[0].contents);
  replaceFile(SOURCES_PATH, JSON.stringify(sources));
}

if (!isBundleCurrent()) buildBundle();
require(BUNDLE_PATH);
