import type { TextDirection } from './model';

/** The blocks of Hebrew, Arabic, Syriac, Thaana, N'Ko, Adlam and the historic right-to-left scripts. */
const RTL_BLOCK_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** U+2139 is a letter that chats use as an emoji. */
const LETTER_PATTERN = /(?!\u2139)\p{L}/u;

/** Returns the direction of the first letter, or `ltr` when `text` has none. */
export function getTextDirection(text: string): TextDirection {
  const firstCharacter = text.charAt(0);
  if (firstCharacter >= 'A' && firstCharacter <= 'Z') return 'ltr';
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  return firstLetter && RTL_BLOCK_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
