import type { StoragePath } from '../services/file-system';

/** Holds one work directory per import, named by the import's id. The system can clear it. */
export const IMPORTS_DIRECTORY: StoragePath = 'cache/imports';

/** Holds partial files. It is emptied at start-up. */
export const TEMPORARY_DIRECTORY: StoragePath = 'cache/temporary';

/** Holds finished exports and nothing else. */
export const EXPORTS_DIRECTORY: StoragePath = 'documents/exports';

/** Returns the text after the last `/` of `path`. */
export function getLastSegment(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
