import type { Chat } from '../../src/core/chat/model';
import type { ExportOptions } from '../../src/core/exporter/export-options';
import { writePdf } from '../../src/core/exporter/pdf/write-pdf';
import { createSilentTask } from '../../src/core/tasks/task';
import { buildDocument } from './build-document';
import { readPdf, type PdfContents, type PdfPage, type PdfTextItem } from './read-pdf';
import { testWithServices } from './services-fixture';

interface ExportedPdf extends PdfContents {
  filePath: string;
}

interface PdfFixtures {
  exportPdf(chat: Chat, options?: Partial<ExportOptions>): Promise<ExportedPdf>;
}

export const test = testWithServices.extend<PdfFixtures>({
  exportPdf: async ({ services }, provide, { testId }) => {
    let exportCount = 0;
    await provide(async (chat, options = {}) => {
      exportCount += 1;
      const outputPath = `documents/${testId}-${exportCount}.pdf`;
      await writePdf(services, await buildDocument(chat, options), outputPath, createSilentTask());
      const filePath = services.root.resolvePath(outputPath);
      return { ...(await readPdf(filePath)), filePath };
    });
  },
});

export function findTextItem(page: PdfPage, text: string): PdfTextItem {
  const item = page.items.find((candidate) => candidate.text.includes(text));
  if (!item) throw new Error(`text "${text}" is not on the page: ${page.text}`);
  return item;
}

/** Returns the page's number from 1, or 0 when no page has `text`. */
export function findPageNumber({ pages }: PdfContents, text: string): number {
  return pages.findIndex((page) => page.text.includes(text)) + 1;
}

/** Returns the numbers of all tokens such as `start12x`, in drawing order. */
export function listTokenNumbers(text: string, prefix: string): number[] {
  return Array.from(text.matchAll(new RegExp(`${prefix}(\\d+)x`, 'g')), (match) => Number(match[1]));
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
