import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../../dev/node/chromium';

/** Tests of the exported files. They need Chromium but not the app. */
export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../../test-results/output',
  timeout: 180_000,
  workers: 2,
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromiumPath() } },
});
