import { EXPORT_STAGES, type ExportProgress } from '../../../../src/core/exporter/export-progress';
import { MAX_IMAGE_COUNT } from '../../../../src/core/exporter/pdf/chunks/chunk-limits';
import { writePdf } from '../../../../src/core/exporter/pdf/write-pdf';
import type { Printer } from '../../../../src/services/rendering';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia } from '../../../support/build-document';
import { buildPrintedPdf, createTextContent } from '../../../support/printed-pdf';
import { createTemporaryServices, type TemporaryServices } from '../../../support/temporary-services';

const OUTPUT_DIRECTORY = 'cache/temporary';
const CHUNK_COUNT = 3;
const PHOTO_COUNT = CHUNK_COUNT * MAX_IMAGE_COUNT;

let services: TemporaryServices;
beforeEach(() => {
  services = createTemporaryServices();
});
afterEach(() => services.dispose());

/** Exports three chunks of photos with a printer that prints one page per call. */
async function exportPhotos(onPrint: (printNumber: number) => void, signal = new AbortController().signal) {
  const reports: ExportProgress[] = [];
  let printCount = 0;
  const printer: Printer = {
    async printToFile(_request, outputPath) {
      onPrint((printCount += 1));
      const writer = await services.files.openWriter(outputPath);
      await writer.write(await (await buildPrintedPdf([[createTextContent('text')]])).save());
      await writer.close();
    },
  };
  const images = { encodeImage: async () => ({ base64: 'AAAA', widthPx: 4, heightPx: 3 }) };
  const chat = buildChat(Array.from({ length: PHOTO_COUNT }, () => ({ media: buildMedia('photo', 'IMG-0001.jpg') })));
  const task = { signal, onProgress: (progress: ExportProgress) => reports.push(progress) };
  const exportDocument = await buildDocument(chat, { cover: false });
  const result = await writePdf({ ...services, printer, images }, exportDocument, `${OUTPUT_DIRECTORY}/out.pdf`, task);
  return { ...result, reports };
}

describe('writePdf', () => {
  it('returns the page count and leaves no chunk file', async () => {
    const { pageCount } = await exportPhotos(jest.fn());

    expect(pageCount).toBe(CHUNK_COUNT);
    expect(await services.files.listNames(OUTPUT_DIRECTORY)).toEqual(['out.pdf']);
  });

  it('reports embedding and then rendering, from 0 to 1 without going backwards', async () => {
    const { reports } = await exportPhotos(jest.fn());

    const counts = { completedCount: PHOTO_COUNT, totalCount: PHOTO_COUNT };
    expect(reports[0]).toEqual({ ...counts, stage: 'embedding', fraction: 0, completedCount: 0 });
    expect(reports.at(-1)).toEqual({ ...counts, stage: 'rendering', fraction: 1 });
    reports.slice(1).forEach(({ stage, fraction }, index) => {
      expect(fraction).toBeGreaterThanOrEqual(reports[index].fraction);
      expect(EXPORT_STAGES.indexOf(stage)).toBeGreaterThanOrEqual(EXPORT_STAGES.indexOf(reports[index].stage));
    });
  });

  it('prints no further chunk after a cancellation', async () => {
    const controller = new AbortController();
    const onPrint = jest.fn((printNumber: number) => {
      if (printNumber < 2) return;
      controller.abort();
      throw new Error('the print ends after the cancellation');
    });

    await expect(exportPhotos(onPrint, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(onPrint).toHaveBeenCalledTimes(2);
  });

  it('fails when a later chunk cannot be printed, and leaves no chunk file', async () => {
    const exportPromise = exportPhotos((printNumber) => {
      if (printNumber >= 3) throw new Error('renderer terminated');
    });

    await expect(exportPromise).rejects.toMatchObject({ code: 'printFailed' });
    expect(await services.files.listNames(OUTPUT_DIRECTORY)).toEqual(['out.pdf']);
  });
});
