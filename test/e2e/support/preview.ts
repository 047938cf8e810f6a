import type { Locator, Page } from '@playwright/test';

import type { SampleOptions } from '../../../dev/samples/model';
import { getButton } from './controls';
import { expect, openChat, writeSample } from './fixtures';

export function getRow(page: Page, messageIndex: number): Locator {
  return page.getByTestId(`message-${messageIndex}`);
}

export async function openSampleChat(page: Page, options: Partial<SampleOptions>): Promise<void> {
  await openChat(page, await writeSample(options));
  await expect(getRow(page, 0)).toBeVisible();
}

export async function scrollMessages(page: Page, distancePx: number): Promise<void> {
  await page.getByTestId('message-list').evaluate((list, top) => list.scrollBy({ top }), distancePx);
}

/** Presses the scroll thumb and moves it to `y`. The mouse button stays down. */
export async function dragScrollThumb(page: Page, y: number): Promise<void> {
  await expect(async () => {
    await page.getByTestId('message-list').dispatchEvent('scroll');
    await page.getByTestId('scroll-thumb').hover({ timeout: 1000 });
    await page.mouse.down();
    await expect(page.getByTestId('scroll-track')).toContainText(/\d{4}/, { timeout: 1000 });
  }).toPass();
  await page.mouse.move(370, y, { steps: 5 });
}

/** Scrolls down until `locator` is on screen. */
export async function scrollUntilVisible(page: Page, locator: Locator): Promise<void> {
  await expect(async () => {
    if ((await locator.count()) === 0) await scrollMessages(page, 500);
    await locator.scrollIntoViewIfNeeded({ timeout: 300 });
  }).toPass({ intervals: [50] });
}

export async function searchChat(page: Page, query: string): Promise<void> {
  if (!(await page.getByRole('searchbox', { name: 'Search this chat' }).isVisible())) {
    await getButton(page, 'Search').click();
  }
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill(query);
}

export async function chooseOwner(page: Page, name: string): Promise<void> {
  await getButton(page, /Which one is you/).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
