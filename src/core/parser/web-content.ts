import type { Message } from '../chat/model';
import {
  createOmittedMedia,
  getPlaceholderType,
  isDeletedMarker,
  readDeleted,
  removeEditedMarker,
  type MessageContent,
} from './common-content';
import { hasExtension } from './media-names';
import { readPoll, readWebPoll } from './polls';

/** Precedes the text of a system line. */
export const WEB_SYSTEM_PREFIX = '- ';

const FORWARDED_PATTERN = /^\[Forwarded(?: many times)?\](?:\s|$)/;
const OMITTED_PATTERN = /^<([\w ]{3,24} omitted|album message)>\s?/;
const ATTACHED_PATTERN = /^(image|video|audio|voice message|sticker|GIF|document) \(file attached\)\s?/;

const MARKER_START_PATTERN = /^(?:[[<]|Poll: |[\w ]{3,13} \(file attached\))/;

/** A cheap test that spares ordinary text the work of classification. */
function canHoldMarker(body: string): boolean {
  return MARKER_START_PATTERN.test(body) || body.endsWith('>') || body.endsWith(')') || isDeletedMarker(body);
}

function readMedia(body: string): MessageContent | null {
  const match = OMITTED_PATTERN.exec(body) ?? ATTACHED_PATTERN.exec(body);
  if (!match?.[1]) return null;
  const text = body.slice(match[0].length);
  const type = getPlaceholderType(match[1]);
  const isFileName = type === 'document' && hasExtension(text) && !text.includes('\n');
  return isFileName ? createOmittedMedia(type, '', text) : createOmittedMedia(type, text);
}

/** Sets the kind and content of `message`, whose `body` is still the record's. */
export function classifyWebMessage(message: Message): void {
  if (!canHoldMarker(message.body)) return;
  const forwardedMarker = FORWARDED_PATTERN.exec(message.body)?.[0];
  if (forwardedMarker) Object.assign(message, { body: message.body.slice(forwardedMarker.length), isForwarded: true });
  const uneditedBody = removeEditedMarker(message.body);
  if (uneditedBody !== null) Object.assign(message, { body: uneditedBody, isEdited: true });
  const { body } = message;
  const content = readMedia(body) ?? readDeleted(body) ?? readWebPoll(body) ?? readPoll(body);
  if (content) Object.assign(message, content);
}
