import { getCalendarDate } from '../format/dates';
import type { CalendarDate, Chat } from './model';

export interface ChatDates {
  /** The dates that have a message. */
  dates: ReadonlySet<CalendarDate>;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** Reads every message, because timestamps can step backwards. */
export function getChatDates({ messages }: Chat): ChatDates {
  const dates = new Set(messages.map(({ sentAt }) => getCalendarDate(sentAt)));
  const sortedDates = [...dates].sort();
  return { dates, firstDate: sortedDates[0] ?? '', lastDate: sortedDates.at(-1) ?? '' };
}
