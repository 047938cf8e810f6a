import type { ChatImport } from '../../chat/chat-import';
import type { Chat, TextRange } from '../../chat/model';
import type { ExportOptions } from '../export-options';
import { buildEntries } from './build-entries';
import { buildTitle } from './build-title';
import { createDocumentContext } from './document-context';

/** The most characters of context on each side of a number. */
const CONTEXT_LENGTH = 32;

export interface ListedPhoneNumber {
  /** The value for `redactionExemptions`. */
  digits: string;
  /** The first spelling. */
  text: string;
  count: number;
  /** One line around the first occurrence, not redacted. */
  context: string;
}

/** Cutting at a space also keeps a surrogate pair whole; text without spaces is cut by code point. */
function getContextLine(text: string, { start, end }: TextRange): string {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  const prefix = start > CONTEXT_LENGTH ? `…${before.replace(/^\S*\s+|^[\udc00-\udfff]/, '')}` : before;
  const suffix = end + CONTEXT_LENGTH < text.length ? `${after.replace(/\s+\S*$|[\ud800-\udbff]$/, '')}…` : after;
  return `${prefix}${text.slice(start, end)}${suffix}`.replace(/\s+/g, ' ').trim();
}

/**
 * Lists the numbers that an exemption can leave visible, in the order of their first occurrence. It rewrites the
 * selection as an export does, so the two cannot disagree. A sender's label is always hidden and is not listed.
 */
export async function listPhoneNumbers(
  chat: Chat,
  chatImport: ChatImport,
  options: ExportOptions,
  signal: AbortSignal,
): Promise<ListedPhoneNumber[]> {
  const numbersByDigits = new Map<string, ListedPhoneNumber>();
  const source = { chat, chatImport, options: { ...options, hideNumbers: true } };
  const context = createDocumentContext(source, (number, text) => {
    const { digits, start, end } = number;
    const listedNumber = numbersByDigits.get(digits) ?? {
      digits,
      text: text.slice(start, end),
      count: 0,
      context: getContextLine(text, number),
    };
    listedNumber.count += 1;
    numbersByDigits.set(digits, listedNumber);
  });
  await buildEntries(context, { signal, onProgress: () => undefined });
  buildTitle(context);
  return [...numbersByDigits.values()];
}
