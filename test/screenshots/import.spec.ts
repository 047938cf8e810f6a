import { rmSync, writeFileSync } from 'node:fs';

import { openApp, openChat, shareFiles, test, writeSample } from '../e2e/support/fixtures';
import { saveScreenshot } from './save-screenshot';

test('choice', async ({ page }) => {
  await openApp(page, '/import');
  await saveScreenshot(page, 'import');
});

test('progress', async ({ page }) => {
  await openApp(page);
  await page.route('**/call/computeSha256', () => undefined);
  await shareFiles(page, await writeSample({ messageCount: 2000 }));
  await page.getByText('Reading the messages').waitFor();
  await saveScreenshot(page, 'import-progress');
});

test('error', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('shopping list.txt');
  writeFileSync(filePath, 'Milk\nBread\n');
  await openApp(page);
  await shareFiles(page, filePath);
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'import-error');
});

test('reopening', async ({ page }) => {
  await openChat(page, await writeSample({ messageCount: 60 }));
  await page.route('**/call/readRange', () => undefined);
  await openApp(page, page.url());
  await saveScreenshot(page, 'chat-opening');
});

test('cleared chat', async ({ page, storage }) => {
  await openChat(page, await writeSample({ messageCount: 60 }));
  rmSync(`${storage.directory}/cache`, { recursive: true });
  await openApp(page, page.url());
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'chat-cleared');
});
