import { createWriteStream, existsSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { ChatImport } from '../../src/core/chat/chat-import';
import type { Chat } from '../../src/core/chat/model';
import { AppError } from '../../src/core/errors/app-error';
import { getSelectionError, selectMessages } from '../../src/core/exporter/document/select-messages';
import { exportChat } from '../../src/core/exporter/export-chat';
import type { ExportOptions } from '../../src/core/exporter/export-options';
import { getLocalCalendarDate } from '../../src/core/format/dates';
import { importChat } from '../../src/core/importer/import-chat';
import { TEMPORARY_DIRECTORY } from '../../src/core/storage-paths';
import { createSilentTask } from '../../src/core/tasks/task';
import type { NodeServices } from '../node/create-node-services';
import { createImportSource } from '../node/source-reader';
import { UsageError } from './arguments';
import { serializeChatJson } from './chat-json';
import type { ConvertRequest } from './convert-request';
import { publishFile } from './output-file';

const OUTPUT_STORAGE_PATH = `${TEMPORARY_DIRECTORY}/output`;

interface ImportedChat {
  chat: Chat;
  chatImport: ChatImport;
}

async function importInput(services: NodeServices, { inputPath, locale }: ConvertRequest) {
  if (!existsSync(inputPath)) throw new AppError('sourceUnreadable', `inputPath "${inputPath}" does not exist`);

  const readingTimesMs: number[] = [];
  const { chat, chatImport } = await importChat(
    services,
    { source: createImportSource(inputPath), id: 'convert', locale, importedAt: new Date().toISOString() },
    {
      ...createSilentTask(),
      onProgress({ stage }) {
        if (stage === 'reading') readingTimesMs.push(performance.now());
      },
    },
  );
  return { chat, chatImport, parseMs: (readingTimesMs.at(-1) ?? 0) - (readingTimesMs[0] ?? 0) };
}

function findParticipantId({ participants }: Chat, name: string): string {
  const participant = participants.find(({ displayName }) => displayName.normalize() === name.normalize());
  if (participant) return participant.id;
  const names = participants.map(({ displayName }) => `"${displayName}"`).join(', ');
  throw new UsageError(`--participant "${name}" is not a sender in this chat. The senders are ${names}.`);
}

function resolveOptions(chat: Chat, { options, participantNames }: ConvertRequest): ExportOptions {
  if (participantNames.length === 0) return options;
  return { ...options, participantIds: participantNames.map((name) => findParticipantId(chat, name)) };
}

/** A reader such as `head` closes the pipe when it has read enough. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
}

async function writeJson(services: NodeServices, chat: Chat, options: ExportOptions, isStdout: boolean) {
  const messages = selectMessages(chat, options);
  const errorCode = getSelectionError(options, messages.length);
  if (errorCode) throw new AppError(errorCode, `options select ${messages.length} messages`);

  if (options.order === 'desc') messages.reverse();
  const chunks = serializeChatJson({ ...chat, messages });
  if (isStdout) await pipeline(chunks, process.stdout).catch(ignoreClosedPipe);
  else await pipeline(chunks, createWriteStream(await services.root.prepareOutputPath(OUTPUT_STORAGE_PATH)));
}

async function writeOutput(services: NodeServices, { chat, chatImport }: ImportedChat, request: ConvertRequest) {
  const options = resolveOptions(chat, request);
  if (request.format === 'json') {
    await writeJson(services, chat, options, request.outputPath === null);
  } else {
    const createdOn = getLocalCalendarDate(chatImport.importedAt);
    const exportRequest = { chat, chatImport, options, outputPath: OUTPUT_STORAGE_PATH, createdOn };
    await exportChat(services, exportRequest, createSilentTask());
  }
  if (request.outputPath !== null)
    await publishFile(services.root.resolvePath(OUTPUT_STORAGE_PATH), request.outputPath);
}

export async function convertChat(services: NodeServices, request: ConvertRequest) {
  const { parseMs, ...importedChat } = await importInput(services, request);
  const exportStartMs = performance.now();
  await writeOutput(services, importedChat, request);
  return { parseMs: Math.round(parseMs), exportMs: Math.round(performance.now() - exportStartMs) };
}
