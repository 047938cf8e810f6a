import type { FileEntry, FileSystem, StoragePath } from '../../services/file-system';
import { AppError, getErrorCode } from '../errors/app-error';
import { matchHeader } from '../parser/header-patterns';
import { yieldToUi } from '../tasks/task';
import { isTranscriptName, listTranscriptCandidates } from './export-paths';
import { createFileIndex } from './file-index';
import { readChat } from './read-chat';

/** The second size passes the longest possible message, for a transcript that was cut inside one. */
const PROBE_SIZES_BYTES = [4 * 1024, 256 * 1024];

interface TranscriptSearch {
  files: FileSystem;
  contentDirectory: StoragePath;
  locale: string;
  signal: AbortSignal;
}

async function startsWithHeaders({ files, contentDirectory, signal }: TranscriptSearch, entry: FileEntry) {
  for (const size of PROBE_SIZES_BYTES) {
    const bytes = await files.readRange(`${contentDirectory}/${entry.relativePath}`, 0, size);
    await yieldToUi(signal);
    const lines = new TextDecoder().decode(bytes).split(/[\r\n]/);
    if (lines.some(matchHeader)) return true;
  }
  return false;
}

/** Returns the candidates that no other candidate names as an attachment. Chats rank above logs without senders. */
async function excludeAttachments(search: TranscriptSearch, candidates: FileEntry[], entries: FileEntry[]) {
  const { files, contentDirectory, locale, signal } = search;
  const fileIndex = createFileIndex(contentDirectory, entries);
  const attachedPaths = new Set<string>();
  const logs = new Set<FileEntry>();
  for (const transcript of candidates) {
    const request = { contentDirectory, fileIndex, transcript, entries, containerNames: [], locale, dateOrder: null };
    try {
      const { messages, participants } = await readChat(files, request, { signal, onProgress: () => undefined });
      if (participants.length === 0) logs.add(transcript);
      for (const { media } of messages) {
        const path = media?.file?.path.slice(contentDirectory.length + 1);
        if (path !== undefined && path !== transcript.relativePath) attachedPaths.add(path);
      }
    } catch (error) {
      // An unreadable candidate stays one: if it is selected, reading it again reports the cause.
      if (!getErrorCode(error).startsWith('transcript')) throw error;
    }
  }
  const unattached = candidates.filter(({ relativePath }) => !attachedPaths.has(relativePath));
  const chats = unattached.filter((candidate) => !logs.has(candidate));
  return chats.length > 0 ? chats : unattached;
}

/** Returns the file of `entries` that is the chat, or null when no text file starts with headers. */
export async function selectTranscript(search: TranscriptSearch, entries: FileEntry[]): Promise<FileEntry | null> {
  let candidates: FileEntry[] = [];
  for (const entry of listTranscriptCandidates(entries, ({ relativePath }) => relativePath)) {
    if (await startsWithHeaders(search, entry)) candidates.push(entry);
  }
  if (candidates.length <= 1) return candidates[0] ?? null;
  candidates = await excludeAttachments(search, candidates, entries);
  if (candidates.length !== 1) throw new AppError('transcriptAmbiguous', `${candidates.length} text files are chats`);
  return candidates[0] ?? null;
}

/** For an export in which `selectTranscript` found no chat. Reading the returned file reports what is wrong with it. */
export function selectLikeliestText(entries: FileEntry[]): FileEntry {
  const candidates = listTranscriptCandidates(entries, ({ relativePath }) => relativePath);
  const entry = candidates.find(({ relativePath }) => isTranscriptName(relativePath)) ?? candidates[0];
  if (!entry) throw new AppError('transcriptMissing', `none of ${entries.length} files is a text file`);
  return entry;
}
