import { expect } from '@playwright/test';
import sharp from 'sharp';

import type { Chat } from '../../src/core/chat/model';
import { MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT, PAPERS, PDF_LAYOUTS } from '../../src/core/exporter/export-options';
import { MAX_IMAGE_COUNT } from '../../src/core/exporter/pdf/chunks/chunk-limits';
import { buildChat } from '../support/build-chat';
import { createRange, findPageNumber, listTokenNumbers, test } from '../support/pdf-fixtures';
import type { PdfPage } from '../support/read-pdf';
import { writeMedia } from '../support/web-page-chat';

const PAPER_SIZES = { A4: [595, 842], Letter: [612, 792], Legal: [612, 1008] };
const MESSAGE_COUNT = 70;
const SENTENCE = 'We should leave by nine to beat the queue. ';
const DAY_LABEL_PATTERN = /^[A-Z][a-z]+day \d+ [A-Z][a-z]+ \d{4}$/;
const MARGIN_PT = 42;

/** Messages of one to about twelve lines between the tokens `start<index>x` and `end<index>x`, three a day. */
function buildNumberedChat(): Chat {
  return buildChat(
    createRange(MESSAGE_COUNT).map((index) => ({
      senderId: ['Ana', 'Ben', 'Cleo'][index % 3],
      sentAt: `2024-03-${String(1 + Math.floor(index / 3)).padStart(2, '0')}T09:00:00`,
      body: `start${index}x ${SENTENCE.repeat((index * 5) % 8)}end${index}x`,
    })),
    { inferredOwnerId: 'Ben' },
  );
}

function listBodyItems({ items, heightPt }: PdfPage) {
  return items.filter(({ y }) => y < heightPt - 50);
}

/** Returns the day labels that have no text below them in their column. */
function listLoneDayLabels(page: PdfPage, columnCount: number): string[] {
  const getColumnIndex = (x: number) => Math.floor((x / page.widthPt) * columnCount);
  const items = listBodyItems(page);
  return items
    .filter(({ text }) => DAY_LABEL_PATTERN.test(text))
    .filter((label) => !items.some(({ x, y }) => y > label.y && getColumnIndex(x) === getColumnIndex(label.x)))
    .map(({ text }) => text);
}

for (const pdfLayout of PDF_LAYOUTS) {
  for (const paper of PAPERS) {
    for (const textSizePt of [MIN_TEXT_SIZE_PT, MAX_TEXT_SIZE_PT]) {
      test(`${pdfLayout} on ${paper} at ${textSizePt} pt has each message once, whole and in order`, async ({
        exportPdf,
      }) => {
        const { text, pages } = await exportPdf(buildNumberedChat(), { pdfLayout, paper, textSizePt, cover: false });

        expect(listTokenNumbers(text, 'start')).toEqual(createRange(MESSAGE_COUNT));
        for (const page of pages) {
          const itemsInMargins = page.items.filter(
            ({ x, y, width }) => x < MARGIN_PT - 1 || y < MARGIN_PT - 1 || x + width > page.widthPt - MARGIN_PT + 1,
          );
          expect([page.widthPt, page.heightPt].map(Math.round)).toEqual(PAPER_SIZES[paper]);
          expect(listTokenNumbers(page.text, 'end')).toEqual(listTokenNumbers(page.text, 'start'));
          expect(listLoneDayLabels(page, pdfLayout === 'twoColumn' ? 2 : 1)).toEqual([]);
          expect(itemsInMargins).toEqual([]);
        }
      });
    }
  }

  test(`${pdfLayout} splits a message that is taller than a page and loses no line`, async ({ exportPdf }) => {
    const lines = createRange(150).map((index) => `line${index}x`);
    const chat = buildChat([{ body: 'Before' }, { body: lines.join('\n'), sentAt: '2024-03-16T09:00:00' }, {}]);

    const pdf = await exportPdf(chat, { pdfLayout, cover: false });

    expect(listTokenNumbers(pdf.text, 'line')).toEqual(createRange(150));
    expect(findPageNumber(pdf, 'line149x')).toBeGreaterThan(findPageNumber(pdf, 'line0x'));
    expect(pdf.pages.flatMap((page) => listLoneDayLabels(page, pdfLayout === 'twoColumn' ? 2 : 1))).toEqual([]);
  });

  test(`${pdfLayout} continues a column across a chunk seam at the usual spacing`, async ({ exportPdf, services }) => {
    const image = sharp({ create: { width: 60, height: 6, channels: 3, background: 'teal' } });
    const media = await writeMedia(services.files, 'photo', 'IMG-0001.jpg', await image.jpeg().toBuffer());
    const messages = createRange(MAX_IMAGE_COUNT + 3).map((index) => ({ media, body: `start${index}x` }));

    const { text, pages } = await exportPdf(buildChat([{ body: 'Intro\n'.repeat(9) }, ...messages]), { pdfLayout });

    const captions = pages.flatMap((page) => page.items.filter((item) => item.text.startsWith('start')));
    const getSpacing = (index: number) => captions[index].y - captions[index - 1].y;
    expect(listTokenNumbers(text, 'start')).toEqual(createRange(messages.length));
    expect(Math.abs(getSpacing(MAX_IMAGE_COUNT) - getSpacing(1))).toBeLessThan(1.5);
    expect(text.match(/Friday 15 March 2024/g) ?? []).toHaveLength(pdfLayout === 'table' ? 0 : 1);
  });
}

test('one long word wraps and does not shrink the page', async ({ exportPdf }) => {
  const { pages } = await exportPdf(buildChat([{ body: 'w'.repeat(600) }]), { cover: false, textSizePt: 12 });

  const lines = pages[0].items.filter(({ text }) => text.startsWith('ww'));
  expect(lines.map(({ text }) => text).join('')).toHaveLength(600);
  expect(lines[0].height).toBeCloseTo(12, 1);
});
