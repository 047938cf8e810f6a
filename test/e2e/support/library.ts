import type { Locator, Page } from '@playwright/test';

import { createMemoryKeyValueStore } from '../../../dev/fakes/memory-key-value-store';
import { createStorageRoot } from '../../../dev/node/storage-root';
import type { AppStorage } from '../../support/seed-library';
import type { PhoneStorage } from './fixtures';

/** Fills the phone's storage before the app's first launch. A restart keeps what the app changed since. */
export async function seedStorage(page: Page, { directory }: PhoneStorage, seed: (storage: AppStorage) => unknown) {
  const keyValueStore = createMemoryKeyValueStore();
  seed({ root: createStorageRoot(directory), keyValueStore });
  const entries = keyValueStore.getAllKeys().map((key) => ({ key, value: keyValueStore.getString(key) ?? '' }));
  await page.addInitScript((seededEntries) => {
    if (localStorage.getItem('isSeeded')) return;
    localStorage.setItem('isSeeded', 'true');
    for (const { key, value } of seededEntries) localStorage.setItem(key, value);
  }, entries);
}

export function getFileRows(page: Page): Locator {
  return page.getByRole('button', { name: /, (PDF|Web page), / });
}

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: 900 });
}

interface TouchPoint {
  x: number;
  y: number;
}

const TOUCH_STEP_COUNT = 8;

/** Moves one finger per element of `paths` from its first point to its second. */
export async function moveTouches(page: Page, paths: [TouchPoint, TouchPoint][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const box = await row.boundingBox();
  if (!box) throw new Error('row is not visible');
  const y = box.y + box.height / 2;
  await moveTouches(page, [
    [
      { x: box.width - 30, y },
      { x: box.width - 230, y },
    ],
  ]);
}
