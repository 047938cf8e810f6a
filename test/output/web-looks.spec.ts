import { expect } from '@playwright/test';

import { WEB_LOOKS } from '../../src/core/exporter/export-options';
import { buildChat } from '../support/build-chat';
import { test } from '../support/web-page-test';

const EXPECTED_TEXTS = [
  'Marta created group “Lisbon trip”',
  'Sunset from the castle',
  'Edited',
  'Voice note · 0:10',
  '4 votes',
  'This message was deleted',
  'Forwarded',
  'Booking confirmation.pdf',
  'Video · 0:06',
  'Photo not included',
];

test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 700 } });

for (const webLook of WEB_LOOKS) {
  test(`${webLook} holds every message once and in order`, async ({ page, openChat }) => {
    const bodies = Array.from({ length: 450 }, (_, index) => `Text #${index};`);

    await openChat(buildChat(bodies.map((body, index) => ({ body, senderId: index % 3 ? 'Ana' : 'Ben' }))), {
      webLook,
    });

    expect((await page.locator('main').textContent())?.match(/Text #\d+;/g)).toEqual(bodies);
    await expect(page.getByText('Text #449;')).toBeVisible();
  });

  test(`${webLook} shows every kind of message within a narrow screen`, async ({ page, openChat, chatOfEveryKind }) => {
    await page.setViewportSize({ width: 320, height: 7000 });

    await openChat(chatOfEveryKind, { webLook, includeProvenance: true });

    for (const text of EXPECTED_TEXTS) await expect(page.getByText(text).first()).toBeVisible();
    await expect(page.getByRole('img', { name: /Photo|Sticker/ })).toHaveCount(3);
    await expect(page.getByRole('heading', { name: 'Record details' })).toBeVisible();
    const overflowingElements = await page.evaluate(() =>
      [...document.querySelectorAll('.page *')]
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .map(({ className, tagName }) => className || tagName),
    );
    expect(overflowingElements).toEqual([]);
  });
}

test('the month index jumps to a distant month and closes', async ({ page, openChat }) => {
  const messages = Array.from({ length: 1800 }, (_, index) => ({
    sentAt: `2024-0${Math.floor(index / 300) + 1}-01T09:00:00`,
  }));
  await openChat(buildChat(messages));

  await page.getByRole('link', { name: 'Months' }).click();
  await page.getByRole('link', { name: 'May 2024 300' }).click();

  await expect(page.getByText('Wednesday 1 May 2024')).toBeInViewport();
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('a quote links to the message that it quotes', async ({ page, openChat }) => {
  const reply = { body: 'Agreed', replyToIndex: 0, quote: { senderName: 'Ana', text: 'Message 0' } };
  await openChat(buildChat([...Array.from({ length: 300 }, () => ({})), reply]));

  await page.getByRole('link', { name: 'Ana Message 0' }).click();

  await expect(page.locator('.message').first()).toBeInViewport();
});

test('the dark look prints every section, dark on white', async ({ page, openChat }) => {
  await openChat(buildChat([{}]), { webLook: 'dark' });

  await page.emulateMedia({ media: 'print' });

  await expect(page.locator('section')).toHaveCSS('content-visibility', 'visible');
  await expect(page.getByText('Message 0')).toHaveCSS('color', 'rgb(25, 24, 31)');
  await expect(page.getByRole('link', { name: 'Months' })).toBeHidden();
});
