import { EMOJI_FAMILY } from './font-families';
import { FONT_SLICES } from './font-manifest.generated';
import type { FontSlice } from './model';
import { coversText } from './slice-coverage';

const KEYCAP = String.raw`[#*0-9]\uFE0F?\u20E3`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]+`;
const SKIN_TONE = String.raw`[\u{1F3FB}-\u{1F3FF}]`;
const PICTOGRAPH = String.raw`(?:\p{Extended_Pictographic}|${SKIN_TONE})(?:${SKIN_TONE}|[\uFE0F\u{E0020}-\u{E007F}])*`;
const SEQUENCE_PATTERN = new RegExp(String.raw`${KEYCAP}|${FLAG}|${PICTOGRAPH}(?:\u200D${PICTOGRAPH})*`, 'gu');

/** The emoji font has these too, but they are text unless a variation selector follows. */
const TEXT_CHARACTER_PATTERN = /^[©®™\u200D]$/;

const EMOJI_SLICES = FONT_SLICES[EMOJI_FAMILY];

const getSliceBytes = (slice: FontSlice) => slice.faces[0]?.bytes ?? 0;

const SLICES_BY_SIZE = [...EMOJI_SLICES].sort((first, second) => getSliceBytes(first) - getSliceBytes(second));

export function isEmojiCharacter(character: string): boolean {
  return !TEXT_CHARACTER_PATTERN.test(character) && EMOJI_SLICES.some((slice) => coversText(slice, character));
}

export function listEmojiSequences(text: string): string[] {
  return text.match(SEQUENCE_PATTERN)?.filter((sequence) => !TEXT_CHARACTER_PATTERN.test(sequence)) ?? [];
}

/** A sequence is a ligature, so one slice must hold all of it. An unknown sequence is drawn as its parts. */
export function findEmojiSlices(sequence: string): FontSlice[] {
  const text = sequence.replaceAll('\uFE0F', '');
  const characters = [...text];
  const wholeSlice = characters.length > 1 && EMOJI_SLICES.findLast((slice) => coversText(slice, text));
  if (wholeSlice) return [wholeSlice];
  return characters.flatMap((character) => SLICES_BY_SIZE.find((slice) => coversText(slice, character)) ?? []);
}
