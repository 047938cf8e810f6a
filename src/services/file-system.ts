/**
 * A `/`-separated, unescaped path whose first segment is `cache` or `documents`. It contains no container path, so it
 * stays valid when an iOS update moves the app.
 */
export type StoragePath = string;

export interface FileInfo {
  isDirectory: boolean;
  /** 0 for a directory. */
  bytes: number;
  modifiedAtMs: number;
}

export interface FileEntry {
  /** `/`-separated and relative to the listed directory. */
  relativePath: string;
  bytes: number;
}

export interface FileWriter {
  /** Appends `data`. A string is encoded as UTF-8. */
  write(data: string | Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's private storage. A method that creates a file also creates its parent directories. */
export interface FileSystem {
  /** Returns null when `path` does not exist. */
  getInfo(path: StoragePath): Promise<FileInfo | null>;
  /** Returns the names of the direct children, or none when `directory` does not exist. */
  listNames(directory: StoragePath): Promise<string[]>;
  /** Returns the files at any depth, or none when `directory` does not exist. */
  listFiles(directory: StoragePath): Promise<FileEntry[]>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array>;
  readBase64(path: StoragePath): Promise<string>;
  /** Returns lowercase hexadecimal digits. */
  computeSha256(path: StoragePath): Promise<string>;
  /** Creates or truncates the file. */
  openWriter(path: StoragePath): Promise<FileWriter>;
  /** Rejects when `destination` exists. */
  move(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  delete(path: StoragePath): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that an image view or an audio player can load. */
  getUri(path: StoragePath): string;
}
