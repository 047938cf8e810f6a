import fc from 'fast-check';
import moment from 'moment';

import { AppError } from '../../../src/core/errors/app-error';
import { listBodies, listSenders, listTimes, parseSlices } from '../../support/parse-text';

interface HeaderForm {
  /** A moment pattern. */
  pattern: string;
  /** Replaces AM and PM. */
  periods?: [string, string];
  /** The digit zero of the script. */
  zero?: string;
}

const HEADER_FORMS: HeaderForm[] = [
  { pattern: 'DD/MM/YYYY, HH:mm - ' },
  { pattern: 'M/D/YY, h:mm\u202fA - ' },
  { pattern: 'DD.MM.YY, HH:mm - ' },
  { pattern: 'DD-MM-YYYY HH:mm - ' },
  { pattern: 'D.M.YYYY H.mm - ' },
  { pattern: 'DD. MM. YYYY. HH:mm - ' },
  { pattern: 'DD.MM.YY\u202fг., H:mm ч. - ' },
  { pattern: 'YYYY-MM-DD HH [h] mm - ' },
  { pattern: 'YYYY. MM. DD. A h:mm - ', periods: ['de.', 'du.'] },
  { pattern: 'YYYY/M/D Ah:mm - ', periods: ['上午', '下午'] },
  { pattern: 'YY. M. D. A h:mm - ', periods: ['오전', '오후'] },
  { pattern: 'D/M/YYYY, h:mm A - ', periods: ['a.\u00a0m.', 'p.\u00a0m.'] },
  { pattern: 'H:mm, DD/MM/YYYY - ' },
  { pattern: 'D\u200f/M\u200f/YYYY، h:mm A - ', periods: ['ص', 'م'], zero: '٠' },
  { pattern: 'YYYY/M/D،\u200f H:mm - ', zero: '۰' },
  { pattern: 'D/M/YY, H:mm - ', zero: '०' },
  { pattern: '\\[DD/MM/YYYY, HH:mm:ss\\] ' },
  { pattern: '\\[M/D/YY, h:mm:ss\u202fA\\] ' },
  { pattern: '\\[D.M.YYYY [klo] H.mm.ss\\] ' },
  { pattern: '\\[h:mm:ss A D/M/YY\\] ', periods: ['SA', 'CH'] },
  { pattern: '\\[D/M/YY, h:mm:ss A\\] ', zero: '০' },
  { pattern: '\\[HH:mm, DD/MM/YYYY\\] ' },
  { pattern: 'M/D/YY, h:mm:ss A: ' },
];

const PARAMETERS = { seed: 20240315, numRuns: 40 };

function formatHeader(timeMs: number, { pattern, periods = ['AM', 'PM'], zero = '0' }: HeaderForm): string {
  const text = moment.utc(timeMs).format(pattern.replace(/\\\[/, '{').replace(/\\\]/, '}'));
  return text
    .replace('{', '[')
    .replace('}', ']')
    .replace(/[AP]M/, (period) => periods[Number(period === 'PM')])
    .replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));
}

const lineArbitrary = fc
  .array(fc.constantFrom('ok', 'Note:', '-', '14:05', '*bold*', 'مرحبا', '你好', '😀', '(soon)', '<3', '"', 'a@b.c'), {
    minLength: 1,
    maxLength: 5,
  })
  .map((words) => words.join(' '));

const messagesArbitrary = fc.array(
  fc.record({
    gapSeconds: fc.oneof(fc.nat(120), fc.nat(3_000_000)),
    sender: fc.constantFrom('Ana', 'Ana Bell', 'Amir - Work', '+44 7700 900123', 'سلمى', '🦊', '~ Cy'),
    body: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n')),
  }),
  { minLength: 1, maxLength: 12 },
);

/** The first day is above 12, so the date order is never ambiguous. */
function createChatArbitrary(form: HeaderForm) {
  return messagesArbitrary.map((messages) => {
    let timeMs = Date.UTC(2023, 11, 28, 22);
    const timesMs = messages.map(({ gapSeconds }, index) => (timeMs += index === 0 ? 0 : gapSeconds * 1000));
    const records = messages.map(
      ({ sender, body }, index) => `${formatHeader(timesMs[index], form)}${sender}: ${body}`,
    );
    const timePattern = form.pattern.includes('ss') ? 'YYYY-MM-DDTHH:mm:ss' : 'YYYY-MM-DDTHH:mm:00';
    const terminator = form.pattern.includes('ss') ? '\r\n' : '\n';
    return { messages, records, terminator, times: timesMs.map((value) => moment.utc(value).format(timePattern)) };
  });
}

const anyChatArbitrary = fc.constantFrom(...HEADER_FORMS).chain(createChatArbitrary);

it.each(HEADER_FORMS)('round-trips generated chats with the header $pattern', async (form) => {
  const property = fc.asyncProperty(createChatArbitrary(form), async ({ messages, records, terminator, times }) => {
    const chat = await parseSlices([records.join(terminator) + terminator]);

    expect(listTimes(chat)).toEqual(times);
    expect(listSenders(chat)).toEqual(messages.map(({ sender }) => sender));
    expect(listBodies(chat)).toEqual(messages.map(({ body }) => body));
  });
  await fc.assert(property, PARAMETERS);
});

it.each<[string, (records: string[], terminator: string) => string]>([
  ['a BOM', (records, terminator) => `\ufeff${records.join(terminator)}`],
  ['LF', (records) => records.join('\n')],
  ['CRLF', (records) => records.join('\n').replaceAll('\n', '\r\n')],
  ['CR', (records) => records.join('\n').replaceAll('\n', '\r')],
  ['a second conversion to CRLF', (records, terminator) => records.join(terminator).replaceAll('\n', '\r\n')],
  ['blank lines', (records, terminator) => `\n\n${records.join(`${terminator}\n`)}\n\n`],
  ['a title line', (records, terminator) => `Chat of 15/03/2024\n\n${records.join(terminator)}`],
])('gives the same chat after re-saving with %s', async (_, resave) => {
  const property = fc.asyncProperty(anyChatArbitrary, async ({ records, terminator }) => {
    const expected = await parseSlices([records.join(terminator) + terminator]);

    expect(await parseSlices([resave(records, terminator)])).toEqual(expected);
  });
  await fc.assert(property, PARAMETERS);
});

it('gives the same chat wherever the slices of the text end', async () => {
  const property = fc.asyncProperty(anyChatArbitrary, fc.integer({ min: 1, max: 90 }), async (chat, sliceLength) => {
    const text = chat.records.join(chat.terminator);
    const slices = text.match(new RegExp(`[^]{1,${sliceLength}}`, 'g')) ?? [];

    expect(await parseSlices(slices)).toEqual(await parseSlices([text]));
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 200 });
});

const fragmentArbitrary = fc.oneof(
  fc.constantFrom('\n', '\r\n', '\r', ': ', ' - ', '\u200e', '<', '>', '(', ')', '"', 'POLL:', 'PM'),
  fc.tuple(fc.nat(2e9), fc.constantFrom(...HEADER_FORMS)).map(([time, form]) => `\n${formatHeader(time * 1000, form)}`),
  fc.string({ unit: 'binary', maxLength: 6 }),
);

it('gives a consistent chat or a typed error for arbitrary text', async () => {
  const property = fc.asyncProperty(fc.array(fragmentArbitrary, { size: 'medium' }), async (fragments) => {
    const result = await parseSlices([fragments.join('')]).catch((error: unknown) => {
      expect(error).toBeInstanceOf(AppError);
    });

    result?.messages.forEach(({ index, sentAt, kind, senderId }, expectedIndex) => {
      expect(index).toBe(expectedIndex);
      expect(new Date(`${sentAt}Z`).toISOString()).toBe(`${sentAt}.000Z`);
      expect(senderId === null).toBe(kind === 'system');
    });
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 500 });
});

it('keeps the text of every line, whichever header shapes a file mixes', async () => {
  const headerArbitrary = fc.tuple(fc.integer({ min: 1.4e9, max: 1.8e9 }), fc.constantFrom(...HEADER_FORMS));
  const terminatorArbitrary = fc.constantFrom('\n', '\r\n');
  const linesArbitrary = fc.array(fc.tuple(headerArbitrary, terminatorArbitrary), { minLength: 1, maxLength: 12 });
  const property = fc.asyncProperty(linesArbitrary, async (lines) => {
    const texts = lines.map(([[time, form], end], index) => `${formatHeader(time * 1000, form)}Ana: #${index}${end}`);
    const result = await parseSlices(texts).catch((error: unknown) => {
      expect(error).toMatchObject({ code: 'transcriptDatesInvalid' });
    });

    if (result) expect(listBodies(result).join(' ').match(/#\d+/g)).toEqual(lines.map((_, index) => `#${index}`));
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 300 });
});
