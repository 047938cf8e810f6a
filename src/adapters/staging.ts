import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { StoragePath } from '../services/file-system';
import type { SourceFile } from '../services/import-sources';
import { nativeFileSystem } from './file-system';
import { getUriName, prepareOutputFile, resolveUri } from './file-uris';

/** Holds the copies that wait for an import, in one subdirectory per launch. */
const STAGING_DIRECTORY: StoragePath = 'cache/staging';

const launchId = randomUUID();
const stagedPathsByUri = new Map<string, StoragePath>();
let stagedCount = 0;

function createStagingPath(): StoragePath {
  stagedCount += 1;
  return `${STAGING_DIRECTORY}/${launchId}/${stagedCount}`;
}

/** Returns an unused path, which `deleteStagedCopy(sourceUri)` deletes. */
export function reserveStagingPath(sourceUri: string): StoragePath {
  const path = createStagingPath();
  stagedPathsByUri.set(sourceUri, path);
  return path;
}

/**
 * Moves a copy that iOS made for the app into the staging directory, where clearing another share cannot delete it.
 * When the move fails the result names no existing file, so the import reports an unreadable source.
 */
export async function stageSystemCopy(copyUri: string): Promise<SourceFile> {
  const path = createStagingPath();
  const stagedFile = { uri: resolveUri(path), name: getUriName(copyUri) };
  stagedPathsByUri.set(stagedFile.uri, path);
  try {
    const copy = new File(copyUri);
    await copy.move(prepareOutputFile(path));
    return { ...stagedFile, bytes: copy.size };
  } catch {
    return { ...stagedFile, bytes: null };
  }
}

/** Does nothing for a URI without a staged copy, such as that of the user's original. */
export async function deleteStagedCopy(sourceUri: string): Promise<void> {
  const path = stagedPathsByUri.get(sourceUri);
  stagedPathsByUri.delete(sourceUri);
  if (path) await nativeFileSystem.delete(path);
}

export async function deleteEarlierStagedCopies(): Promise<void> {
  for (const name of await nativeFileSystem.listNames(STAGING_DIRECTORY)) {
    if (name !== launchId) await nativeFileSystem.delete(`${STAGING_DIRECTORY}/${name}`);
  }
}
