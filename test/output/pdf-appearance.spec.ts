import { expect } from '@playwright/test';
import sharp from 'sharp';

import { generateChat } from '../../dev/samples/generate-chat';
import type { Chat } from '../../src/core/chat/model';
import { PDF_LAYOUTS } from '../../src/core/exporter/export-options';
import { buildChat } from '../support/build-chat';
import { createRange, findTextItem, test } from '../support/pdf-fixtures';
import { countColoredPixels, countPixels, renderPdfPage, type PdfPixels } from '../support/read-pdf';
import { buildChatOfEveryKind, writeMedia } from '../support/web-page-chat';

const isYellow = (red: number, green: number, blue: number) => red > 230 && green > 170 && blue < 90;
const isRed = (red: number, green: number, blue: number) => red > 240 && green < 20 && blue < 20;

function buildSampleChat(messageCount: number): Chat {
  const { messages } = generateChat({ messageCount, media: 'none' });
  const texts = messages.filter(({ kind }) => kind === 'text');
  return buildChat(texts.map(({ sender, sentAt, body }) => ({ senderId: sender, sentAt, body })));
}

/** Returns the size of the smallest rectangle around the red pixels. */
function measureRedArea({ data, widthPx }: PdfPixels): { width: number; height: number } {
  const indexes = createRange(data.length / 4).filter((index) =>
    isRed(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]),
  );
  return {
    width: new Set(indexes.map((index) => index % widthPx)).size,
    height: new Set(indexes.map((index) => Math.floor(index / widthPx))).size,
  };
}

test('acceptance check 7: two columns on Letter in black and white has a cover and only grey', async ({
  exportPdf,
  services,
}) => {
  const chat = await buildChatOfEveryKind(services.files);

  const { pages, text, filePath } = await exportPdf(chat, { pdfLayout: 'twoColumn', paper: 'Letter', mono: true });

  expect(pages[0].text).toMatch(/Lisbon trip\s+15 March 2024 to 2 April 2024\s+19\s+messages/);
  expect(text).toContain('Sunset from the castle');
  for (const [index, page] of pages.entries()) {
    expect([page.widthPt, page.heightPt]).toEqual([612, 792]);
    expect(countColoredPixels(await renderPdfPage(filePath, index + 1))).toBe(0);
  }
  const photoPixelCount = countPixels(await renderPdfPage(filePath, 2), (red) => red > 90 && red < 200);
  expect(photoPixelCount).toBeGreaterThan(20_000);
});

test('acceptance check 7: two columns take roughly half the pages of bubbles', async ({ exportPdf }) => {
  const chat = buildSampleChat(400);

  const bubbles = await exportPdf(chat, { pdfLayout: 'bubbles', paper: 'Letter', cover: false });
  const twoColumn = await exportPdf(chat, { pdfLayout: 'twoColumn', paper: 'Letter', cover: false });

  expect(twoColumn.pages.length / bubbles.pages.length).toBeGreaterThan(0.4);
  expect(twoColumn.pages.length / bubbles.pages.length).toBeLessThan(0.6);
});

for (const pdfLayout of PDF_LAYOUTS) {
  test(`acceptance check 12: Arabic runs right to left with colour emoji in ${pdfLayout}`, async ({ exportPdf }) => {
    const chat = buildChat([{ body: 'نلتقي 111 عند الساعة 222 أمام المقهى 😀\nنعم 333' }]);

    const { pages, filePath } = await exportPdf(chat, { pdfLayout, cover: false });

    const [first, second, shortLine] = ['111', '222', '333'].map((text) => findTextItem(pages[0], text));
    expect(first.y).toBeCloseTo(second.y, 0);
    expect(first.x).toBeGreaterThan(second.x);
    expect(shortLine.x).toBeGreaterThan(first.x);
    expect(countPixels(await renderPdfPage(filePath, 1, 2), isYellow)).toBeGreaterThan(100);
  });

  test(`${pdfLayout} shows every kind of message`, async ({ exportPdf, services }) => {
    const { text } = await exportPdf(await buildChatOfEveryKind(services.files), { pdfLayout, cover: false });

    const labels = ['created group', 'Edited', 'Forwarded', 'was deleted', '4 votes', 'Voice note', 'Video'];
    const contents = ['Booking confirmation.pdf', 'Photo not included', '@Jonas', 'ありがとう', 'Спасибо'];
    for (const expected of [...labels, ...contents]) expect(text).toContain(expected);
  });
}

test('a right-to-left chat fills the right column first', async ({ exportPdf }) => {
  const chat = buildChat(createRange(30).map((index) => ({ body: `مرحبا ${1000 + index}` })));

  const [page] = (await exportPdf(chat, { pdfLayout: 'twoColumn', cover: false })).pages;

  expect(findTextItem(page, '1000').x).toBeGreaterThan(page.widthPt / 2);
  expect(findTextItem(page, '1029').x).toBeLessThan(page.widthPt / 2);
});

test('a photo is turned by its EXIF orientation', async ({ exportPdf, services }) => {
  const image = sharp({ create: { width: 200, height: 100, channels: 3, background: 'red' } });
  const content = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const media = await writeMedia(services.files, 'photo', 'rotated.jpg', content);

  const { filePath } = await exportPdf(buildChat([{ media }]), { cover: false });

  const { width, height } = measureRedArea(await renderPdfPage(filePath, 1));
  expect(height / width).toBeCloseTo(2, 1);
});

test('a scrolling screenshot is as wide as a screenshot of one screen', async ({ exportPdf, services }) => {
  const widthsPx: number[] = [];
  for (const height of [800, 1800]) {
    const image = sharp({ create: { width: 360, height, channels: 3, background: 'red' } });
    const media = await writeMedia(services.files, 'photo', `${height}.jpg`, await image.jpeg().toBuffer());
    const { filePath } = await exportPdf(buildChat([{ media }]), { cover: false });
    widthsPx.push(measureRedArea(await renderPdfPage(filePath, 1)).width);
  }

  expect(widthsPx[1] / widthsPx[0]).toBeCloseTo(1, 1);
});

test('a sticker keeps its transparency', async ({ exportPdf, services }) => {
  const image = sharp({ create: { width: 100, height: 100, channels: 4, background: 'red' } });
  const content = await image.extend({ left: 100, background: '#FF000000' }).webp({ lossless: true }).toBuffer();
  const media = await writeMedia(services.files, 'sticker', 'half.webp', content);

  const { filePath } = await exportPdf(buildChat([{ media }]), { cover: false });

  const pixels = await renderPdfPage(filePath, 1);
  const { width, height } = measureRedArea(pixels);
  expect(width / height).toBeCloseTo(1, 1);
  expect(countPixels(pixels, (...channels) => Math.max(...channels) < 10)).toBe(0);
});

test('the cover of a group of 200 people with a 60-character title is one page', async ({ exportPdf }) => {
  const messages = createRange(200).map((index) => ({ senderId: `Maximiliana Wolfeschlegelsteinhausen ${index}` }));
  const chat = buildChat(messages, { name: '会'.repeat(60) });

  const { pages } = await exportPdf(chat, { paper: 'Letter', pdfLayout: 'table', textSizePt: 16, hideNumbers: true });

  expect(pages[0].text.match(/会/g)).toHaveLength(60);
  expect(pages[0].text).toMatch(/200\s+people[^]*191 other people[^]*Made with Chatfolio/);
  expect(pages[1].text).toContain('Message 0');
});

test('markup in a title, a name or a message stays text', async ({ exportPdf }) => {
  const markup = '</style><b>&amp;';
  const chat = buildChat([{ senderId: `Ana ${markup}`, body: `Text ${markup}` }], { name: `T ${markup}` });

  const { pages } = await exportPdf(chat);

  expect(pages[0].text).toContain(`T ${markup}`);
  for (const prefix of ['Ana', 'Text', 'T']) expect(pages[1].text).toContain(`${prefix} ${markup}`);
});

test('the Record details list every attachment across chunks, with the hash on one line', async ({ exportPdf }) => {
  const names = createRange(1010).map((index) => `file${index}x.pdf`);
  const chat = buildChat(names.map((fileName) => ({ media: { type: 'document', fileName, file: null } })));

  const { text } = await exportPdf(chat, { pdfLayout: 'table', textSizePt: 8, includeProvenance: true });

  const details = text.slice(text.lastIndexOf('Record details'));
  expect(details).toContain('0123456789abcdef'.repeat(4));
  expect(details.match(/file\d+x\.pdf/g)).toEqual(names);
});
