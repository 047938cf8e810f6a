import type { CoreServices } from '../../services/core-services';
import type { StoragePath } from '../../services/file-system';
import { AppError, toAppError } from '../errors/app-error';
import { throwIfCancelled, yieldToUi, type Task } from '../tasks/task';
import { buildExportDocument, type DocumentRequest } from './document/build-export-document';
import type { ExportDocument } from './document/model';
import { selectMessages, throwIfSelectionInvalid } from './document/select-messages';
import { prepareSystemLineFilter } from './document/system-line-filter';
import { estimateExportBytes, isStorageLow } from './estimate-size';
import type { ExportProgress } from './export-progress';
import { writeWebPage } from './web/write-web-page';

export type ExportServices = Pick<CoreServices, 'files' | 'printer' | 'images' | 'fonts'>;

interface ExportRequest extends DocumentRequest {
  outputPath: StoragePath;
}

interface ExportResult {
  /** Renamed and redacted, so it is safe as a file name's source. */
  title: string;
  bytes: number;
  /** Null for a web page. */
  pageCount: number | null;
  messageCount: number;
  mediaCount: number;
}

/** The fraction of the whole export at which the stage `filtering` ends. */
const FILTERING_END_FRACTION = 0.05;

/** Returns a task that maps a fraction from 0 to 1 into `start` to `end`, and never reports a decrease. */
function createSubtask(task: Task<ExportProgress>, start: number, end: number): Task<ExportProgress> {
  let fraction = start;
  return {
    signal: task.signal,
    onProgress(progress) {
      fraction = Math.min(end, Math.max(fraction, start + progress.fraction * (end - start)));
      task.onProgress({ ...progress, fraction });
    },
  };
}

async function checkPreconditions(
  { files }: ExportServices,
  { chat, options }: ExportRequest,
  signal: AbortSignal,
): Promise<void> {
  if (options.participantIds !== null) await prepareSystemLineFilter(chat, signal);
  const messages = selectMessages(chat, options);
  throwIfSelectionInvalid(options, messages.length);
  await yieldToUi(signal);

  const estimatedBytes = estimateExportBytes(messages, options);
  const freeBytes = await files.getFreeBytes();
  if (isStorageLow(freeBytes, estimatedBytes)) {
    throw new AppError('storageFull', `freeBytes ${freeBytes} is too low for estimatedBytes ${estimatedBytes}`);
  }
}

/** Returns the page count. */
async function writeOutput(
  services: ExportServices,
  exportDocument: ExportDocument,
  { options, outputPath }: ExportRequest,
  task: Task<ExportProgress>,
): Promise<number | null> {
  if (options.format === 'web') {
    await writeWebPage(services, exportDocument, outputPath, task);
    return null;
  }
  // The PDF library is slow to load, and neither start-up nor a web page needs it.
  const { writePdf } = await import('./pdf/write-pdf');
  await yieldToUi(task.signal);
  return (await writePdf(services, exportDocument, outputPath, task)).pageCount;
}

async function writeAndMeasure(
  services: ExportServices,
  exportDocument: ExportDocument,
  request: ExportRequest,
  task: Task<ExportProgress>,
): Promise<Pick<ExportResult, 'bytes' | 'pageCount'>> {
  try {
    const pageCount = await writeOutput(services, exportDocument, request, task);
    const info = await services.files.getInfo(request.outputPath);
    if (!info) throw new AppError('unexpected', `outputPath "${request.outputPath}" does not exist after rendering`);
    throwIfCancelled(task.signal);
    return { bytes: info.bytes, pageCount };
  } catch (error) {
    // A failed deletion must not replace the error that caused it.
    await services.files.delete(request.outputPath).catch(() => undefined);
    throw error;
  }
}

/** Writes the export to `request.outputPath`. Every rejection is an `AppError` and leaves no partial file. */
export async function exportChat(
  services: ExportServices,
  request: ExportRequest,
  task: Task<ExportProgress>,
): Promise<ExportResult> {
  try {
    await checkPreconditions(services, request, task.signal);
    const exportDocument = await buildExportDocument(request, createSubtask(task, 0, FILTERING_END_FRACTION));
    const output = await writeAndMeasure(
      services,
      exportDocument,
      request,
      createSubtask(task, FILTERING_END_FRACTION, 1),
    );
    const { title, summary } = exportDocument;
    return { title, ...output, messageCount: summary.messageCount, mediaCount: summary.mediaCount };
  } catch (error) {
    throw toAppError(error, 'unexpected');
  }
}
