import type { CoreServices } from '../../../services/core-services';
import type { FileWriter, StoragePath } from '../../../services/file-system';
import type { Task } from '../../tasks/task';
import type { ExportDocument } from '../document/model';
import type { ExportProgress } from '../export-progress';
import { convertToGrayscale } from './assembly/grayscale';
import { ObjectWriter } from './assembly/object-writer';
import { parsePrintedPdf } from './assembly/parse-printed-pdf';
import { PdfAssembler } from './assembly/pdf-assembler';
import { MessageChunks } from './chunks/message-chunks';
import { createRecordChunks } from './chunks/record-chunks';
import { createPdfProgress } from './pdf-progress';
import { createPrintContext, type PrintContext } from './print-context';
import { printChunks, type ChunkPipeline } from './printing/print-chunks';
import { printToBytes } from './printing/print-queue';
import { renderFrontMatter } from './templates/front-matter';

export type PdfServices = Pick<CoreServices, 'files' | 'printer' | 'images' | 'fonts'>;

function createAssembler(file: FileWriter, { exportDocument, geometry, palette, signal }: PrintContext): PdfAssembler {
  const { title, direction, options, recordDetails } = exportDocument;
  return new PdfAssembler(new ObjectWriter(file, signal), {
    title,
    direction,
    geometry,
    palette,
    // A table row and a message of a record show their own date.
    hasDaysInFooter: options.pdfLayout !== 'table' && !recordDetails,
  });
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
  const file = await services.files.openWriter(outputPath);
  try {
    const assembler = createAssembler(file, context);
    const pipeline: ChunkPipeline = {
      async printPages(html, { widthPt, heightPt }) {
        const bytes = await printToBytes(services, { html, widthPt, heightPt }, `${outputPath}.chunk`, task.signal);
        const pages = await parsePrintedPdf(bytes);
        if (exportDocument.options.mono) await convertToGrayscale(pages[0].dictionary.context, task.signal);
        return pages;
      },
      assembleChunk: (chunk) => assembler.addChunk(chunk),
      onPrinted: progress.addPrintedItems,
    };
    const frontMatter = await renderFrontMatter(services.fonts, context);
    await assembler.addFrontMatter(await pipeline.printPages(frontMatter, context.geometry.body));
    await printChunks(new MessageChunks(services, context, progress.addEmbeddedMedia), pipeline);
    await printChunks(createRecordChunks(services.fonts, context), pipeline);
    const pageCount = await assembler.finish();
    progress.complete();
    return { pageCount };
  } finally {
    await file.close();
  }
}
