import moment from 'moment';

import type { CalendarDate, WallClockTime } from '../chat/model';

export const CLOCKS = ['h12', 'h24'] as const;
export type Clock = (typeof CLOCKS)[number];

/** Returns a formatter of ISO values that calls moment once per distinct value. UTC mode applies no zone shift. */
function createCachedFormatter(pattern: string): (isoValue: string) => string {
  const cache = new Map<string, string>();
  return (isoValue) => {
    let text = cache.get(isoValue);
    if (text === undefined) {
      text = moment.utc(new Date(isoValue)).format(pattern);
      cache.set(isoValue, text);
    }
    return text;
  };
}

function createDateFormatter(pattern: string): (value: CalendarDate | WallClockTime) => string {
  const format = createCachedFormatter(pattern);
  return (value) => format(getCalendarDate(value));
}

export function getCalendarDate(value: CalendarDate | WallClockTime): CalendarDate {
  return value.slice(0, 10);
}

/** Returns the date that the device's calendar shows at `instant`. */
export function getLocalCalendarDate(instant: Date | string): CalendarDate {
  return moment(instant).format('YYYY-MM-DD');
}

/** `Saturday 16 March 2024` */
export const formatDayLabel = createDateFormatter('dddd D MMMM YYYY');

/** `16 March 2024` */
export const formatLongDate = createDateFormatter('D MMMM YYYY');

/** `16 Mar 2024` */
export const formatShortDate = createDateFormatter('D MMM YYYY');

/** `16 Mar` */
export const formatDayAndMonth = createDateFormatter('D MMM');

/** `March 2024` */
export const formatMonth = createDateFormatter('MMMM YYYY');

/** `2 January 2023 to 24 March 2024`, or one date when both values are on the same day. */
export function formatPeriod(first: WallClockTime, last: WallClockTime, formatDate = formatLongDate): string {
  const [firstText, lastText] = [formatDate(first), formatDate(last)];
  return firstText === lastText ? firstText : `${firstText} to ${lastText}`;
}

const formatTwelveHourTime = createCachedFormatter('h:mm A');

/** `19:42` or `7:42 PM` */
export function formatTime(sentAt: WallClockTime, clock: Clock): string {
  const time = sentAt.slice(11, 16);
  return clock === 'h24' ? time : formatTwelveHourTime(`1970-01-01T${time}Z`);
}

/** `19:42:05` or `7:42:05 PM` */
export function formatTimeWithSeconds(sentAt: WallClockTime, clock: Clock): string {
  return formatTime(sentAt, clock).replace(/:\d\d/, `$&${sentAt.slice(16, 19)}`);
}
