import type { TextRange } from './model';

/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the tatweel, joiners and variation selectors.
 * Indic and Thai vowel signs are marks too, but they spell the word.
 */
const IGNORED_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200d\ufe0e\ufe0f]/g;

/** Lowercase characters that have no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const LINE_BREAK_PATTERN = /[\n\r]/g;
const MARK_PATTERN = /\p{M}/u;

/** The result's length is the sum of the folded lengths of the code points, which `findMatchRanges` relies on. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Keeps the length. A phrase then matches across lines, and line breaks are free to serve as separators. */
export function replaceLineBreaks(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ');
}

/** Returns '' when `query` has nothing to search for. */
export function foldQuery(query: string): string {
  return foldText(replaceLineBreaks(query)).trim();
}

const foldedLengthCache = new Map<string, number>();

/** On Android each `normalize` call crosses into Java, so the length is cached. */
function getFoldedLength(character: string): number {
  let length = foldedLengthCache.get(character);
  if (length === undefined) {
    length = foldText(character).length;
    foldedLengthCache.set(character, length);
  }
  return length;
}

/** Returns, for each offset in the folded text, the range of its source character with the marks that follow it. */
function mapFoldedOffsets(text: string): TextRange[] {
  const sourceRanges: TextRange[] = [];
  let range = { start: 0, end: 0 };
  for (const character of text) {
    const foldedLength = getFoldedLength(character);
    if (foldedLength > 0 && !MARK_PATTERN.test(character)) range = { start: range.end, end: range.end };
    range.end += character.length;
    for (let count = 0; count < foldedLength; count += 1) sourceRanges.push(range);
  }
  return sourceRanges;
}

/** Returns the disjoint ranges of `text` that match `foldedQuery`, in order. */
export function findMatchRanges(text: string, foldedQuery: string): TextRange[] {
  if (foldedQuery === '') return [];
  const foldedText = foldText(replaceLineBreaks(text));
  let offset = foldedText.indexOf(foldedQuery);
  if (offset === -1) return [];

  const sourceRanges = mapFoldedOffsets(text);
  const ranges: TextRange[] = [];
  for (; offset !== -1; offset = foldedText.indexOf(foldedQuery, offset + foldedQuery.length)) {
    const start = sourceRanges[offset]?.start ?? 0;
    const end = sourceRanges[offset + foldedQuery.length - 1]?.end ?? text.length;
    const previousRange = ranges.at(-1);
    if (previousRange && start <= previousRange.end) previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
