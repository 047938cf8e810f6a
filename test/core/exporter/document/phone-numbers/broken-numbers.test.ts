import fc from 'fast-check';

import { findNumbers, markNumbers } from '../../../../support/mark-numbers';

const SETTINGS = { seed: 11, numRuns: 1000 };

const toRandomDigits = (template: string) =>
  fc.stringMatching(new RegExp(`^${template.replace(/[+().]/g, '\\$&').replaceAll('x', '[1-9]')}$`));

it.each([
  ['07700\n900456', '07700900456'],
  ['07700 \r\n\r\n 900456', '07700900456'],
  ['07700\u2028900456', '07700900456'],
  ['+44\n7700\n900\n456', '447700900456'],
  ['(202)\n555-\n0143', '2025550143'],
  ['202\n555\n1234', '2025551234'],
  ['98-\n765-\n43210', '9876543210'],
  ['555\n1234', '5551234'],
  ['9123\n4567', '91234567'],
  ['98765\n43210', '9876543210'],
  ['412 34\n567', '41234567'],
  ['06.12\n34.56.78', '0612345678'],
  ['٠٥٠\n١٢٣\n٤٥٦٧', '0501234567'],
  ['⓪⑦⑦⓪⓪\n⑨⓪⓪④⑤⑥', '07700900456'],
])('finds the number %j', (spelling, digits) => {
  expect(findNumbers(spelling)).toMatchObject([{ start: 0, end: spelling.length, digits }]);
});

it.each([
  ['Flat 12\n98765\n43210\n2 rings', 'Flat 12\n#\n2 rings'],
  ['120\n450\n07700\n900456', '120\n450\n#'],
  ['15/03/2024 07700\n900456', '15/03/2024 #'],
  ['1. 07700\n900456\n2. 07700\n900789', '1. #\n2. #'],
  ['07700 900456\n07700 900789', '#\n#'],
  ['07700 900456\n10115 Berlin', '#\n10115 Berlin'],
  ['NY 10001\n212 555 0143', 'NY 10001\n#'],
  ['Claim 44712093\n3 photos follow', 'Claim #\n3 photos follow'],
])('marks %j as %j', (text, expectedText) => {
  expect(markNumbers(text)).toBe(expectedText);
});

it.each([
  '1200\n1350\n900',
  '- 1200\n- 1350',
  '1. 250\n2. 300',
  '+250\n+1300',
  '12,000\n1500',
  '09:00\n1030 guests',
  '09.30\n11.45',
  '120.50\n1345.00',
  '2-1\n3-0\n1-1\n0-2',
  '01/03/24\n02/03/24',
  '15/03/2024\n1200',
  'Hauptstraße 123\n10115 Berlin',
  'Hauptstraße 12-14\n10115 Berlin',
  'Hauptstraße 12\n01067 Dresden',
  'It was in 2023\n150 people came',
])('finds nothing in %j', (text) => {
  expect(findNumbers(text)).toEqual([]);
});

it('keeps the digits by which a number is exempted when the next line extends it', () => {
  expect(findNumbers('44712093\n250')).toMatchObject([{ end: 12, digits: '44712093' }]);
});

it("finds a sender's broken number once", () => {
  expect(findNumbers('07700\n900123', ['+44 7700 900123'])).toHaveLength(1);
});

it('leaves at most two digits of a number with a line break in place of a separator', () => {
  const templates = [
    '+44 7xxx xxx xxx',
    '+49 1xx xxxxxxx',
    '+1 (xxx) xxx-xxxx',
    '07xxx xxxxxx',
    '0x xx xx xx xx',
    '0x.xx.xx.xx.xx',
    '(xxx) xxx-xxxx',
    'xxx-xxx-xxxx',
    'xxx xxx xxx',
    'xx xx xx xx',
    'xxxxx xxxxx',
    'xxxx xxxx',
    'xxx-xxxx',
  ];
  const property = fc.property(fc.constantFrom(...templates).chain(toRandomDigits), fc.nat(), (number, choice) => {
    const offsets = Array.from(number.matchAll(/[ .-]/g), ({ index }) => index);
    const offset = offsets[choice % offsets.length];
    const markedText = markNumbers(`Call ${number.slice(0, offset)}\n${number.slice(offset + 1)} now`);

    expect(markedText.replace(/\D/g, '').length).toBeLessThanOrEqual(2);
  });
  fc.assert(property, SETTINGS);
});

it('finds nothing in a column of amounts, times, prices or scores', () => {
  const templates = [['x', 'xx', 'xxx', 'xxxx', 'xxxxx'], ['0x:xx', '1x:xx'], ['0x.xx', 'xxx.xx'], ['x,xxx'], ['x-x']];
  const column = fc
    .constantFrom(...templates)
    .chain((choices) => fc.array(fc.constantFrom(...choices).chain(toRandomDigits), { minLength: 3, maxLength: 12 }));
  const property = fc.property(column, (values) => {
    expect(findNumbers(values.join('\n'))).toEqual([]);
  });
  fc.assert(property, SETTINGS);
});
