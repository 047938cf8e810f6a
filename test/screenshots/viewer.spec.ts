import { rmSync } from 'node:fs';
import path from 'node:path';

import { expect, openApp, test } from '../e2e/support/fixtures';
import { getFileRows, seedStorage } from '../e2e/support/library';
import { exportSample } from '../support/export-sample';
import { seedExportFile } from '../support/seed-library';
import { saveScreenshot } from './save-screenshot';

test('Viewer with a PDF', async ({ page, storage }) => {
  const content = await exportSample({ messageCount: 120 }, 'pdf');
  await seedStorage(page, storage, (appStorage) => seedExportFile(appStorage, { bytes: content.length }, content));
  await openApp(page, '/viewer/file-1');
  const pageButton = page.getByRole('button', { name: 'Go to page' });
  await pageButton.waitFor();
  await saveScreenshot(page, 'viewer-pdf-cover');

  await page.getByRole('button', { name: 'Next page' }).click();
  await saveScreenshot(page, 'viewer-pdf');
  await page.getByRole('button', { name: 'Zoom in' }).click({ clickCount: 3 });
  await saveScreenshot(page, 'viewer-pdf-zoomed');

  await pageButton.click();
  await page.getByLabel('Page number').fill('500');
  await saveScreenshot(page, 'viewer-go-to-page');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 3 });
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox').fill('Lisbon trip with everyone, for the insurance claim');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, 'viewer-pdf-small');
});

test('Viewer with a web page', async ({ page, storage }) => {
  const content = await exportSample({ messageCount: 120 }, 'web');
  await seedStorage(page, storage, (appStorage) =>
    seedExportFile(appStorage, { bytes: content.length, format: 'web' }, content),
  );
  await openApp(page, '/viewer/file-1');
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Lisbon trip' })).toBeVisible();
  await expect(page.getByText('Opening your file')).toBeHidden();
  await saveScreenshot(page, 'viewer-web');
});

test('Viewer while loading, failed and without its file', async ({ page, storage }) => {
  await seedStorage(page, storage, seedExportFile);
  await page.route('**/call/readRange', () => undefined);
  await openApp(page, '/viewer/file-1');
  await saveScreenshot(page, 'viewer-loading');

  await page.unrouteAll();
  await openApp(page, '/viewer/file-1');
  await expect(page.getByText('Cannot show this file')).toBeVisible();
  await saveScreenshot(page, 'viewer-failed');

  await openApp(page);
  rmSync(path.join(storage.directory, 'documents'), { recursive: true });
  await getFileRows(page).click();
  await expect(page.getByText('This file is gone')).toBeVisible();
  await saveScreenshot(page, 'viewer-missing');
});
