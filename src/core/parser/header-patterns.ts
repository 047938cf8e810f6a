import { toAsciiDigits } from './digits';

const MARK_CHARACTERS = '\\u200e\\u200f\\u202a-\\u202e\\ufeff';

// Every quantifier is bounded, so a match costs constant time on any line.
const MARKS = `[${MARK_CHARACTERS}]{0,4}`;
const WORD_CHARACTER = '[^\\d:\\]]';
const DATE_SEPARATOR = '[\\u200e\\u200f]?[-/.]\\s?';
const DATE = `\\d{1,4}${DATE_SEPARATOR}\\d\\d?${DATE_SEPARATOR}\\d{1,4}`;
const HOUR = '\\d\\d?(?:[:.]|\\sh\\s)';
const MINUTES = '\\d\\d(?:[:.]\\d\\d)?';
const ENDING = `${WORD_CHARACTER}{0,32}?(?:\\]\\s?|\\s[-–](?:\\s|$)|:\\s)`;

const DATE_FIRST_PATTERN = new RegExp(
  `^${MARKS}(\\[?)${MARKS}(${DATE})(${WORD_CHARACTER}{1,32}${HOUR})(${MINUTES})(${ENDING})`,
);
const TIME_FIRST_PATTERN = new RegExp(
  `^${MARKS}(\\[?)((?:(?<=\\[)${WORD_CHARACTER}{1,32})?${HOUR})(${MINUTES})(${WORD_CHARACTER}{1,32})(${DATE})(${ENDING})`,
);

/** The digits of the Arabic, Indic and South-East Asian scripts lie in these blocks, among letters. */
const NATIVE_DIGIT_BLOCKS = '\\u0660-\\u0669\\u06f0-\\u06f9\\u0966-\\u17e9\\uff10-\\uff19';
const NATIVE_START_PATTERN = new RegExp(`^${MARKS}\\[?${MARKS}[${NATIVE_DIGIT_BLOCKS}]`);

/** Rejects most continuation lines with one match. */
const START_PATTERN = new RegExp(`^[${MARK_CHARACTERS}[\\d${NATIVE_DIGIT_BLOCKS}]`);

const MAX_HEADER_LENGTH = 96;

/** The parts of `[15/03/24, 2:05:33 PM] `, with ASCII digits. */
export interface HeaderMatch {
  length: number;
  isBracketed: boolean;
  isTimeFirst: boolean;
  /** `15/03/24` */
  date: string;
  /** `, 2:` */
  hour: string;
  /** `05:33` */
  minutes: string;
  minutesIndex: number;
  /** ` PM] `, without the date where that follows the time. */
  ending: string;
}

function matchDateFirst(line: string): HeaderMatch | null {
  const match = DATE_FIRST_PATTERN.exec(line);
  if (!match) return null;
  const { 0: text, 1: bracket, 2: date = '', 3: hour = '', 4: minutes = '', 5: ending = '' } = match;
  const { length } = text;
  const minutesIndex = length - ending.length - minutes.length;
  return { length, isBracketed: bracket === '[', isTimeFirst: false, date, hour, minutes, minutesIndex, ending };
}

function matchTimeFirst(line: string): HeaderMatch | null {
  const match = TIME_FIRST_PATTERN.exec(line);
  if (!match) return null;
  const { 0: text, 1: bracket, 2: hour = '', 3: minutes = '', 4: words = '', 5: date = '', 6: terminator = '' } = match;
  const { length } = text;
  const ending = words + terminator;
  const minutesIndex = length - ending.length - date.length - minutes.length;
  return { length, isBracketed: bracket === '[', isTimeFirst: true, date, hour, minutes, minutesIndex, ending };
}

/** Tests the form only, so the date and the time can be impossible. */
export function matchHeader(line: string): HeaderMatch | null {
  if (!START_PATTERN.test(line)) return null;
  const dateFirstMatch = matchDateFirst(line);
  if (dateFirstMatch) return dateFirstMatch;
  if (!NATIVE_START_PATTERN.test(line)) return matchTimeFirst(line);
  const start = toAsciiDigits(line.slice(0, MAX_HEADER_LENGTH));
  return matchDateFirst(start) ?? matchTimeFirst(start);
}
