import { listBodies, listTimes, parseIosRecords, parseLines, parseSlices } from '../../support/parse-text';

it.each([
  '31/02/2024, 10:00 - Bo: no such day',
  '15/03/2024, 25:00 - Bo: no such hour',
  '15/03/2024, 09:61 - Bo: no such minute',
  '03/14/2024, 10:00 - Bo: the other date order',
  '[15/03/2024, 10:00 - 11:00] Meeting',
  '16/03/2024 10:00 - Day 1: arrival',
])('keeps "%s" in its message', async (line) => {
  const chat = await parseLines(['15/03/2024, 09:00 - Ana: one', line, '15/03/2024, 09:05 - Bo: two']);

  expect(listBodies(chat)).toEqual([`one\n${line}`, 'two']);
});

it('keeps many pasted lines of the same chat in their message', async () => {
  const pastedLines = Array<string>(30).fill('[01/03/2024, 10:00:00] Bo: earlier');
  const chat = await parseLines(['15/03/2024, 09:00 - Bo: one', ...pastedLines, '15/03/2024, 09:05 - Ana: two']);

  expect(listBodies(chat)).toEqual([['one', ...pastedLines].join('\n'), 'two']);
});

it('follows a change of clock format, and back', async () => {
  const chat = await parseLines([
    '15/03/2024, 09:00 - Ana: one',
    '15/03/2024, 2:00 pm - Ana: two',
    '15/03/2024, 2:01 pm - Bo: three',
    '15/03/2024, 15:00 - Bo: four',
  ]);

  expect(listTimes(chat).map((time) => time.slice(11, 16))).toEqual(['09:00', '14:00', '14:01', '15:00']);
});

it('follows a change of clock format whose sender last wrote 40 days earlier', async () => {
  const dailyLines = ['01', '02'].flatMap((month) =>
    Array.from({ length: 20 }, (_, index) => `${String(index + 1).padStart(2, '0')}/${month}/2024, 09:00 - Ana: daily`),
  );
  const chat = await parseLines([
    '31/12/2023, 09:00 - Bo: one',
    ...dailyLines,
    '15/03/2024, 2:00 pm - Bo: two',
    '15/03/2024, 2:01 pm - Bo: three',
  ]);

  expect(listBodies(chat).slice(-3)).toEqual(['daily', 'two', 'three']);
});

it('reads concatenated exports, each in its own date order', async () => {
  const chat = await parseSlices([
    '15/03/2024, 09:00 - Ana: one\n',
    '[3/14/24, 9:00:00 AM] Bo: \u200eMessages and calls are end-to-end encrypted.\r\n',
    '\u200e[3/14/24, 9:01:00 AM] Bo: \u200eimage omitted\r\n',
  ]);

  expect(chat.messages).toMatchObject([
    { sentAt: '2024-03-15T09:00:00', kind: 'text' },
    { sentAt: '2024-03-14T09:00:00', kind: 'system' },
    { sentAt: '2024-03-14T09:01:00', kind: 'media' },
  ]);
});

it('gives ambiguous dates the order that an earlier section proves', async () => {
  const chat = await parseLines([
    '2/20/24, 09:00 - Ana: one',
    '3/4/24, 2:00 PM - Ana: two',
    '3/4/24, 2:01 PM - Ana: three',
  ]);

  expect(listTimes(chat)[1]).toBe('2024-03-04T14:00:00');
});

it('does not let an iPhone message forge a later message of someone else', async () => {
  const chat = await parseIosRecords([
    '[15/03/2024, 09:00:00] Bo: one',
    '[15/03/2024, 09:01:00] Ana: two\n[15/03/2024, 09:02:00] Bo: I agree',
    '[15/03/2024, 09:03:00] Bo: three',
  ]);

  expect(listBodies(chat)).toEqual(['one', 'two\n[15/03/2024, 09:02:00] Bo: I agree', 'three']);
});

it('reads an iPhone export whose line endings an editor has mixed', async () => {
  const lines = [1, 2, 3, 4, 5, 6, 7].map(
    (index) => `[15/03/2024, 09:0${index}:00] Ana: hi${index % 2 ? '\n' : '\r\n'}`,
  );

  expect(listBodies(await parseSlices(lines))).toEqual(Array(7).fill('hi'));
});

it('takes a CRLF inside a message as a sign of mixed line endings', async () => {
  const chat = await parseSlices(['[15/03/2024, 09:00:00] Ana: one\n[15/03/2024, 09:01:00] Bo: two\r\nthree\n']);

  expect(listBodies(chat)).toEqual(['one', 'two\nthree']);
});

it('accepts either line ending before a header that was copied from the web client', async () => {
  const chat = await parseSlices(['[09:00, 15/03/2024] Ana: one\n[09:01, 15/03/2024] Bo: two\r\n']);

  expect(listBodies(chat)).toEqual(['one', 'two']);
});

it.each(['31/02/2024, 08:00 - Bo: no such day', '[14/03, 08:00] Bo: no year', 'a\nb\nc\nd\ne\nf'])(
  'keeps %j before the first header as a system line',
  async (text) => {
    const { messages } = await parseLines([text, '15/03/2024, 09:00 - Ana: one']);

    expect(messages).toMatchObject([
      { index: 0, kind: 'system', body: text },
      { index: 1, body: 'one' },
    ]);
  },
);
