import { test, type Page } from '@playwright/test';

import { getButton } from './controls';
import { openChat } from './fixtures';

const EXPORT_TIMEOUT_MS = 120_000;

export async function openExportOptions(page: Page, exportPath: string): Promise<void> {
  await openChat(page, exportPath);
  await getButton(page, 'Export').click();
  await page.waitForURL('**/export');
}

/** In the open Dates sheet, chooses a day of the month that the calendar shows. */
export async function chooseDate(page: Page, field: 'From' | 'To', longDate: string): Promise<void> {
  await page.getByRole('tab', { name: field }).click();
  await page.getByRole('button', { name: new RegExp(`\\b${longDate}`) }).click();
}

/** Exports with the options on screen, shares the file from the Viewer, and returns the path of the shared copy. */
export async function exportAndShare(page: Page): Promise<string> {
  await getButton(page, 'Export').click();
  await page.waitForURL('**/viewer/*', { timeout: EXPORT_TIMEOUT_MS });
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}
