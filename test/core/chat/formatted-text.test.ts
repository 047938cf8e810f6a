import fc from 'fast-check';

import { getFormattedText, parseFormattedText } from '../../../src/core/chat/formatted-text';
import { buildMessage } from '../../support/build-chat';
import { markupArbitrary } from '../../support/markup-arbitrary';

/** Returns the text, then each span as `style:covered text`. */
function describeText(body: string): string[] {
  const { text, spans } = parseFormattedText(body);
  return [text, ...spans.map(({ start, end, style }) => `${style}:${text.slice(start, end)}`)];
}

describe('parseFormattedText', () => {
  it.each([
    ['*Today* only, _no_ ~ten~', ['Today only, no ten', 'bold:Today', 'italic:no', 'strike:ten']],
    ['*_Last call_*', ['Last call', 'bold:Last call', 'italic:Last call']],
    ['*doors _really_ close*', ['doors really close', 'bold:doors really close', 'italic:really']],
    ['(*a*), ❤️*b*!', ['(a), ❤️b!', 'bold:a', 'bold:b']],
    ['~5 min or ~ten~', ['~5 min or ten', 'strike:ten']],
    ['*a _b* c_', ['a _b c_', 'bold:a _b']],
    ['**a**', ['*a*', 'bold:a']],
    ['```A7 *K2*```', ['A7 *K2*', 'mono:A7 *K2*']],
    ['```a\nb```', ['a\nb', 'mono:a\nb']],
  ])('pairs the markers in %j', (body, expected) => {
    expect(describeText(body)).toEqual(expected);
  });

  it.each([
    'max_row_count',
    '2*3*4',
    'a * b * c',
    '*correction',
    '~5 min or ~10 min',
    '*first\nsecond*',
    'नमस्ते*जी*',
    '*️⃣ or *️⃣',
    '________',
    '``` ```',
    '```unclosed',
    'see you @ noon',
    '@12',
    'https://',
    'awww.nice',
    'www...',
    'javascript://alert(1)',
    'می\u200cروم 👩\u200d💻',
  ])('keeps %j literal', (body) => {
    expect(describeText(body)).toEqual([body]);
  });

  it.each([
    ['See https://example.org/_drafts_/plan_b?x=1.', 'https://example.org/_drafts_/plan_b?x=1'],
    ['(at www.example.org/a), ok', 'www.example.org/a'],
    ['(https://example.org/Lisbon_(city))', 'https://example.org/Lisbon_(city)'],
    ['https://example.org/v_', 'https://example.org/v_'],
    ['ここhttps://example.org/地図。明日', 'https://example.org/地図'],
    ['HTTP://EXAMPLE.ORG😍', 'HTTP://EXAMPLE.ORG'],
    ['https://example.org/?to=ana@example.org', 'https://example.org/?to=ana@example.org'],
    ['https://example.org/Michelson–Morley', 'https://example.org/Michelson–Morley'],
    ['https://example.org/a– or not', 'https://example.org/a'],
  ])('finds the link in %j', (body, link) => {
    expect(describeText(body)).toEqual([body, `link:${link}`]);
  });

  it('closes a marker after a link', () => {
    expect(describeText('*see www.example.org*.')).toEqual([
      'see www.example.org.',
      'bold:see www.example.org',
      'link:www.example.org',
    ]);
  });

  it.each(['bram_t_work@example.com', 'jörg.amsel+flat@mail.example.de'])('finds the address %s', (address) => {
    expect(describeText(`_${address}_.`)).toEqual([`${address}.`, `italic:${address}`, `email:${address}`]);
  });

  it.each([
    ['@\u2068Bram _T_\u2069 please', ['@Bram _T_ please', 'mention:@Bram _T_']],
    ['@@\u2068all\u2069', ['@@all', 'mention:@@all']],
    ['@447700900123, hi', ['@447700900123, hi', 'mention:@447700900123']],
  ])('finds the mention in %j', (body, expected) => {
    expect(describeText(body)).toEqual(expected);
  });

  it('removes direction marks and stray isolates', () => {
    expect(describeText('\u200f*\u202bمرحبا\u202c* \u2068Ana')).toEqual(['مرحبا Ana', 'bold:مرحبا']);
  });

  it.each(['*', '_', '`', '@', '7', ' ', '.', 'a.', ' *a', '@\u2068', 'a@', '-a@a.'])(
    'keeps a long run of %j',
    (unit) => {
      const body = `@ ${unit.repeat(50_000)}`;

      expect(parseFormattedText(body).text === body.replaceAll('\u2068', '')).toBe(true);
    },
  );

  it('removes nothing but markers and invisible marks', () => {
    const removeMarkup = (text: string) => text.replace(/[*_~`\u200e\u2068\u2069]/g, '');

    fc.assert(
      fc.property(markupArbitrary, (body) => removeMarkup(parseFormattedText(body).text) === removeMarkup(body)),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('returns ordered spans that are disjoint or nested', () => {
    fc.assert(
      fc.property(markupArbitrary, (body) => {
        const { text, spans } = parseFormattedText(body);
        return spans.every(
          ({ start, end }, index) =>
            start < end &&
            end <= text.length &&
            spans.slice(index + 1).every((later) => later.start >= end || (later.start >= start && later.end <= end)),
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getFormattedText', () => {
  it('parses a message once', () => {
    const message = buildMessage({ body: '*bold*' });

    expect(getFormattedText(message)).toBe(getFormattedText(message));
  });

  it('keeps the markers of a system line', () => {
    const message = buildMessage({ kind: 'system', body: '\u200eAna named the group "*Trip*"' });

    expect(getFormattedText(message)).toEqual({ text: 'Ana named the group "*Trip*"', spans: [] });
  });
});
