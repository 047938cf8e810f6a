import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

import { closeSheet, getButton } from '../e2e/support/controls';
import { openChat, test } from '../e2e/support/fixtures';
import {
  chooseOwner,
  dragScrollThumb,
  getRow,
  openSampleChat,
  scrollMessages,
  scrollUntilVisible,
  searchChat,
} from '../e2e/support/preview';
import { writeEdgeCaseExport } from '../support/edge-case-export';
import { saveScreenshot } from './save-screenshot';

const PAGE_HEIGHT_PX = 640;
const RECEIPT_SVG = '<svg width="600" height="400"><text x="40" y="220" font-size="72">Total 42.00</text></svg>';
const RECEIPT_LINES = [
  '15/03/2024, 14:05 - Ana: Receipt.png (file attached)',
  '15/03/2024, 14:06 - Ben: أضاف +44 7700 900123',
];

async function savePages(page: Page, name: string, pageCount: number): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await saveScreenshot(page, `${name}-${pageNumber}`);
    await scrollMessages(page, PAGE_HEIGHT_PX);
  }
}

test('every message kind', async ({ page }) => {
  await openSampleChat(page, { messageCount: 60 });
  await saveScreenshot(page, 'preview-owner-prompt');
  await getButton(page, /Which one is you/).click();
  await saveScreenshot(page, 'preview-owner-sheet');
  await page.getByRole('radio', { name: 'Theo' }).click();
  await getButton(page, 'Play voice note').first().click();
  await savePages(page, 'preview-messages', 6);
});

test('search, date and details', async ({ page }) => {
  await openSampleChat(page, { platform: 'web', messageCount: 2000 });
  await saveScreenshot(page, 'preview-replies');
  await scrollUntilVisible(page, page.getByText('Forwarded'));
  await saveScreenshot(page, 'preview-forwarded');
  await getButton(page, 'Search').click();
  await saveScreenshot(page, 'preview-search-empty');
  await searchChat(page, 'xylophone');
  await saveScreenshot(page, 'preview-search-no-matches');
  await searchChat(page, 'the');
  await getButton(page, 'Next match').click();
  await saveScreenshot(page, 'preview-search');
  await getButton(page, 'Show all matches').click();
  await saveScreenshot(page, 'preview-search-results');
  await closeSheet(page);
  await getButton(page, 'Close search').click();

  await getButton(page, 'Jump to date').click();
  await saveScreenshot(page, 'preview-calendar');
  await getButton(page, /choose month and year/).click();
  await saveScreenshot(page, 'preview-calendar-months');
  await closeSheet(page);

  await getButton(page, /chat details/).click();
  await saveScreenshot(page, 'preview-details');
  await getButton(page, 'Rename Marta').click();
  await saveScreenshot(page, 'preview-rename');
});

test('a GIF with its file', async ({ page }) => {
  await openSampleChat(page, { platform: 'ios', messageCount: 36 });
  await scrollUntilVisible(page, getButton(page, /GIF ·/));
  await saveScreenshot(page, 'preview-gif');
});

test('a transparent photo sent as a document', async ({ page }, testInfo) => {
  const [photoPath, transcriptPath] = [testInfo.outputPath('Receipt.png'), testInfo.outputPath('Ana.txt')];
  await sharp(Buffer.from(RECEIPT_SVG)).toFile(photoPath);
  writeFileSync(transcriptPath, RECEIPT_LINES.join('\n'));
  await openChat(page, [photoPath, transcriptPath]);
  await saveScreenshot(page, 'preview-document-photo');
  await getButton(page, 'Photo from Ana').click();
  await saveScreenshot(page, 'gallery-transparent');
});

test('the scroll thumb', async ({ page }) => {
  await openSampleChat(page, { media: 'none', container: 'txt', messageCount: 40_000 });
  await chooseOwner(page, 'Theo');
  await dragScrollThumb(page, 400);
  await saveScreenshot(page, 'preview-thumb-dragged');
  await page.mouse.up();
  await page.getByTestId('scroll-thumb').waitFor({ state: 'detached' });
  await saveScreenshot(page, 'preview-thumb-idle');
});

for (const language of ['ar', 'mixed'] as const) {
  test(`language ${language}`, async ({ page }) => {
    await openSampleChat(page, { language, messageCount: 36 });
    await savePages(page, `preview-language-${language}`, 2);
  });
}

test('long names, long texts and damaged media at 320 px', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openChat(page, await writeEdgeCaseExport(test.info().outputPath()));
  await chooseOwner(page, 'Sam');
  await saveScreenshot(page, 'preview-narrow-text');
  await scrollUntilVisible(page, getRow(page, 10));
  await saveScreenshot(page, 'preview-narrow-tiles');
  await scrollUntilVisible(page, getRow(page, 12));
  await getRow(page, 12).getByRole('button').click();
  await scrollUntilVisible(page, getRow(page, 14));
  await saveScreenshot(page, 'preview-narrow-damaged');
  await searchChat(page, 'plumber');
  await page.getByTestId('active-match').waitFor();
  await saveScreenshot(page, 'preview-narrow-long-message');
  await getButton(page, 'Close search').click();
  await getButton(page, 'Jump to date').click();
  await saveScreenshot(page, 'preview-narrow-calendar');
  await closeSheet(page);
  await getButton(page, /chat details/).click();
  await saveScreenshot(page, 'preview-narrow-details');
});
