import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createSilentTask, yieldToUi } from '../core/tasks/task';
import { getUriName, joinUri } from './file-uris';

interface DirectoryChild {
  uri: string;
  name: string;
}

interface ListedFile {
  uri: string;
  relativePath: string;
  bytes: number;
}

/** Android's provider for the phone's own storage and memory cards. Its document ids end with the file name. */
export function isExternalStorageUri(uri: string): boolean {
  return uri.startsWith('content://com.android.externalstorage.');
}

/** Uses the legacy functions because `Directory.list` blocks the JavaScript thread for the whole directory. */
export async function listChildren(directoryUri: string): Promise<DirectoryChild[]> {
  if (isExternalStorageUri(directoryUri)) {
    const uris = await StorageAccessFramework.readDirectoryAsync(directoryUri);
    return uris.map((uri) => ({ uri, name: getUriName(uri) }));
  }
  const names = await readDirectoryAsync(directoryUri);
  // iOS stores names decomposed and opens either form. Android opens only the stored form.
  return names.map((name) => ({
    uri: joinUri(directoryUri, name),
    name: Platform.OS === 'ios' ? name.normalize('NFC') : name,
  }));
}

export async function listFilesRecursively(
  directoryUri: string,
  maxFileCount = Infinity,
  signal = createSilentTask().signal,
): Promise<ListedFile[]> {
  const files: ListedFile[] = [];
  const pendingDirectories = [{ uri: directoryUri, prefix: '' }];
  for (const directory of pendingDirectories) {
    for (const { uri, name } of await listChildren(directory.uri)) {
      if (files.length === maxFileCount) return files;
      const relativePath = directory.prefix + name;
      const file = new File(uri);
      if (file.exists) files.push({ uri, relativePath, bytes: file.size });
      else if (new Directory(uri).exists) pendingDirectories.push({ uri, prefix: `${relativePath}/` });
      await yieldToUi(signal);
    }
  }
  return files;
}
