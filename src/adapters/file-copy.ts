import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { AppError } from '../core/errors/app-error';
import { throwIfCancelled } from '../core/tasks/task';
import type { StoragePath } from '../services/file-system';
import { nativeFileSystem } from './file-system';
import { prepareOutputFile } from './file-uris';

async function copyContent(sourceUri: string, destination: StoragePath, signal: AbortSignal): Promise<void> {
  const copy = prepareOutputFile(destination);
  await new File(sourceUri).copy(copy, { overwrite: true });
  throwIfCancelled(signal);
  // `File.copy` transfers as many bytes as the descriptor's size, which is 0 when a provider streams through a pipe.
  if (sourceUri.startsWith('content:') && copy.size === 0) await copyAsync({ from: sourceUri, to: copy.uri });
}

/** A native copy cannot be interrupted. On abort this rejects at once, and deletes `destination` when the copy ends. */
export async function copyFile(sourceUri: string, destination: StoragePath, signal: AbortSignal): Promise<void> {
  throwIfCancelled(signal);
  const copying = copyContent(sourceUri, destination, signal);

  return new Promise((resolve, reject) => {
    // The next start-up deletes a file that this leaves behind.
    const deleteDestination = () => nativeFileSystem.delete(destination).catch(() => undefined);
    function handleAbort() {
      reject(new AppError('cancelled', `signal was aborted while copying to "${destination}"`));
      copying.then(deleteDestination, deleteDestination);
    }
    signal.addEventListener('abort', handleAbort);
    copying.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
