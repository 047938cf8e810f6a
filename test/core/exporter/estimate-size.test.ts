import { createImportSource } from '../../../dev/node/source-reader';
import { writeSampleExport } from '../../../dev/samples/write-sample-export';
import type { MediaType } from '../../../src/core/chat/model';
import { estimateExportBytes } from '../../../src/core/exporter/estimate-size';
import { exportChat } from '../../../src/core/exporter/export-chat';
import type { ExportOptions } from '../../../src/core/exporter/export-options';
import { importChat } from '../../../src/core/importer/import-chat';
import { createSilentTask } from '../../../src/core/tasks/task';
import { buildMessage } from '../../support/build-chat';
import { buildMedia, buildOptions } from '../../support/build-document';
import { createTemporaryServices } from '../../support/temporary-services';

function estimateMediaBytes(type: MediaType, bytes: number, overrides: Partial<ExportOptions>): number {
  const options = buildOptions(overrides);
  const media = buildMedia(type, 'name', bytes);
  return (
    estimateExportBytes([buildMessage({ media })], options) -
    estimateExportBytes([buildMessage({ media: { ...media, file: null } })], options)
  );
}

it('counts a voice note as base64 in a web page, and not in a PDF', () => {
  expect(estimateMediaBytes('voice', 3000, { format: 'web' })).toBe(4000);
  expect(estimateMediaBytes('voice', 3000, { format: 'pdf' })).toBe(0);
});

it('caps a photo, which is scaled down', () => {
  expect(estimateMediaBytes('photo', 20_000_000, { format: 'web' })).toBeLessThan(1_000_000);
});

it.each([
  ['photo', { includePhotos: false }],
  ['sticker', { includeStickers: false }],
  ['voice', { includeVoice: false }],
  ['video', {}],
] as const)('does not count a %s under %j', (type, options) => {
  expect(estimateMediaBytes(type, 100_000, { format: 'web', ...options })).toBe(0);
});

describe('against real outputs', () => {
  const OUTPUTS: Partial<ExportOptions>[] = [{ pdfLayout: 'bubbles' }, { pdfLayout: 'table' }, { format: 'web' }];
  const services = createTemporaryServices();
  afterAll(() => services.dispose());

  it.each([
    ['text', { messageCount: 800, media: 'none', seed: 21 }],
    ['scripts', { messageCount: 30, media: 'none', language: 'mixed', seed: 23 }],
    ['media', { messageCount: 80, seed: 22 }],
  ] as const)('is within a factor of 2 for a chat of %s', async (id, sampleOptions) => {
    const source = createImportSource(await writeSampleExport(sampleOptions, services.root.resolvePath(`cache/${id}`)));
    const importRequest = { source, id, locale: 'en-GB', importedAt: '2024-04-01T12:00:00.000Z' };
    const imported = await importChat(services, importRequest, createSilentTask());

    const ratios: number[] = [];
    for (const options of OUTPUTS.map(buildOptions)) {
      const request = { ...imported, options, outputPath: 'cache/output', createdOn: '2024-04-01' };
      const { bytes } = await exportChat(services, request, createSilentTask());
      ratios.push(estimateExportBytes(imported.chat.messages, options) / bytes);
    }

    expect(ratios.filter((ratio) => ratio < 0.5 || ratio > 2)).toEqual([]);
  });
});
