import {
  createAttachment,
  createOmittedMedia,
  getPlaceholderType,
  type FindFile,
  type MessageContent,
} from './common-content';
import { findLastMarkIndex, hasMarkAt, stripMarks } from './direction-marks';
import { hasExtension, isRepeatedName } from './media-names';

const MAX_MARKER_LENGTH = 320;
const NAME_PREFIX_PATTERN = /^\d{8}-/;

/** ` • 12 pages`, after a document's title. */
const PAGE_COUNT_PATTERN = /\s•\s(?:[\u200e\u200f]|\d{1,5} )[^•\n]{1,32}$/;

/** A body that ends in `<words>`. */
interface BracketedSuffix {
  text: string;
  words: string;
  isMarked: boolean;
}

export function splitBracketedSuffix(body: string): BracketedSuffix | null {
  const index = body.endsWith('>') ? body.lastIndexOf('<') : -1;
  if (index < 0 || body.length - index > MAX_MARKER_LENGTH) return null;
  const isMarked = hasMarkAt(body, index - 1);
  const text = body.slice(0, isMarked ? index - 1 : index).trimEnd();
  return { text, words: stripMarks(body.slice(index + 1, -1)).trim(), isMarked };
}

/** Reads `attached: name`, `pièce jointe : name`, `附件：name` and `name eklendi`. */
function extractFileName(words: string, findFile: FindFile): string | null {
  if (NAME_PREFIX_PATTERN.test(words)) {
    if (findFile(words)) return words;
    return /^.*\.[a-z\d]{1,5}(?=\s|$)/i.exec(words)?.[0] ?? words.replace(/\s\S+$/, '');
  }
  return /^[^:：]{1,32}[:：](.+)$/.exec(words)?.[1]?.trim() ?? /\d{8}-.+/.exec(words)?.[0] ?? null;
}

/** Returns null when `suffix` names no file. Without a mark, only a name that nobody would type is accepted. */
export function readIosAttachment(suffix: BracketedSuffix, findFile: FindFile): MessageContent | null {
  const fileName = extractFileName(suffix.words, findFile);
  if (!fileName) {
    // Older exports write `name <attached>`.
    const title = stripMarks(suffix.text);
    return hasExtension(title) && findFile(title) ? createAttachment(title, '', findFile) : null;
  }
  if (!suffix.isMarked && !NAME_PREFIX_PATTERN.test(fileName) && !findFile(fileName)) return null;
  const title = stripMarks(suffix.text.replace(PAGE_COUNT_PATTERN, ''));
  const isTitle = title !== '' && isRepeatedName(title, fileName.replace(NAME_PREFIX_PATTERN, ''));
  return createAttachment(fileName, isTitle ? '' : suffix.text, findFile);
}

/** `text` precedes the placeholder `words`. It is a caption, or a document's title and page count. */
export function createIosPlaceholder(text: string, words: string): MessageContent {
  const type = getPlaceholderType(words);
  if (type !== 'document' && !(type === 'unknown' && text.includes('•'))) return createOmittedMedia(type, text);
  const title = stripMarks(text.replace(PAGE_COUNT_PATTERN, '')).trim();
  const isFileName = hasExtension(title) && !title.includes('\n');
  return isFileName ? createOmittedMedia('document', '', title) : createOmittedMedia(type, text);
}

/** The marker of a media record normally ends its body. Text after it is moved before it, where captions stand. */
export function moveMarkerToEnd(body: string): string {
  const start = findLastMarkIndex(body);
  if (start < 0 || body.endsWith('>')) return body;
  const end = body[start + 1] === '<' ? body.indexOf('>', start) + 1 : body.indexOf('\n', start);
  return end > 0
    ? `${(body.slice(0, start) + body.slice(end).trimStart()).trim()} ${body.slice(start, end).trimEnd()}`
    : body;
}

/** Reads a body that ends in a mark and the words of a placeholder. */
export function readIosPlaceholder(body: string): MessageContent | null {
  const markIndex = findLastMarkIndex(body);
  const words = body.slice(markIndex + 1);
  if (markIndex < 0 || words.length > MAX_MARKER_LENGTH || words.includes('\n')) return null;
  const text = body.slice(0, markIndex);
  return createIosPlaceholder(stripMarks(text).trim() === '' ? '' : text.trimEnd(), stripMarks(words));
}
