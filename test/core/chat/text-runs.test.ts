import fc from 'fast-check';

import { parseFormattedText } from '../../../src/core/chat/formatted-text';
import { splitIntoRuns } from '../../../src/core/chat/text-runs';
import { markupArbitrary } from '../../support/markup-arbitrary';

const getRuns = (body: string) => splitIntoRuns(parseFormattedText(body));

describe('splitIntoRuns', () => {
  it('returns no run for empty text', () => {
    expect(getRuns('')).toEqual([]);
  });

  it('flattens nested spans', () => {
    expect(getRuns('a *b _c_* d')).toEqual([
      { text: 'a ', start: 0, styles: [], url: null },
      { text: 'b ', start: 2, styles: ['bold'], url: null },
      { text: 'c', start: 4, styles: ['bold', 'italic'], url: null },
      { text: ' d', start: 5, styles: [], url: null },
    ]);
  });

  it.each([
    ['*Http://example.org/A*', 'http://example.org/A'],
    ['www.example.org', 'https://www.example.org'],
    ['ana@example.org', 'mailto:ana@example.org'],
    ['@447700900123', null],
  ])('gives %s the url %s', (body, expectedUrl) => {
    expect(getRuns(body).map(({ url }) => url)).toEqual([expectedUrl]);
  });

  const getLeftToRightTexts = (body: string) =>
    getRuns(body)
      .filter(({ styles }) => styles.includes('leftToRight'))
      .map(({ text }) => text);

  it.each([
    ['أضاف \u202a+44 7700 900123\u202c الآن', '+44 7700 900123'],
    ['Ana أضاف +1\u00a0(202)\u00a0555\u20110143', '+1\u00a0(202)\u00a0555\u20110143'],
    ['*שלום* ל-050 123 4567.', '050 123 4567'],
  ])('marks the phone number in %j as left to right', (body, phoneNumber) => {
    expect(getLeftToRightTexts(body)).toEqual([phoneNumber]);
  });

  it.each([
    'Call +44 7700 900123',
    'שלום 09:00 - 10:00',
    'שלום https://example.org/?id=0123-456-789',
    'שלום @0501234567',
  ])('marks nothing in %j as left to right', (body) => {
    expect(getLeftToRightTexts(body)).toEqual([]);
  });

  it('covers the text once and returns only web and mail URLs', () => {
    fc.assert(
      fc.property(markupArbitrary, (body) => {
        const runs = getRuns(body);

        expect(runs.map(({ text }) => text).join('')).toBe(parseFormattedText(body).text);
        expect(runs.filter(({ url }) => url !== null && !/^(https?:\/\/|mailto:)/.test(url))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
