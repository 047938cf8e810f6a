import type { DocumentEntry } from './document/model';
import type { ExportProgress } from './export-progress';

interface WorkModel {
  /** Embedding a media file takes about as long as rendering this many messages. */
  mediaWeight: number;
  /** The items that are rendered after the messages and count as much as one. */
  extraItemCount?: number;
}

export type ProgressReporter = (addedItemCount: number, addedMediaCount: number) => void;

/** Media is embedded while the messages are written, so the stage is `embedding` until the last file. */
export function createProgressReporter(
  entries: readonly DocumentEntry[],
  onProgress: (progress: ExportProgress) => void,
  { mediaWeight, extraItemCount = 0 }: WorkModel,
): ProgressReporter {
  const total = { messageCount: 0, mediaCount: 0 };
  for (const entry of entries) {
    if (entry.type !== 'message') continue;
    total.messageCount += 1;
    if (entry.attachment?.file) total.mediaCount += 1;
  }
  const totalWork = total.messageCount + extraItemCount + total.mediaCount * mediaWeight;
  let itemCount = 0;
  let mediaCount = 0;

  return (addedItemCount, addedMediaCount) => {
    itemCount += addedItemCount;
    mediaCount += addedMediaCount;
    const fraction = (itemCount + mediaCount * mediaWeight) / totalWork;
    const messageCount = Math.min(itemCount, total.messageCount);
    onProgress(
      mediaCount < total.mediaCount
        ? { stage: 'embedding', fraction, completedCount: mediaCount, totalCount: total.mediaCount }
        : { stage: 'rendering', fraction, completedCount: messageCount, totalCount: total.messageCount },
    );
  };
}
