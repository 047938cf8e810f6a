import { getCalendarDate } from '../format/dates';
import type { CalendarDate, Chat, Message } from './model';

interface ChatDates {
  /** The dates that have a message, in ascending order. */
  dates: ReadonlySet<CalendarDate>;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  firstMessagesByDate: ReadonlyMap<CalendarDate, Message>;
}

function collectChatDates(messages: readonly Message[]): ChatDates {
  const firstMessagesByDate = new Map<CalendarDate, Message>();
  let date: CalendarDate | null = null;
  for (const message of messages) {
    if (date !== null && message.sentAt.startsWith(date)) continue;
    date = getCalendarDate(message.sentAt);
    if (!firstMessagesByDate.has(date)) firstMessagesByDate.set(date, message);
  }
  const dates = [...firstMessagesByDate.keys()].sort();
  return { dates: new Set(dates), firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '', firstMessagesByDate };
}

const chatDatesCache = new WeakMap<readonly Message[], ChatDates>();

/** The first call reads every message, because timestamps can step backwards. */
export function getChatDates({ messages }: Chat): ChatDates {
  const chatDates = chatDatesCache.get(messages) ?? collectChatDates(messages);
  chatDatesCache.set(messages, chatDates);
  return chatDates;
}

/** Returns the first message of the earliest day on or after `date`. A message of a later day can precede it. */
export function findMessageByDate(chat: Chat, date: CalendarDate): Message | null {
  const { dates, firstMessagesByDate } = getChatDates(chat);
  const earliestDate = [...dates].find((candidate) => candidate >= date);
  return firstMessagesByDate.get(earliestDate ?? date) ?? null;
}
