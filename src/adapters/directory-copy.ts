import { Directory } from 'expo-file-system';

import { assertFileCount, assertFreeSpace, assertNamedTranscriptSizes, sumBytes } from '../core/importer/limits';
import { throwIfCancelled } from '../core/tasks/task';
import { listFilesRecursively } from './directory-listing';
import { nativeFileSystem } from './file-system';
import { resolveUri } from './file-uris';
import { reserveStagingPath } from './staging';

const CHECK_INTERVAL_MS = 500;

async function assertWithinLimits(directoryUri: string, signal: AbortSignal): Promise<void> {
  throwIfCancelled(signal);
  const files = await listFilesRecursively(directoryUri, Infinity, signal);
  assertFileCount(files.length);
  assertNamedTranscriptSizes(files, ({ relativePath }) => relativePath);
  // The import copies the staged files once more.
  await assertFreeSpace(nativeFileSystem, sumBytes(files));
}

/** Returns false when `work` is still pending after `timeoutMs`. */
function waitForCompletion(work: Promise<void>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    work.then(() => resolve(true), reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Copies the directory at `sourceUri` into the staging directory, and returns the URI of the copy. Android's Downloads
 * and cloud providers identify files by opaque ids, and this native copy is the only call that yields their names and
 * sizes without blocking the JavaScript thread. The import's limits are therefore checked while the copy grows.
 */
export async function stageDirectory(sourceUri: string, signal: AbortSignal): Promise<string> {
  const stagingPath = reserveStagingPath(sourceUri);
  const outputPath = `${stagingPath}/output`;
  const outputDirectory = new Directory(resolveUri(outputPath));
  outputDirectory.create({ intermediates: true });

  const copying = new Directory(sourceUri).copy(outputDirectory);
  try {
    while (!(await waitForCompletion(copying, CHECK_INTERVAL_MS)))
      await assertWithinLimits(outputDirectory.uri, signal);
  } catch (error) {
    // The copy has no abort, but fails at its next file once its destination is gone. Unlike deleting, moving is atomic.
    await nativeFileSystem.move(outputPath, `${stagingPath}/aborted`);
    throw error;
  }
  const [copy = outputDirectory] = outputDirectory.list();
  return copy.uri;
}
