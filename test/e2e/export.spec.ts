import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { readPdf } from '../support/read-pdf';
import { closeSheet, getButton } from './support/controls';
import { chooseDate, exportAndShare, openExportOptions } from './support/export-steps';
import { expect, openApp, shareFiles, test, writeSample } from './support/fixtures';

const CLAIM_LINES = [
  '14/03/2024, 09:00 - Ana Reyes: Before the period',
  '15/03/2024, 10:00 - Ana Reyes: The claim number is 4471902356',
  '15/03/2024, 10:05 - Cyrus Vance: An aside from someone else',
  '15/03/2024, 10:06 - Cyrus Vance: And another aside',
  '16/03/2024, 11:00 - +44 7700 900123: Call me on 020 7946 0958 about 447 190 2356',
  '16/03/2024, 11:30 - Ana Reyes: Will do',
  '17/03/2024, 08:00 - Ana Reyes: After the period',
  '17/03/2024, 08:01 - Ana Reyes: Also after the period',
  '17/03/2024, 08:02 - Ana Reyes: Still after the period',
];

function writeClaimChat(): string {
  const filePath = test.info().outputPath('WhatsApp Chat with Water damage.txt');
  writeFileSync(filePath, CLAIM_LINES.join('\n'));
  return filePath;
}

test('a picked Android zip becomes a PDF that is still in the Library after a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Import chat').click();
  await getButton(page, /^Choose a file/).click();
  await getButton(page, /^Lisbon trip/).click();
  await getButton(page, 'Export').click();
  await page.waitForURL('**/export');

  const pdf = await readPdf(await exportAndShare(page));
  await openApp(page);

  expect(pdf.text).toContain('Sunset from the castle');
  await expect(page.getByRole('button', { name: /Lisbon trip.*PDF/ })).toBeVisible();
});

test('a shared iPhone zip becomes a web page with its messages and photos', async ({ page }) => {
  await openExportOptions(page, await writeSample({ platform: 'ios', messageCount: 40 }));
  await page.getByRole('radio', { name: 'Web page' }).click();

  const html = readFileSync(await exportAndShare(page), 'utf8');

  expect(html).toContain('Sunset from the castle');
  expect(html).toContain('data:image/jpeg;base64,');
});

test('a file that is no export shows its error and leaves nothing behind', async ({ page, storage }) => {
  const filePath = test.info().outputPath('notes.txt');
  writeFileSync(filePath, 'Milk\nBread\n');
  await openApp(page);

  await shareFiles(page, filePath);

  await expect(page.getByRole('alert')).toContainText('Not a chat export');
  expect(storage.listPaths()).toEqual([]);
});

test('acceptance check 10: a start date after the end date disables Export', async ({ page }) => {
  await openExportOptions(page, writeClaimChat());
  await getButton(page, /^Dates/).click();

  await chooseDate(page, 'From', '17 March 2024');
  await chooseDate(page, 'To', '15 March 2024');
  await closeSheet(page);

  await expect(page.getByRole('alert')).toContainText('The start date must be on or before the end date.');
  await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeDisabled();
});

test('a group export without people is disabled', async ({ page }) => {
  await openExportOptions(page, writeClaimChat());
  await getButton(page, /^People/).click();

  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await closeSheet(page);

  await expect(page.getByRole('alert')).toContainText('Choose at least one person.');
  await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeDisabled();
});

test('a record holds its message numbers, gaps, hash and one exempt number', async ({ page }) => {
  const transcriptPath = writeClaimChat();
  await openExportOptions(page, transcriptPath);
  await page.getByRole('radio', { name: 'Table' }).click();
  await getButton(page, /^People/).click();
  await page.getByRole('checkbox', { name: 'Cyrus Vance' }).click();
  await closeSheet(page);
  await getButton(page, /^Dates/).click();
  await chooseDate(page, 'From', '15 March 2024');
  await chooseDate(page, 'To', '16 March 2024');
  await closeSheet(page);
  await page.getByRole('switch', { name: 'Record details' }).click();
  await page.getByRole('switch', { name: 'Hide phone numbers' }).click();
  await getButton(page, /^Review numbers/).click();
  await page.getByRole('switch', { name: 'Leave 4471902356 visible. 2 times' }).click();
  await closeSheet(page);

  const { text } = await readPdf(await exportAndShare(page));

  const sha256 = createHash('sha256').update(readFileSync(transcriptPath)).digest('hex');
  const listCaptures = (pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);
  expect(listCaptures(/^(\d+)\s\d\d March 2024,?\s\d\d:\d\d/gm)).toEqual(['2', '5', '6']);
  expect(listCaptures(/(\d+) messages? left out/g)).toEqual(['1', '2', '3']);
  expect(text).toContain(sha256);
  expect(text.replace(sha256, '').match(/\d{3}( ?\d){4,}/g)).toEqual(['4471902356', '447 190 2356']);
  expect(text).not.toMatch(/Cyrus|aside|the period/);
});
