import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { StorageRoot } from '../../dev/node/storage-root';
import type { ChatImport } from '../../src/core/chat/chat-import';
import type { ExportFile } from '../../src/core/library/export-file';
import { createExportPath } from '../../src/core/library/export-paths';
import { createChatImportRepository } from '../../src/persistence/chat-import-repository';
import { createExportFileRepository } from '../../src/persistence/export-file-repository';
import type { KeyValueStore } from '../../src/services/key-value-store';
import { buildChat, buildChatImport } from './build-chat';

export interface AppStorage {
  root: StorageRoot;
  keyValueStore: KeyValueStore;
}

export function getInstantDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000).toISOString();
}

export function writeStorageFile(
  { root }: Pick<AppStorage, 'root'>,
  storagePath: string,
  content: string | Uint8Array,
): void {
  mkdirSync(path.dirname(root.resolvePath(storagePath)), { recursive: true });
  writeFileSync(root.resolvePath(storagePath), content);
}

export function buildExportFile(overrides: Partial<ExportFile> = {}): ExportFile {
  const { id = 'file-1', title = 'Lisbon trip', format = 'pdf' } = overrides;
  return {
    id,
    importId: 'import-1',
    title,
    format,
    path: createExportPath({ id, title, format }, []),
    bytes: 6_200_000,
    pageCount: format === 'pdf' ? 486 : null,
    createdAt: '2024-04-01T12:00:00.000Z',
    optionsSnapshot: null,
    ...overrides,
  };
}

/** Writes a file and its record, as a finished export leaves them. */
export function seedExportFile(
  storage: AppStorage,
  overrides: Partial<ExportFile> = {},
  content: string | Uint8Array = 'content',
): ExportFile {
  const file = buildExportFile(overrides);
  writeStorageFile(storage, file.path, content);
  createExportFileRepository(storage.keyValueStore).save(file.id, file);
  return file;
}

/** Writes the record of an import from today, and a work directory that cannot be reopened. */
export function seedChatImport(storage: AppStorage, overrides: Partial<ChatImport> = {}): ChatImport {
  const chatImport = buildChatImport(buildChat([{}]), { importedAt: getInstantDaysAgo(0), ...overrides });
  writeStorageFile(storage, `${chatImport.workDir}/chat.txt`, 'content');
  createChatImportRepository(storage.keyValueStore).save(chatImport.id, chatImport);
  return chatImport;
}
