import type { Page } from '@playwright/test';

import { closeSheet, getButton } from '../e2e/support/controls';
import { chooseDate, openExportOptions } from '../e2e/support/export-steps';
import { shareFiles, test, writeSample } from '../e2e/support/fixtures';
import { writeLargePageExport } from '../support/large-page-export';
import { saveScreenshot } from './save-screenshot';

async function showMessagesSection(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Record details' }).scrollIntoViewIfNeeded();
}

test.beforeEach(async ({ page }) => openExportOptions(page, await writeSample({ messageCount: 60 })));

test('formats', async ({ page }) => {
  await page.getByRole('radio', { name: 'Two columns' }).click();
  await saveScreenshot(page, 'export-pdf');
  await page.getByRole('radio', { name: 'Web page' }).click();
  await saveScreenshot(page, 'export-web');
});

test('people', async ({ page }) => {
  await getButton(page, /^People/).click();
  await page.getByRole('checkbox', { name: 'Amira' }).click();
  await saveScreenshot(page, 'export-people');
});

test('dates', async ({ page }) => {
  await getButton(page, /^Dates/).click();
  await saveScreenshot(page, 'export-dates');
  await chooseDate(page, 'From', '16 March 2024');
  await chooseDate(page, 'To', '15 March 2024');
  await saveScreenshot(page, 'export-dates-reversed');
  await closeSheet(page);
  await showMessagesSection(page);
  await saveScreenshot(page, 'export-error');
});

test('numbers', async ({ page }) => {
  await page.getByRole('switch', { name: 'Hide phone numbers' }).click();
  await page.getByRole('switch', { name: 'Record details' }).click();
  await saveScreenshot(page, 'export-record');
  await getButton(page, /^Review numbers/).click();
  await page.getByRole('switch', { name: 'Leave 4471902356 visible' }).click();
  await saveScreenshot(page, 'export-numbers');
});

test('low storage', async ({ page }) => {
  await page.route('**/call/getFreeBytes', (route) => route.fulfill({ body: '1000' }));
  await page.getByText('Not enough storage').waitFor();
  await saveScreenshot(page, 'export-low-storage');
});

test('progress', async ({ page }) => {
  await page.route('**/call/printToFile', () => undefined);
  await Promise.all([page.waitForRequest('**/call/printToFile'), getButton(page, 'Export').click()]);
  await saveScreenshot(page, 'progress');
  await page.locator('#back').dispatchEvent('click');
  await page.getByText('Stop this export?').waitFor();
  await saveScreenshot(page, 'progress-stop');
});

test('failure', async ({ page }) => {
  await page.route('**/call/printToFile', (route) => route.fulfill({ status: 500 }));
  await getButton(page, 'Export').click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await saveScreenshot(page, 'progress-failed');
});

test('a large web page without numbers, on a small phone', async ({ page }, testInfo) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, 'export-small');
  await shareFiles(page, writeLargePageExport(testInfo.outputPath('large')));
  await page.getByText('200 messages').filter({ visible: true }).waitFor();
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'Web page' }).click();
  await saveScreenshot(page, 'export-small-large-page');
  await page.getByRole('switch', { name: 'Hide phone numbers' }).click();
  await getButton(page, /^Review numbers/).click();
  await saveScreenshot(page, 'export-small-no-numbers');
  await closeSheet(page);
  await getButton(page, /^Dates/).click();
  await saveScreenshot(page, 'export-small-dates');
});
