import type { StoragePath } from '../../services/file-system';
import type { ImportSource } from '../../services/import-sources';
import type { ChatImport } from '../chat/chat-import';
import type { Chat, Message } from '../chat/model';
import { toAppError } from '../errors/app-error';
import { IMPORTS_DIRECTORY, TEMPORARY_DIRECTORY } from '../storage-paths';
import { forEachBatch } from '../tasks/batches';
import { throwIfCancelled, type Task } from '../tasks/task';
import { getFileName } from './export-paths';
import { createFileIndex } from './file-index';
import type { ImportProgress } from './import-progress';
import { sumBytes } from './limits';
import { readChat } from './read-chat';
import { unpackSource, type ImportServices } from './unpack-source';
import { getContentDirectory, writeManifest } from './work-directory';

interface ImportRequest {
  source: ImportSource;
  /** Names the work directory, so it is unique, and ASCII without spaces. */
  id: string;
  /** The device locale. */
  locale: string;
  /** An ISO instant. */
  importedAt: string;
}

interface ImportResult {
  chatImport: ChatImport;
  chat: Chat;
}

interface ImportPaths {
  workDir: StoragePath;
  stagingPath: StoragePath;
}

/** `mediaCount` counts the files that the export holds. Times can step backwards, so every message is compared. */
async function summarizeMessages(messages: Message[], signal: AbortSignal) {
  const firstTime = messages[0]?.sentAt ?? '';
  const summary = { messageCount: messages.length, mediaCount: 0, firstAt: firstTime, lastAt: firstTime };
  await forEachBatch(messages, signal, (batch) => {
    batch.forEach(({ sentAt, media }) => {
      if (media?.file) summary.mediaCount++;
      if (sentAt >= summary.lastAt) summary.lastAt = sentAt;
      else if (sentAt < summary.firstAt) summary.firstAt = sentAt;
    });
  });
  return summary;
}

async function createImport(
  services: ImportServices,
  { source, id, locale, importedAt }: ImportRequest,
  { workDir, stagingPath }: ImportPaths,
  task: Task<ImportProgress>,
): Promise<ImportResult> {
  const { files } = services;
  const contentDirectory = getContentDirectory(workDir);
  const context = { ...services, ...task, contentDirectory, stagingPath, locale };
  const { sourceKind, ...content } = await unpackSource(context, source);
  const { transcript, entries } = content;
  const manifest = { ...content, locale };
  const fileIndex = createFileIndex(contentDirectory, entries);
  const chat = await readChat(files, { ...manifest, contentDirectory, fileIndex, dateOrder: null }, task);

  const chatImport: ChatImport = {
    id,
    sourceKind,
    platform: chat.platform,
    chatName: chat.name,
    isGroup: chat.isGroup,
    importedAt,
    workDir,
    bytes: sumBytes(entries),
    ...(await summarizeMessages(chat.messages, task.signal)),
    dateOrder: chat.dateOrder,
    transcriptFileName: getFileName(transcript.relativePath),
    transcriptBytes: transcript.bytes,
    transcriptSha256: await files.computeSha256(`${contentDirectory}/${transcript.relativePath}`),
    chatNameAlias: null,
    ownerParticipantId: chat.inferredOwnerId,
    isOwnerPromptDismissed: false,
    participantAliases: {},
    dateOrderOverride: null,
  };
  await writeManifest(files, workDir, manifest);
  throwIfCancelled(task.signal);
  return { chatImport, chat };
}

/**
 * Copies `request.source` into a new work directory and parses it. It rejects with an `AppError`, and then leaves no
 * file behind. It releases the source in every case.
 */
export async function importChat(
  services: ImportServices,
  request: ImportRequest,
  task: Task<ImportProgress>,
): Promise<ImportResult> {
  const workDir = `${IMPORTS_DIRECTORY}/${request.id}`;
  const stagingPath = `${TEMPORARY_DIRECTORY}/${request.id}.zip`;
  // A failed clean-up must not replace the import's own result. The app deletes such leftovers at start-up.
  const ignoreRejection = () => undefined;
  try {
    return await createImport(services, request, { workDir, stagingPath }, task);
  } catch (error) {
    await Promise.all([workDir, stagingPath].map((path) => services.files.delete(path).catch(ignoreRejection)));
    throw toAppError(error, 'unexpected');
  } finally {
    await services.sources.releaseSource(request.source).catch(ignoreRejection);
  }
}
