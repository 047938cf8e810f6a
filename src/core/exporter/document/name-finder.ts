import type { TextRange } from '../../chat/model';

export interface NameMatch<Value> extends TextRange {
  value: Value;
}

/** Only scripts with letter case are certain to put spaces around a name. */
const WORD_CHARACTER_PATTERN = /[\p{Lu}\p{Ll}\p{Nd}]/u;
const NON_BREAKING_SPACE_PATTERN = /[\u00a0\u202f]/g;
const NAME_CONTINUATION_PATTERN = /^ \p{Lu}/u;
const LETTER_PATTERN = /\p{L}/u;
const KEY_LENGTH = 2;

export function containsLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

/** Keeps the length of `text`. */
export function normalizeSpaces(text: string): string {
  return text.replace(NON_BREAKING_SPACE_PATTERN, ' ');
}

/** A capitalised word after a name that ends at `end` shows that the name is longer, and so belongs to someone else. */
export function continuesName(text: string, end: number): boolean {
  return NAME_CONTINUATION_PATTERN.test(text.slice(end, end + 2));
}

function isInsideWord(text: string, offset: number): boolean {
  return WORD_CHARACTER_PATTERN.test(text.charAt(offset - 1)) && WORD_CHARACTER_PATTERN.test(text.charAt(offset));
}

/** Returns a function that finds the keys of `valuesByName` as whole words, preferring the longest name. */
export function createNameFinder<Value>(
  valuesByName: ReadonlyMap<string, Value>,
): (text: string) => NameMatch<Value>[] {
  const entriesByKey = new Map<string, [name: string, value: Value][]>();
  for (const entry of [...valuesByName].sort(([first], [second]) => second.length - first.length)) {
    const key = entry[0].slice(0, KEY_LENGTH);
    const entries = entriesByKey.get(key) ?? [];
    entries.push(entry);
    entriesByKey.set(key, entries);
  }

  function matchName(text: string, start: number, key: string): NameMatch<Value> | undefined {
    const entry = entriesByKey
      .get(key)
      ?.find(([name]) => text.startsWith(name, start) && !isInsideWord(text, start + name.length));
    if (!entry || isInsideWord(text, start)) return undefined;
    return { start, end: start + entry[0].length, value: entry[1] };
  }

  return (originalText) => {
    const text = normalizeSpaces(originalText);
    const matches: NameMatch<Value>[] = [];
    for (let start = 0; start < text.length;) {
      const match =
        matchName(text, start, text.slice(start, start + KEY_LENGTH)) ?? matchName(text, start, text.charAt(start));
      if (match) matches.push(match);
      start = match?.end ?? start + 1;
    }
    return matches;
  };
}
