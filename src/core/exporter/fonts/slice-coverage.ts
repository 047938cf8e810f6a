import type { FontSlice } from './model';

interface Coverage {
  firstCodePoint: number;
  lastCodePoint: number;
  /** Compiled on first use: the bounds exclude most of the several hundred CJK slices. */
  pattern: RegExp | null;
}

const coveragesBySlice = new Map<FontSlice, Coverage>();

function getCoverage(slice: FontSlice): Coverage {
  let coverage = coveragesBySlice.get(slice);
  if (!coverage) {
    const { ranges } = slice;
    const lastHex = ranges.slice(Math.max(ranges.lastIndexOf(','), ranges.lastIndexOf('-')) + 1);
    coverage = { firstCodePoint: parseInt(ranges, 16), lastCodePoint: parseInt(lastHex, 16), pattern: null };
    coveragesBySlice.set(slice, coverage);
  }
  return coverage;
}

function compileRanges(ranges: string): RegExp {
  const characterClass = ranges.replace(/[\da-f]+/g, '\\u{$&}').replaceAll(',', '');
  return new RegExp(`^[${characterClass}]+$`, 'u');
}

/** Returns true when `slice` has every character of `text`. */
export function coversText(slice: FontSlice, text: string): boolean {
  const coverage = getCoverage(slice);
  const codePoint = text.codePointAt(0) ?? 0;
  if (codePoint < coverage.firstCodePoint || codePoint > coverage.lastCodePoint) return false;
  coverage.pattern ??= compileRanges(slice.ranges);
  return coverage.pattern.test(text);
}
