import { resolveDayPeriodHour } from './day-periods';
import { toAsciiDigits } from './digits';
import { stripMarks } from './direction-marks';

/** `15/03/24, 14:05 - `, `[15/03/24, 14:05:33] ` and `15/03/24, 14:05:33: `. */
export type HeaderFamily = 'dash' | 'bracket' | 'colon';

/** Everything in a header but its date, minutes and seconds. Headers with the same such text share one object. */
export interface HeaderHour {
  family: HeaderFamily;
  isBeforeDate: boolean;
  /** The family and the separators. */
  shape: string;
  /** `unknown` when the header has words that are neither a day period nor a unit. */
  clock: 'h12' | 'h24' | 'unknown';
  /** The day period as written, or an empty string. */
  words: string;
  /** From 0 to 23. */
  value: number;
  /** `THH:` */
  isoText: string;
}

/** Starts the text of a header whose time precedes its date. */
export const TIME_FIRST_PREFIX = '\n';

/** Stands for the minutes and seconds. */
export const MINUTES_PLACEHOLDER = '\r';

const PARTS_PATTERN = /^\n?(\D*)(\d+)(.+)\r(.*?)(\] ?|\s[-–] ?|: )$/;

/** Eras, and the words for "year", "at" and "o'clock". They are matched before case folding: `ap.` is a day period. */
const UNIT_WORD_PATTERN = /(?:^|\s)(?:BE|AP|AD|г|р|ж|ч|klo|kl|Uhr|um|à|às|h|น|พ\.ศ|ค\.ศ|ه\.ش|هـ\.ش)\.?(?=\s|$)/g;

function getFamily(terminator: string): HeaderFamily {
  if (terminator.startsWith(']')) return 'bracket';
  return terminator.startsWith(':') ? 'colon' : 'dash';
}

function extractWords(text: string): string {
  return text
    .replace(/^\.|[,،]/g, ' ')
    .replace(UNIT_WORD_PATTERN, ' ')
    .trim();
}

function toIsoText(hour: number): string {
  return `T${String(hour).padStart(2, '0')}:`;
}

/** Returns null for an impossible hour. */
export function parseHeaderHour(text: string): HeaderHour | null {
  const [, before = '', digits, separator = '', after = '', terminator = ''] =
    PARTS_PATTERN.exec(stripMarks(toAsciiDigits(text))) ?? [];
  const clockHour = Number(digits);
  if (digits === undefined || clockHour > 24) return null;

  const family = getFamily(terminator);
  const isBeforeDate = text.startsWith(TIME_FIRST_PREFIX);
  const words = `${extractWords(before)} ${extractWords(after)}`.trim();
  const periodHour = words === '' ? null : resolveDayPeriodHour(clockHour, words);
  const value = (periodHour ?? clockHour) % 24;
  return {
    family,
    isBeforeDate,
    shape: [family, isBeforeDate, separator.trim(), /[,،]/.test(before + after)].join(),
    clock: words === '' ? 'h24' : periodHour === null ? 'unknown' : 'h12',
    words,
    value,
    isoText: toIsoText(value),
  };
}

/** The day periods of Basque and Marathi phones, which write no word for part of the evening. */
const INCOMPLETE_PERIOD_PATTERN = /^(?:in the \w+|at night|सकाळ|दुपार|संध्याकाळ|रात्र|पहाट)/;
const WORDLESS_EVENING_HOURS = [4, 5, 6, 7, 8, 9];

/** Changes the headers without a day period to evening hours, when `hours` shows that the phone omits that word. */
export function resolveEmptyDayPeriods(hours: readonly HeaderHour[]): void {
  const shapes = new Set(hours.filter(({ words }) => INCOMPLETE_PERIOD_PATTERN.test(words)).map(({ shape }) => shape));
  const wordlessHours = hours.filter(({ clock, shape }) => clock === 'h24' && shapes.has(shape));
  if (!wordlessHours.every(({ value }) => WORDLESS_EVENING_HOURS.includes(value))) return;
  for (const hour of wordlessHours) {
    Object.assign(hour, { clock: 'h12', value: hour.value + 12, isoText: toIsoText(hour.value + 12) });
  }
}
