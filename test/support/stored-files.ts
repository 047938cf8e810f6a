// These helpers are synchronous: during an `await` outside `waitFor` or `act`, the app would render outside `act`.
import { existsSync, rmSync } from 'node:fs';

import { listFilesRecursively } from '../../dev/node/list-files';
import type { StoragePath } from '../../src/services/file-system';
import type { AppStorage } from './seed-library';

/** Returns the storage path of each file below `directory`. */
export function listStoredPaths({ root }: AppStorage, directory: StoragePath): StoragePath[] {
  const absolutePath = root.resolvePath(directory);
  const entries = existsSync(absolutePath) ? listFilesRecursively(absolutePath) : [];
  return entries.map(({ relativePath }) => `${directory}/${relativePath}`);
}

export function deleteStoredPath({ root }: AppStorage, path: StoragePath): void {
  rmSync(root.resolvePath(path), { recursive: true });
}
