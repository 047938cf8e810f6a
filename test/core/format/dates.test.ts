import { formatDayLabel, formatPeriod, formatTime, formatTimeWithSeconds } from '../../../src/core/format/dates';

it('labels a day with its weekday and its month in words', () => {
  expect(formatDayLabel('2024-03-16T23:59:59')).toBe('Saturday 16 March 2024');
});

it.each([
  ['2024-03-16T00:05:00', '12:05 AM'],
  ['2024-03-16T12:05:00', '12:05 PM'],
  ['2024-03-16T19:42:00', '7:42 PM'],
])('formats %s on the 12-hour clock as %s', (sentAt, expected) => {
  expect(formatTime(sentAt, 'h12')).toBe(expected);
});

it('formats a time on the 24-hour clock', () => {
  expect(formatTime('2024-03-31T02:30:00', 'h24')).toBe('02:30');
});

it('puts the seconds before the day period', () => {
  expect(formatTimeWithSeconds('2024-03-16T19:42:05', 'h12')).toBe('7:42:05 PM');
});

it('gives one date for a period within one day', () => {
  expect(formatPeriod('2024-03-16T08:00:00', '2024-03-16T20:00:00')).toBe('16 March 2024');
});
