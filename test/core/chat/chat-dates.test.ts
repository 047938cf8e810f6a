import { findMessageByDate } from '../../../src/core/chat/chat-dates';
import { buildChat } from '../../support/build-chat';

describe('findMessageByDate', () => {
  const dates = ['2024-03-01', '2024-03-09', '2024-03-05', '2024-03-05', '2024-03-09'];
  const chat = buildChat(dates.map((date, index) => ({ sentAt: `${date}T${20 - index}:00:00` })));

  it.each([
    ['the first message of the day, in file order', '2024-03-09', 1],
    ['the day itself when a later day precedes it', '2024-03-05', 2],
    ['the next day with messages', '2024-03-02', 2],
    ['nothing after the last day', '2024-03-10', undefined],
  ])('finds %s', (_description, date, expectedIndex) => {
    expect(findMessageByDate(chat, date)?.index).toBe(expectedIndex);
  });
});
