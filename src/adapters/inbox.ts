import { File } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';

import type { StoragePath } from '../services/file-system';
import { nativeFileSystem } from './file-system';
import { getCanonicalPath, resolveUri } from './file-uris';

/** iOS copies a file here before it opens the app with the copy's URL. */
const INBOX_DIRECTORY: StoragePath = 'documents/Inbox';

export function isInboxFile(url: string): boolean {
  const inboxPrefix = `${getCanonicalPath(resolveUri(INBOX_DIRECTORY))}/`;
  return getCanonicalPath(url)?.startsWith(inboxPrefix) === true && new File(url).exists;
}

/** Keeps the file that the app was last opened with, because its import may not have started. */
export async function deleteStaleInboxFiles(): Promise<void> {
  for (const name of await nativeFileSystem.listNames(INBOX_DIRECTORY)) {
    const path = `${INBOX_DIRECTORY}/${name}`;
    const isPending = getCanonicalPath(resolveUri(path)) === getCanonicalPath(getLinkingURL() ?? '');
    if (!isPending) await nativeFileSystem.delete(path);
  }
}
