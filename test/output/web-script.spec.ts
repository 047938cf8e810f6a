import { expect, type Page } from '@playwright/test';

import { buildChat } from '../support/build-chat';
import { writeMedia } from '../support/web-page-chat';
import { test } from '../support/web-page-test';

const MATCHING_BODIES = new Map([
  [3, 'At the Café Nicola'],
  [450, 'the *CAFE* nicola again'],
  [899, 'Cafe\u0301 Nicola!'],
]);

const SEARCH_CHAT = buildChat(
  Array.from({ length: 900 }, (_, index) => ({ body: MATCHING_BODIES.get(index) ?? `Other words ${index}` })),
);

const searchFor = (page: Page, query: string) => page.getByRole('searchbox').fill(query);
const getSearchStatus = (page: Page) => page.getByRole('search').getByRole('status');

async function expectCurrentMatch(page: Page, status: string, markedTexts: string[]): Promise<void> {
  await expect(getSearchStatus(page)).toHaveText(status);
  await expect(page.locator('.current-match mark')).toHaveText(markedTexts);
  await expect(page.locator('.current-match')).toBeInViewport();
}

test.use({ viewport: { width: 390, height: 844 } });

test('search ignores case, diacritics and formatting, and moves between matches', async ({ page, openChat }) => {
  await openChat(SEARCH_CHAT);

  await searchFor(page, 'cafe NICOLA');
  await expectCurrentMatch(page, '1 of 3', ['Café Nicola']);

  await page.getByRole('button', { name: 'Next match' }).click();
  await expectCurrentMatch(page, '2 of 3', ['CAFE', 'nicola']);

  await page.getByRole('button', { name: 'Previous match' }).click();
  await page.getByRole('searchbox').press('Shift+Enter');
  await expectCurrentMatch(page, '3 of 3', ['Cafe\u0301 Nicola']);
});

test('search does not match times', async ({ page, openChat }) => {
  await openChat(buildChat([{ sentAt: '2024-03-15T09:41:00' }]));

  await searchFor(page, '09:41');

  await expect(getSearchStatus(page)).toHaveText('No matches');
});

test('clearing the search restores the messages', async ({ page, openChat }) => {
  await openChat(SEARCH_CHAT, { webLook: 'table' });
  const originalMarkup = await page.locator('main').innerHTML();
  await searchFor(page, 'e');
  await expect(getSearchStatus(page)).toHaveText('1 of 900');

  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.locator('mark')).toHaveCount(0);
  expect(await page.locator('main').innerHTML()).toBe(originalMarkup);
});

test('inside the app a link is posted instead of followed', async ({ page, openChat }) => {
  const postedMessages: string[] = [];
  await page.exposeFunction('postToApp', (data: string) => postedMessages.push(data));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }');
  await openChat(buildChat([{ body: 'See https://example.org/a?b=1&c=2' }]));

  await page.getByRole('link', { name: 'Months' }).click();
  await page.getByRole('link', { name: 'Close' }).click();
  await page.getByRole('link', { name: 'example.org' }).click();

  await expect.poll(() => postedMessages).toEqual(['{"type":"link","url":"https://example.org/a?b=1&c=2"}']);
});

test('markup in a message, a name, a title or a file name stays text', async ({ page, openChat, services }) => {
  const text = '</title></style><img src=x><audio-data>"\'&amp;';
  const voiceNote = { ...(await writeMedia(services.files, 'voice', 'a.opus', Buffer.from('a'))), fileName: text };

  await openChat(buildChat([{ senderId: text, body: text, media: voiceNote }], { name: text }), {
    includeProvenance: true,
  });

  await expect(page).toHaveTitle(text);
  await expect(page.locator('.message .sender')).toHaveText(text);
  await expect(page.locator('.text')).toContainText(text);
  await expect(page.locator('audio')).toHaveAttribute('data-name', text);
  await expect(page.locator('img')).toHaveCount(0);
});

test('the policy allows only embedded resources and the page’s own script', async ({ page, openChat }) => {
  await openChat(buildChat([{}]));

  const policy = await page.locator('meta[http-equiv="Content-Security-Policy"]').getAttribute('content');

  expect(policy).toMatch(/^default-src 'none';.* script-src 'sha256-[^']+';/);
  expect(policy).not.toMatch(/https?:|\*|'self'/);
});
