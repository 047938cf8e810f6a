import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { SampleOptions } from '../../dev/samples/model';
import { writeSampleExport } from '../../dev/samples/write-sample-export';
import { exportChat } from '../../src/core/exporter/export-chat';
import type { ExportOptions } from '../../src/core/exporter/export-options';
import { importChat } from '../../src/core/importer/import-chat';
import { createSilentTask } from '../../src/core/tasks/task';
import { buildOptions } from './build-document';
import { createTemporaryServices } from './temporary-services';

/** Imports and exports a generated chat with the app's own code, and returns the content of the file. */
export async function exportSample(sampleOptions: Partial<SampleOptions>, exportOptions: Partial<ExportOptions>) {
  const services = createTemporaryServices();
  try {
    const uri = pathToFileURL(await writeSampleExport(sampleOptions, services.root.resolvePath('cache/inbox'))).href;
    const source = { kind: 'files' as const, files: [{ uri, name: 'chat.zip', bytes: null }] };
    const importRequest = { source, id: 'sample', locale: 'en-GB', importedAt: '2026-01-05T08:00:00.000Z' };
    const imported = await importChat(services, importRequest, createSilentTask());

    const outputPath = 'cache/output';
    const request = { ...imported, options: buildOptions(exportOptions), outputPath, createdOn: '2026-01-05' };
    const { bytes, pageCount } = await exportChat(services, request, createSilentTask());
    return { bytes, pageCount, content: readFileSync(services.root.resolvePath(outputPath)) };
  } finally {
    await services.dispose();
  }
}
