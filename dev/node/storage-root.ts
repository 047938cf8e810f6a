import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { StoragePath } from '../../src/services/file-system';

/** Maps storage paths into one directory of the host. */
export interface StorageRoot {
  directory: string;
  /** Throws when `storagePath` is outside the root. */
  resolvePath(storagePath: StoragePath): string;
  /** Like `resolvePath`, and creates the parent directories. */
  prepareOutputPath(storagePath: StoragePath): Promise<string>;
}

export function createStorageRoot(rootDirectory: string): StorageRoot {
  const directory = path.resolve(rootDirectory);

  function resolvePath(storagePath: StoragePath): string {
    const absolutePath = path.resolve(directory, storagePath);
    if (!absolutePath.startsWith(directory + path.sep)) {
      throw new Error(`storagePath "${storagePath}" is outside rootDirectory "${directory}"`);
    }
    return absolutePath;
  }

  async function prepareOutputPath(storagePath: StoragePath): Promise<string> {
    const absolutePath = resolvePath(storagePath);
    mkdirSync(path.dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return { directory, resolvePath, prepareOutputPath };
}
