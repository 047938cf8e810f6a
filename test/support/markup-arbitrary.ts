import fc from 'fast-check';

const FRAGMENTS = [
  ...['*', '_', '~', '```', ' ', ' ', '\n', '.', '(', ')', '@', '\u200e', '\u2068', '\u2069'],
  ...['word', 'مرحبا', '😍', '447700900123', 'https://example.org/a', 'www.', 'ana@example.org', 'javascript:'],
];

/** Message bodies that are dense in markers, links, addresses and mentions. */
export const markupArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30, size: 'max' });
