import type { ArchiveEntry } from '../../services/archives';
import type { CoreServices } from '../../services/core-services';
import type { FileSystem, StoragePath } from '../../services/file-system';
import { AppError, toAppError } from '../errors/app-error';
import { throwIfCancelled, type Task } from '../tasks/task';
import { isArchivePath, isMetadataPath, isUnsafePath, listTranscriptCandidates } from './export-paths';
import type { ImportProgress } from './import-progress';
import { assertCandidateSizes, assertFileCount, assertFreeSpace, sumBytes } from './limits';

/** `PK`, then the type of a file header, of the end of an empty archive, or of a split archive's first part. */
const ZIP_SIGNATURES = ['80,75,3,4', '80,75,5,6', '80,75,7,8'];

export async function hasZipSignature(files: FileSystem, path: StoragePath): Promise<boolean> {
  return ZIP_SIGNATURES.includes((await files.readRange(path, 0, 4)).join());
}

function assertExtractable(entries: ArchiveEntry[]): void {
  assertFileCount(entries.length);
  if (entries.some(({ isEncrypted }) => isEncrypted)) throw new AppError('archiveEncrypted', 'an entry is encrypted');
  const unsafeEntry = entries.find(({ path }) => isUnsafePath(path));
  if (unsafeEntry) throw new AppError('archiveUnsafe', `entry "${unsafeEntry.path}" leaves the output directory`);

  const fileEntries = entries.filter(({ isDirectory }) => !isDirectory);
  const candidates = listTranscriptCandidates(fileEntries, ({ path }) => path);
  if (candidates.length === 0 && !fileEntries.some(({ path }) => isArchivePath(path))) {
    throw new AppError('transcriptMissing', `none of ${entries.length} entries is a text file`);
  }
  assertCandidateSizes(candidates, ({ path }) => path);
}

/** Checks the limits against the central directory, extracts the archive, and deletes it. */
export async function extractArchive(
  { files, archives }: Pick<CoreServices, 'files' | 'archives'>,
  archivePath: StoragePath,
  outputDirectory: StoragePath,
  { signal, onProgress }: Task<ImportProgress>,
): Promise<void> {
  function rejectAsDamaged(error: unknown): never {
    throwIfCancelled(signal);
    throw toAppError(error, 'archiveDamaged');
  }

  const entries = await archives.listEntries(archivePath).catch(rejectAsDamaged);
  assertExtractable(entries);
  await assertFreeSpace(files, sumBytes(entries));
  throwIfCancelled(signal);

  const mediaTotal = entries.filter(({ path, isDirectory }) => !isDirectory && !isMetadataPath(path)).length - 1;
  const reportProgress = (fraction: number) =>
    onProgress({ stage: 'extracting', fraction, lineCount: 0, mediaCount: Math.floor(fraction * mediaTotal) });
  reportProgress(0);
  await archives.extract(archivePath, outputDirectory, { signal, onProgress: reportProgress }).catch(rejectAsDamaged);
  await files.delete(archivePath);
}
