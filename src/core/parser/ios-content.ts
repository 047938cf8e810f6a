import type { MediaType, Message } from '../chat/model';
import {
  createOmittedMedia,
  readDeleted,
  removeEditedMarker,
  type ContentOptions,
  type MessageClassifier,
  type MessageContent,
} from './common-content';
import { findLastMarkIndex, startsWithMark, stripMarks } from './direction-marks';
import {
  createIosPlaceholder,
  moveMarkerToEnd,
  readIosAttachment,
  readIosPlaceholder,
  splitBracketedSuffix,
} from './ios-media';
import { describesDeletedMessage, isEncryptionNotice, OMITTED_WORD_PATTERN } from './marker-stems';
import { memoize } from './memoize';
import { readPoll } from './polls';

const LOCATION_PATTERN = /https?:\/\/(?:maps\.google\.com|maps\.apple\.com|foursquare\.com)\//;
/** `EVENT: title`, or a poll that `readPoll` does not accept. */
const KEYWORD_PATTERN = /^[\u200e\u200f]\p{Lu}{2,24}\s?:\s/u;
const RIGHT_TO_LEFT_START_PATTERN = /^[\u200f\u202b]/;
/** A notice about disappearing messages has the same words as a deleted marker, but a mark before each sentence. */
const DELETED_MARKER_FORM_PATTERN = /^[\u200e\u200f\u202b]+[^\u200e\u200f\n]{1,100}$/;
const MARK_CODES = new Set([0x200e, 0x200f, 0x202b]);
const MAX_PLACEHOLDER_LENGTH = 40;
const MIN_ENCRYPTION_NOTICE_LENGTH = 50;

/** `isMediaRecord` is true when a mark precedes the header. */
function readMarkedContent(body: string, isMediaRecord: boolean): MessageContent | null {
  if (!isMediaRecord && !startsWithMark(body)) return null;
  const content = readPoll(body) ?? readDeleted(body);
  if (content) return content;
  if (!isMediaRecord && KEYWORD_PATTERN.test(body)) return null;
  if (LOCATION_PATTERN.test(body.slice(findLastMarkIndex(body) + 1))) return null;
  const placeholder = isMediaRecord ? readIosPlaceholder(body) : null;
  if (placeholder || !startsWithMark(body)) return placeholder;
  const isDeleted = DELETED_MARKER_FORM_PATTERN.test(body) && describesDeletedMessage(body);
  return isDeleted ? { kind: 'deleted' } : { kind: 'system' };
}

/** Without marks, only the word tables can tell the messenger's text from typed text. */
function readUnmarkedContent({ body, index }: Message): MessageContent | null {
  const words = body.startsWith('<') && body.endsWith('>') ? body.slice(1, -1) : body;
  if (OMITTED_WORD_PATTERN.test(words)) return createIosPlaceholder('', words);
  if (index === 0 && body.length >= MIN_ENCRYPTION_NOTICE_LENGTH && isEncryptionNotice(body)) return { kind: 'system' };
  return readPoll(body) ?? readDeleted(body);
}

/** Removes an edited marker from the end of `message.body`. Returns the attachment that the body then ends in. */
function readSuffixes(message: Message, isMediaRecord: boolean, context: ContentOptions): MessageContent | null {
  const suffix = splitBracketedSuffix(message.body);
  if (!suffix) return null;
  if (!suffix.isMarked && context.hasDirectionMarks && !isMediaRecord) return null;
  const attachment = readIosAttachment(suffix, context.findFile);
  if (attachment) {
    const caption = removeEditedMarker(attachment.body ?? '');
    return caption === null ? attachment : { ...attachment, body: caption, isEdited: true };
  }
  if (stripMarks(suffix.text) === '') return suffix.isMarked ? createIosPlaceholder('', suffix.words) : null;
  if (message.isEdited || (!suffix.isMarked && removeEditedMarker(message.body) === null)) return null;
  Object.assign(message, { body: suffix.text, isEdited: true });
  return readSuffixes(message, isMediaRecord, context);
}

/** The messenger never edits its own lines, and a left-to-right interface starts none with a right-to-left mark. */
function isTyped({ isEdited, body }: Message, { isLeftToRight }: ContentOptions): boolean {
  return isEdited || (isLeftToRight && RIGHT_TO_LEFT_START_PATTERN.test(body));
}

function classifyMarkedMessage(message: Message, isMediaRecord: boolean, context: ContentOptions): void {
  if (isMediaRecord) message.body = moveMarkerToEnd(message.body);
  const content =
    readSuffixes(message, isMediaRecord, context) ??
    (context.hasDirectionMarks ? readMarkedContent(message.body, isMediaRecord) : readUnmarkedContent(message));
  const isMessengerText = content?.kind === 'system' || content?.kind === 'deleted';
  if (content && !(isMessengerText && isTyped(message, context))) Object.assign(message, content);
}

/** Returns the type of a body that is only a mark and a placeholder. */
function readPlaceholderType(body: string): MediaType | null {
  const content = body.includes('>') ? null : readMarkedContent(body, true);
  return content?.body === '' && content.media?.fileName === null ? content.media.type : null;
}

export function createIosClassifier(options: ContentOptions): MessageClassifier {
  const { hasDirectionMarks } = options;
  const getCachedPlaceholderType = memoize(readPlaceholderType);
  return (message, { isMarked }) => {
    const { body } = message;
    // This test spares ordinary text the work of classification.
    const isOrdinaryText = hasDirectionMarks && !isMarked && !body.endsWith('>') && !MARK_CODES.has(body.charCodeAt(0));
    if (isOrdinaryText) return;
    const type = isMarked && body.length <= MAX_PLACEHOLDER_LENGTH ? getCachedPlaceholderType(body) : null;
    if (type) Object.assign(message, createOmittedMedia(type, ''));
    else classifyMarkedMessage(message, isMarked, options);
  };
}
