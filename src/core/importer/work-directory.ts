import type { FileEntry, FileSystem, StoragePath } from '../../services/file-system';
import { AppError } from '../errors/app-error';
import { readTextSlices } from './read-text';

/** What a parse needs besides the files, so that reopening gives the same chat as importing. */
export interface ImportManifest {
  /** The paths are relative to the content directory. */
  transcript: FileEntry;
  entries: FileEntry[];
  /** The names of the archives and the directory that the user imported, innermost first. */
  containerNames: string[];
  /** The device locale at the time of the import. */
  locale: string;
}

const MANIFEST_VERSION = 1;

/** Holds the export's files, so that none of their names can collide with the manifest's. */
export function getContentDirectory(workDirectory: StoragePath): StoragePath {
  return `${workDirectory}/content`;
}

function getManifestPath(workDirectory: StoragePath): StoragePath {
  return `${workDirectory}/manifest.json`;
}

export async function writeManifest(files: FileSystem, workDirectory: StoragePath, manifest: ImportManifest) {
  const writer = await files.openWriter(getManifestPath(workDirectory));
  try {
    await writer.write(JSON.stringify({ version: MANIFEST_VERSION, ...manifest }));
  } finally {
    await writer.close();
  }
}

function parseManifest(json: string): ImportManifest | null {
  try {
    const { version, ...manifest }: ImportManifest & { version: unknown } = JSON.parse(json);
    return version === MANIFEST_VERSION ? manifest : null;
  } catch {
    return null;
  }
}

/** Rejects with `importEvicted` unless the manifest and every file that it lists are intact. */
export async function readManifest(files: FileSystem, workDirectory: StoragePath, signal: AbortSignal) {
  const path = getManifestPath(workDirectory);
  let json = '';
  if (await files.getInfo(path)) await readTextSlices(files, path, signal, (text) => (json += text));
  const manifest = parseManifest(json);
  if (!manifest) throw new AppError('importEvicted', `manifest "${path}" is missing or unreadable`);

  const currentEntries = await files.listFiles(getContentDirectory(workDirectory));
  const bytesByPath = new Map(currentEntries.map(({ relativePath, bytes }) => [relativePath, bytes]));
  const lostEntry = manifest.entries.find(({ relativePath, bytes }) => bytesByPath.get(relativePath) !== bytes);
  if (lostEntry) throw new AppError('importEvicted', `file "${lostEntry.relativePath}" is missing or truncated`);
  return manifest;
}
