import { constants, statSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { ImportSource, SourceReader } from '../../src/services/import-sources';
import { listFilesRecursively } from './list-files';
import type { StorageRoot } from './storage-root';

/** Describes a file or a directory of the host as the picker would. */
export function createImportSource(inputPath: string): ImportSource {
  const uri = pathToFileURL(inputPath).href;
  const name = path.basename(path.resolve(inputPath));
  const stats = statSync(inputPath);
  return stats.isDirectory()
    ? { kind: 'directory', uri, name }
    : { kind: 'files', files: [{ uri, name, bytes: stats.size }] };
}

export function createNodeSourceReader(root: StorageRoot): SourceReader {
  return {
    async listDirectory(uri, maxFileCount) {
      const directory = fileURLToPath(uri);
      return listFilesRecursively(directory, maxFileCount).map(({ relativePath, bytes }) => ({
        uri: pathToFileURL(path.join(directory, relativePath)).href,
        name: relativePath,
        bytes,
      }));
    },
    async copyFile(file, destination) {
      await copyFile(fileURLToPath(file.uri), await root.prepareOutputPath(destination), constants.COPYFILE_FICLONE);
    },
    // Node reads the originals, so there are no system copies to delete.
    async releaseSource() {},
    async deleteStaleCopies() {},
  };
}
