import { seedExportFile, type AppStorage } from '../support/seed-library';
import { expect, openApp, test } from './support/fixtures';
import { getFileRows, longPress, seedStorage, swipeLeft } from './support/library';

function seedBothFormats(storage: AppStorage) {
  seedExportFile(storage, { id: 'pdf', title: 'Landlord', createdAt: '2024-04-02T12:00:00.000Z' });
  seedExportFile(storage, { id: 'web', title: 'Grandma', format: 'web' });
}

test('acceptance check 1: a fresh install shows the how-to and the Import button', async ({ page }) => {
  await openApp(page);

  for (const step of ['Open the chat in your messenger', 'Choose Export chat', 'Share it to Chatfolio']) {
    await expect(page.getByText(step)).toBeInViewport();
  }
  await page.getByRole('button', { name: 'Import chat' }).click();
  await expect(page.getByText('Choose file or folder')).toBeVisible();
});

test('acceptance check 11: the Web filter shows only the web page, and deleting it frees its storage', async ({
  page,
  storage,
}) => {
  await seedStorage(page, storage, seedBothFormats);
  await openApp(page);
  await expect(getFileRows(page)).toHaveCount(2);

  await page.getByRole('radio', { name: 'Web' }).click();
  await expect(getFileRows(page)).toHaveText([/Grandma/]);

  await longPress(getFileRows(page));
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No web pages yet')).toBeVisible();
  expect(storage.listPaths()).toEqual(['documents/exports/pdf/Landlord.pdf']);

  await openApp(page);
  await expect(getFileRows(page)).toHaveText([/Landlord/]);
});

test('a swipe shares a file under its title', async ({ page, storage }) => {
  await seedStorage(page, storage, seedBothFormats);
  await openApp(page);

  await swipeLeft(page, getFileRows(page).first());
  const download = page.waitForEvent('download');
  await page.getByText('Share').first().click();

  expect((await download).suggestedFilename()).toBe('Landlord.pdf');
});

test('a Library of 1,000 files renders only the rows near the screen, and searches all of them', async ({
  page,
  storage,
}) => {
  await seedStorage(page, storage, (appStorage) => {
    for (let index = 0; index < 1000; index += 1) {
      const createdAt = new Date(Date.UTC(2024, 0, 1, -index)).toISOString();
      seedExportFile(appStorage, {
        id: `file-${index}`,
        title: `Chat ${index}`,
        format: index % 2 ? 'web' : 'pdf',
        createdAt,
      });
    }
  });
  await openApp(page);
  const getRow = (title: string) => page.getByRole('button', { name: `${title},` });
  await getRow('Chat 0').hover();
  await page.mouse.wheel(0, 40_000);
  await expect(getRow('Chat 0')).toBeHidden();
  expect(await getFileRows(page).count()).toBeLessThan(60);

  await page.getByRole('radio', { name: 'PDF' }).click();
  await expect(getRow('Chat 0')).toBeInViewport();

  await page.getByRole('searchbox').fill('998');
  await expect(getFileRows(page)).toHaveText([/Chat 998/]);
});
