import { createHash } from 'node:crypto';
import { appendFileSync, closeSync, createReadStream, existsSync, openSync, readSync, statSync } from 'node:fs';
import { open, readdir, readFile, rename, rm, statfs } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '../../src/services/file-system';
import { listFilesRecursively } from './list-files';
import type { StorageRoot } from './storage-root';

export function createNodeFileSystem({ directory, resolvePath, prepareOutputPath }: StorageRoot): FileSystem {
  return {
    async getInfo(path) {
      const stats = statSync(resolvePath(path), { throwIfNoEntry: false });
      if (!stats) return null;
      return { isDirectory: stats.isDirectory(), bytes: stats.isFile() ? stats.size : 0, modifiedAtMs: stats.mtimeMs };
    },
    async listNames(path) {
      return existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : [];
    },
    async listFiles(path) {
      return existsSync(resolvePath(path)) ? listFilesRecursively(resolvePath(path)) : [];
    },
    // Synchronous, as on the phone: three thread-pool round trips would take longer than the read.
    async readRange(path, offset, length) {
      const descriptor = openSync(resolvePath(path), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
    async readBase64(path) {
      return readFile(resolvePath(path), 'base64');
    },
    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path), { highWaterMark: 1 << 20 })) hash.update(chunk);
      return hash.digest('hex');
    },
    async openWriter(path) {
      const handle = await open(await prepareOutputPath(path), 'w');
      return { write: async (data) => appendFileSync(handle.fd, data), close: () => handle.close() };
    },
    async move(source, destination) {
      if (existsSync(resolvePath(destination))) throw new Error(`destination "${destination}" already exists`);
      await rename(resolvePath(source), await prepareOutputPath(destination));
    },
    async delete(path) {
      await rm(resolvePath(path), { recursive: true, force: true });
    },
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    },
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
