import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCommand } from '../dev/node/expo-cli';

const PLATFORMS = ['android', 'ios'];

/** Metro lists a source by its path from the project root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand(['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);
}

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`bundleDirectory "${bundleDirectory}" holds no Hermes bytecode`);
  return JSON.parse(readFileSync(path.join(bundleDirectory, `${bundleName}.map`), 'utf8')).sources;
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list "${ENTRY_SOURCE}", so its path format has changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: Hermes bytecode from ${sources.length} sources, none in dev/ or test/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chatfolio-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkSources(platform, readBundleSources(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
