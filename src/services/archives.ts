import type { StoragePath } from './file-system';

export interface ArchiveEntry {
  /** As stored in the archive, so it can be absolute or contain `..`. */
  path: string;
  /** The uncompressed size that the archive declares. */
  bytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ExtractionOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Zip archives. `archivePath` and `outputDirectory` are ASCII without spaces, as the native library requires. */
export interface Archives {
  /** Reads the central directory only. Rejects when the archive is damaged. */
  listEntries(archivePath: StoragePath): Promise<ArchiveEntry[]>;
  /** Rejects on a damaged entry, on an entry outside `outputDirectory` and on abort, and can leave partial output. */
  extract(archivePath: StoragePath, outputDirectory: StoragePath, options: ExtractionOptions): Promise<void>;
}
