import { resolveDayPeriodHour } from './day-periods';
import { stripMarks } from './direction-marks';
import type { HeaderMatch } from './header-patterns';

/** `15/03/24, 14:05 - `, `[15/03/24, 14:05:33] ` and `15/03/24, 14:05:33: `. */
type HeaderFamily = 'dash' | 'bracket' | 'colon';

/** Everything in a header but its date, minutes and seconds. Headers with the same such text share one object. */
export interface HeaderHour {
  family: HeaderFamily;
  isBeforeDate: boolean;
  hasSeconds: boolean;
  /** The three fields above, and the separators. */
  shape: string;
  /** `unknown` when the header has words that are neither a day period nor a unit. */
  clock: 'h12' | 'h24' | 'unknown';
  /** The day period as written, or an empty string. */
  words: string;
  /** The hour as written. */
  digits: string;
  /** From 0 to 23. */
  value: number;
  /** `THH:` */
  isoText: string;
}

const START_PATTERN = /^(\D*)(\d+)(.+)$/;
const ENDING_PATTERN = /^(.*?)(\]\s?|\s[-–]\s?|:\s)$/;

/** Eras, and the words for "year", "at" and "o'clock". They are matched before case folding: `ap.` is a day period. */
const UNIT_WORD_PATTERN = /(?:^|\s)(?:BE|AP|AD|г|р|ж|ч|klo|kl|Uhr|um|à|às|h|น|พ\.ศ|ค\.ศ|ه\.ش|هـ\.ش)\.?(?=\s|$)/g;

function getFamily(terminator: string): HeaderFamily {
  if (terminator.startsWith(']')) return 'bracket';
  return terminator.startsWith(':') ? 'colon' : 'dash';
}

function extractWords(text: string): string {
  return text
    .replace(/^\.|[,،]/g, ' ')
    .replaceAll('\u200d', '')
    .replace(UNIT_WORD_PATTERN, ' ')
    .trim();
}

function toIsoText(hour: number): string {
  return `T${String(hour).padStart(2, '0')}:`;
}

/** Returns null for an impossible hour. */
export function parseHeaderHour({
  hour: start,
  ending,
  minutes,
  isTimeFirst: isBeforeDate,
}: HeaderMatch): HeaderHour | null {
  const hasSeconds = minutes.length > 2;
  const [, before = '', digits, separator = ''] = START_PATTERN.exec(stripMarks(start)) ?? [];
  const [, after = '', terminator = ''] = ENDING_PATTERN.exec(stripMarks(ending)) ?? [];
  const clockHour = Number(digits);
  if (digits === undefined || clockHour > 24) return null;

  const family = getFamily(terminator);
  const words = `${extractWords(before)} ${extractWords(after)}`.trim();
  const periodHour = words === '' ? null : resolveDayPeriodHour(clockHour, words);
  const value = (periodHour ?? clockHour) % 24;
  return {
    family,
    isBeforeDate,
    hasSeconds,
    shape: [family, isBeforeDate, hasSeconds, separator.trim(), /[,،]/.test(before + after)].join(),
    clock: words === '' ? 'h24' : periodHour === null ? 'unknown' : 'h12',
    words,
    digits,
    value,
    isoText: toIsoText(value),
  };
}

/** The day periods of Basque and Marathi phones, which write no word for part of the evening. */
const INCOMPLETE_PERIOD_PATTERN = /^(?:in the \w+|at night|सकाळ|दुपार|संध्याकाळ|रात्र|पहाट)/;
const WORDLESS_EVENING_HOUR_PATTERN = /^[4-9]$/;

/** Changes the headers without a day period to evening hours, when `hours` shows that the phone omits that word. */
export function resolveEmptyDayPeriods(hours: readonly HeaderHour[]): void {
  const shapes = new Set(hours.filter(({ words }) => INCOMPLETE_PERIOD_PATTERN.test(words)).map(({ shape }) => shape));
  const isWordlessEvening = ({ clock, shape, digits }: HeaderHour) =>
    clock === 'h24' && shapes.has(shape) && WORDLESS_EVENING_HOUR_PATTERN.test(digits);
  for (const hour of hours.filter(isWordlessEvening)) {
    Object.assign(hour, { clock: 'h12', value: hour.value + 12, isoText: toIsoText(hour.value + 12) });
  }
}
