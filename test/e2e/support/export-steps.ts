import { test, type Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';

import type { SampleOptions } from '../../../dev/samples/model';
import { writeSampleExport } from '../../../dev/samples/write-sample-export';
import { openChat } from './fixtures';

const EXPORT_TIMEOUT_MS = 120_000;

/** Writes a sample export into the test's output directory and returns its path. */
export function writeSample(options: Partial<SampleOptions>): Promise<string> {
  const directory = test.info().outputPath('sample');
  mkdirSync(directory, { recursive: true });
  return writeSampleExport(options, directory);
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openExportOptions(page: Page, exportPath: string): Promise<void> {
  await openChat(page, exportPath);
  await tapButton(page, 'Export');
  await page.waitForURL('**/export');
}

export async function closeSheet(page: Page): Promise<void> {
  await tapButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** In the open Dates sheet, chooses a day of the month that the calendar shows. */
export async function chooseDate(page: Page, field: 'From' | 'To', longDate: string): Promise<void> {
  await page.getByRole('tab', { name: field }).click();
  await page.getByRole('button', { name: new RegExp(`\\b${longDate}`) }).click();
}

/** Exports with the options on screen, shares the file from the Viewer, and returns the path of the shared copy. */
export async function exportAndShare(page: Page): Promise<string> {
  await tapButton(page, 'Export');
  await page.waitForURL('**/viewer/*', { timeout: EXPORT_TIMEOUT_MS });
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}
