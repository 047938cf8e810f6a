import type { FileSystem } from '../../services/file-system';
import { AppError } from '../errors/app-error';
import { isTranscriptName, listTranscriptCandidates } from './export-paths';

export const MAX_TRANSCRIPT_BYTES = 100 * 1024 * 1024;
export const MAX_FILE_COUNT = 200_000;

export function assertTranscriptSize(bytes: number): void {
  if (bytes > MAX_TRANSCRIPT_BYTES) {
    throw new AppError('transcriptTooLarge', `transcript bytes ${bytes} exceed ${MAX_TRANSCRIPT_BYTES}`);
  }
}

/** Checks the text files that are named as a chat. Another large text file can be an attachment. */
export function assertNamedTranscriptSizes<Entry extends { bytes: number | null }>(
  entries: readonly Entry[],
  getPath: (entry: Entry) => string,
): void {
  for (const entry of listTranscriptCandidates(entries, getPath)) {
    if (isTranscriptName(getPath(entry))) assertTranscriptSize(entry.bytes ?? 0);
  }
}

/** `candidates` are all the transcript candidates of an export. A single one is the chat, whatever its name. */
export function assertCandidateSizes<Entry extends { bytes: number | null }>(
  candidates: readonly Entry[],
  getPath: (entry: Entry) => string,
): void {
  if (candidates.length === 1) assertTranscriptSize(sumBytes(candidates));
  assertNamedTranscriptSizes(candidates, getPath);
}

export function assertFileCount(fileCount: number): void {
  if (fileCount > MAX_FILE_COUNT) {
    throw new AppError('tooManyFiles', `fileCount ${fileCount} exceeds ${MAX_FILE_COUNT}`);
  }
}

export function sumBytes(entries: readonly { bytes: number | null }[]): number {
  return entries.reduce((sum, { bytes }) => sum + (bytes ?? 0), 0);
}

export async function assertFreeSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new AppError('storageFull', `requiredBytes ${requiredBytes} exceed freeBytes ${freeBytes}`);
  }
}
