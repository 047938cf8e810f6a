import { hasMarkAt, startsWithMark, stripMarks } from './direction-marks';
import type { TranscriptRecord } from './header-reader';
import { isEncryptionNotice } from './marker-words';

const MAX_LABEL_LENGTH = 256;
const QUOTATION_MARK_PATTERN = /["“”„«»「」]/g;

/** Android notices whose wording has a colon: event changes, and additions and removals in Hungarian and Polish. */
const NOTICE_LABEL_PATTERN =
  /^🗓\uFE0F? \S|(?:^Hozzáadtad|^Eltávolítottad| hozzáadta| eltávolította) őt$|^(?:Doda|Usun[ąę])ł[ae]ś$/u;

/** Returns the index of the colon that ends the label at `start` of `text`, or -1 when there is no label. */
export function findLabelEnd(text: string, start: number): number {
  let index = text.indexOf(':', start);
  while (index > start && index - start <= MAX_LABEL_LENGTH) {
    const next = text[index + 1];
    if (next === ' ' || next === '\u200e' || next === '\u200f' || next === '\n' || next === undefined) return index;
    index = text.indexOf(':', index + 1);
  }
  return -1;
}

export function toDisplayName(label: string): string {
  return stripMarks(label)
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replaceAll('\u2011', '-')
    .trim();
}

/** Tests whether `label` is the start of a system line, or reaches into a continuation line. */
export function isNoticeLabel(label: string): boolean {
  return label.includes('\n') || NOTICE_LABEL_PATTERN.test(stripMarks(label));
}

function countQuotationMarks(text: string): number {
  return text.match(QUOTATION_MARK_PATTERN)?.length ?? 0;
}

/** True for `Ana created group "Trip`. A mark at the very end, as in `Bo 6'2"`, opens nothing. */
export function hasUnclosedQuotation(label: string): boolean {
  return countQuotationMarks(label) % 2 === 1 && countQuotationMarks(label.slice(-1)) === 0;
}

/** A body that starts with a mark follows a real label. */
export function closesQuotation(body: string): boolean {
  return !startsWithMark(body) && countQuotationMarks(body) > 0;
}

/** A label, a mark and a sentence that is too long for a call or a placeholder. */
const MARKED_NOTICE_PATTERN = /^(.{1,256}?): ?[\u200e\u200f\u202b][^<\n]{30}/;

/** Returns the label of an iPhone's first record when that is the encryption notice. The label is the chat's name. */
export function readNoticeLabel({ text, headerLength }: TranscriptRecord): string | null {
  const content = text.slice(headerLength);
  const label = hasMarkAt(text, 0) ? undefined : MARKED_NOTICE_PATTERN.exec(content)?.[1];
  if (label === undefined) {
    const labelEnd = findLabelEnd(content, 0);
    return labelEnd > 0 && isEncryptionNotice(content) ? content.slice(0, labelEnd) : null;
  }
  // Other notices carry the label of the actor, whom they name; a location has a link.
  const body = content.slice(label.length);
  return isEncryptionNotice(body) || !(body.includes(label) || body.includes('://')) ? label : null;
}
