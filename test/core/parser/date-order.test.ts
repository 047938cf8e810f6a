import { swapDayAndMonth } from '../../../src/core/parser/date-order';
import { listTimes, parseLines } from '../../support/parse-text';

const toLines = (...dates: string[]) => dates.map((date) => `${date}, 10:00 - Ana: hello`);

it.each([
  ['a field above 12', ['04/03/24', '19/03/24'], 'DMY', false],
  ['the order of the messages', ['3/12/24', '4/1/24', '4/2/24'], 'MDY', false],
  ['equal days and months', ['3/3/24'], 'DMY', false],
  ['a four-digit year', ['2024/03/04'], 'YMD', false],
  ['the shorter period', ['11/6/24', '11/7/24'], 'MDY', true],
  ['the locale', ['4/3/24'], 'DMY', true],
])('reports whether %s proves the order', async (_, dates, dateOrder, isDateOrderAmbiguous) => {
  expect(await parseLines(toLines(...dates))).toMatchObject({ dateOrder, isDateOrderAmbiguous });
});

it('takes the date in an Android media name as proof', async () => {
  const chat = await parseLines(['04/03/24, 10:00 - Ana: IMG-20240403-WA0001.jpg (file attached)']);

  expect(chat).toMatchObject({ dateOrder: 'MDY', isDateOrderAmbiguous: false });
});

it('applies a chosen order to ambiguous dates, which stay ambiguous', async () => {
  const chat = await parseLines(toLines('4/3/24'), { dateOrder: 'MDY' });

  expect(chat).toMatchObject({ isDateOrderAmbiguous: true, messages: [{ sentAt: '2024-04-03T10:00:00' }] });
});

it('ignores a chosen order that the dates rule out', async () => {
  expect(await parseLines(toLines('15/3/24'), { dateOrder: 'MDY' })).toMatchObject({ dateOrder: 'DMY' });
});

it.each([
  ['a Korean header on an English phone', '24. 3. 15.', 'en-GB', '2024-03-15'],
  ['a Basque locale', '24/3/15', 'eu-ES', '2024-03-15'],
  ['a one-digit last field', '24/3/5', 'en-GB', '2024-03-05'],
  ['nothing else', '24/3/15', 'en-GB', '2015-03-24'],
])('reads a two-digit year first for %s', async (_, date, locale, expected) => {
  expect(listTimes(await parseLines(toLines(date), { locale }))).toEqual([`${expected}T10:00:00`]);
});

it('refuses a file that mixes two orders under one header shape', async () => {
  const lines = toLines('15/03/24', '16/03/24', '03/17/24', '03/18/24');

  await expect(parseLines(lines)).rejects.toMatchObject({ code: 'transcriptDatesInvalid' });
});

it('swaps day and month, but not a year-first order', () => {
  expect((['DMY', 'MDY', 'YMD'] as const).map(swapDayAndMonth)).toEqual(['MDY', 'DMY', 'YMD']);
});

it('finds a year-first order however many messages the other days have', async () => {
  const busyDayLines = Array.from({ length: 1000 }, () => '31/3/15, 09:00 - Ana: one');
  const chat = await parseLines([...busyDayLines, '31/4/15, 09:00 - Ana: two']);

  expect(chat.dateOrder).toBe('YMD');
});
