import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { StoragePath } from '../services/file-system';
import type { SourceReader } from '../services/import-sources';
import { isExternalStorageUri, listFilesRecursively } from './directory-listing';
import { nativeFileSystem } from './file-system';
import { prepareOutputFile, resolveUri } from './file-uris';
import { deleteStaleInboxFiles } from './inbox';
import { deleteEarlierStagedCopies, deleteStagedCopy, reserveStagingPath } from './staging';

/** expo-print and expo-image-manipulator leave chat content here when the app is killed during an export. */
const LIBRARY_CACHE_DIRECTORIES: StoragePath[] = ['cache/Print', 'cache/ImageManipulator'];

/**
 * Android's Downloads and cloud providers identify files by opaque ids. A native copy of the directory is the only
 * call that yields their names without blocking the JavaScript thread.
 */
async function resolveListableDirectory(uri: string): Promise<string> {
  if (!uri.startsWith('content:') || isExternalStorageUri(uri)) return uri;
  const stagingDirectory = new Directory(resolveUri(reserveStagingPath(uri)));
  stagingDirectory.create({ intermediates: true });
  await new Directory(uri).copy(stagingDirectory);
  const [copy = stagingDirectory] = stagingDirectory.list();
  return copy.uri;
}

export const nativeSourceReader: SourceReader = {
  async listDirectory(uri, maxFileCount) {
    const files = await listFilesRecursively(await resolveListableDirectory(uri), maxFileCount);
    return files.map((file) => ({ uri: file.uri, name: file.relativePath, bytes: file.bytes }));
  },
  async copyFile({ uri }, destination) {
    const copy = prepareOutputFile(destination);
    await new File(uri).copy(copy, { overwrite: true });
    // `File.copy` transfers as many bytes as the descriptor's size, which is 0 when a provider streams through a pipe.
    if (uri.startsWith('content:') && copy.size === 0) await copyAsync({ from: uri, to: copy.uri });
  },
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
