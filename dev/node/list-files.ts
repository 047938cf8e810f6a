import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { FileEntry } from '../../src/services/file-system';

/** Lists the regular files below `directory`. Symbolic links are not followed. */
export function listFilesRecursively(directory: string, maxFileCount = Infinity): FileEntry[] {
  const entries: FileEntry[] = [];
  const pendingDirectories = [''];
  for (const prefix of pendingDirectories) {
    for (const child of readdirSync(path.join(directory, prefix), { withFileTypes: true })) {
      const relativePath = prefix + child.name;
      if (entries.length === maxFileCount) return entries;
      if (child.isDirectory()) pendingDirectories.push(`${relativePath}/`);
      if (child.isFile()) entries.push({ relativePath, bytes: statSync(path.join(directory, relativePath)).size });
    }
  }
  return entries;
}
