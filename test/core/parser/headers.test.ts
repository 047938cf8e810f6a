import { toCalendarDate, toDayNumber } from '../../../src/core/parser/calendar';
import { toAsciiDigits } from '../../../src/core/parser/digits';
import { listTimes, parseLines } from '../../support/parse-text';

it.each([
  ['15. 03. 2024. 14:05 - ', '2024-03-15T14:05:00'],
  ['15/03/24 14.05 - ', '2024-03-15T14:05:00'],
  ['[15.3.2024 klo 2.05.33 ip.] ', '2024-03-15T14:05:33'],
  ['[2:05:33 CH 15/3/24] ', '2024-03-15T14:05:33'],
  ['[下午2:05, 2024/3/15] ', '2024-03-15T14:05:00'],
  ['[15/3/24 午後0:05:33] ', '2024-03-15T12:05:33'],
  ['[\u200f15/3/24، 2:05:33 م] ', '2024-03-15T14:05:33'],
  ['[15/3/24, 2:05:33 אח׳] ', '2024-03-15T14:05:33'],
  ['[15/3/24, अ 2:05:33] ', '2024-03-15T14:05:33'],
  ['১৫/৩/২৪ ২:০৫ PM - ', '2024-03-15T14:05:00'],
  ['၁၅/၃/၂၄, ၁၀:၀၅ at night - ', '2024-03-15T22:05:00'],
  ['15/03/2024, 3:05 nuit - ', '2024-03-15T03:05:00'],
  ['15/03/2024, 2:05 après-midi - ', '2024-03-15T14:05:00'],
  ['15/03/2024, 11:05 da noite - ', '2024-03-15T23:05:00'],
  ['15/03/2024 9:05 usiku - ', '2024-03-15T21:05:00'],
  ['15/03/2024 12:05 usiku - ', '2024-03-15T00:05:00'],
  ['15/3/24, 2:05\u2009PM - ', '2024-03-15T14:05:00'],
  ['[15/3/67, 14:05:33] ', '2024-03-15T14:05:33'],
  ['[۱۴۰۲/۱۲/۲۵ ه\u200d.ش.، ۱۴:۰۵:۳۳] ', '2024-03-15T14:05:33'],
  ['[12/25/1402 AP, 2:05:33 PM] ', '2024-03-15T14:05:33'],
])('reads the header "%s"', async (header, expected) => {
  expect(listTimes(await parseLines([`${header}Ana: hello`]))).toEqual([expected]);
});

it('reads a header without a day period as evening on a phone that omits that word', async () => {
  const chat = await parseLines([
    '15/3/24, सकाळ 9:05 - Ana: one',
    '15/3/24,  7:05 - Ana: two',
    '1.3.24, 18:00 - Bo: pasted',
  ]);

  expect(listTimes(chat)).toEqual(['2024-03-15T09:05:00', '2024-03-15T19:05:00']);
});

it('accepts an unknown word on a 24-hour clock', async () => {
  expect(listTimes(await parseLines(['15.03.24 qwx 14:05 - Ana: hello']))).toEqual(['2024-03-15T14:05:00']);
});

it.each([
  ['an unknown day period', '15.03.24, 2:05 qwx - Ana: hello'],
  ['a lunar Hijri date', '[5/9/1445 هـ، 14:05:33] Ana: hello'],
])('refuses %s instead of guessing', async (_, line) => {
  await expect(parseLines([line])).rejects.toMatchObject({ code: 'transcriptDatesInvalid' });
});

it('converts every Solar Hijri date since 2009 as ICU does', () => {
  const format = new Intl.DateTimeFormat('en-US-u-ca-persian', { timeZone: 'UTC' });
  for (let timeMs = Date.UTC(2009, 0, 1); timeMs < Date.UTC(2040, 0, 1); timeMs += 86_400_000) {
    const [month, day, year] = format.format(timeMs).match(/\d+/g)?.map(Number) ?? [];

    expect(toCalendarDate(toDayNumber(year, month, day) ?? NaN)).toBe(new Date(timeMs).toISOString().slice(0, 10));
  }
});

it('converts the digits of any script and leaves other characters', () => {
  expect(toAsciiDigits('٠٩ ۴ ५ ๓ ７ 𝟕𝟢 é ² 😀')).toBe('09 4 5 3 7 70 é ² 😀');
});
