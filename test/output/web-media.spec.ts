import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { buildChat } from '../support/build-chat';
import { writeMedia } from '../support/web-page-chat';
import { test } from '../support/web-page-test';

const VIEWPORT = { width: 390, height: 844 };
const FULL_SCREEN_BOX = { x: 0, y: 0, ...VIEWPORT };

const getPhotoBox = (page: Page, index: number) => page.getByRole('img', { name: 'Photo' }).nth(index).boundingBox();
const togglePhoto = (page: Page, index: number) =>
  page.getByRole('checkbox', { name: 'Enlarge photo' }).nth(index).click();
const pressPlay = (page: Page) => page.locator('audio').click({ position: { x: 24, y: 20 } });

test.use({ viewport: VIEWPORT });

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with scripts' : 'without scripts', () => {
    test.use({ javaScriptEnabled });

    test('acceptance check 8: in the Dark look, offline, audio plays and photos enlarge', async ({
      page,
      openChat,
      chatOfEveryKind,
    }) => {
      await openChat(chatOfEveryKind, { webLook: 'dark' });
      await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(25, 24, 31)');

      await pressPlay(page);
      await expect
        .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
        .toBeGreaterThan(0);

      await togglePhoto(page, 0);
      expect(await getPhotoBox(page, 0)).toEqual(FULL_SCREEN_BOX);
      await page.mouse.click(VIEWPORT.width / 2, VIEWPORT.height / 2);
      expect((await getPhotoBox(page, 0))?.width).toBeLessThan(VIEWPORT.width);
    });
  });
}

test('buttons and keys move between enlarged photos, and closing shows the last one', async ({
  page,
  openChat,
  chatOfEveryKind,
}) => {
  await openChat(chatOfEveryKind);
  await togglePhoto(page, 0);

  await page.getByRole('button', { name: 'Next photo' }).click();
  expect(await getPhotoBox(page, 1)).toEqual(FULL_SCREEN_BOX);
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeDisabled();

  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('1 of 2')).toBeVisible();

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Photo' }).nth(1)).toBeInViewport();
});

test('a voice note that the browser cannot play can be saved', async ({ page, openChat, services }) => {
  const content = Buffer.from('audio in an unsupported format');
  await openChat(buildChat([{ media: await writeMedia(services.files, 'voice', 'PTT-0002.opus', content) }]));

  await page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.play().catch(() => undefined));
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('Save it').click()]);

  expect(download.suggestedFilename()).toBe('PTT-0002.opus');
  expect(readFileSync(await download.path())).toEqual(content);
});

test('a transparent photo is drawn on white, also in the Dark look', async ({ page, openChat, services }) => {
  const content = await sharp({ create: { width: 80, height: 80, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const media = await writeMedia(services.files, 'photo', 'receipt.png', content);
  await openChat(buildChat([{ media }]), { webLook: 'dark' });

  const screenshot = await page.getByRole('img', { name: 'Photo' }).screenshot();
  expect((await sharp(screenshot).stats()).channels[0]?.mean).toBeGreaterThan(250);
});

test('a scrolling screenshot keeps a legible width', async ({ page, openChat, services }) => {
  const content = await sharp({ create: { width: 600, height: 12_000, channels: 3, background: '#fff' } })
    .jpeg()
    .toBuffer();
  await openChat(buildChat([{ media: await writeMedia(services.files, 'photo', 'long.jpg', content) }]));

  await expect(page.getByRole('img', { name: 'Photo' })).toHaveAttribute('width', '310');
});
