import type { FileEntry, FileSystem } from '../../services/file-system';
import { EXPORT_FORMATS } from '../exporter/export-options';
import { EXPORTS_DIRECTORY } from '../storage-paths';
import { FILE_EXTENSIONS, type ExportFile } from './export-file';

async function describeEntry(
  files: FileSystem,
  { relativePath, bytes }: FileEntry,
  recordsById: ReadonlyMap<string, ExportFile>,
): Promise<ExportFile | null> {
  const [id, fileName] = relativePath.split('/');
  const format = EXPORT_FORMATS.find((candidate) => fileName?.endsWith(FILE_EXTENSIONS[candidate]));
  if (id === undefined || fileName === undefined || format === undefined) return null;

  const path = `${EXPORTS_DIRECTORY}/${relativePath}`;
  const record = recordsById.get(id);
  if (record?.path === path) return record;

  const title = fileName.slice(0, -FILE_EXTENSIONS[format].length);
  if (record) return { ...record, path, title };

  const info = await files.getInfo(path);
  const createdAt = new Date(info?.modifiedAtMs ?? Date.now()).toISOString();
  return { id, importId: null, title, format, path, bytes, pageCount: null, createdAt, optionsSnapshot: null };
}

/**
 * Returns one record per exported file on disk. A record that matches its file is returned as the same object. A file
 * whose record is absent, unreadable or outdated by an interrupted rename is described from its path.
 */
export async function reconcileExportFiles(files: FileSystem, records: readonly ExportFile[]): Promise<ExportFile[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const entries = await files.listFiles(EXPORTS_DIRECTORY);
  const exportFiles = await Promise.all(entries.map((entry) => describeEntry(files, entry, recordsById)));
  return exportFiles.filter((file) => file !== null);
}
