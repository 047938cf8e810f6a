/** The digits of the scripts that phones write dates in. The patterns need no Unicode mode for them. */
const DIGIT_RANGES =
  '0-9\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef' +
  '\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f\u0e50-\u0e59\u0ed0-\u0ed9\u0f20-\u0f29\u1040-\u1049\u17e0-\u17e9\uff10-\uff19';

// Every quantifier is bounded, so a match costs constant time on any line.
const DIGIT = `[${DIGIT_RANGES}]`;
const MARKS = '[\\u200e\\u200f\\u202a-\\u202e\\ufeff]{0,4}';
const WORD_CHARACTER = `[^${DIGIT_RANGES}:\\]]`;
const DATE_SEPARATOR = '[\\u200e\\u200f]?[-/.]\\s?';
const DATE = `${DIGIT}{1,4}${DATE_SEPARATOR}${DIGIT}{1,2}${DATE_SEPARATOR}${DIGIT}{1,4}`;
const HOUR = `${DIGIT}{1,2}(?:[:.]|\\sh\\s)`;
const MINUTES = `${DIGIT}{2}(?:[:.]${DIGIT}{2})?`;
const ENDING = `${WORD_CHARACTER}{0,32}?(?:\\] ?|\\s[-–](?: |$)|: )`;

const DATE_FIRST_PATTERN = new RegExp(
  `^${MARKS}(\\[?)${MARKS}(${DATE})(${WORD_CHARACTER}{1,32}${HOUR})(${MINUTES})(${ENDING})`,
);
const TIME_FIRST_PATTERN = new RegExp(
  `^${MARKS}(\\[?)((?:(?<=\\[)${WORD_CHARACTER}{1,32})?${HOUR})(${MINUTES})(${WORD_CHARACTER}{1,32})(${DATE})(${ENDING})`,
);

/** The parts of `[15/03/24, 2:05:33 PM] `. */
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
  const isUndated = line === '' || /^[A-Za-z]/.test(line);
  return isUndated ? null : (matchDateFirst(line) ?? matchTimeFirst(line));
}
