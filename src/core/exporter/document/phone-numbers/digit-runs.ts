import type { TextRange } from '../../../chat/model';
import { DIGIT_SYMBOLS, normalizeDigits } from './digit-symbols';

export const MIN_DIGIT_COUNT = 7;

/** Digits that no visible character separates. */
export interface DigitGroup extends TextRange {
  /** ASCII only. */
  digits: string;
  /** The visible characters since the previous group. The first group of a run has its prefix, such as `+`, here. */
  separator: string;
}

const DIGITS = `\\p{Nd}${DIGIT_SYMBOLS}`;
const INVISIBLE = '\\p{M}\\p{Cf}\\u3164\\uffa0';
const SPACES = '\\p{Zs}\\t\\u2800';
const HYPHENS = '\\p{Pd}\\u2212\\u2043\\u30fc\\uff70\\u0640\\u207b\\u208b\\u2796';
const DOTS = '.\\u00b7\\u066b\\u2022\\u2024\\u2219\\u30fb\\uff0e';
const BRACKETS = '()\\[\\]\\uff08\\uff09\\u207d\\u207e\\u208d\\u208e';
const SLASHES_AND_PLUS = '/\\\\\\uff0f+\\uff0b';
const FORMATTING_MARKERS = '*_~`';
const SEPARATORS = INVISIBLE + SPACES + HYPHENS + DOTS + BRACKETS + SLASHES_AND_PLUS + FORMATTING_MARKERS;

/** Each pattern has one repetition and nothing after it, so it never backtracks. */
const RUN_PATTERN = new RegExp(`[${DIGITS}][${DIGITS}${SEPARATORS}]{${MIN_DIGIT_COUNT - 1},}`, 'gu');
const GROUP_PATTERN = new RegExp(`[${DIGITS}][${DIGITS}${INVISIBLE}]*`, 'gu');
const DIGIT_PATTERN = new RegExp(`[${DIGITS}]`, 'u');
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE}]`, 'gu');

const MAX_PREFIX_LENGTH = 8;
const PLUS_PREFIX_PATTERN = /[+\uff0b]\p{M}*$/u;
const PARENTHESIS_PREFIX_PATTERN = /[(\uff08+\uff0b][(\uff08+\uff0b\p{M}]*$/u;
const PLUS_PATTERN = /[+\uff0b]/;
const OPENING_PARENTHESIS_PATTERN = /[(\uff08]/;
const CLOSING_PARENTHESIS_PATTERN = /[)\uff09]/;

function getPrefix(text: string, start: number, pattern: RegExp): string {
  return pattern.exec(text.slice(Math.max(0, start - MAX_PREFIX_LENGTH), start))?.[0] ?? '';
}

function splitIntoGroups(text: string, runText: string, runStart: number): DigitGroup[] {
  let previousEnd = runStart - getPrefix(text, runStart, PARENTHESIS_PREFIX_PATTERN).length;
  return Array.from(runText.matchAll(GROUP_PATTERN), (match) => {
    const start = runStart + match.index;
    const separator = text.slice(previousEnd, start).replace(INVISIBLE_PATTERN, '');
    previousEnd = start + match[0].length;
    return { start, end: previousEnd, digits: normalizeDigits(match[0].replace(INVISIBLE_PATTERN, '')), separator };
  });
}

export function containsDigit(text: string): boolean {
  return DIGIT_PATTERN.test(text);
}

/** Cheaper than `findDigitRuns`, and false for most messages. */
export function mayContainDigitRun(text: string): boolean {
  return text.search(RUN_PATTERN) >= 0;
}

/** Returns each run of at least `MIN_DIGIT_COUNT` digits that only separators interrupt. */
export function findDigitRuns(text: string): DigitGroup[][] {
  const runs = Array.from(text.matchAll(RUN_PATTERN), (match) => splitIntoGroups(text, match[0], match.index));
  return runs.filter((groups) => countDigits(groups) >= MIN_DIGIT_COUNT);
}

export function countDigits(groups: readonly DigitGroup[]): number {
  return groups.reduce((digitCount, { digits }) => digitCount + digits.length, 0);
}

/** Leaves out the optional trunk prefix of `+44 (0)20`. */
export function joinDigits(groups: readonly DigitGroup[]): string {
  const isTrunkPrefix = ({ digits, separator }: DigitGroup, index: number) =>
    index === 1 && digits === '0' && separator.endsWith('(');
  return groups.map((group, index) => (isTrunkPrefix(group, index) ? '' : group.digits)).join('');
}

export function hasPlusPrefix(group: DigitGroup | undefined): boolean {
  return group !== undefined && PLUS_PATTERN.test(group.separator);
}

/** Returns the range of `groups` with their plus sign, and with a parenthesis whose counterpart is among them. */
export function getNumberRange(text: string, groups: readonly DigitGroup[]): TextRange {
  const start = groups[0]?.start ?? 0;
  const end = groups.at(-1)?.end ?? 0;
  const numberText = text.slice(start, end);
  const isOpened = OPENING_PARENTHESIS_PATTERN.test(numberText);
  const isClosed = CLOSING_PARENTHESIS_PATTERN.test(numberText);
  const prefix = getPrefix(text, start, isClosed && !isOpened ? PARENTHESIS_PREFIX_PATTERN : PLUS_PREFIX_PATTERN);
  const hasSuffix = isOpened && !isClosed && CLOSING_PARENTHESIS_PATTERN.test(text.charAt(end));
  return { start: start - prefix.length, end: hasSuffix ? end + 1 : end };
}
