import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';

import { createSilentTask, yieldToUi } from '../core/tasks/task';
import type { FileInfo, FileSystem, FileWriter, StoragePath } from '../services/file-system';
import { listChildren, listFilesRecursively } from './directory-listing';
import { prepareOutputFile, resolveUri } from './file-uris';

const HASH_READ_BYTES = 4 * 1024 * 1024;

const openFile = (path: StoragePath) => new File(resolveUri(path));
const openDirectory = (path: StoragePath) => new Directory(resolveUri(path));

async function getInfo(path: StoragePath): Promise<FileInfo | null> {
  const file = openFile(path);
  if (file.exists) return { isDirectory: false, bytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
  // `Directory.info` adds up the size of the whole tree on the JavaScript thread.
  const info = await getInfoAsync(resolveUri(path));
  return info.exists ? { isDirectory: true, bytes: 0, modifiedAtMs: info.modificationTime * 1000 } : null;
}

async function readRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array> {
  const handle = openFile(path).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Reads in ranges because `File.bytes` needs twice the file's size on Android's small Java heap. */
async function computeSha256(path: StoragePath): Promise<string> {
  const { signal } = createSilentTask();
  const file = openFile(path);
  if (!file.exists) throw new Error(`path "${path}" is not a file`);
  const content = new Uint8Array(file.size);
  for (let offset = 0; offset < content.length; offset += HASH_READ_BYTES) {
    content.set(await readRange(path, offset, HASH_READ_BYTES), offset);
    await yieldToUi(signal);
  }
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Writes through a handle because `File.write` with `append` crashes iOS when the disk is full. */
async function openWriter(path: StoragePath): Promise<FileWriter> {
  const file = prepareOutputFile(path);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  return {
    write: async (data) => handle.writeBytes(typeof data === 'string' ? encoder.encode(data) : data),
    close: async () => handle.close(),
  };
}

async function move(source: StoragePath, destination: StoragePath): Promise<void> {
  if (openFile(destination).exists || openDirectory(destination).exists) {
    throw new Error(`destination "${destination}" already exists`);
  }
  const destinationFile = prepareOutputFile(destination);
  const sourceDirectory = openDirectory(source);
  await (sourceDirectory.exists
    ? sourceDirectory.move(openDirectory(destination))
    : openFile(source).move(destinationFile));
}

export const nativeFileSystem: FileSystem = {
  getInfo,
  readRange,
  computeSha256,
  openWriter,
  move,
  async listNames(directory) {
    if (!openDirectory(directory).exists) return [];
    return (await listChildren(resolveUri(directory))).map(({ name }) => name);
  },
  async listFiles(directory) {
    if (!openDirectory(directory).exists) return [];
    const files = await listFilesRecursively(resolveUri(directory));
    return files.map(({ relativePath, bytes }) => ({ relativePath, bytes }));
  },
  readBase64: async (path) => openFile(path).base64(),
  async delete(path) {
    const file = openFile(path);
    if (file.exists) file.delete();
    // `Directory.delete` blocks the JavaScript thread for the whole tree.
    else if (openDirectory(path).exists) await deleteAsync(resolveUri(path), { idempotent: true });
  },
  // Unlike `Paths.availableDiskSpace`, this counts the space that iOS frees on demand.
  getFreeBytes: () => getFreeDiskStorageAsync(),
  getUri: resolveUri,
};
