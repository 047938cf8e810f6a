import { toAsciiDigits } from '../../../parser/digits';

/** Symbols that show digits but are not decimal digits in Unicode. Each range counts upwards from `firstValue`. */
const SYMBOL_RANGES: [firstSymbol: string, lastSymbol: string, firstValue: number][] = [
  ['⁰', '⁰', 0],
  ['¹', '¹', 1],
  ['²', '³', 2],
  ['⁴', '⁹', 4],
  ['₀', '₉', 0],
  ['⓪', '⓪', 0],
  ['①', '⑳', 1],
  ['㉑', '㉟', 21],
  ['㊱', '㊿', 36],
  ['⑴', '⒇', 1],
  ['🄀', '🄀', 0],
  ['⒈', '⒛', 1],
  ['🄁', '🄊', 0],
  ['⓵', '⓾', 1],
  ['⓿', '⓿', 0],
  ['❶', '❿', 1],
  ['⓫', '⓴', 11],
  ['🄋', '🄋', 0],
  ['➀', '➉', 1],
  ['🄌', '🄌', 0],
  ['➊', '➓', 1],
  ['🔟', '🔟', 10],
  ['㈠', '㈩', 1],
  ['㊀', '㊉', 1],
  ['፩', '፱', 1],
];

/** The content of a character class. */
export const DIGIT_SYMBOLS = SYMBOL_RANGES.map(([firstSymbol, lastSymbol]) => `${firstSymbol}-${lastSymbol}`).join('');

const SYMBOL_PATTERN = new RegExp(`[${DIGIT_SYMBOLS}]`, 'gu');

/** One symbol before an ordinary number, as in `① 450 000` and `80 m² 450 000`. */
const MARKER_PATTERN = new RegExp(`(?<![\\p{Nd}\\p{M}]|[${DIGIT_SYMBOLS}] ?)[${DIGIT_SYMBOLS}](?= \\p{Nd}{2})`, 'gu');

const getCodePoint = (symbol: string) => symbol.codePointAt(0) ?? 0;

function readSymbol(symbol: string): string {
  const [firstSymbol = symbol, , firstValue = 0] =
    SYMBOL_RANGES.find(([first, last]) => first <= symbol && symbol <= last) ?? [];
  return String(firstValue + getCodePoint(symbol) - getCodePoint(firstSymbol));
}

/** Turns the digits of every script and the digit symbols into ASCII digits. */
export function normalizeDigits(text: string): string {
  return toAsciiDigits(text.replace(SYMBOL_PATTERN, readSymbol));
}

const toBlank = (symbol: string) => '#'.repeat(symbol.length);

/** Keeps the length of `text`. */
export function blankDigitSymbols(text: string): string {
  return text.replace(SYMBOL_PATTERN, toBlank);
}

/** Blanks the symbols that are a list marker or an exponent, and keeps the length of `text`. */
export function blankMarkerSymbols(text: string): string {
  return text.replace(MARKER_PATTERN, toBlank);
}
