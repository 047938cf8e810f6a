import type { Chat } from '../../src/core/chat/model';
import { parseTranscript, type ParseOptions } from '../../src/core/parser/parse-transcript';
import { createRecordScanner } from '../../src/core/parser/record-scanner';
import { createSilentTask } from '../../src/core/tasks/task';

export interface TextOptions extends Partial<Omit<ParseOptions, 'findFile'>> {
  /** The files that the export holds. */
  mediaNames?: string[];
}

export function parseSlices(slices: string[], { mediaNames = [], ...options }: TextOptions = {}): Promise<Chat> {
  const scanner = createRecordScanner();
  slices.forEach(scanner.append);
  const findFile = (name: string) => (mediaNames.includes(name) ? { path: `cache/${name}`, bytes: 1 } : null);
  const defaults = { fileNames: ['_chat.txt'], locale: 'en-GB', dateOrder: null, markdown: null, findFile };
  return parseTranscript(scanner.finish(), { ...defaults, ...options }, createSilentTask());
}

/** Ends each line with LF, as Android does. */
export function parseLines(lines: string[], options?: TextOptions): Promise<Chat> {
  return parseSlices([`${lines.join('\n')}\n`], options);
}

/** Ends each record with CRLF, as an iPhone does. */
export function parseIosRecords(records: string[], options?: TextOptions): Promise<Chat> {
  return parseSlices([`${records.join('\r\n')}\r\n`], options);
}

export function listBodies({ messages }: Chat): string[] {
  return messages.map(({ body }) => body);
}

export function listTimes({ messages }: Chat): string[] {
  return messages.map(({ sentAt }) => sentAt);
}

export function listSenders({ messages, participants }: Chat): (string | null)[] {
  return messages.map(({ senderId }) => participants.find(({ id }) => id === senderId)?.displayName ?? null);
}
