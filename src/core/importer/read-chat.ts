import type { FileSystem, StoragePath } from '../../services/file-system';
import type { Chat, DateOrder } from '../chat/model';
import { parseTranscript } from '../parser/parse-transcript';
import { createRecordScanner } from '../parser/record-scanner';
import type { Task } from '../tasks/task';
import { getDirectoryPrefix, splitPath } from './export-paths';
import type { FileIndex } from './file-index';
import type { ImportProgress } from './import-progress';
import { assertTranscriptSize } from './limits';
import { readTextSlices } from './read-text';
import type { ImportManifest } from './work-directory';

interface ReadChatRequest extends ImportManifest {
  contentDirectory: StoragePath;
  fileIndex: FileIndex;
  /** Replaces the detected order where that is ambiguous. */
  dateOrder: DateOrder | null;
}

/** The share of the reading stage that decoding and scanning take. */
const SCAN_FRACTION = 0.7;

/** A web export has `chat.md` beside `chat.txt`. */
async function readMarkdown(files: FileSystem, { transcript, fileIndex }: ReadChatRequest, signal: AbortSignal) {
  const isWebName = splitPath(transcript.relativePath).at(-1) === 'chat.txt';
  const file = isWebName ? fileIndex(`${getDirectoryPrefix(transcript.relativePath)}chat.md`) : null;
  if (!file) return null;
  assertTranscriptSize(file.bytes);
  let markdown = '';
  await readTextSlices(files, file.path, signal, (text) => (markdown += text));
  return markdown;
}

/** Reads, decodes and parses the transcript. */
export async function readChat(files: FileSystem, request: ReadChatRequest, task: Task<ImportProgress>): Promise<Chat> {
  const { transcript, entries, containerNames, locale, dateOrder, fileIndex } = request;
  const { signal } = task;
  assertTranscriptSize(transcript.bytes);
  const scanner = createRecordScanner();
  const markdown = await readMarkdown(files, request, signal);
  const mediaCount = entries.length - (markdown === null ? 1 : 2);
  const reportProgress = (fraction: number) =>
    task.onProgress({ stage: 'reading', fraction, lineCount: scanner.getLineCount(), mediaCount });

  reportProgress(0);
  await readTextSlices(files, `${request.contentDirectory}/${transcript.relativePath}`, signal, (text, readBytes) => {
    scanner.append(text);
    reportProgress((SCAN_FRACTION * readBytes) / Math.max(transcript.bytes, 1));
  });

  const directoryPrefix = getDirectoryPrefix(transcript.relativePath);
  const findFile = (fileName: string) => fileIndex(directoryPrefix + fileName);
  const fileNames = [...splitPath(transcript.relativePath).reverse(), ...containerNames];
  const onProgress = (fraction: number) => reportProgress(SCAN_FRACTION + (1 - SCAN_FRACTION) * fraction);
  const options = { fileNames, locale, dateOrder, markdown, findFile };
  const chat = await parseTranscript(scanner.finish(), options, { signal, onProgress });
  reportProgress(1);
  return chat;
}
