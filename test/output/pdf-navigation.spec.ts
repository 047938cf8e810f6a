import { expect } from '@playwright/test';

import type { Chat } from '../../src/core/chat/model';
import { buildChat } from '../support/build-chat';
import { createRange, findPageNumber, findTextItem, test } from '../support/pdf-fixtures';

const MS_PER_DAY = 86_400_000;

/** One message a day from 1 January 2024. */
function buildDailyChat(dayCount: number): Chat {
  return buildChat(
    createRange(dayCount).map((index) => ({
      sentAt: new Date(Date.UTC(2024, 0, 1, 9) + index * MS_PER_DAY).toISOString().slice(0, 19),
    })),
  );
}

test('every page after the cover has the title and its number', async ({ exportPdf }) => {
  const [cover, ...pages] = (await exportPdf(buildDailyChat(40))).pages;

  expect(cover.text).not.toContain('Page');
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) => {
    const pageLabel = findTextItem(page, `Page ${index + 2} of ${pages.length + 1}`);
    expect(Math.abs(findTextItem(page, 'Lisbon trip').y - pageLabel.y)).toBeLessThan(0.8);
  });
});

test('the footer dates a page that starts in the middle of a day', async ({ exportPdf }) => {
  const messages = [...createRange(25).map(() => ({})), { sentAt: '2024-03-16T09:00:00' }];

  const { pages } = await exportPdf(buildChat(messages), { cover: false });

  expect(pages[1].text).toContain('15 March 2024 to 16 March 2024');
});

test('a long chat has a bookmark on the first page of each month', async ({ exportPdf }) => {
  const pdf = await exportPdf(buildDailyChat(70));

  expect(pdf.bookmarks.map(({ title, pageNumber }) => [title, pageNumber])).toEqual([
    ['Cover', 1],
    ['January 2024', 2],
    ['February 2024', findPageNumber(pdf, 'Thursday 1 February 2024')],
    ['March 2024', findPageNumber(pdf, 'Friday 1 March 2024')],
  ]);
});

test('a short record has a bookmark for each day and for its details', async ({ exportPdf }) => {
  const pdf = await exportPdf(buildDailyChat(2), { pdfLayout: 'table', includeProvenance: true, cover: false });

  expect(pdf.bookmarks.map(({ title, pageNumber }) => [title, pageNumber])).toEqual([
    ['Monday 1 January 2024', 1],
    ['Tuesday 2 January 2024', 1],
    ['Record details', 2],
  ]);
});

test('a link in the second column covers its text, and no marker remains a link', async ({ exportPdf }) => {
  const url = 'https://example.org/a_(b)';
  const messages = [...createRange(30).map(() => ({})), { body: url }, { body: 'ana@example.org' }];

  const [page] = (await exportPdf(buildChat(messages), { pdfLayout: 'twoColumn', cover: false })).pages;

  const [link] = page.links;
  const item = findTextItem(page, url);
  expect(page.links.map((annotation) => annotation.url)).toEqual([url, 'mailto:ana@example.org']);
  expect(link.x).toBeGreaterThan(page.widthPt / 2);
  expect(Math.abs(link.x - item.x)).toBeLessThan(2);
  expect(Math.abs(link.y - item.y)).toBeLessThan(3);
});

test('the table repeats its header above its columns on every page', async ({ exportPdf }) => {
  const { pages } = await exportPdf(buildDailyChat(100), { pdfLayout: 'table', cover: false });

  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages) {
    const [header, firstSender] = [findTextItem(page, 'Sender'), findTextItem(page, 'Ana')];
    expect(page.text.match(/Date and time/g)).toHaveLength(1);
    expect(header.x).toBeCloseTo(firstSender.x, 0);
    expect(header.y + header.height).toBeLessThan(firstSender.y);
  }
});

test('the metadata holds the title and nothing about the chat or the device', async ({ exportPdf }) => {
  const title = 'Семья (2024) \\ 🎉';

  const { metadata } = await exportPdf(buildChat([{}], { name: title }));

  const texts = Object.entries(metadata).filter(([, value]) => typeof value === 'string');
  expect(Object.fromEntries(texts)).toEqual({
    PDFFormatVersion: '1.7',
    Title: title,
    Creator: 'Chatfolio',
    Producer: 'Chatfolio',
  });
});
