import { getCalendarDate } from '../format/dates';
import type { CalendarDate, Chat, Message } from './model';

interface ChatDates {
  /** The dates that have a message. */
  dates: ReadonlySet<CalendarDate>;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

function collectChatDates(messages: readonly Message[]): ChatDates {
  const dates = new Set<CalendarDate>();
  let date: CalendarDate | null = null;
  for (const { sentAt } of messages) {
    if (date !== null && sentAt.startsWith(date)) continue;
    date = getCalendarDate(sentAt);
    dates.add(date);
  }
  const sortedDates = [...dates].sort();
  return { dates, firstDate: sortedDates[0] ?? '', lastDate: sortedDates.at(-1) ?? '' };
}

const chatDatesCache = new WeakMap<readonly Message[], ChatDates>();

/** The first call reads every message, because timestamps can step backwards. */
export function getChatDates({ messages }: Chat): ChatDates {
  const chatDates = chatDatesCache.get(messages) ?? collectChatDates(messages);
  chatDatesCache.set(messages, chatDates);
  return chatDates;
}
