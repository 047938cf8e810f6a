import { readMediaMetadata } from '../../../core/chat/media-metadata';
import type { Message } from '../../../core/chat/model';
import { getCalendarDate } from '../../../core/format/dates';
import type { FileSystem } from '../../../services/file-system';

export interface MessageRow {
  message: Message;
  /** True when a day divider precedes the message. */
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Width over height of a photo or sticker. Null for other messages, and for an image with a damaged header. */
  aspectRatio: number | null;
}

type RangeReader = Pick<FileSystem, 'readRange'>;

const MAX_GROUP_GAP_MS = 10 * 60_000;

function isSameDay(first: Message | undefined, second: Message): boolean {
  return first !== undefined && getCalendarDate(first.sentAt) === getCalendarDate(second.sentAt);
}

function isSameGroup(first: Message | undefined, second: Message | undefined): boolean {
  if (!first || !second || first.senderId !== second.senderId || !isSameDay(first, second)) return false;
  return Math.abs(Date.parse(`${second.sentAt}Z`) - Date.parse(`${first.sentAt}Z`)) <= MAX_GROUP_GAP_MS;
}

async function readAspectRatio(files: RangeReader, { media }: Message): Promise<number | null> {
  if (!media?.file || (media.type !== 'photo' && media.type !== 'sticker')) return null;
  const { widthPx, heightPx } = await readMediaMetadata(files, media.type, media.file);
  return widthPx && heightPx ? widthPx / heightPx : null;
}

/**
 * Builds the rows of the messages from `startIndex` up to `endIndex`, both clamped to the chat. It reads the image
 * headers first, so that a row has its final height when it mounts.
 */
export function buildMessageRows(
  files: RangeReader,
  messages: readonly Message[],
  startIndex: number,
  endIndex: number,
): Promise<MessageRow[]> {
  return Promise.all(
    messages.slice(Math.max(0, startIndex), endIndex).map(async (message) => {
      const previousMessage = messages[message.index - 1];
      return {
        message,
        startsDay: !isSameDay(previousMessage, message),
        startsGroup: !isSameGroup(previousMessage, message),
        endsGroup: !isSameGroup(message, messages[message.index + 1]),
        aspectRatio: await readAspectRatio(files, message),
      };
    }),
  );
}
