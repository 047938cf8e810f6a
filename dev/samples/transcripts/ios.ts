import type { MediaType } from '../../../src/core/chat/model';
import type { SampleChat, SampleMessage } from '../model';
import { getInterfaceLanguage } from './interface-languages';
import { formatDeletedMarker, formatPoll, formatTimestamp } from './record-parts';

const MARK = '\u200e';

const OMITTED_NOUNS: Partial<Record<MediaType, string>> = {
  photo: 'image',
  voice: 'audio',
  gif: 'GIF',
  contact: 'Contact card',
};

function formatLabel(name: string): string {
  if (!name.startsWith('+')) return name;
  return `\u202a${name.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011')}\u202c`;
}

function formatBody(message: SampleMessage, chat: SampleChat): string {
  const { kind, body, media, isEdited } = message;
  if (kind === 'system') return MARK + body;
  if (kind === 'deleted') return `${MARK}${formatDeletedMarker(message, chat)}.`;
  if (kind === 'poll') return formatPoll(message, chat, MARK);
  if (!media) return isEdited ? `${body} ${MARK}<${getInterfaceLanguage(chat.options).edited}>` : body;

  const marker = media.present ? `<attached: ${media.fileName}>` : `${OMITTED_NOUNS[media.type] ?? media.type} omitted`;
  const caption = media.type === 'document' ? `${media.fileName?.replace(/^\d{8}-/, '')} • ${MARK}1 page` : body;
  return caption ? `${caption} ${MARK}${marker}` : MARK + marker;
}

export function formatIosRecord(message: SampleMessage, chat: SampleChat): string {
  const header = `${message.media ? MARK : ''}[${formatTimestamp(message, chat)}]`;
  return `${header} ${formatLabel(message.sender ?? chat.name)}: ${formatBody(message, chat)}\r\n`;
}
