import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
