import { findEmojiSlices, isEmojiCharacter, listEmojiSequences } from './emoji-slices';
import { ALPHABETIC_FAMILIES, type CjkFamily } from './font-families';
import { FONT_SLICES, type FontFamily } from './font-manifest.generated';
import type { FontSlice, Typeface } from './model';
import { rankCjkFamilies, type TextEntry } from './rank-cjk-families';
import { coversText } from './slice-coverage';

const MAX_ASCII_CODE = 0x7f;
const MAX_BMP_CODE = 0xffff;
const NON_ASCII_PATTERN = /[^\0-\x7F]/;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\uFE00-\uFE0E]/u;

/** Null stands for a character that is invisible or left to the system's fonts. */
type CharacterFont = FontSlice | 'emoji' | null;

function findSlice(families: readonly FontFamily[], character: string): FontSlice | null {
  for (const family of families) {
    const slice = FONT_SLICES[family].findLast((candidate) => coversText(candidate, character));
    if (slice) return slice;
  }
  return null;
}

/** Maps text to the slices that a browser would draw it with. It caches, so one selector serves a whole export. */
export class FontSelector {
  private readonly entries: readonly TextEntry[];
  private readonly characterFonts: Record<Typeface, Map<number, CharacterFont>> = {
    sans: new Map(),
    serif: new Map(),
    mono: new Map(),
  };
  private readonly emojiSlices = new Map<string, FontSlice[]>();
  private cjkFamilies: CjkFamily[] | null = null;

  constructor(entries: readonly TextEntry[]) {
    this.entries = entries;
  }

  /** In fallback order. It is empty until a text has needed a CJK family. */
  getCjkFamilies(): readonly CjkFamily[] {
    return this.cjkFamilies ?? [];
  }

  /** Reports the slices of the characters outside ASCII, some of them repeatedly. */
  forEachSlice(text: string, typeface: Typeface, onSlice: (slice: FontSlice) => void): void {
    const characterFonts = this.characterFonts[typeface];
    let previousFont: CharacterFont = null;
    let hasEmoji = false;
    for (let index = text.search(NON_ASCII_PATTERN); index >= 0 && index < text.length; index += 1) {
      const codePoint = text.codePointAt(index) ?? 0;
      if (codePoint <= MAX_ASCII_CODE) continue;
      if (codePoint > MAX_BMP_CODE) index += 1;
      let font = characterFonts.get(codePoint);
      if (font === undefined) {
        font = this.findCharacterFont(String.fromCodePoint(codePoint), typeface);
        characterFonts.set(codePoint, font);
      }
      if (font === 'emoji') hasEmoji = true;
      else if (font && font !== previousFont) onSlice(font);
      previousFont = font;
    }
    if (hasEmoji) for (const sequence of listEmojiSequences(text)) this.getEmojiSlices(sequence).forEach(onSlice);
  }

  private findCharacterFont(character: string, typeface: Typeface): CharacterFont {
    if (isEmojiCharacter(character)) return 'emoji';
    if (INVISIBLE_PATTERN.test(character)) return null;
    const alphabeticSlice = findSlice(ALPHABETIC_FAMILIES[typeface], character);
    if (alphabeticSlice) return alphabeticSlice;
    this.cjkFamilies ??= rankCjkFamilies(this.entries);
    return findSlice(this.cjkFamilies, character);
  }

  private getEmojiSlices(sequence: string): FontSlice[] {
    let slices = this.emojiSlices.get(sequence);
    if (!slices) {
      slices = findEmojiSlices(sequence);
      this.emojiSlices.set(sequence, slices);
    }
    return slices;
  }
}
