import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { selectMessages } from '../../../src/core/exporter/document/select-messages';
import { estimateExportBytes } from '../../../src/core/exporter/estimate-size';
import { exportChat, type ExportServices } from '../../../src/core/exporter/export-chat';
import { EXPORT_FORMATS, type ExportOptions } from '../../../src/core/exporter/export-options';
import { EXPORT_STAGES, type ExportProgress } from '../../../src/core/exporter/export-progress';
import { printToBytes } from '../../../src/core/exporter/pdf/printing/print-queue';
import { TEMPORARY_DIRECTORY } from '../../../src/core/storage-paths';
import { createSilentTask } from '../../../src/core/tasks/task';
import type { Printer } from '../../../src/services/rendering';
import { buildChat, buildChatImport } from '../../support/build-chat';
import { buildOptions } from '../../support/build-document';
import { createTemporaryServices } from '../../support/temporary-services';

const OUTPUT_PATH = `${TEMPORARY_DIRECTORY}/output`;
const PHOTO_PATH = 'cache/imports/import-1/photo.jpg';
const VOICE_PATH = 'cache/imports/import-1/voice.opus';

const chat = buildChat(
  [
    { body: 'Hello' },
    { media: { type: 'photo', fileName: 'photo.jpg', file: { path: PHOTO_PATH, bytes: 300 } } },
    { media: { type: 'voice', fileName: 'voice.opus', file: { path: VOICE_PATH, bytes: 5 } } },
  ],
  { name: 'Claim 07700 900123' },
);

const nodeServices = createTemporaryServices();
const { files, root } = nodeServices;
const printedBytesByHtml = new Map<string, Buffer>();

/** Prints each distinct document once, because the fault tests repeat the same export. */
const cachingPrinter: Printer = {
  async printToFile(request, outputPath) {
    const printedBytes = printedBytesByHtml.get(request.html);
    if (printedBytes) return writeFile(await root.prepareOutputPath(outputPath), printedBytes);
    await nodeServices.printer.printToFile(request, outputPath);
    printedBytesByHtml.set(request.html, await readFile(root.resolvePath(outputPath)));
  },
};
const services: ExportServices = { ...nodeServices, printer: cachingPrinter };

/** A print outlives a cancelled export. The next job in the queue starts after that print has deleted its file. */
async function waitForRunningPrint(): Promise<void> {
  const request = { html: 'Next job', widthPt: 240, heightPt: 741 };
  await printToBytes(services, request, 'cache/next-job.pdf', new AbortController().signal);
}

function runExport(
  options: Partial<ExportOptions>,
  exportServices = services,
  task = createSilentTask<ExportProgress>(),
) {
  const request = { chat, chatImport: buildChatImport(chat), options: buildOptions(options) };
  return exportChat(exportServices, { ...request, outputPath: OUTPUT_PATH, createdOn: '2024-04-01' }, task);
}

/** Calls `beforeCall` before each service call that writes, prints, or reads a font or the free space. */
function interceptCalls(beforeCall: () => void): ExportServices {
  function interceptMethod<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      beforeCall();
      return method(...parameters);
    };
  }
  const openWriter = interceptMethod(async (path: string) => {
    const writer = await files.openWriter(path);
    return { write: interceptMethod(writer.write), close: () => writer.close().then(beforeCall) };
  });
  return {
    images: services.images,
    files: {
      ...files,
      openWriter,
      getInfo: interceptMethod(files.getInfo),
      getFreeBytes: interceptMethod(files.getFreeBytes),
    },
    printer: { printToFile: interceptMethod(cachingPrinter.printToFile) },
    fonts: { readFontBase64: interceptMethod(services.fonts.readFontBase64) },
  };
}

beforeAll(async () => {
  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  // The metadata makes the export call the image encoder.
  await photo
    .withExif({ IFD0: { Artist: 'Ana' } })
    .jpeg()
    .toFile(await root.prepareOutputPath(PHOTO_PATH));
  await writeFile(await root.prepareOutputPath(VOICE_PATH), 'voice');
});
afterEach(() => files.delete(TEMPORARY_DIRECTORY));
afterAll(() => nodeServices.dispose());

it('rejects a reversed date range before it writes anything', async () => {
  await expect(runExport({ from: '2024-03-16', to: '2024-03-15' })).rejects.toMatchObject({
    code: 'dateRangeReversed',
  });
  expect(await files.getInfo(TEMPORARY_DIRECTORY)).toBeNull();
});

describe.each(EXPORT_FORMATS)('as %s', (format) => {
  it('returns the redacted title, the totals and the size of the only file it leaves', async () => {
    const result = await runExport({ format, hideNumbers: true, includeVoice: false });

    const pageCount = format === 'pdf' ? 2 : null;
    expect(result).toMatchObject({ title: 'Claim •••', messageCount: 3, mediaCount: 1, pageCount });
    expect(await files.listFiles(TEMPORARY_DIRECTORY)).toEqual([{ relativePath: 'output', bytes: result.bytes }]);
  });

  it('reports the three stages in order, with a fraction that rises to 1', async () => {
    const reports: ExportProgress[] = [];
    await runExport({ format }, services, { ...createSilentTask(), onProgress: (progress) => reports.push(progress) });

    const fractions = reports.map(({ fraction }) => fraction);
    const stageChanges = reports
      .map(({ stage }) => stage)
      .filter((stage, index) => stage !== reports[index - 1]?.stage);
    expect(stageChanges).toEqual(EXPORT_STAGES);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('needs twice the estimate as free space', async () => {
    const options = buildOptions({ format });
    const requiredBytes = 2 * estimateExportBytes(selectMessages(chat, options), options);
    const withFreeBytes = (freeBytes: number) => ({
      ...services,
      files: { ...files, getFreeBytes: async () => freeBytes },
    });

    await expect(runExport(options, withFreeBytes(requiredBytes - 1))).rejects.toMatchObject({ code: 'storageFull' });
    await expect(runExport(options, withFreeBytes(requiredBytes))).resolves.toMatchObject({ messageCount: 3 });
  });

  it.each(EXPORT_STAGES)('leaves no file when it is cancelled in the stage %s', async (cancelledStage) => {
    const controller = new AbortController();
    const onProgress = ({ stage }: ExportProgress) => stage === cancelledStage && controller.abort();

    await expect(runExport({ format }, services, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });
    await waitForRunningPrint();
    expect(await files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it.each([
    ['ENOSPC: no space left on device', /^storageFull$/],
    ['EIO: i/o error', /^(printFailed|unexpected)$/],
  ])('leaves no file when every call from any one on fails with %j', async (message, expectedCodePattern) => {
    let totalCallCount = 0;
    await runExport(
      { format },
      interceptCalls(() => (totalCallCount += 1)),
    );
    await files.delete(OUTPUT_PATH);

    expect(totalCallCount).toBeGreaterThan(5);
    for (let failingCallNumber = 1; failingCallNumber <= totalCallCount; failingCallNumber += 1) {
      let callCount = 0;
      const failingServices = interceptCalls(() => {
        callCount += 1;
        if (callCount >= failingCallNumber) throw new Error(message);
      });

      await expect(runExport({ format }, failingServices)).rejects.toMatchObject({
        name: 'AppError',
        code: expect.stringMatching(expectedCodePattern),
      });
      expect(await files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
    }
  });

  it('fails with storageFull when the image encoder finds the disk full', async () => {
    const images = { encodeImage: () => Promise.reject(new Error('No space left on device')) };

    await expect(runExport({ format }, { ...services, images })).rejects.toMatchObject({ code: 'storageFull' });
    expect(await files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});

it('reports the first error when the partial file cannot be deleted', async () => {
  const fonts = { readFontBase64: () => Promise.reject(new Error('ENOSPC')) };
  const failingFiles = { ...files, delete: () => Promise.reject(new Error('EBUSY')) };

  await expect(runExport({ format: 'web' }, { ...services, fonts, files: failingFiles })).rejects.toMatchObject({
    code: 'storageFull',
  });
});
