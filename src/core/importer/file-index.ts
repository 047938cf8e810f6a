import type { FileEntry, StoragePath } from '../../services/file-system';
import type { MediaFile } from '../chat/model';
import { stripMarks } from '../parser/direction-marks';

/** Looks up a path relative to the content directory. A path that no entry has, such as `../x`, gives null. */
export type FileIndex = (relativePath: string) => MediaFile | null;

/** File systems differ in whether they compose accents. `normalize` is slow on Android, so ASCII skips it. */
function toPathKey(path: string): string {
  return /^[ -~]*$/.test(path) ? path : stripMarks(path.normalize());
}

export function createFileIndex(contentDirectory: StoragePath, entries: readonly FileEntry[]): FileIndex {
  const entriesByKey = new Map(entries.map((entry) => [toPathKey(entry.relativePath), entry]));
  return (relativePath) => {
    const entry = entriesByKey.get(toPathKey(relativePath));
    return entry ? { path: `${contentDirectory}/${entry.relativePath}`, bytes: entry.bytes } : null;
  };
}
