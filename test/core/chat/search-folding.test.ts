import fc from 'fast-check';

import { findMatchRanges, foldQuery, foldText } from '../../../src/core/chat/search-folding';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'aAsSßẞeéÉ\u0301İıiIΣσςﬁ…’ \n한がكَأ😀\u200d\ufe0fकि'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 24,
});

function listMatchedTexts(text: string, query: string): string[] {
  return findMatchRanges(text, foldQuery(query)).map(({ start, end }) => text.slice(start, end));
}

describe('foldText', () => {
  it('gives a length that is the sum over the code points', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(foldText(text)).toHaveLength([...text].map(foldText).join('').length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['Café CAFE', 'cafe', ['Café', 'CAFE']],
    ['cafe\u0301 au lait', 'CAFÉ', ['cafe\u0301']],
    ['Große Straße 5', 'strasse', ['Straße']],
    ['İstanbul ıspanak', 'is', ['İs', 'ıs']],
    ['ΟΔΟΣ οδός', 'οδοσ', ['ΟΔΟΣ', 'οδός']],
    ['Łódź', 'lodz', ['Łódź']],
    ['مَرْحَبًا يا أحمد', 'مرحبا', ['مَرْحَبًا']],
    ['يا أحمد', 'احمد', ['أحمد']],
    ['שָׁלוֹם', 'שלום', ['שָׁלוֹם']],
    ['😀😀 ﬁne … fine', 'fine', ['ﬁne', 'fine']],
    ['I ❤️ it', '❤', ['❤️']],
    ['It’s late', "it's", ['It’s']],
    ['see you\ntomorrow', 'you tomorrow', ['you\ntomorrow']],
    ['a.c abc', ' a.c ', ['a.c']],
  ])('finds in %j the query %j', (text, query, expectedTexts) => {
    expect(listMatchedTexts(text, query)).toEqual(expectedTexts);
  });

  it('returns one range for two matches inside one character', () => {
    expect(listMatchedTexts('Fuß', 's')).toEqual(['ß']);
  });

  it('treats an Indic vowel sign as part of the spelling', () => {
    expect(listMatchedTexts('काम', 'कम')).toEqual([]);
  });

  it('finds nothing for a query of spaces and accents', () => {
    expect(listMatchedTexts('é é', ' \u0301 ')).toEqual([]);
  });

  it('returns ordered, disjoint ranges that each contain the query, for any part of a text', () => {
    const property = fc.property(textArbitrary, fc.nat(12), fc.nat(4), (text, start, length) => {
      const foldedQuery = foldQuery([...text].slice(start, start + length + 1).join(''));
      fc.pre(/^\P{M}(.*\P{M})?$/su.test(foldedQuery));
      const ranges = findMatchRanges(text, foldedQuery);

      expect(ranges).not.toEqual([]);
      ranges.forEach((range, index) => {
        expect(foldQuery(text.slice(range.start, range.end))).toContain(foldedQuery);
        expect(range.start).toBeGreaterThan(ranges[index - 1]?.end ?? -1);
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
