import type { CalendarDate, TextDirection } from '../../chat/model';
import { forEachBatch } from '../../tasks/batches';
import { yieldToUi, type Task } from '../../tasks/task';
import type { ExportProgress } from '../export-progress';
import { buildEntries } from './build-entries';
import { buildRecordDetails } from './build-record-details';
import { buildTitle } from './build-title';
import { listNotes } from './describe-options';
import { createDocumentContext, type DocumentContext, type DocumentSource } from './document-context';
import type { DocumentMessage, DocumentSummary, ExportDocument } from './model';
import { containsLetter } from './name-finder';
import { throwIfSelectionInvalid } from './select-messages';

export interface DocumentRequest extends DocumentSource {
  createdOn: CalendarDate;
}

const MAX_DIRECTION_SAMPLE_COUNT = 2000;

/** Counts a regular sample of the messages. A photo or an emoji has no direction and does not count. */
function getMajorityDirection(messages: readonly DocumentMessage[]): TextDirection {
  const step = Math.ceil(messages.length / MAX_DIRECTION_SAMPLE_COUNT);
  const counts = { ltr: 0, rtl: 0 };
  for (let index = 0; index < messages.length; index += step) {
    const message = messages[index];
    if (message?.sender && containsLetter(message.content.text)) counts[message.direction] += 1;
  }
  return counts.rtl > counts.ltr ? 'rtl' : 'ltr';
}

/** `messages` is not empty. Times can step backwards, so the period is their minimum and maximum. */
async function buildSummary(
  context: DocumentContext,
  messages: readonly DocumentMessage[],
  notes: string[],
  signal: AbortSignal,
): Promise<DocumentSummary> {
  let firstAt = messages[0]?.sentAt ?? '';
  let lastAt = firstAt;
  let mediaCount = 0;
  await forEachBatch(messages, signal, (batch) => {
    for (const { sentAt, attachment } of batch) {
      if (sentAt >= lastAt) lastAt = sentAt;
      else if (sentAt < firstAt) firstAt = sentAt;
      if (attachment?.status === 'included') mediaCount += 1;
    }
  });
  const senders = [...context.sendersById.values()]
    .filter(({ messageCount }) => messageCount > 0)
    .sort((first, second) => second.messageCount - first.messageCount);
  return { messageCount: messages.length, mediaCount, firstAt, lastAt, senders, notes };
}

/** Reports the stage `filtering` from 0 to 1. Rejects with the code of `getSelectionError`, or with `cancelled`. */
export async function buildExportDocument(
  request: DocumentRequest,
  task: Task<ExportProgress>,
): Promise<ExportDocument> {
  const { chat, options, createdOn } = request;
  const visibleNumbers = new Set<string>();
  const context = createDocumentContext(request, ({ digits }) => {
    if (options.redactionExemptions.includes(digits)) visibleNumbers.add(digits);
  });
  const entries = await buildEntries(context, task);
  const messages = entries.filter((entry) => entry.type === 'message');
  throwIfSelectionInvalid(options, messages.length);
  await yieldToUi(task.signal);

  const title = buildTitle(context);
  const visibleNumberCount = visibleNumbers.size;
  const { pdfLayout, paper, textSizePt, mono, cover, webLook, clock } = options;
  return {
    title,
    createdOn,
    direction: getMajorityDirection(messages),
    isGroup: chat.isGroup,
    hasSeconds: chat.hasSeconds,
    options: { pdfLayout, paper, textSizePt, mono, cover, webLook, clock },
    summary: await buildSummary(context, messages, listNotes(context, visibleNumberCount), task.signal),
    entries: options.order === 'desc' ? entries.reverse() : entries,
    recordDetails: options.includeProvenance
      ? await buildRecordDetails(context, { title, messages, visibleNumberCount }, task.signal)
      : null,
  };
}
