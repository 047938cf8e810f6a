import { test as base, expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';

import { PROFILE_ID_KEY } from '../../../dev/browser/protocol';
import { getProfileDirectory } from '../../../dev/browser/server/profile-directory';
import { listFilesRecursively } from '../../../dev/node/list-files';
import type { SampleOptions } from '../../../dev/samples/model';
import { writeSampleExport } from '../../../dev/samples/write-sample-export';

/** The first page load waits for Metro to build the bundle. */
const BUNDLE_TIMEOUT_MS = 220_000;

export interface PhoneStorage {
  directory: string;
  /** Returns the storage path of every file that the app holds. */
  listPaths(): string[];
}

/** Each test starts on a fresh install, and fails on an uncaught error in the page. */
export const test = base.extend<{ storage: PhoneStorage }>({
  storage: [
    async ({ page }, runTest) => {
      const profileId = randomUUID();
      const directory = getProfileDirectory(profileId);
      mkdirSync(directory, { recursive: true });
      await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [PROFILE_ID_KEY, profileId]);
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));

      await runTest({ directory, listPaths: () => listFilesRecursively(directory).map((file) => file.relativePath) });

      await page.close();
      rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Also restarts the app. */
export async function openApp(page: Page, url = '/'): Promise<void> {
  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  await page.locator('#root').getByRole('heading').first().waitFor();
}

/** Delivers files as the messenger's share sheet does. */
export async function shareFiles(page: Page, filePaths: string | string[]): Promise<void> {
  await page.locator('#share input').setInputFiles(filePaths);
}

/** Opens the app, shares an export to it, and waits for the Preview. */
export async function openChat(page: Page, filePaths: string | string[]): Promise<void> {
  await openApp(page);
  await shareFiles(page, filePaths);
  await page.waitForURL('**/chat/*');
}

/** Writes a sample export into the test's output directory and returns its path. */
export function writeSample(options: Partial<SampleOptions>): Promise<string> {
  return writeSampleExport(options, test.info().outputPath());
}
