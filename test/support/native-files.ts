import { Directory, File, Paths } from 'expo-file-system';

/** Writes into the in-memory file system that expo-file-system provides under Jest. */
export function writeNativeFile(uri: string, content: string | Uint8Array = 'content'): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

export function listNativeFiles(directory: Directory): string[] {
  return directory.list().flatMap((child) => (child instanceof File ? [child.uri] : listNativeFiles(child)));
}

export function clearNativeFiles(): void {
  for (const child of [...Paths.cache.list(), ...Paths.document.list()]) child.delete();
}

/** The `expo-file-system/legacy` functions that the adapters call, over the same in-memory file system. */
export const legacyFileSystemMock = {
  readDirectoryAsync: async (uri: string) => new Directory(uri).list().map(({ name }) => name),
  deleteAsync: async (uri: string) => new Directory(uri).delete(),
  getInfoAsync: async (uri: string) => ({ exists: new Directory(uri).exists, modificationTime: 1_700_000_000.5 }),
  copyAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
  StorageAccessFramework: {
    readDirectoryAsync: jest.fn(),
  },
};
