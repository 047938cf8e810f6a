import type { CoreServices } from '../../services/core-services';
import type { StoragePath } from '../../services/file-system';
import type { ImportSource, SourceFile, SourceReader } from '../../services/import-sources';
import { AppError, toAppError } from '../errors/app-error';
import { yieldToUi, type Task } from '../tasks/task';
import { isMetadataPath, toSafeFileName } from './export-paths';
import { assertFileCount, assertFreeSpace, MAX_FILE_COUNT, sumBytes } from './limits';

function rejectAsUnreadable(error: unknown): never {
  throw toAppError(error, 'sourceUnreadable');
}

/** Returns the files of `source`, each with a `name` that is a safe relative path. */
export async function listSourceFiles(
  sources: SourceReader,
  source: ImportSource,
  signal: AbortSignal,
): Promise<SourceFile[]> {
  if (source.kind === 'files') {
    if (source.files.length === 0) throw new AppError('shareWithoutFile', 'source.files is empty');
    assertFileCount(source.files.length);
    return source.files.map((file) => ({ ...file, name: toSafeFileName(file.name) }));
  }
  const files = await sources.listDirectory(source.uri, MAX_FILE_COUNT + 1, signal).catch(rejectAsUnreadable);
  assertFileCount(files.length);
  return files
    .filter(({ name }) => !isMetadataPath(name))
    .map((file) => ({ ...file, name: file.name.split('/').map(toSafeFileName).join('/') }));
}

/** Copies each of `sourceFiles` to the path that `getDestination` returns. `task` receives the number copied. */
export async function copyFiles(
  { files, sources }: Pick<CoreServices, 'files' | 'sources'>,
  sourceFiles: readonly SourceFile[],
  getDestination: (file: SourceFile) => StoragePath,
  { signal, onProgress }: Task<number>,
): Promise<void> {
  await assertFreeSpace(files, sumBytes(sourceFiles));
  for (const [index, file] of sourceFiles.entries()) {
    await yieldToUi(signal);
    await sources.copyFile(file, getDestination(file), signal).catch(rejectAsUnreadable);
    onProgress(index + 1);
  }
}
