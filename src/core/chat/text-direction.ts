import type { TextDirection, TextSpan } from './model';

/** The blocks of Hebrew, Arabic, Syriac, Thaana, N'Ko, Adlam and the historic right-to-left scripts. */
const RTL_BLOCK_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** U+2139 is a letter that chats use as an emoji. */
const LETTER_PATTERN = /(?!\u2139)\p{L}/u;

/** Returns the direction of the first letter, or `ltr` when `text` has none. */
export function getTextDirection(text: string): TextDirection {
  const firstCharacter = text.charAt(0);
  if ((firstCharacter >= 'A' && firstCharacter <= 'Z') || (firstCharacter >= 'a' && firstCharacter <= 'z'))
    return 'ltr';
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  return firstLetter && RTL_BLOCK_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Excludes the inside of a word, a link or a time, and the digits of a mention. */
const NUMBER_START = String.raw`(?<![\w@]|[!-~]{2})`;
const MIN_NUMBER_LENGTH = String.raw`(?=[+\d() \u00a0\u2011-]{8})`;
const DIGIT_GROUPS = String.raw`(?:\+|\(?0)\d{1,15}(?:\)?[ \u00a0\u2011-]\(?\d{1,15}){0,6}`;
const PHONE_NUMBER_PATTERN = new RegExp(NUMBER_START + MIN_NUMBER_LENGTH + DIGIT_GROUPS, 'g');

/**
 * Returns a span for each phone number in a text with right-to-left letters. Unless it is isolated, the bidirectional
 * algorithm shows `+44 7700 900123` as `900123 7700 44+`.
 */
export function findLeftToRightSpans(text: string): TextSpan[] {
  if (!(text.includes('+') || text.includes('0')) || !RTL_BLOCK_PATTERN.test(text)) return [];
  return [...text.matchAll(PHONE_NUMBER_PATTERN)].map(({ 0: phoneNumber, index }) => ({
    start: index,
    end: index + phoneNumber.length,
    style: 'leftToRight',
  }));
}
