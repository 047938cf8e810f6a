import type { Participant, TextRange } from '../../../chat/model';
import { trimAdjacentDigits } from './adjacent-digits';
import {
  countDigits,
  findDigitRuns,
  getNumberRange,
  hasPlusPrefix,
  joinDigits,
  mayContainDigitRun,
  MIN_DIGIT_COUNT,
  type DigitGroup,
} from './digit-runs';
import { blankGeneratedFileNames, splitAtDates } from './exempt-dates';
import type { SenderNumber, SenderNumberIndex } from './sender-numbers';

/** The 15 digits of E.164, an international prefix and a trunk prefix. */
const MAX_SENDER_DIGIT_COUNT = 18;

/** A separator that can stand between two numbers: a plus sign, or punctuation with a space. */
const NUMBER_BOUNDARY_PATTERN = /\+|[^\s()]\s/;

export interface PhoneNumber extends TextRange {
  /** ASCII only. Each spelling of a sender's number, and each number that contains it, has that sender's digits. */
  digits: string;
  /** The sender whose number this is. */
  participant: Participant | null;
}

interface GroupSequence {
  groups: DigitGroup[];
  senderNumber?: SenderNumber;
}

/** Returns the longest sender's number that starts at `startIndex`. */
function matchSenderNumber(
  run: readonly DigitGroup[],
  startIndex: number,
  findSenderNumber: (digits: string) => SenderNumber | undefined,
): GroupSequence | null {
  const groups = run.slice(startIndex, startIndex + MAX_SENDER_DIGIT_COUNT);
  for (let digitCount = countDigits(groups); digitCount >= MIN_DIGIT_COUNT;) {
    const senderNumber = digitCount <= MAX_SENDER_DIGIT_COUNT ? findSenderNumber(joinDigits(groups)) : undefined;
    if (senderNumber) return { groups, senderNumber };
    digitCount -= groups.pop()?.digits.length ?? 0;
  }
  return null;
}

function splitAtSenderNumbers(run: DigitGroup[], senderNumbers: SenderNumberIndex): GroupSequence[] {
  if (senderNumbers.isEmpty) return [{ groups: run }];
  const sequences: GroupSequence[] = [];
  let sequenceStartIndex = 0;
  for (let index = 0; index < run.length; index += 1) {
    // After another country code, the national digits of a sender are someone else's number.
    const isInternational = hasPlusPrefix(run[sequenceStartIndex]);
    const findSenderNumber = isInternational ? senderNumbers.findFullNumber : senderNumbers.findAnySpelling;
    const match = matchSenderNumber(run, index, findSenderNumber);
    if (!match) continue;
    sequences.push({ groups: run.slice(sequenceStartIndex, index) }, match);
    sequenceStartIndex = index + match.groups.length;
    index = sequenceStartIndex - 1;
  }
  return [...sequences, { groups: run.slice(sequenceStartIndex) }];
}

/** A group that is long enough to be a number by itself has a boundary on each side. */
function isNumberBoundary(previousGroup: DigitGroup | undefined, group: DigitGroup): boolean {
  const longerGroupLength = Math.max(previousGroup?.digits.length ?? 0, group.digits.length);
  return longerGroupLength >= MIN_DIGIT_COUNT || NUMBER_BOUNDARY_PATTERN.test(group.separator);
}

/** Splits a list such as `07700 900123 / 07700 900456`. Every part keeps at least `MIN_DIGIT_COUNT` digits. */
function splitIntoNumbers(groups: readonly DigitGroup[]): DigitGroup[][] {
  let remainingDigitCount = countDigits(groups);
  if (remainingDigitCount < MIN_DIGIT_COUNT) return [];
  let number: DigitGroup[] = [];
  const numbers = [number];
  let digitCount = 0;
  for (const group of groups) {
    if (isNumberBoundary(number.at(-1), group) && Math.min(digitCount, remainingDigitCount) >= MIN_DIGIT_COUNT) {
      number = [];
      numbers.push(number);
      digitCount = 0;
    }
    number.push(group);
    digitCount += group.digits.length;
    remainingDigitCount -= group.digits.length;
  }
  return numbers;
}

/** Finds the numbers in `text` as it is written. The results are in order and do not overlap. */
export function findLiteralNumbers(text: string, senderNumbers: SenderNumberIndex): PhoneNumber[] {
  if (!mayContainDigitRun(text)) return [];
  const isSenderNumber = (digits: string) => senderNumbers.findAnySpelling(digits) !== undefined;
  const toUnattributedNumber = (groups: DigitGroup[]): PhoneNumber => {
    const digits = joinDigits(groups);
    const containedDigits = senderNumbers.findContainedNumber(digits)?.digits;
    return { ...getNumberRange(text, groups), digits: containedDigits ?? digits, participant: null };
  };

  return findDigitRuns(blankGeneratedFileNames(text, isSenderNumber))
    .flatMap((run) => splitAtSenderNumbers(run, senderNumbers))
    .flatMap(({ groups, senderNumber }) =>
      senderNumber
        ? [{ ...getNumberRange(text, groups), ...senderNumber }]
        : splitAtDates(groups)
            .flatMap((sequence) => splitIntoNumbers(trimAdjacentDigits(text, sequence)))
            .map(toUnattributedNumber),
    );
}
