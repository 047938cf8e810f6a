import { cancel, listContents, subscribe, unzip } from 'react-native-zip-archive';

import { throwIfCancelled } from '../core/tasks/task';
import type { Archives } from '../services/archives';
import type { StoragePath } from '../services/file-system';
import { resolveUri } from './file-uris';

/** The library takes a path, and does not unescape a URI. */
function resolveNativePath(path: StoragePath): string {
  return decodeURIComponent(resolveUri(path).replace(/^file:\/\//, ''));
}

export const nativeArchives: Archives = {
  async listEntries(archivePath) {
    const entries = await listContents(resolveNativePath(archivePath));
    return entries.map(({ path, size, isDirectory, isEncrypted }) => ({ path, bytes: size, isDirectory, isEncrypted }));
  },
  async extract(archivePath, outputDirectory, { signal, onProgress }) {
    throwIfCancelled(signal);
    // The library reports 0 again before it rejects.
    const subscription = subscribe(({ progress }) => {
      if (progress > 0) onProgress(progress);
    });
    // The library's own `signal` option rejects while its thread still writes, which would race with the clean-up.
    const cancelExtraction = () => void cancel();
    signal.addEventListener('abort', cancelExtraction);
    try {
      await unzip(resolveNativePath(archivePath), resolveNativePath(outputDirectory));
    } finally {
      subscription.remove();
      signal.removeEventListener('abort', cancelExtraction);
      throwIfCancelled(signal);
    }
  },
};
