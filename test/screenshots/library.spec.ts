import { expect, openApp, test } from '../e2e/support/fixtures';
import { getFileRows, longPress, seedStorage, swipeLeft } from '../e2e/support/library';
import { getInstantDaysAgo, seedChatImport, seedExportFile, type AppStorage } from '../support/seed-library';
import { saveScreenshot } from './save-screenshot';

const LONG_TITLE = 'Riverside Primary School parents, year 4, swimming rota and lost property';

function seedChats(storage: AppStorage) {
  seedChatImport(storage, { id: 'a', chatName: 'Lisbon trip', messageCount: 12_480, bytes: 184e6 });
  seedChatImport(storage, {
    id: 'b',
    chatName: 'Dad',
    messageCount: 3102,
    bytes: 28e6,
    importedAt: getInstantDaysAgo(4),
  });
}

function seedLibrary(storage: AppStorage) {
  seedChats(storage);
  [
    { title: 'Lisbon trip', createdAt: getInstantDaysAgo(0) },
    { title: 'Lisbon trip', format: 'web' as const, bytes: 48e6, createdAt: getInstantDaysAgo(0.001) },
    { title: 'Landlord, March to June', pageCount: 12, bytes: 410e3, createdAt: getInstantDaysAgo(6) },
    { title: 'Grandma 💛', format: 'web' as const, bytes: 131e6, createdAt: getInstantDaysAgo(400) },
  ].forEach((file, index) => seedExportFile(storage, { id: `file-${index}`, ...file }));
}

test('empty Library', async ({ page }) => {
  await openApp(page);
  await saveScreenshot(page, 'library-empty');
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, 'library-empty-small');
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, '/unknown');
  await saveScreenshot(page, 'not-found');
});

test('Library with chats and no files', async ({ page, storage }) => {
  await seedStorage(page, storage, seedChats);
  await openApp(page, '/?vendors=available');
  await expect(page.getByText('Test banner')).toBeVisible();
  await saveScreenshot(page, 'library-no-files-with-banner');
});

test('Library with files', async ({ page, storage }) => {
  await seedStorage(page, storage, seedLibrary);
  await openApp(page);
  await saveScreenshot(page, 'library');

  await swipeLeft(page, getFileRows(page).nth(1));
  await saveScreenshot(page, 'library-swipe');

  await longPress(getFileRows(page).nth(2));
  await saveScreenshot(page, 'library-menu');
  await page.getByRole('button', { name: 'Rename' }).click();
  await saveScreenshot(page, 'library-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await longPress(getFileRows(page).nth(2));
  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshot(page, 'library-delete');
  await page.route('**/call/delete', (route) => route.fulfill({ status: 500, body: 'EIO' }));
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await saveScreenshot(page, 'library-failed-action');

  await page.getByRole('searchbox').fill('insurer');
  await expect(page.getByText('could not be deleted')).toBeHidden();
  await saveScreenshot(page, 'library-no-results');
});

test('a screen that fails to render', async ({ page, storage }) => {
  await seedStorage(page, storage, seedLibrary);
  await openApp(page);
  // Without the second statement, the development build would draw React's log over the screen.
  await page.evaluate('delete String.prototype.normalize; console.error = () => {}');
  await page.getByRole('searchbox').fill('a');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'crash');
});

test('long titles on a small phone', async ({ page, storage }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedStorage(page, storage, (appStorage) => {
    seedChatImport(appStorage, { chatName: LONG_TITLE, importedAt: getInstantDaysAgo(6.5) });
    seedExportFile(appStorage, { id: 'a', title: LONG_TITLE, pageCount: 12_169, bytes: 431e6 });
    seedExportFile(appStorage, { id: 'b', title: 'رحلة الإسكندرية', format: 'web' });
  });
  await openApp(page);
  await saveScreenshot(page, 'library-small');
  await longPress(getFileRows(page).filter({ hasText: LONG_TITLE }));
  await saveScreenshot(page, 'library-menu-small');
  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshot(page, 'library-delete-small');
  await openApp(page, '/settings');
  await saveScreenshot(page, 'settings-small');
  await openApp(page, '/imported-chats');
  await saveScreenshot(page, 'settings-imported-chats-small');
});

test('Settings', async ({ page, storage }) => {
  await seedStorage(page, storage, seedLibrary);
  await openApp(page, '/settings');
  await saveScreenshot(page, 'settings');

  await page.getByRole('button', { name: 'Font licences' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-about');
  await page.getByRole('button', { name: 'Font licences' }).click();
  await saveScreenshot(page, 'settings-licences');
  await page.getByText('PREAMBLE').evaluate((element) => element.scrollIntoView());
  await saveScreenshot(page, 'settings-licence-text');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Imported chats' }).click();
  await saveScreenshot(page, 'settings-imported-chats');
  await page.getByRole('button', { name: 'Delete all' }).click();
  await saveScreenshot(page, 'settings-delete-chats');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No imported chats')).toBeVisible();
  await saveScreenshot(page, 'settings-imported-chats-empty');
});
