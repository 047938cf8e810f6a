import { rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { Browser, Page } from 'playwright-core';

import type { Printer } from '../../src/services/rendering';
import { findChromiumPath } from './chromium';
import type { StorageRoot } from './storage-root';

const POINTS_PER_INCH = 72;

/** Chromium would otherwise lay the document out for the screen before and after printing it. */
const SKIP_SCREEN_LAYOUT = '<!doctype html><style media="screen">:root { display: none; }</style>';

/** Preloading the address bar and a spare renderer is half of the start-up time. This list replaces Playwright's. */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
];

export interface NodePrinter extends Printer {
  close(): Promise<void>;
}

interface Session {
  browser: Browser;
  /** Opening a page costs more than printing a chunk, so pages are reused. */
  idlePages: Page[];
}

async function startSession(): Promise<Session> {
  const { chromium } = await import('playwright-core');
  const args = [`--disable-features=${DISABLED_FEATURES.join(',')}`];
  return { browser: await chromium.launch({ executablePath: findChromiumPath(), args }), idlePages: [] };
}

/** Prints with Chromium, which starts at the first call. JavaScript is off, as in expo-print on Android. */
export function createNodePrinter(root: StorageRoot): NodePrinter {
  let sessionPromise: Promise<Session> | null = null;

  return {
    async printToFile({ html, widthPt, heightPt }, outputPath) {
      const { browser, idlePages } = await (sessionPromise ??= startSession());
      const pdfPath = await root.prepareOutputPath(outputPath);
      const htmlPath = `${pdfPath}.html`;
      const page = idlePages.pop() ?? (await browser.newPage({ javaScriptEnabled: false, offline: true }));
      try {
        // `setContent` would copy megabytes of markup several times in this process.
        await writeFile(htmlPath, [SKIP_SCREEN_LAYOUT, html]);
        await page.goto(pathToFileURL(htmlPath).href, { timeout: 0 });
        await page.pdf({
          path: pdfPath,
          width: `${widthPt / POINTS_PER_INCH}in`,
          height: `${heightPt / POINTS_PER_INCH}in`,
        });
        // Without a collection the renderer keeps the documents of many earlier prints.
        await page.requestGC();
        idlePages.push(page);
      } catch (error) {
        await page.close();
        throw error;
      } finally {
        await rm(htmlPath, { force: true });
      }
    },
    async close() {
      const session = await sessionPromise?.catch(() => null);
      sessionPromise = null;
      await session?.browser.close();
    },
  };
}
