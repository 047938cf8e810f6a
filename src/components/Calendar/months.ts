import moment from 'moment';

import type { CalendarDate } from '../../core/chat/model';

/** `YYYY-MM`. Like dates, months are ordered as strings. */
export type CalendarMonth = string;

const DAYS_PER_WEEK = 7;

/** The most that a month can touch. Every month gets as many, so the calendar keeps its height. */
const WEEK_COUNT = 6;

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return moment.utc(month).add(monthCount, 'months').format('YYYY-MM');
}

export function clampMonth(month: CalendarMonth, min: CalendarMonth, max: CalendarMonth): CalendarMonth {
  if (month < min) return min;
  return month > max ? max : month;
}

export function listMonthsOfYear(year: string): { month: CalendarMonth; shortName: string }[] {
  return moment.monthsShort().map((shortName, index) => ({ month: addMonths(`${year}-01`, index), shortName }));
}

/** Returns rows from Monday to Sunday. A cell outside `month` is null. */
export function listWeeks(month: CalendarMonth): (CalendarDate | null)[][] {
  const firstMonday = moment.utc(month).startOf('isoWeek');
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + dayIndex;
      const date = firstMonday.clone().add(dayOffset, 'days').format('YYYY-MM-DD');
      return getMonth(date) === month ? date : null;
    }),
  );
}
