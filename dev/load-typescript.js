// Lets `require` load TypeScript, for the scripts, the benchmarks and the Metro middleware. It needs no WebAssembly, so
// --jitless works. esbuild starts only for a file that is not cached, because start-up dominates a short run.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const CACHE_DIRECTORY = path.join(__dirname, '../node_modules/.cache/load-typescript');

// `import()` becomes `require`, so that a lazily loaded module also passes through this loader.
const TRANSFORM_OPTIONS = { loader: 'ts', format: 'cjs', target: 'node20', supported: { 'dynamic-import': false } };
const CACHE_KEY_PREFIX = JSON.stringify([TRANSFORM_OPTIONS, require('esbuild/package.json').version]);

/** The rename keeps a concurrent process from reading a partial file. */
function writeCacheFile(cachePath, code) {
  const partialPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(partialPath, code);
  renameSync(partialPath, cachePath);
}

function compileFile(filePath) {
  const source = readFileSync(filePath, 'utf8');
  const cacheKey = createHash('sha1').update(CACHE_KEY_PREFIX).update(source).digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) return readFileSync(cachePath, 'utf8');

  const { code } = require('esbuild').transformSync(source, { ...TRANSFORM_OPTIONS, sourcefile: filePath });
  writeCacheFile(cachePath, code);
  return code;
}

require.extensions['.ts'] = (module, filePath) => module._compile(compileFile(filePath), filePath);
