import type { FontSlice } from './model';

const patterns = new Map<FontSlice, RegExp>();

/** Returns true when `slice` has every character of `text`. */
export function coversText(slice: FontSlice, text: string): boolean {
  let pattern = patterns.get(slice);
  if (!pattern) {
    const characterClass = slice.ranges.replace(/[\da-f]+/g, '\\u{$&}').replaceAll(',', '');
    pattern = new RegExp(`^[${characterClass}]+$`, 'u');
    patterns.set(slice, pattern);
  }
  return pattern.test(text);
}
