import { getButton } from '../e2e/support/controls';
import { openChat, test } from '../e2e/support/fixtures';
import { openSampleChat, scrollUntilVisible } from '../e2e/support/preview';
import { writeEdgeCaseExport } from '../support/edge-case-export';
import { saveScreenshot } from './save-screenshot';

test('a photo with a caption', async ({ page }) => {
  await openSampleChat(page, { messageCount: 60 });
  await getButton(page, 'Photo from Marta').first().click();
  await saveScreenshot(page, 'gallery');
});

test('a long caption and a damaged photo at 320 px', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openChat(page, await writeEdgeCaseExport(test.info().outputPath()));
  await scrollUntilVisible(page, getButton(page, 'Photo from Sam'));
  await getButton(page, 'Photo from Sam').click();
  await saveScreenshot(page, 'gallery-narrow-caption');
  await getButton(page, 'Previous photo').click();
  await saveScreenshot(page, 'gallery-narrow-damaged');
});
