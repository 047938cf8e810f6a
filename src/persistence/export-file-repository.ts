import { z } from 'zod';

import { EXPORT_FORMATS } from '../core/exporter/export-options';
import { exportOptionsSchema } from '../core/exporter/export-options-schema';
import type { ExportFile } from '../core/library/export-file';
import type { KeyValueStore } from '../services/key-value-store';
import { createRecordRepository, type RecordRepository } from './record-repository';

const exportFileSchema = z.object({
  id: z.string(),
  importId: z.string().nullable(),
  title: z.string(),
  format: z.enum(EXPORT_FORMATS),
  path: z.string(),
  bytes: z.number(),
  pageCount: z.int().nullable(),
  createdAt: z.iso.datetime(),
  // A snapshot is informational, so an invalid one does not cost the title and the date.
  optionsSnapshot: exportOptionsSchema.nullable().catch(null),
});

export function createExportFileRepository(store: KeyValueStore): RecordRepository<ExportFile> {
  return createRecordRepository(store, 'exportFile', exportFileSchema);
}
