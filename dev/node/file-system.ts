import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '../../src/services/file-system';
import { listFilesRecursively } from './list-files';
import type { StorageRoot } from './storage-root';

/** Small operations are synchronous, as on the phone: a round trip through the thread pool takes longer than they do. */
export function createNodeFileSystem({ directory, resolvePath, prepareOutputPath }: StorageRoot): FileSystem {
  return {
    async getInfo(path) {
      const stats = fs.statSync(resolvePath(path), { throwIfNoEntry: false });
      if (!stats) return null;
      return { isDirectory: stats.isDirectory(), bytes: stats.isFile() ? stats.size : 0, modifiedAtMs: stats.mtimeMs };
    },
    async listNames(path) {
      return fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [];
    },
    async listFiles(path) {
      return fs.existsSync(resolvePath(path)) ? listFilesRecursively(resolvePath(path)) : [];
    },
    async readRange(path, offset, length) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    async readBase64(path) {
      return fs.readFileSync(resolvePath(path), 'base64');
    },
    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of fs.createReadStream(resolvePath(path), { highWaterMark: 1 << 20 })) hash.update(chunk);
      return hash.digest('hex');
    },
    async openWriter(path) {
      const handle = await fs.promises.open(await prepareOutputPath(path), 'w');
      return { write: async (data) => fs.appendFileSync(handle.fd, data), close: () => handle.close() };
    },
    async move(source, destination) {
      if (fs.existsSync(resolvePath(destination))) throw new Error(`destination "${destination}" already exists`);
      fs.renameSync(resolvePath(source), await prepareOutputPath(destination));
    },
    async delete(path) {
      await fs.promises.rm(resolvePath(path), { recursive: true, force: true });
    },
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(directory);
      return bavail * bsize;
    },
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
