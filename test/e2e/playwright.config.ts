import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../../dev/node/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8137);

/** Tests of the app in the browser preview that `npm run dev` starts. */
export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../../test-results/e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: '../..',
    port,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 240_000,
    env: { CI: '1', BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
