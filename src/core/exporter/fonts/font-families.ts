import type { FontFamily } from './font-manifest.generated';
import type { Typeface } from './model';

export const EMOJI_FAMILY: FontFamily = 'Noto Color Emoji';

export const CJK_FAMILIES = ['Noto Sans SC', 'Noto Sans TC', 'Noto Sans JP', 'Noto Sans KR'] as const;
export type CjkFamily = (typeof CJK_FAMILIES)[number];

const FALLBACK_FAMILIES: FontFamily[] = [
  'Inter',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans Thai',
  'Noto Sans Devanagari',
  'Noto Sans Bengali',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Kannada',
  'Noto Sans Malayalam',
  'Noto Sans Oriya',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
];

/** In fallback order. The emoji family and the CJK families follow them. */
export const ALPHABETIC_FAMILIES: Record<Typeface, FontFamily[]> = {
  sans: FALLBACK_FAMILIES,
  serif: ['Source Serif 4', ...FALLBACK_FAMILIES],
  mono: ['Noto Sans Mono', ...FALLBACK_FAMILIES],
};
