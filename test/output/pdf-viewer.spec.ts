import { expect, test, type Locator, type Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Message } from '../../src/core/chat/model';
import { writePdf } from '../../src/core/exporter/pdf/write-pdf';
import { createSilentTask } from '../../src/core/tasks/task';
import { buildChat } from '../support/build-chat';
import { buildDocument } from '../support/build-document';
import { moveTouches } from '../support/move-touches';
import { openPdfViewer } from '../support/pdf-viewer-host';
import { createTemporaryServices } from '../support/temporary-services';

const PIXEL_RATIO = 3;

test.use({
  viewport: { width: 390, height: 700 },
  deviceScaleFactor: PIXEL_RATIO,
  hasTouch: true,
  isMobile: true,
  offline: true,
});

async function createPdf(messages: Partial<Message>[]): Promise<Buffer> {
  const services = createTemporaryServices();
  try {
    const exportDocument = await buildDocument(buildChat(messages), { cover: false, textSizePt: 16 });
    await writePdf(services, exportDocument, 'cache/chat.pdf', createSilentTask());
    return readFileSync(services.root.resolvePath('cache/chat.pdf'));
  } finally {
    await services.dispose();
  }
}

/** Each message fills more than half a page, and so gets a page of its own. */
function buildPageMessages(pageCount: number): Partial<Message>[] {
  return Array.from({ length: pageCount }, (_item, index) => {
    const lines =
      createHash('sha512')
        .update(String(index))
        .digest('hex')
        .match(/.{1,7}/g) ?? [];
    return { body: [`Sheet ${index + 1}`, ...lines].join('\n') };
  });
}

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator is not visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
}

/** Returns the highest count of canvas pixels per CSS pixel. */
function measureResolution(page: Page): Promise<number> {
  return page
    .locator('canvas')
    .evaluateAll((canvases: HTMLCanvasElement[]) =>
      Math.max(
        ...canvases.filter(({ clientWidth }) => clientWidth > 400).map(({ width, clientWidth }) => width / clientWidth),
      ),
    );
}

test.describe('a short PDF', () => {
  let content: Buffer;
  test.beforeAll(async () => {
    content = await createPdf([{ body: 'See https://example.com/tram' }, ...buildPageMessages(5)]);
  });

  test('fits the width and has selectable text, without the newest web features', async ({ page }) => {
    await page.addInitScript(`
      delete ReadableStream.prototype[Symbol.asyncIterator];
      delete Promise.withResolvers; delete Promise.try; delete AbortSignal.any; delete URL.parse;
    `);
    const viewer = await openPdfViewer(page, content);

    await expect(page.getByText('Sheet 1')).toBeVisible();
    expect(viewer.getPosition()).toEqual({ pageNumber: 1, pageCount: 5, canZoomIn: true, canZoomOut: false });
    expect(await page.locator('#container').evaluate(({ scrollWidth }) => scrollWidth)).toBe(390);
  });

  test('passes a link to the app and stays on the page', async ({ page }) => {
    const viewer = await openPdfViewer(page, content);

    await page.locator('a[href]').first().tap();

    await expect.poll(() => viewer.messages).toContainEqual({ type: 'link', url: 'https://example.com/tram' });
    expect(page.url()).toMatch(/pdf-viewer\.html$/);
  });

  test('zooms around the centre of a pinch', async ({ page }) => {
    const viewer = await openPdfViewer(page, content);
    await viewer.sendCommand({ type: 'goToPage', pageNumber: 3 });
    const text = page.getByText('Sheet 3');
    await text.waitFor();
    const before = await getCenter(text);
    const getPoint = (offsetX: number) => ({ x: before.x + offsetX, y: before.y });

    await moveTouches(page, [
      [getPoint(-20), getPoint(-60)],
      [getPoint(20), getPoint(60)],
    ]);

    await expect.poll(() => viewer.getPosition()?.canZoomOut).toBe(true);
    await text.waitFor();
    const after = await getCenter(text);
    expect(after.width / before.width).toBeCloseTo(3, 0);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(5);
  });

  test('is sharp at the highest zoom level, and fits again after a double tap', async ({ page }) => {
    const viewer = await openPdfViewer(page, content);

    for (let step = 0; step < 4; step += 1) await viewer.sendCommand({ type: 'zoom', direction: 'in' });

    await expect.poll(() => viewer.getPosition()?.canZoomIn).toBe(false);
    await expect.poll(() => measureResolution(page)).toBeCloseTo(PIXEL_RATIO, 1);

    await page.mouse.dblclick(300, 400);
    await expect.poll(() => viewer.getPosition()?.canZoomOut).toBe(false);
  });

  test('fails when it is truncated', async ({ page }) => {
    const viewer = await openPdfViewer(page, content.subarray(0, content.length / 2));

    expect(viewer.messages).toEqual([{ type: 'failed' }]);
  });
});

test('a PDF of 2,000 pages opens without being read whole, and keeps few canvases', async ({ page }) => {
  const content = await createPdf(buildPageMessages(2000));
  const viewer = await openPdfViewer(page, content);

  for (const pageNumber of [300, 600, 900, 1200, 1500, 2000]) {
    await viewer.sendCommand({ type: 'goToPage', pageNumber });
    await expect(page.getByText(`Sheet ${pageNumber}`, { exact: true })).toBeInViewport();
  }

  expect(viewer.getPosition()).toMatchObject({ pageNumber: 2000, pageCount: 2000 });
  expect(viewer.getReadBytes()).toBeLessThan(content.length * 0.7);
  expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(10);
});
