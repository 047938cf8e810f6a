import { getCalendarDate } from '../format/dates';
import type { CalendarDate, Message } from './model';

/**
 * Returns the first message of the earliest day on or after `date`. Timestamps can step backwards, so a message of a
 * later day can precede it.
 */
export function findMessageByDate(messages: readonly Message[], date: CalendarDate): Message | null {
  let earliestMessage: Message | null = null;
  let earliestDate: CalendarDate | null = null;
  for (const message of messages) {
    if (message.sentAt >= date && (earliestDate === null || message.sentAt < earliestDate)) {
      earliestMessage = message;
      earliestDate = getCalendarDate(message.sentAt);
    }
  }
  return earliestMessage;
}
