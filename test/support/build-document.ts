import type { ChatImport } from '../../src/core/chat/chat-import';
import type { Chat, Media, MediaType } from '../../src/core/chat/model';
import { buildExportDocument } from '../../src/core/exporter/document/build-export-document';
import type { DocumentMessage, ExportDocument } from '../../src/core/exporter/document/model';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../src/core/exporter/export-options';
import { createSilentTask } from '../../src/core/tasks/task';
import { buildChatImport } from './build-chat';

export function buildOptions(overrides: Partial<ExportOptions> = {}): ExportOptions {
  return { ...DEFAULT_EXPORT_OPTIONS, ...overrides };
}

/** The path does not contain `fileName`, and no file exists at it. */
export function buildMedia(type: MediaType, fileName: string, bytes = 1000): Media {
  return { type, fileName, file: { path: 'cache/imports/import-1/attachment', bytes } };
}

export function buildDocument(
  chat: Chat,
  options: Partial<ExportOptions> = {},
  importOverrides: Partial<ChatImport> = {},
): Promise<ExportDocument> {
  const chatImport = buildChatImport(chat, importOverrides);
  const request = { chat, chatImport, options: buildOptions(options), createdOn: '2024-04-01' };
  return buildExportDocument(request, createSilentTask());
}

export function listMessages({ entries }: ExportDocument): DocumentMessage[] {
  return entries.filter((entry) => entry.type === 'message');
}

export function listTexts(exportDocument: ExportDocument): string[] {
  return listMessages(exportDocument).map(({ content }) => content.text);
}

export function listSenderNames(exportDocument: ExportDocument): (string | undefined)[] {
  return listMessages(exportDocument).map(({ sender }) => sender?.name);
}
