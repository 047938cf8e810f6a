import type { Task } from '../../tasks/task';
import type { DocumentEntry } from '../document/model';
import type { ExportProgress } from '../export-progress';

/** Embedding a media file takes about as long as rendering this many messages. */
const MEDIA_WEIGHT = 500;

export type ProgressReporter = (addedMessageCount: number, addedMediaCount: number) => void;

/** Media is embedded while the messages are written, so the stage is `embedding` until the last file. */
export function createProgressReporter(
  entries: readonly DocumentEntry[],
  task: Task<ExportProgress>,
): ProgressReporter {
  const total = { messageCount: 0, mediaCount: 0 };
  for (const entry of entries) {
    if (entry.type !== 'message') continue;
    total.messageCount += 1;
    if (entry.attachment?.file) total.mediaCount += 1;
  }
  let messageCount = 0;
  let mediaCount = 0;

  return (addedMessageCount, addedMediaCount) => {
    messageCount += addedMessageCount;
    mediaCount += addedMediaCount;
    const fraction =
      (messageCount + mediaCount * MEDIA_WEIGHT) / (total.messageCount + total.mediaCount * MEDIA_WEIGHT);
    task.onProgress(
      mediaCount < total.mediaCount
        ? { stage: 'embedding', fraction, completedCount: mediaCount, totalCount: total.mediaCount }
        : { stage: 'rendering', fraction, completedCount: messageCount, totalCount: total.messageCount },
    );
  };
}
