import { toAsciiDigits } from './digits';
import { parseHeaderDate, type HeaderDate } from './header-date';
import { parseHeaderHour, type HeaderHour } from './header-hour';
import { memoize } from './memoize';

/** A line that starts with a header, and the continuation lines after it. */
export interface TranscriptRecord {
  /** The header is included, because a later step can find that it was pasted into the previous record. */
  text: string;
  headerLength: number;
  date: HeaderDate;
  hour: HeaderHour;
  /** `mm:ss` */
  minutes: string;
  /** True when the previous line ended in LF without CR. */
  followsBareLineFeed: boolean;
}

export interface HeaderReader {
  /** Returns null when `line` does not start with a possible date and time. */
  readHeader(line: string, followsBareLineFeed: boolean): TranscriptRecord | null;
  /** The distinct hours of the headers so far. */
  hours: HeaderHour[];
}

/** The digits of the scripts that phones write dates in. The patterns need no Unicode mode for them. */
const DIGIT_RANGES =
  '0-9\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef' +
  '\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f\u0e50-\u0e59\u0ed0-\u0ed9\u0f20-\u0f29\u1040-\u1049\u17e0-\u17e9\uff10-\uff19';

// Every quantifier is bounded, so a match costs constant time on any line.
const DIGIT = `[${DIGIT_RANGES}]`;
const MARK = '[\\u200e\\u200f\\u202a-\\u202e\\ufeff]';
const WORD_CHARACTER = `[^${DIGIT_RANGES}:\\]]`;
const DATE_SEPARATOR = '[\\u200e\\u200f]?[-/.]\\s?';
const DATE = `${DIGIT}{1,4}${DATE_SEPARATOR}${DIGIT}{1,2}${DATE_SEPARATOR}${DIGIT}{1,4}`;
const HOUR = `${DIGIT}{1,2}(?:[:.]|\\sh\\s)`;
const MINUTES = `${DIGIT}{2}(?:[:.]${DIGIT}{2})?`;
const ENDING = `${WORD_CHARACTER}{0,32}?(?:\\] ?|\\s[-–](?: |$)|: )`;

const DATE_FIRST_PATTERN = new RegExp(
  `^${MARK}{0,4}(\\[?)${MARK}{0,4}(${DATE})(${WORD_CHARACTER}{1,32}${HOUR})(${MINUTES})(${ENDING})`,
);
const TIME_FIRST_PATTERN = new RegExp(
  `^${MARK}{0,4}(\\[?)((?:(?<=\\[)${WORD_CHARACTER}{1,32})?${HOUR})(${MINUTES})(${WORD_CHARACTER}{1,32})(${DATE})(${ENDING})`,
);

const MINUTES_PATTERN = /^[0-5]\d:[0-5]\d$/;

function parseMinutes(text: string): string | null {
  if (MINUTES_PATTERN.test(text)) return text;
  const minutes = `${toAsciiDigits(text).replace('.', ':')}:00`.slice(0, 5);
  return MINUTES_PATTERN.test(minutes) ? minutes : null;
}

/** Returns a match of the time-first form with its groups in the order of the date-first form. */
function matchTimeFirst(line: string): [header: string, ...groups: string[]] | null {
  const match = TIME_FIRST_PATTERN.exec(line);
  if (!match) return null;
  const [header, bracket = '', start = '', minutes = '', separator = '', date = '', ending = ''] = match;
  return [header, bracket, date, start, minutes, separator + ending];
}

/** Tests the form only, so the date can be impossible. */
export function hasHeaderForm(line: string): boolean {
  return DATE_FIRST_PATTERN.test(line) || TIME_FIRST_PATTERN.test(line);
}

export function createHeaderReader(): HeaderReader {
  const hours: HeaderHour[] = [];
  const getDate = memoize(parseHeaderDate);
  const getMinutes = memoize(parseMinutes);

  /** The caches are nested, because joining their keys would cost more than the rest of a header. */
  function createHourCache(isBeforeDate: boolean, hasSeconds: boolean) {
    return memoize((ending) =>
      memoize((start) => {
        const hour = parseHeaderHour({ start, ending, isBeforeDate, hasSeconds });
        if (hour) hours.push(hour);
        return hour;
      }),
    );
  }

  const dateFirstCaches = { withSeconds: createHourCache(false, true), withoutSeconds: createHourCache(false, false) };
  const timeFirstCaches = { withSeconds: createHourCache(true, true), withoutSeconds: createHourCache(true, false) };

  function readHeader(line: string, followsBareLineFeed: boolean): TranscriptRecord | null {
    const dateFirstMatch = DATE_FIRST_PATTERN.exec(line);
    const match = dateFirstMatch ?? matchTimeFirst(line);
    if (!match) return null;
    const minutesText = match[4] ?? '';
    const caches = dateFirstMatch ? dateFirstCaches : timeFirstCaches;
    const getHours = minutesText.length > 2 ? caches.withSeconds : caches.withoutSeconds;
    const date = getDate(match[2] ?? '');
    const hour = getHours(match[5] ?? '')(match[3] ?? '');
    const minutes = getMinutes(minutesText);
    if (!date || !hour || !minutes || (hour.family === 'bracket') !== (match[1] === '[')) return null;
    return { text: line, headerLength: match[0].length, date, hour, minutes, followsBareLineFeed };
  }

  return { readHeader, hours };
}
