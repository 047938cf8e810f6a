import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import type { Entry } from 'yauzl';

import type { ArchiveEntry, Archives } from '../../src/services/archives';
import { createStorageRoot, type StorageRoot } from './storage-root';

/** Decodes names as UTF-8 with or without the archive's flag, as the phone libraries do. */
function toArchiveEntry(entry: Entry): ArchiveEntry {
  const path = entry.fileNameRaw.toString('utf8');
  return { path, bytes: entry.uncompressedSize, isDirectory: path.endsWith('/'), isEncrypted: entry.isEncrypted() };
}

/** yauzl leaves this check to its caller. Without it, a damaged entry would be extracted with wrong bytes. */
function createChecksumVerifier(entry: Entry) {
  return async function* verifyChecksum(chunks: AsyncIterable<Buffer>) {
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`entry CRC-32 is ${checksum}, expected ${entry.crc32}`);
  };
}

export function createNodeArchives(root: StorageRoot): Archives {
  async function openArchive(archivePath: string) {
    const { openPromise } = await import('yauzl');
    return openPromise(root.resolvePath(archivePath), { decodeStrings: false });
  }

  return {
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      for await (const entry of (await openArchive(archivePath)).eachEntry()) entries.push(toArchiveEntry(entry));
      return entries;
    },
    async extract(archivePath, outputDirectory, { signal, onProgress }) {
      const outputRoot = createStorageRoot(root.resolvePath(outputDirectory));
      const archive = await openArchive(archivePath);
      for await (const entry of archive.eachEntry()) {
        const { path, isDirectory } = toArchiveEntry(entry);
        if (isDirectory) continue;
        const outputPath = await outputRoot.prepareOutputPath(path);
        const input = await archive.openReadStreamPromise(entry);
        await pipeline(input, createChecksumVerifier(entry), createWriteStream(outputPath), { signal });
        onProgress(archive.entriesRead / archive.entryCount);
      }
    },
  };
}
