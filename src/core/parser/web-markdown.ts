import type { Message, Quote } from '../chat/model';
import { getLastSegment } from '../storage-paths';
import { forEachBatch } from '../tasks/batches';
import type { FindFile } from './common-content';
import { toAsciiDigits } from './digits';
import { toDisplayName } from './labels';
import { getMediaType } from './media-names';
import { toParticipantId } from './participants';

/** What `chat.md` has beyond `chat.txt`. */
interface MarkdownRecord {
  quote: Quote | null;
  mediaPath: string | null;
}

const HEADING_PATTERN = /^# [^:\n]{0,64}: (.+)/;
const RECORD_START_PATTERN = /\n(?=\[[^\]\n]{4,32}\] )/;
const RECORD_HEADER_PATTERN = /^\[([^\]\n]+)\] \*\*(.{1,256}?):\*\*/;
const QUOTE_PATTERN = /^[^\n]{0,32}\n> _(.{1,256}?): ([^]*?)_(?:\n|$)/;
const MEDIA_LINK_PATTERN = /\[[^[\]\n]{0,256}\]\((media\/[^\n]{1,256}?)\)(?:\s|$)/;

export function readMarkdownChatName(markdown: string): string | null {
  return HEADING_PATTERN.exec(markdown.trimStart())?.[1]?.trim() ?? null;
}

/** The hour is left out: the two files can use different clocks. */
function toRecordKey(minutes: string, senderId: string | null): string {
  return `${minutes} ${senderId}`;
}

function parseQuote(body: string): Quote | null {
  const [, senderName, text] = QUOTE_PATTERN.exec(body) ?? [];
  if (senderName === undefined || text === undefined) return null;
  return { senderName: toDisplayName(senderName), text: text.replaceAll('\n> ', '\n') };
}

/** Each list is in reverse file order, so that `pop` returns the next record. */
async function groupRecordsByKey(markdown: string, signal: AbortSignal): Promise<Map<string, MarkdownRecord[]>> {
  const recordsByKey = new Map<string, MarkdownRecord[]>();
  await forEachBatch(markdown.split(RECORD_START_PATTERN).reverse(), signal, (batch) => {
    for (const text of batch) {
      const [header, time = '', label = ''] = RECORD_HEADER_PATTERN.exec(text) ?? [];
      if (!header) continue;
      const minutes = /[:.](\d\d)/.exec(toAsciiDigits(time))?.[1] ?? '';
      const key = toRecordKey(minutes, toParticipantId(toDisplayName(label)));
      const body = text.slice(header.length).replaceAll('\r', '');
      const records = recordsByKey.get(key) ?? [];
      records.push({ quote: parseQuote(body), mediaPath: MEDIA_LINK_PATTERN.exec(body)?.[1] ?? null });
      recordsByKey.set(key, records);
    }
  });
  return recordsByKey;
}

function attachMedia({ media }: Message, mediaPath: string, findFile: FindFile): void {
  if (!media) return;
  media.file = findFile(mediaPath);
  media.fileName ??= getLastSegment(mediaPath);
  if (media.type === 'unknown') media.type = getMediaType(mediaPath);
}

/**
 * Adds the replies and media files of `chat.md` to the messages of `chat.txt`. Records pair by sender, minute and
 * order, so a record that only one file has does not shift the others.
 */
export async function applyMarkdown(messages: Message[], markdown: string, findFile: FindFile, signal: AbortSignal) {
  const recordsByKey = await groupRecordsByKey(markdown, signal);
  const latestIndexes = new Map<string, number>();
  await forEachBatch(messages, signal, (batch) => {
    for (const message of batch) {
      const record = recordsByKey.get(toRecordKey(message.sentAt.slice(14, 16), message.senderId))?.pop();
      if (record?.mediaPath) attachMedia(message, record.mediaPath, findFile);
      if (record?.quote) {
        const { senderName, text } = record.quote;
        message.quote = record.quote;
        message.replyToIndex = latestIndexes.get(toQuoteKey(toParticipantId(senderName), text)) ?? null;
      }
      latestIndexes.set(toQuoteKey(message.senderId, message.body), message.index);
    }
  });
}

function toQuoteKey(senderId: string | null, text: string): string {
  return `${senderId}\n${text.replaceAll('\n', ' ')}`;
}
