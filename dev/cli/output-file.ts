import { existsSync, realpathSync, rmSync, statSync } from 'node:fs';
import { copyFile, mkdir, rename } from 'node:fs/promises';
import path from 'node:path';

import { UsageError } from './arguments';

/** Refuses an `outputPath` whose replacement would destroy a part of the input or something that is not a file. */
export function checkOutputPath(outputPath: string, inputPath: string): void {
  if (!existsSync(outputPath)) return;
  if (!statSync(outputPath).isFile()) throw new UsageError(`--output "${outputPath}" is not a regular file.`);

  const isPartOfInput =
    existsSync(inputPath) &&
    (realpathSync.native(outputPath) + path.sep).startsWith(realpathSync.native(inputPath) + path.sep);
  if (isPartOfInput) throw new UsageError(`--output "${outputPath}" would overwrite the input.`);
}

/** Deletes `targetPath` when the process exits, whether it succeeded, failed or was interrupted. */
export function deleteOnExit(targetPath: string): void {
  process.once('exit', () => rmSync(targetPath, { recursive: true, force: true, maxRetries: 3 }));
}

/** Replaces `outputPath` atomically. `sourcePath` can be on another volume, so it is first copied beside the output. */
export async function publishFile(sourcePath: string, outputPath: string): Promise<void> {
  const partialPath = path.join(path.dirname(outputPath), `.chatfolio-${process.pid}.partial`);
  try {
    await mkdir(path.dirname(outputPath), { recursive: true });
    deleteOnExit(partialPath);
    await copyFile(sourcePath, partialPath);
    await rename(partialPath, outputPath);
  } catch (error) {
    throw new UsageError(`--output "${outputPath}" cannot be written: ${String(error)}`);
  }
}
