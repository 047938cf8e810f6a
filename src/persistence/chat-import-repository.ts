import { z } from 'zod';

import { SOURCE_KINDS, type ChatImport } from '../core/chat/chat-import';
import { DATE_ORDERS, EXPORT_PLATFORMS } from '../core/chat/model';
import { IMPORTS_DIRECTORY } from '../core/storage-paths';
import type { KeyValueStore } from '../services/key-value-store';
import { createRecordRepository, type RecordRepository } from './record-repository';

const chatImportSchema = z.object({
  id: z.string(),
  sourceKind: z.enum(SOURCE_KINDS),
  platform: z.enum(EXPORT_PLATFORMS),
  chatName: z.string(),
  isGroup: z.boolean(),
  importedAt: z.iso.datetime(),
  // The purge deletes this directory, so it must not point anywhere else.
  workDir: z.string().regex(new RegExp(`^${IMPORTS_DIRECTORY}/[\\w-]+$`)),
  bytes: z.number(),
  messageCount: z.int(),
  mediaCount: z.int(),
  firstAt: z.string(),
  lastAt: z.string(),
  dateOrder: z.enum(DATE_ORDERS),
  transcriptFileName: z.string(),
  transcriptBytes: z.number(),
  transcriptSha256: z.string(),
  chatNameAlias: z.string().nullable(),
  ownerParticipantId: z.string().nullable(),
  isOwnerPromptDismissed: z.boolean(),
  participantAliases: z.record(z.string(), z.string()),
  dateOrderOverride: z.enum(DATE_ORDERS).nullable(),
});

export function createChatImportRepository(store: KeyValueStore): RecordRepository<ChatImport> {
  return createRecordRepository(store, 'chatImport', chatImportSchema);
}
