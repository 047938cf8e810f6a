import type { CalendarDate } from '../chat/model';

/** Days since 1970-01-01. */
export type DayNumber = number;

const DAY_MS = 86_400_000;
const BUDDHIST_ERA_OFFSET = 543;

/** The messenger dates from 2009, the Buddhist year 2552, so a later two-digit year is not Gregorian. */
const FIRST_SHORT_BUDDHIST_YEAR = 52;

/** Lunar Hijri years since 2009 start here. Their months follow observation, so no formula converts them. */
const FIRST_LUNAR_HIJRI_YEAR = 1430;

/** 1 Farvardin 1403 is 20 March 2024. */
const SOLAR_HIJRI_REFERENCE = { year: 1403, dayNumber: Date.UTC(2024, 2, 20) / DAY_MS };

function fromGregorian(year: number, month: number, day: number): DayNumber | null {
  if (year < 1970 || year > 2099) return null;
  const timeMs = Date.UTC(year, month - 1, day);
  return day <= 28 || timeMs < Date.UTC(year, month, 1) ? timeMs / DAY_MS : null;
}

/** Uses the 33-year leap cycle, which matches the astronomical calendar for the years 1178 to 1633. */
function getSolarHijriNewYear(year: number): DayNumber {
  const countDaysBefore = (value: number) => 365 * value + Math.floor((8 * value + 21) / 33);
  return SOLAR_HIJRI_REFERENCE.dayNumber + countDaysBefore(year) - countDaysBefore(SOLAR_HIJRI_REFERENCE.year);
}

function fromSolarHijri(year: number, month: number, day: number): DayNumber | null {
  const dayNumber = getSolarHijriNewYear(year) + 30 * (month - 1) + Math.min(month - 1, 6) + day - 1;
  return (month <= 6 || day <= 30) && dayNumber < getSolarHijriNewYear(year + 1) ? dayNumber : null;
}

/** `year` is Gregorian, Buddhist or Solar Hijri, as its value shows. Returns null for an impossible date. */
export function toDayNumber(year: number, month: number, day: number): DayNumber | null {
  if (month < 1 || month > 12 || day < 1 || day > 31) return null;
  if (year < FIRST_SHORT_BUDDHIST_YEAR) return fromGregorian(2000 + year, month, day);
  if (year < 100) return fromGregorian(2500 + year - BUDDHIST_ERA_OFFSET, month, day);
  if (year > 2400) return fromGregorian(year - BUDDHIST_ERA_OFFSET, month, day);
  if (year >= 1300 && year < FIRST_LUNAR_HIJRI_YEAR) return fromSolarHijri(year, month, day);
  return fromGregorian(year, month, day);
}

export function toCalendarDate(dayNumber: DayNumber): CalendarDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}
