import { exportSample } from '../support/export-sample';
import { seedExportFile } from '../support/seed-library';
import { expect, openApp, test } from './support/fixtures';
import { getFileRows, seedStorage } from './support/library';

const SAMPLE_OPTIONS = { messageCount: 120, container: 'txt' } as const;

test('a PDF opens from the Library, keeps its page through a rename, and is deleted', async ({ page, storage }) => {
  const content = await exportSample(SAMPLE_OPTIONS, 'pdf');
  await seedStorage(page, storage, (appStorage) => seedExportFile(appStorage, {}, content));
  await openApp(page);
  await getFileRows(page).click();
  const pageButton = page.getByRole('button', { name: 'Go to page' });

  await pageButton.click();
  await page.getByLabel('Page number').fill('4');
  await page.keyboard.press('Enter');
  await expect(pageButton).toHaveText(/^4 of/);
  await expect(page.frameLocator('iframe').getByText(/Page 4 of/)).toBeInViewport();

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox').fill('Claim #12');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Claim #12' })).toBeVisible();
  await expect(pageButton).toHaveText(/^4 of/);
  expect(storage.listPaths()).toEqual(['documents/exports/file-1/Claim 12.pdf']);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Keep a chat for good')).toBeVisible();
  expect(storage.listPaths()).toEqual([]);
});

test('a link of a web page opens outside the web view', async ({ page, storage }) => {
  const content = await exportSample(SAMPLE_OPTIONS, 'web');
  await seedStorage(page, storage, (appStorage) => seedExportFile(appStorage, { format: 'web' }, content));
  await page.context().route(/^https:/, (route) => route.fulfill({ body: 'Linked page' }));
  await openApp(page, '/viewer/file-1');
  const link = page.frameLocator('iframe').locator('a[href^="https:"]').first();

  const openedPage = page.context().waitForEvent('page');
  await link.click();

  await expect((await openedPage).getByText('Linked page')).toBeVisible();
  await expect(link).toBeVisible();
});
