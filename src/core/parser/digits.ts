import { memoize } from './memoize';

const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /[^\P{Nd}0-9]/gu;

/** Skips the Latin, Greek and Cyrillic letters and the punctuation, where the slower pattern finds nothing. */
const DIGIT_BLOCK_PATTERN = /[\u0660-\u1fff\ua620-\uffff]/;

/** Unicode encodes the digits of each script from 0 to 9 in a row, and some such rows adjoin. */
const toAsciiDigit = memoize((digit) => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingCount = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - precedingCount - 1))) precedingCount++;
  return String(precedingCount % 10);
});

/** Replaces the decimal digits of other scripts. An astral digit, such as `𝟕`, shortens the text by one code unit. */
export function toAsciiDigits(text: string): string {
  return DIGIT_BLOCK_PATTERN.test(text) ? text.replace(NON_ASCII_DIGIT_PATTERN, toAsciiDigit) : text;
}
