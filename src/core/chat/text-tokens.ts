/**
 * The patterns that `parseFormattedText` scans for. Each repetition is bounded or stops at the start of the next
 * possible match, which keeps a scan linear in the length of the text.
 */

const LATIN_LETTER_OR_DIGIT = 'a-z0-9\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f';
const WORD_START = `(?<![${LATIN_LETTER_OR_DIGIT}])`;

/** Whitespace, quotes, the em dash, emoji, and the punctuation of Arabic, Indic and CJK text. */
const URL_TERMINATORS =
  '\\s<>"`\\u00ab\\u00bb\\u060c\\u061b\\u061f\\u06d4\\u0964\\u2014-\\u2bff\\u3001-\\u303f\\ud800-\\udfff\\uff01-\\uff65';

const EMAIL_LOCAL_PART = `[${LATIN_LETTER_OR_DIGIT}][${LATIN_LETTER_OR_DIGIT}_.+'-]{0,63}`;
const EMAIL_DOMAIN = `(?:[${LATIN_LETTER_OR_DIGIT}-]{1,63}\\.){1,8}[a-z]{2,24}`;

const TOKEN_PATTERNS = {
  mono: '```[^]+?```',
  email: `${WORD_START}${EMAIL_LOCAL_PART}@${EMAIL_DOMAIN}`,
  link: `${WORD_START}(?:https?://|www\\.)[^${URL_TERMINATORS}.,;:!?'*_~()[\\]{}][^${URL_TERMINATORS}]*`,
  mention: `@{1,2}\\u2068[^\\u2068\\u2069\\n]+\\u2069|${WORD_START}@\\+?\\d{7,15}(?!\\d)`,
  // An asterisk before U+FE0F or U+20E3 is a keycap emoji.
  marker: '[*_~](?![\\ufe0f\\u20e3])',
  lineBreak: '\\n',
};

type TokenType = keyof typeof TOKEN_PATTERNS;

export interface Token {
  type: TokenType;
  start: number;
  text: string;
}

const TOKEN_TYPES = Object.keys(TOKEN_PATTERNS) as TokenType[];
const TOKEN_PATTERN = new RegExp(TOKEN_TYPES.map((type) => `(${TOKEN_PATTERNS[type]})`).join('|'), 'gi');

/** Returns the first token at or after `fromIndex`. */
export function findToken(source: string, fromIndex: number): Token | null {
  TOKEN_PATTERN.lastIndex = fromIndex;
  const match = TOKEN_PATTERN.exec(source);
  const type = match && TOKEN_TYPES.find((_, index) => match[index + 1] !== undefined);
  return type ? { type, start: match.index, text: match[0] } : null;
}

const SENTENCE_PUNCTUATION = ".,;:!?'([{\u2010\u2011\u2012\u2013";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Removes what follows a URL without being part of it: punctuation, unmatched brackets and any of `openMarkers`. */
export function trimLink(link: string, openMarkers: readonly string[]): string {
  const unmatchedCounts: Record<string, number> = {};
  let end = link.length;
  for (; end > 0; end--) {
    const character = link.charAt(end - 1);
    const openingBracket = OPENING_BRACKETS[character];
    if (openingBracket) {
      unmatchedCounts[character] ??= countOccurrences(link, character) - countOccurrences(link, openingBracket);
      if (unmatchedCounts[character]-- <= 0) break;
    } else if (!SENTENCE_PUNCTUATION.includes(character) && !openMarkers.includes(character)) {
      break;
    }
  }
  return link.slice(0, end);
}
