import type { CoreServices } from '../../../services/core-services';
import type { FileWriter, StoragePath } from '../../../services/file-system';
import type { Task } from '../../tasks/task';
import type { ExportDocument } from '../document/model';
import type { ExportProgress } from '../export-progress';
import { ObjectWriter } from './assembly/object-writer';
import { parsePrintedPdf, type PrintedPage } from './assembly/parse-printed-pdf';
import { PdfAssembler } from './assembly/pdf-assembler';
import type { ChunkSource } from './chunks/chunk';
import { createFrontMatterChunk } from './chunks/front-matter-chunk';
import { MessageChunks } from './chunks/message-chunks';
import { createRecordChunks } from './chunks/record-chunks';
import type { Size } from './page-geometry';
import { createPdfProgress, type PdfProgress } from './pdf-progress';
import { createPrintContext, type PrintContext } from './print-context';
import { printChunks } from './printing/print-chunks';
import { printToBytes } from './printing/print-queue';

type PdfServices = Pick<CoreServices, 'files' | 'printer' | 'images' | 'fonts'>;

function createAssembler(file: FileWriter, { exportDocument, geometry, palette, signal }: PrintContext): PdfAssembler {
  const { title, direction, options, recordDetails } = exportDocument;
  return new PdfAssembler(new ObjectWriter(file, signal), {
    title,
    direction,
    geometry,
    palette,
    isGrayscale: options.mono,
    // A table row and a message of a record show their own date.
    hasDaysInFooter: options.pdfLayout !== 'table' && !recordDetails,
  });
}

function createChunkSource(services: PdfServices, context: PrintContext, progress: PdfProgress): ChunkSource {
  const messages = new MessageChunks(services, context, progress.addEmbeddedMedia);
  const record = createRecordChunks(services.fonts, context);
  let readCount = 0;
  return {
    async readChunk() {
      readCount += 1;
      if (readCount === 1) return createFrontMatterChunk(services.fonts, context);
      return (await messages.readChunk()) ?? record.readChunk();
    },
  };
}

/** The caller deletes `outputPath` when this rejects. */
export async function writePdf(
  services: PdfServices,
  exportDocument: ExportDocument,
  outputPath: StoragePath,
  task: Task<ExportProgress>,
): Promise<{ pageCount: number }> {
  const context = createPrintContext(exportDocument, task.signal);
  const progress = createPdfProgress(exportDocument, task);

  async function printPages(html: string, { widthPt, heightPt }: Size): Promise<PrintedPage[]> {
    const bytes = await printToBytes(services, { html, widthPt, heightPt }, `${outputPath}.chunk`, task.signal);
    return parsePrintedPdf(bytes);
  }

  const file = await services.files.openWriter(outputPath);
  try {
    const assembler = createAssembler(file, context);
    await printChunks(createChunkSource(services, context, progress), {
      printPages,
      assembleChunk: (chunk) => assembler.addChunk(chunk),
      onPrinted: progress.addPrintedItems,
    });
    const pageCount = await assembler.finish();
    progress.complete();
    return { pageCount };
  } finally {
    await file.close();
  }
}
