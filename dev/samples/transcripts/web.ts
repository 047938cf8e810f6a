import type { MediaType } from '../../../src/core/chat/model';
import type { SampleChat, SampleMessage } from '../model';
import { formatDeletedMarker, formatTimestamp } from './record-parts';
import { getTimeFields } from './time-fields';

const MEDIA_NOUNS: Partial<Record<MediaType, string>> = { photo: 'image', voice: 'voice message', gif: 'GIF' };
const DAY_HEADING_FORMAT = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

const formatTextPlaceholder = (noun: string) => `<${noun} omitted>`;
const formatMarkdownPlaceholder = (noun: string) => `[${noun.charAt(0).toUpperCase()}${noun.slice(1)}]`;

function formatBody(message: SampleMessage, chat: SampleChat, formatPlaceholder: (noun: string) => string): string {
  const { kind, body, media, pollOptions, isForwarded } = message;
  if (kind === 'deleted') return formatDeletedMarker(message, chat);
  if (kind === 'poll') return [`Poll: ${body}`, ...pollOptions.map(({ label }) => `    - ${label}`)].join('\n');

  const placeholder = media && formatPlaceholder(MEDIA_NOUNS[media.type] ?? media.type);
  return [isForwarded && '[Forwarded]', placeholder, media?.fileName ?? body].filter(Boolean).join(' ');
}

export function formatWebRecord(message: SampleMessage, chat: SampleChat): string {
  const label = message.sender === null ? '-' : `${message.sender}:`;
  return `[${formatTimestamp(message, chat)}] ${label} ${formatBody(message, chat, formatTextPlaceholder)}\n`;
}

function formatMarkdownRecord(message: SampleMessage, chat: SampleChat): string {
  const { hour12, minute, isAfternoon } = getTimeFields(message.sentAt);
  const header = `[${hour12}:${minute} ${isAfternoon ? 'PM' : 'AM'}]`;
  const body = formatBody(message, chat, formatMarkdownPlaceholder);
  if (message.sender === null) return `${header} ${body}`;

  const quoted = message.replyToIndex === null ? undefined : chat.messages[message.replyToIndex];
  const separator = quoted ? `\n> _${quoted.sender}: ${quoted.body}_\n` : ' ';
  return `${header} **${message.sender}:**${separator}${body}`;
}

/** Returns `chat.md`, the only file that holds replies. */
export function formatMarkdownTranscript(chat: SampleChat): string {
  const blocks = [`# WhatsApp Chat Export: ${chat.name}\nExport date: January 5, 2026 at 8:00 AM`, '---'];
  let previousDate = '';
  for (const message of chat.messages) {
    const date = message.sentAt.slice(0, 10);
    if (date !== previousDate) blocks.push(`## ${DAY_HEADING_FORMAT.format(Date.parse(date))}`);
    blocks.push(formatMarkdownRecord(message, chat));
    previousDate = date;
  }
  return `${blocks.join('\n\n')}\n`;
}
