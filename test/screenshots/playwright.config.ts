import { defineConfig } from '@playwright/test';

import appConfig from '../e2e/playwright.config';

export default defineConfig(appConfig, { outputDir: '../../test-results/screenshots', use: { deviceScaleFactor: 2 } });
