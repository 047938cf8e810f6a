import { countDigits, hasPlusPrefix, MIN_DIGIT_COUNT, type DigitGroup } from './digit-runs';

const MAX_ADJACENT_DIGIT_COUNT = 2;
const CONTEXT_LENGTH = 4;
const MAX_HOUR = 24;
const MAX_MINUTE = 59;
const SENTENCE_END = '. ';

const SPACE_PATTERN = /\s/;
/** ` am` is left out: it is also a German word. */
const AFTER_HOUR_PATTERN = /^(?::\p{Nd}{2}(?!\p{Nd})|(?:am| ?pm)\b)/iu;
const BEFORE_MINUTES_PATTERN = /(?<!\p{Nd})\p{Nd}{1,2}:$/u;

/** A number that is written as `06. 12. 34. 56. 78` repeats the separator. */
function hasOneSentenceEnd(groups: readonly DigitGroup[]): boolean {
  return groups.slice(1).filter(({ separator }) => separator === SENTENCE_END).length === 1;
}

function remainsNumberWithout(groups: readonly DigitGroup[], { digits }: DigitGroup): boolean {
  return countDigits(groups) - digits.length >= MIN_DIGIT_COUNT;
}

/** `14:05 07700 900123`, `Flat 12. 07700 900123` */
function isFirstGroupAdjacent(text: string, groups: readonly DigitGroup[]): boolean {
  const [first, second] = groups;
  if (!first || !second || first.digits.length > MAX_ADJACENT_DIGIT_COUNT || hasPlusPrefix(first)) return false;
  if (!SPACE_PATTERN.test(second.separator)) return false;
  const textBefore = text.slice(Math.max(0, first.start - CONTEXT_LENGTH), first.start);
  if (BEFORE_MINUTES_PATTERN.test(textBefore)) return first.digits.length === 2 && Number(first.digits) <= MAX_MINUTE;
  const endsSentence = second.separator === SENTENCE_END && hasOneSentenceEnd(groups);
  return endsSentence && !first.digits.startsWith('0') && remainsNumberWithout(groups, first);
}

/** `07700 900123 14:05`, `07700 900123. 12 people`, `07700 900123 (2 rings)` */
function isLastGroupAdjacent(text: string, groups: readonly DigitGroup[]): boolean {
  const last = groups.at(-1);
  if (!last || last.digits.length > MAX_ADJACENT_DIGIT_COUNT || !SPACE_PATTERN.test(last.separator)) return false;
  const textAfter = text.slice(last.end, last.end + CONTEXT_LENGTH);
  if (AFTER_HOUR_PATTERN.test(textAfter)) return Number(last.digits) <= MAX_HOUR;
  const startsSentence = last.separator === SENTENCE_END && hasOneSentenceEnd(groups);
  const startsRemark = last.separator.endsWith('(') && textAfter.startsWith(' ');
  return (startsSentence || startsRemark) && remainsNumberWithout(groups, last);
}

/** Removes the first and the last of `groups` where the punctuation in `text` shows that they are not part of a number. */
export function trimAdjacentDigits(text: string, groups: readonly DigitGroup[]): readonly DigitGroup[] {
  const remainingGroups = isFirstGroupAdjacent(text, groups) ? groups.slice(1) : groups;
  return isLastGroupAdjacent(text, remainingGroups) ? remainingGroups.slice(0, -1) : remainingGroups;
}
