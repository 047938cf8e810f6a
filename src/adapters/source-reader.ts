import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { createSilentTask } from '../core/tasks/task';
import type { StoragePath } from '../services/file-system';
import type { SourceReader } from '../services/import-sources';
import { stageDirectory } from './directory-copy';
import { isExternalStorageUri, listFilesRecursively } from './directory-listing';
import { copyFile } from './file-copy';
import { nativeFileSystem } from './file-system';
import { deleteStaleInboxFiles } from './inbox';
import { deleteEarlierStagedCopies, deleteStagedCopy } from './staging';

/** expo-print and expo-image-manipulator leave chat content here when the app is killed during an export. */
const LIBRARY_CACHE_DIRECTORIES: StoragePath[] = ['cache/Print', 'cache/ImageManipulator'];

export const nativeSourceReader: SourceReader = {
  async listDirectory(uri, maxFileCount, signal = createSilentTask().signal) {
    const areNamesHidden = uri.startsWith('content:') && !isExternalStorageUri(uri);
    const listableUri = areNamesHidden ? await stageDirectory(uri, signal) : uri;
    const files = await listFilesRecursively(listableUri, maxFileCount, signal);
    return files.map((file) => ({ uri: file.uri, name: file.relativePath, bytes: file.bytes }));
  },
  copyFile: ({ uri }, destination, signal = createSilentTask().signal) => copyFile(uri, destination, signal),
  async releaseSource(source) {
    for (const { uri } of source.kind === 'files' ? source.files : [source]) await deleteStagedCopy(uri);
  },
  async deleteStaleCopies() {
    if (getSharedPayloads().length === 0) clearSharedPayloads();
    await deleteStaleInboxFiles();
    await deleteEarlierStagedCopies();
    for (const directory of LIBRARY_CACHE_DIRECTORIES) await nativeFileSystem.delete(directory);
  },
};
