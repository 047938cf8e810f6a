import type { Task } from '../../tasks/task';
import type { ExportDocument } from '../document/model';
import type { ExportProgress } from '../export-progress';

/** Embedding one file takes about as long as printing this many messages. */
const MEDIA_WEIGHT = 40;

/** The share of writing the page tree and the outline, which follows the last chunk. */
const FINISHING_SHARE = 0.02;

export interface PdfProgress {
  addEmbeddedMedia(): void;
  addPrintedItems(itemCount: number): void;
  complete(): void;
}

/** Embedding and printing alternate, so the stage stays `embedding` until the last file is embedded. */
export function createPdfProgress(exportDocument: ExportDocument, task: Task<ExportProgress>): PdfProgress {
  const { entries, summary, recordDetails } = exportDocument;
  const mediaCount = entries.filter((entry) => entry.type === 'message' && entry.attachment?.file).length;
  const totalWork = mediaCount * MEDIA_WEIGHT + summary.messageCount + (recordDetails?.attachments.length ?? 0);
  let embeddedCount = 0;
  let printedCount = 0;

  function reportProgress(isComplete = false): void {
    const workFraction = (embeddedCount * MEDIA_WEIGHT + printedCount) / totalWork;
    const fraction = isComplete ? 1 : workFraction * (1 - FINISHING_SHARE);
    const totalCount = summary.messageCount;
    task.onProgress(
      embeddedCount < mediaCount
        ? { stage: 'embedding', fraction, completedCount: embeddedCount, totalCount: mediaCount }
        : { stage: 'rendering', fraction, completedCount: Math.min(printedCount, totalCount), totalCount },
    );
  }

  reportProgress();
  return {
    addEmbeddedMedia() {
      embeddedCount += 1;
      reportProgress();
    },
    addPrintedItems(itemCount) {
      printedCount += itemCount;
      reportProgress();
    },
    complete: () => reportProgress(true),
  };
}
