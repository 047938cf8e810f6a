import { getCalendarDate } from '../format/dates';
import type { CalendarDate, Message } from './model';

export interface ChatDays {
  /** The days that have messages, in ascending order. */
  dates: ReadonlySet<CalendarDate>;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** Returns the index of the first message of the earliest day on or after `date`, or null when there is none. */
  findMessageIndex(date: CalendarDate): number | null;
}

/** `messages` is not empty. Timestamps can step backwards, so the earliest day need not be the first one. */
export function indexChatDays(messages: readonly Message[]): ChatDays {
  const firstIndexes = new Map<CalendarDate, number>();
  for (const { sentAt, index } of messages) {
    const date = getCalendarDate(sentAt);
    if (!firstIndexes.has(date)) firstIndexes.set(date, index);
  }

  const dates = [...firstIndexes.keys()].sort();
  return {
    dates: new Set(dates),
    firstDate: dates[0] ?? '',
    lastDate: dates.at(-1) ?? '',
    findMessageIndex: (date) => firstIndexes.get(dates.find((candidate) => candidate >= date) ?? '') ?? null,
  };
}
