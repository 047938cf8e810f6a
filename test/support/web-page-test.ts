import { expect } from '@playwright/test';

import type { Chat } from '../../src/core/chat/model';
import type { ExportOptions } from '../../src/core/exporter/export-options';
import { writeWebPage } from '../../src/core/exporter/web/write-web-page';
import { createSilentTask } from '../../src/core/tasks/task';
import { buildDocument } from './build-document';
import { testWithServices } from './services-fixture';
import { buildChatOfEveryKind } from './web-page-chat';

interface TestFixtures {
  /** Exports `chat` and opens the file. The test fails on a network request, a policy violation or a script error. */
  openChat: (chat: Chat, options?: Partial<ExportOptions>) => Promise<void>;
}

interface WorkerFixtures {
  chatOfEveryKind: Chat;
}

export const test = testWithServices.extend<TestFixtures, WorkerFixtures>({
  offline: true,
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

    expect(problems).toEqual([]);
  },
});
