import type { StoragePath } from './file-system';

/** A file outside the app's storage. */
export interface SourceFile {
  uri: string;
  /** The display name. For a file in a directory, the `/`-separated path relative to that directory. */
  name: string;
  /** Null when the provider reports no size. */
  bytes: number | null;
}

/** What the user picked or shared: a zip, a transcript, a transcript with its media, or a directory. */
export type ImportSource = { kind: 'files'; files: SourceFile[] } | { kind: 'directory'; uri: string; name: string };

/**
 * Reads import sources. It never changes or moves the user's original. Where a call can take long, it rejects with the
 * code `cancelled` once `signal` is aborted.
 */
export interface SourceReader {
  /**
   * Returns the files at any depth, and stops listing after `maxFileCount` files. A reader that must copy a directory to
   * list it rejects with an `AppError` when the copy exceeds an import limit.
   */
  listDirectory(uri: string, maxFileCount: number, signal?: AbortSignal): Promise<SourceFile[]>;
  copyFile(file: SourceFile, destination: StoragePath, signal?: AbortSignal): Promise<void>;
  /** Deletes the copies of `source` that the system made for the app. */
  releaseSource(source: ImportSource): Promise<void>;
  /** Deletes the system's copies from earlier launches, except those of a share that has not been imported yet. */
  deleteStaleCopies(): Promise<void>;
}

/** The system picker. Each method returns null when the user cancels. */
export interface SourcePicker {
  pickFiles(): Promise<ImportSource | null>;
  pickDirectory(): Promise<ImportSource | null>;
}

/** The share sheet and open-with. */
export interface IncomingShares {
  /**
   * Calls `listener` once for each share, including the one that launched the app. A share without a file, such as a
   * URL, has an empty `files` list. Returns the function that unsubscribes.
   */
  subscribe(listener: (source: ImportSource) => void): () => void;
}
