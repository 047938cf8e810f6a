import type { SampleChat, SampleMessage } from '../model';
import { getInterfaceLanguage } from './interface-languages';
import { formatDeletedMarker, formatPoll, formatTimestamp } from './record-parts';

function formatBody(message: SampleMessage, chat: SampleChat): string {
  const { fileAttached, mediaOmitted, edited } = getInterfaceLanguage(chat.options);
  const { kind, body, media, isEdited } = message;
  if (kind === 'deleted') return formatDeletedMarker(message, chat);
  if (kind === 'poll') return formatPoll(message, chat, '');
  if (!media) return isEdited ? `${body} <${edited}>` : body;
  if (!media.fileName) return `<${mediaOmitted}>`;

  const marker = `\u200e${media.fileName} (${fileAttached})`;
  const secondLine = media.type === 'document' ? media.fileName : body;
  return secondLine ? `${marker}\n${secondLine}` : marker;
}

export function formatAndroidRecord(message: SampleMessage, chat: SampleChat): string {
  const label = message.sender === null ? '' : `${message.sender}: `;
  return `${formatTimestamp(message, chat)} - ${label}${formatBody(message, chat)}\n`;
}
