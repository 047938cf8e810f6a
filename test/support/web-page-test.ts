import { test as base } from '@playwright/test';

import type { Chat } from '../../src/core/chat/model';
import type { ExportOptions } from '../../src/core/exporter/export-options';
import { writeWebPage } from '../../src/core/exporter/web/write-web-page';
import { createSilentTask } from '../../src/core/tasks/task';
import { buildDocument } from './build-document';
import { createTemporaryServices, type TemporaryServices } from './temporary-services';
import { buildChatOfEveryKind } from './web-page-chat';

interface TestFixtures {
  /** Exports `chat` and opens the file. The test fails on a network request, a policy violation or a script error. */
  openChat: (chat: Chat, options?: Partial<ExportOptions>) => Promise<void>;
}

interface WorkerFixtures {
  services: TemporaryServices;
  chatOfEveryKind: Chat;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  offline: true,
  services: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const services = createTemporaryServices();
      await provide(services);
      await services.dispose();
    },
    { scope: 'worker' },
  ],
  chatOfEveryKind: [
    async ({ services }, provide) => provide(await buildChatOfEveryKind(services.files)),
    { scope: 'worker' },
  ],
  openChat: async ({ page, services }, provide) => {
    const outputPath = 'cache/page.html';
    const pageUrl = services.files.getUri(outputPath);
    const problems: string[] = [];
    page.on('request', (request) => request.url() !== pageUrl && problems.push(`request for ${request.url()}`));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));

    await provide(async (chat, options) => {
      const exportDocument = await buildDocument(chat, { format: 'web', ...options });
      await writeWebPage(services, exportDocument, outputPath, createSilentTask());
      await page.goto(pageUrl);
    });

    base.expect(problems).toEqual([]);
  },
});
