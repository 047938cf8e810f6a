import type { StoragePath } from '../../services/file-system';
import type { ExportFormat, ExportOptions } from '../exporter/export-options';

/** A finished export. Its file is the only one in the directory `EXPORTS_DIRECTORY/<id>`. */
export interface ExportFile {
  id: string;
  /** Null for a file that was recovered without its record. */
  importId: string | null;
  title: string;
  format: ExportFormat;
  path: StoragePath;
  bytes: number;
  /** Null for a web page and for a recovered file. */
  pageCount: number | null;
  /** An ISO instant. */
  createdAt: string;
  /** Null for a recovered file. */
  optionsSnapshot: ExportOptions | null;
}

export const FILE_EXTENSIONS: Record<ExportFormat, string> = { pdf: '.pdf', web: '.html' };

export const MIME_TYPES: Record<ExportFormat, string> = { pdf: 'application/pdf', web: 'text/html' };

export const FORMAT_NAMES: Record<ExportFormat, string> = { pdf: 'PDF', web: 'Web page' };
