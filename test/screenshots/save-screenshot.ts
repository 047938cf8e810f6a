import type { Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Longer than the sheet and dialog animations. */
const ANIMATION_DURATION_MS = 600;

/** Writes `screenshots/<name>-light.png` and `-dark.png`. The app's theme setting must be System. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) });
  }
}
