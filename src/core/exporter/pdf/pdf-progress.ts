import type { Task } from '../../tasks/task';
import type { ExportDocument } from '../document/model';
import type { ExportProgress } from '../export-progress';
import { createProgressReporter } from '../progress-reporter';

/** Embedding one file takes about as long as printing this many messages. */
const MEDIA_WEIGHT = 40;

/** The share of writing the page tree and the outline, which follows the last chunk. */
const FINISHING_SHARE = 0.02;

export interface PdfProgress {
  addEmbeddedMedia(): void;
  addPrintedItems(itemCount: number): void;
  complete(): void;
}

export function createPdfProgress({ entries, recordDetails }: ExportDocument, task: Task<ExportProgress>): PdfProgress {
  let isComplete = false;
  const reportProgress = createProgressReporter(
    entries,
    (progress) =>
      task.onProgress({ ...progress, fraction: isComplete ? 1 : progress.fraction * (1 - FINISHING_SHARE) }),
    { mediaWeight: MEDIA_WEIGHT, extraItemCount: recordDetails?.attachments.length },
  );

  reportProgress(0, 0);
  return {
    addEmbeddedMedia: () => reportProgress(0, 1),
    addPrintedItems: (itemCount) => reportProgress(itemCount, 0),
    complete() {
      isComplete = true;
      reportProgress(0, 0);
    },
  };
}
