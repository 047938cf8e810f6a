import { yieldToUi, type Task } from '../../tasks/task';
import type { ExportProgress } from '../export-progress';
import { buildDocumentMessage } from './build-document-message';
import type { DocumentContext } from './document-context';
import type { DocumentEntry } from './model';

/** A batch ends after this much text, counting `MESSAGE_WEIGHT` characters for each message in addition to its body. */
const BATCH_WEIGHT = 10_000;
const MESSAGE_WEIGHT = 50;

function appendGap(entries: DocumentEntry[]): void {
  const lastEntry = entries.at(-1);
  if (lastEntry?.type === 'gap') lastEntry.messageCount += 1;
  else entries.push({ type: 'gap', messageCount: 1 });
}

/** Returns the entries in file order. */
export async function buildEntries(context: DocumentContext, task: Task<ExportProgress>): Promise<DocumentEntry[]> {
  const { chat, options, isSelected } = context;
  const totalCount = chat.messages.length;
  const entries: DocumentEntry[] = [];
  let batchWeight = BATCH_WEIGHT;
  for (const message of chat.messages) {
    if (batchWeight >= BATCH_WEIGHT) {
      task.onProgress({
        stage: 'filtering',
        fraction: message.index / totalCount,
        completedCount: message.index,
        totalCount,
      });
      await yieldToUi(task.signal);
      batchWeight = 0;
    }
    batchWeight += MESSAGE_WEIGHT + message.body.length;
    if (isSelected(message)) entries.push(buildDocumentMessage(message, context));
    else if (options.includeProvenance) appendGap(entries);
  }
  return entries;
}
