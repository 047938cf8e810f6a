import { containsLetter } from '../name-finder';
import { editText } from '../text-edits';
import { findMultilineRuns, replaceLineBreaks, type DigitLine } from './digit-lines';
import { countDigits, hasPlusPrefix, MIN_DIGIT_COUNT } from './digit-runs';

/** A national number of this length is complete. So is an international number with one digit more. */
const COMPLETE_DIGIT_COUNT = 10;
/** Fewer digits on the line before or after a number are a count or a house number. */
const MIN_PART_DIGIT_COUNT = 3;
/** From this length on, two lines are a number wherever they break. */
const LONG_DIGIT_COUNT = 9;
/** The digits per line of `555 0143`, `9123 4567` and `202 555 0143`. */
const NUMBER_LAYOUTS = ['3,4', '4,4', '3,3,4'];

/** `+44`, `(202)` and `07700`. No amount starts like this. */
const PREFIX_PATTERN = /^(?:\D|0\d)/;
const BULLET_PATTERN = /[\n\r][ \t]*[-*\u2022] /;
const LIST_NUMBER_PATTERN = /^\d\d?[.)]\s/;
/** A time, a price, a score or a short date: `10.30`, `120.50`, `2-1`, `15/03/24`. */
const SHORT_VALUE_PATTERN = /^(?:\d+\.\d\d?|\d\d?(?: ?[-\u2013./] ?\d\d?){1,2})$/;
/** The end of `14:05` or `1,250`, with the two characters before it. */
const VALUE_END_PATTERN = /^\p{Nd}[,:'\u2019]\d{1,3}$/u;

const hasPrefix = ({ text }: DigitLine) => PREFIX_PATTERN.test(text);
const isNumber = ({ digitCount }: DigitLine) => digitCount >= MIN_DIGIT_COUNT;
const isShortValue = ({ text }: DigitLine) => SHORT_VALUE_PATTERN.test(text);
const isBareGroup = (line: DigitLine) => line.groups.length === 1 && !hasPrefix(line);
const getShape = ({ text }: DigitLine) => text.replace(/\d+/g, '0');
const countLineDigits = (lines: readonly DigitLine[]) => countDigits(lines.flatMap(({ groups }) => groups));

function isComplete({ groups, digitCount }: DigitLine): boolean {
  return digitCount >= COMPLETE_DIGIT_COUNT + (hasPlusPrefix(groups[0]) ? 1 : 0);
}

function startsListItem({ gap, groups, text }: DigitLine): boolean {
  return BULLET_PATTERN.test(gap) || LIST_NUMBER_PATTERN.test(text) || hasPlusPrefix(groups[0]);
}

/** `10.30` above `11.45` or `120` is a value of its own. `06.12` above `34.56.78` is not. */
function areSeparateValues(first: DigitLine, second: DigitLine): boolean {
  if (!isShortValue(first) && !isShortValue(second)) return false;
  return getShape(first) === getShape(second) || isBareGroup(first) || isBareGroup(second);
}

function canContinue(text: string, line: DigitLine, nextLine: DigitLine): boolean {
  const endsValue = VALUE_END_PATTERN.test(text.slice(Math.max(0, line.start - 2), line.start) + line.text);
  if (endsValue || startsListItem(nextLine) || areSeparateValues(line, nextLine)) return false;
  if (isNumber(line)) return !isComplete(line) && !isNumber(nextLine) && nextLine.digitCount >= MIN_PART_DIGIT_COUNT;
  if (!isNumber(nextLine)) return true;
  if (hasPrefix(nextLine) && !hasPlusPrefix(line.groups[0])) return false;
  return hasPrefix(line) || (!isComplete(nextLine) && line.digitCount >= MIN_PART_DIGIT_COUNT);
}

/** Splits `lines` wherever a line cannot continue the one before it. */
function splitIntoSequences(text: string, lines: readonly DigitLine[]): DigitLine[][] {
  const sequences: DigitLine[][] = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    if (!previousLine || !canContinue(text, previousLine, line)) sequences.push([]);
    sequences.at(-1)?.push(line);
  });
  return sequences;
}

/** False for a column of short numbers, and for a house number above a postcode. */
function hasNumberLayout(lines: readonly DigitLine[]): boolean {
  if (NUMBER_LAYOUTS.includes(lines.map(({ digitCount }) => digitCount).join())) return true;
  if (lines.slice(1).every(({ gap }) => gap.startsWith('-'))) return true;
  if (lines.length !== 2) return false;
  return countLineDigits(lines) >= LONG_DIGIT_COUNT || lines.some(({ groups }) => groups.length > 1);
}

/** The `12` of `Flat 12`, or the `2` of `2 rings`. */
function isCountInSentence(text: string, { start, groups, digitCount }: DigitLine): boolean {
  const end = groups.at(-1)?.end ?? start;
  const context = text.slice(Math.max(0, start - 2), start) + text.slice(end, end + 2);
  return digitCount < MIN_PART_DIGIT_COUNT && containsLetter(context);
}

/** Returns the lines of `sequence` that are one number, or none. */
function selectNumberLines(text: string, sequence: readonly DigitLine[]): readonly DigitLine[] {
  if (hasNumberLayout(sequence)) return sequence;
  const prefixIndex = sequence.findIndex(hasPrefix);
  const prefixedLines = prefixIndex === -1 ? [] : sequence.slice(prefixIndex);
  if (countLineDigits(prefixedLines) >= MIN_DIGIT_COUNT) return prefixedLines;
  const innerLines = sequence.filter((line) => !isCountInSentence(text, line));
  return hasNumberLayout(innerLines) ? innerLines : [];
}

/** Replaces the line breaks inside a number by spaces, and keeps those in a list of short numbers, times or scores. */
export function joinBrokenNumbers(text: string): string {
  const edits = findMultilineRuns(text)
    .flatMap((lines) => splitIntoSequences(text, lines))
    .flatMap((sequence) => selectNumberLines(text, sequence).slice(1))
    .map(({ start, gap }) => ({ start: start - gap.length, end: start, replacement: replaceLineBreaks(gap) }));
  return editText(text, edits);
}
