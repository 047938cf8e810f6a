import type { Browser } from 'playwright-core';

import type { Printer } from '../../src/services/rendering';
import { findChromiumPath } from './chromium';
import type { StorageRoot } from './storage-root';

const POINTS_PER_INCH = 72;

export interface NodePrinter extends Printer {
  close(): Promise<void>;
}

async function launchBrowser(): Promise<Browser> {
  const { chromium } = await import('playwright-core');
  return chromium.launch({ executablePath: findChromiumPath() });
}

/** Prints with Chromium, which starts at the first call. JavaScript is off, as in expo-print on Android. */
export function createNodePrinter(root: StorageRoot): NodePrinter {
  let browserPromise: Promise<Browser> | null = null;

  return {
    async printToFile({ html, widthPt, heightPt }, outputPath) {
      browserPromise ??= launchBrowser();
      const page = await (await browserPromise).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html, { timeout: 0 });
        await page.pdf({
          path: await root.prepareOutputPath(outputPath),
          width: `${widthPt / POINTS_PER_INCH}in`,
          height: `${heightPt / POINTS_PER_INCH}in`,
        });
      } finally {
        await page.close();
      }
    },
    async close() {
      const browser = await browserPromise?.catch(() => null);
      browserPromise = null;
      await browser?.close();
    },
  };
}
