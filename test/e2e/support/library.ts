import type { Locator, Page } from '@playwright/test';

import { createMemoryKeyValueStore } from '../../../dev/fakes/memory-key-value-store';
import { createStorageRoot } from '../../../dev/node/storage-root';
import { moveTouches } from '../../support/move-touches';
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
