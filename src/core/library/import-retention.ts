import type { ChatImport } from '../chat/chat-import';

export const IMPORT_RETENTION_DAYS = 7;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Rounds up. The import has expired when the result is 0 or less. */
export function getRemainingDays(chatImport: ChatImport, nowMs: number): number {
  return Math.ceil(IMPORT_RETENTION_DAYS - (nowMs - Date.parse(chatImport.importedAt)) / DAY_MS);
}
