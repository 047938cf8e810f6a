import fc from 'fast-check';

import { findNumbers, markNumbers } from '../../../../support/mark-numbers';

const ALPHABETS = [
  '⁰¹²³⁴⁵⁶⁷⁸⁹',
  '₀₁₂₃₄₅₆₇₈₉',
  '⓪①②③④⑤⑥⑦⑧⑨',
  '⓿❶❷❸❹❺❻❼❽❾',
  '🄋➀➁➂➃➄➅➆➇➈',
  '🄌➊➋➌➍➎➏➐➑➒',
  '0⓵⓶⓷⓸⓹⓺⓻⓼⓽',
  '0⑴⑵⑶⑷⑸⑹⑺⑻⑼',
  '🄀⒈⒉⒊⒋⒌⒍⒎⒏⒐',
  '🄁🄂🄃🄄🄅🄆🄇🄈🄉🄊',
  '0㊀㊁㊂㊃㊄㊅㊆㊇㊈',
  '0㈠㈡㈢㈣㈤㈥㈦㈧㈨',
  '0፩፪፫፬፭፮፯፰፱',
].map((alphabet) => [...alphabet]);
const KEYCAPS = [...'0123456789'].map((digit) => `${digit}\ufe0f\u20e3`);

const spellNumber = (number: string, alphabet: string[]) => number.replace(/\d/g, (digit) => alphabet[Number(digit)]);

it.each(ALPHABETS.map((alphabet) => spellNumber('01234 56789', alphabet)))('reads the digits of %j', (spelling) => {
  expect(findNumbers(spelling)).toMatchObject([{ start: 0, end: spelling.length, digits: '0123456789' }]);
});

it.each([
  ['⑤⑤⑤ ⑩ ㊸ ⓴', '555104320'],
  ['5️⃣5️⃣5️⃣➖🔟4️⃣3️⃣', '5551043'],
  ['²⁰²⁻⁵⁵⁵⁻⁰¹⁴³', '2025550143'],
])('reads %j as %s', (spelling, digits) => {
  expect(findNumbers(spelling)).toMatchObject([{ digits }]);
});

it.each([
  ['⓪⑦⑦⓪⓪ ⑨⓪⓪①②③', 'SENDER'],
  ['⓪⑦⑦⓪⓪:⑨⓪⓪①②③', 'SENDER'],
  ['²07700:900123', '²SENDER'],
])("recognises a sender's number in %j", (text, expectedText) => {
  expect(markNumbers(text, ['+44 7700 900123'])).toBe(expectedText);
});

it.each(['80 m² 450 000', '① 450 000 ② 380 000', 'x² + y² = 10²', 'C₆H₁₂O₆', '① ② ③ ④ ⑤', '½ 250 500', '¹⁵/⁰³/²⁰²⁴'])(
  'finds nothing in %j',
  (text) => {
    expect(findNumbers(text)).toEqual([]);
  },
);

it('leaves the markers of a list of numbers readable', () => {
  expect(markNumbers('① 07700 900456 ② 07700 900789')).toBe('① # ② #');
});

it('keeps the digits by which a number with a footnote is exempted', () => {
  expect(findNumbers('44712093²')).toMatchObject([{ end: 9, digits: '44712093' }]);
});

it('lists a number in symbols apart from the number before it', () => {
  expect(findNumbers('44712093 ⑤⑤⑤⓪①④③')).toMatchObject([{ digits: '44712093' }, { digits: '5550143' }]);
});

it('leaves no digit of a number in any mixture of alphabets', () => {
  const symbol = fc
    .tuple(fc.constantFrom(...ALPHABETS, KEYCAPS, [...'0123456789']), fc.nat(9))
    .map(([alphabet, digit]) => alphabet[digit]);
  const group = fc.string({ unit: symbol, minLength: 3, maxLength: 5 });
  const groups = fc.array(group, { minLength: 3, maxLength: 4 });
  const property = fc.property(groups, fc.constantFrom('', ' ', '-', '.'), (parts, separator) => {
    expect(markNumbers(`Call ${parts.join(separator)} now`)).toMatch(/^Call #[# .-]* now$/);
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
