import { toDayPeriodKey } from './day-period-key';
import CLDR_KEYS_BY_START_HOUR from './day-periods.generated.json';

/** The start hours of words that phones write and the current CLDR lacks, or gives other hours. */
const START_HOUR_OVERRIDES = new Map([
  ['atnight', 18],
  ['nuit', 20],
  ['लपू', 0],
  ['पू', 0],
  ['अ', 12],
  ['לפ', 0],
  ['אח', 12],
]);

/**
 * Returns the hour from 0 to 23 that `clockHour` means in the day period `words`, or null for unknown `words`. Each
 * period lies inside a 12-hour window, which holds exactly one of the two readings of `clockHour`.
 */
export function resolveDayPeriodHour(clockHour: number, words: string): number | null {
  const key = toDayPeriodKey(words);
  const startHour =
    START_HOUR_OVERRIDES.get(key) ?? CLDR_KEYS_BY_START_HOUR.findIndex((keys) => keys.includes(` ${key} `));
  if (startHour < 0) return null;
  return clockHour > 12 ? clockHour : (startHour + ((clockHour - startHour + 24) % 12)) % 24;
}
