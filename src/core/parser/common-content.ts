import type { MediaFile, MediaType, Message } from '../chat/model';
import { hasMarkAt, startsWithMark, stripMarks } from './direction-marks';
import { OMITTED_TYPE_STEMS } from './marker-stems';
import { ADMIN_DELETED_PREFIX, DELETED_MARKERS, EDITED_MARKERS } from './marker-words';
import { getMediaType } from './media-names';
import type { Header } from './record';

/** Returns the file of the export that the transcript calls `fileName`. */
export type FindFile = (fileName: string) => MediaFile | null;

export interface ContentOptions {
  findFile: FindFile;
  hasDirectionMarks: boolean;
  /** True when the messenger marks its text with U+200E, so that any other leading mark was typed. */
  isLeftToRight: boolean;
}

/** Sets the kind and content of `message`, whose `body` is still the record's. */
export type MessageClassifier = (message: Message, header: Header) => void;

/** The fields of a message that its body decides. A missing field keeps its default. */
export type MessageContent = Partial<Pick<Message, 'kind' | 'body' | 'isEdited' | 'media' | 'pollOptions'>>;

const MAX_DELETED_BODY_LENGTH = 100;
const DELETED_BODIES = new Set([...DELETED_MARKERS].flatMap((marker) => [marker, `${marker}.`, `${marker}。`]));
const ADMIN_DELETED_START_CODE = ADMIN_DELETED_PREFIX.charCodeAt(0);

/** The length and the first character of a text. Looking this up is several times faster than hashing the text. */
const DELETED_SIGNATURES = new Set([...DELETED_BODIES].map((body) => body.length * 0x10000 + body.charCodeAt(0)));

/** `body` has no marks. */
export function isDeletedMarker(body: string): boolean {
  const startCode = body.charCodeAt(0);
  if (DELETED_SIGNATURES.has(body.length * 0x10000 + startCode) && DELETED_BODIES.has(body)) return true;
  return startCode === ADMIN_DELETED_START_CODE && body.startsWith(ADMIN_DELETED_PREFIX);
}

export function splitFirstLine(text: string): [firstLine: string, otherLines: string] {
  const index = text.indexOf('\n');
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

export function readDeleted(body: string): MessageContent | null {
  if (body.length > MAX_DELETED_BODY_LENGTH) return null;
  const words = startsWithMark(body) ? stripMarks(body) : body;
  if (!isDeletedMarker(words)) return null;
  return { kind: 'deleted', body: DELETED_BODIES.has(words) ? '' : words };
}

/** Returns `body` without its final edited marker, or null when it has none that the word table knows. */
export function removeEditedMarker(body: string): string | null {
  const index = body.endsWith('>') ? body.lastIndexOf('<') : -1;
  if (index < 0 || !EDITED_MARKERS.has(stripMarks(body.slice(index + 1, -1)).replace(/[.。]$/, ''))) return null;
  return body.slice(0, hasMarkAt(body, index - 1) ? index - 1 : index).trimEnd();
}

export function createAttachment(fileName: string, caption: string, findFile: FindFile): MessageContent {
  return { kind: 'media', body: caption, media: { type: getMediaType(fileName), fileName, file: findFile(fileName) } };
}

export function getPlaceholderType(words: string): MediaType {
  const text = words.toLowerCase();
  return OMITTED_TYPE_STEMS.find(([stems]) => stems.test(text))?.[1] ?? 'unknown';
}

export function createOmittedMedia(type: MediaType, caption: string, fileName: string | null = null): MessageContent {
  return { kind: 'media', body: caption, media: { type, fileName, file: null } };
}
