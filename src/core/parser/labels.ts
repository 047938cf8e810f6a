import { startsWithMark, stripMarks } from './direction-marks';

/** The name between a header and a body. Records with the same label text share one object. */
export interface Label {
  /** As written, with the colon and the space after it. */
  text: string;
  displayName: string;
  /** True for `Ana created group "Trip: `. */
  hasUnclosedQuotation: boolean;
}

const MAX_LABEL_LENGTH = 256;
const QUOTATION_MARK_PATTERN = /["“”„«»「」]/g;

/** Android notices whose wording has a colon: event changes, and additions and removals in Hungarian and Polish. */
const NOTICE_LABEL_PATTERN = /^🗓\uFE0F? \S|(?:Hozzáadtad?|hozzáadta|[Ee]ltávolítottad?) őt$|^(?:Doda|Usun[ąę])ł[ae]ś$/;

/** Returns the index after the label at `start` of `line`, or `start` when there is no label. */
export function findBodyStart(line: string, start: number): number {
  let index = line.indexOf(':', start);
  while (index > start && index - start <= MAX_LABEL_LENGTH) {
    const next = line[index + 1];
    if (next === ' ') return index + 2;
    if (next === '\u200e' || next === '\u200f' || next === undefined) return index + 1;
    index = line.indexOf(':', index + 1);
  }
  return start;
}

export function toDisplayName(name: string): string {
  return stripMarks(name)
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replaceAll('\u2011', '-')
    .trim();
}

function countQuotationMarks(text: string): number {
  return text.match(QUOTATION_MARK_PATTERN)?.length ?? 0;
}

/** Returns null when `text` is empty or is the start of a system line. */
export function parseLabel(text: string): Label | null {
  const displayName = toDisplayName(text.replace(/: ?$/, ''));
  if (displayName === '' || NOTICE_LABEL_PATTERN.test(displayName)) return null;
  // A mark at the very end, as in `Bo 6'2"`, opens nothing.
  const hasUnclosedQuotation =
    countQuotationMarks(displayName) % 2 === 1 && !countQuotationMarks(displayName.slice(-1));
  return { text, displayName, hasUnclosedQuotation };
}

/** A body that starts with a mark follows a real label. */
export function closesQuotation(body: string): boolean {
  return !startsWithMark(body) && countQuotationMarks(body) > 0;
}
