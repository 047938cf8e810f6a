import type { Participant } from '../chat/model';
import { startsWithMark, stripMarks } from './direction-marks';
import { NOTICE_LABEL_PATTERN } from './marker-stems';

/** The name between a header and a body. Records with the same label text share one object. */
export interface Label {
  /** As written, with the colon and the space after it. */
  text: string;
  displayName: string;
  /** True for `Ana created group "Trip: `. */
  hasUnclosedQuotation: boolean;
  /** Set by the first message with this label that is no system line. */
  participant: Participant | null;
}

const MAX_LABEL_LENGTH = 256;
const QUOTATION_MARK_PATTERN = /["“”„«»「」]/g;

/** An apostrophe that opens a quotation, unlike the ones in `van 't Hof` and `Jake '23`. */
const OPEN_SINGLE_QUOTE_PATTERN = /\s['‘‚](?![st][ -]|\d\d$)[^'‘’]+$/;
const CLOSING_SINGLE_QUOTE_PATTERN = /\S['‘’](?:[\s.]|$)/;

/** A Hebrew abbreviation, such as the title `ד"ר`, has a quotation mark before its last letter. */
const HEBREW_ABBREVIATION_PATTERN = /[א-ת]["”][א-ת](?![א-ת])/g;

/** Returns the start of `content` up to the colon that ends a label and the space after it, or an empty string. */
export function findLabelText(content: string): string {
  let index = content.indexOf(':', 1);
  while (index > 0 && index <= MAX_LABEL_LENGTH) {
    const next = content[index + 1];
    if (next === ' ' || next === '\u00a0') return content.slice(0, index + 2);
    if (next === '\u200e' || next === '\u200f' || next === undefined) return content.slice(0, index + 1);
    index = content.indexOf(':', index + 1);
  }
  return '';
}

export function toDisplayName(name: string): string {
  return stripMarks(name)
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replaceAll('\u2011', '-')
    .trim();
}

function countQuotationMarks(text: string): number {
  return text.replace(HEBREW_ABBREVIATION_PATTERN, '').match(QUOTATION_MARK_PATTERN)?.length ?? 0;
}

/** Returns null when `text` is empty or is the start of a system line. */
export function parseLabel(text: string): Label | null {
  const displayName = toDisplayName(text.replace(/:\s?$/, ''));
  if (displayName === '' || NOTICE_LABEL_PATTERN.test(displayName)) return null;
  // A mark at the very end, as in `Bo 6'2"`, opens nothing.
  const hasOpenDoubleQuote = countQuotationMarks(displayName) % 2 === 1 && !countQuotationMarks(displayName.slice(-1));
  const hasUnclosedQuotation = hasOpenDoubleQuote || OPEN_SINGLE_QUOTE_PATTERN.test(displayName);
  return { text, displayName, hasUnclosedQuotation, participant: null };
}

/** True when the colon of `label` lies inside a quotation. An earlier message or a marked `body` proves a real label. */
export function isQuotedColon(label: Label, body: string): boolean {
  if (!label.hasUnclosedQuotation || label.participant || startsWithMark(body)) return false;
  return countQuotationMarks(body) > 0 || CLOSING_SINGLE_QUOTE_PATTERN.test(body);
}
