import type { Locator, Page } from '@playwright/test';

import { generateChat } from '../../dev/samples/generate-chat';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSampleChat } from './support/preview';

const OPTIONS = { messageCount: 40, photoEdgePx: 400 };
const CENTER = { x: 195, y: 420 };
const DRAG_STEP_COUNT = 20;
const DRAG_STEP_SEC = 0.01;

function getPhoto(page: Page, photoNumber: number): Locator {
  return page.getByRole('img', { name: `Photo ${photoNumber}`, exact: true });
}

async function getWidth(locator: Locator): Promise<number> {
  return Math.round((await locator.boundingBox())?.width ?? 0);
}

/** The events carry their own timestamps, so the gesture's velocity does not depend on the machine's load. */
async function dragTouchPoint(page: Page, from: typeof CENTER, to: typeof CENTER): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startSec = Date.now() / 1000;
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = (step / DRAG_STEP_COUNT) ** 2;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction }],
      timestamp: startSec + step * DRAG_STEP_SEC,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openSampleChat(page, OPTIONS);
  await getButton(page, 'Photo from Marta').first().click();
  await expect(getPhoto(page, 1)).toBeInViewport({ ratio: 1 });
});

test('acceptance check 6: a photo opens the Gallery, and a swipe left shows the next one', async ({ page }) => {
  const photos = generateChat(OPTIONS).messages.filter(({ media }) => media?.type === 'photo');
  await expect(page.getByText(`1 of ${photos.length}`)).toBeVisible();

  await dragTouchPoint(page, { ...CENTER, x: 360 }, { ...CENTER, x: 30 });

  await expect(page.getByText(`2 of ${photos.length}`)).toBeVisible();
  await expect(getPhoto(page, 2)).toBeInViewport({ ratio: 1 });
  await expect(getPhoto(page, 2)).toHaveAttribute('src', new RegExp(photos[1]?.media?.fileName ?? '^$'));
  await expect(page.getByRole('heading', { name: 'Amira' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo \d/ })).toHaveCount(3);

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Export')).toBeVisible();
});

test('a pinch zooms the photo', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (spread: number) => [-spread, spread].map((x, id) => ({ ...CENTER, x: CENTER.x + x, id }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
  for (const spread of [40, 55, 70, 90, 120, 150]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(spread) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getWidth(getPhoto(page, 1))).toBeGreaterThan(500);
});

test('a pull down closes the Gallery', async ({ page }) => {
  await dragTouchPoint(page, CENTER, { ...CENTER, y: 720 });

  await expect(getButton(page, 'Export')).toBeVisible();
});

test('a double tap zooms the photo', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => getWidth(getPhoto(page, 1))).toBeGreaterThan(500);
});
