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
