import { ANDROID_NAME_TAGS, IOS_NAME_TAGS } from '../../../parser/media-names';
import { countDigits, hasPlusPrefix, MIN_DIGIT_COUNT, type DigitGroup } from './digit-runs';

/** The range covers Solar Hijri, Gregorian and Buddhist years. `06-12-5678` is a phone number. */
const MIN_YEAR = 1300;
const MAX_YEAR = 2699;
const DATE_GROUP_COUNT = 3;
const DATE_SEPARATORS = ['/', '.', '-'];

/** Ends before the counter, whose digits can start a phone number. */
const ANDROID_FILE_NAME = `(?:${ANDROID_NAME_TAGS})-\\d{8}(?=-WA\\d{4})`;
const IOS_FILE_NAME = `(?:00\\d{6}-)?(?:${IOS_NAME_TAGS})-\\d{4}(?:-\\d\\d){2}-[0-2]\\d(?:-[0-5]\\d){2}`;
const GENERATED_FILE_NAME_PATTERN = new RegExp(`\\b(?:${ANDROID_FILE_NAME}|${IOS_FILE_NAME})(?![-.]?\\d\\d|\\d)`, 'g');
const FILE_NAME_DATE_PATTERN = /[A-Z]-(\d{4})-?(\d\d)-?(\d\d)/;

function isValidDate(year: string, month: string, day: string): boolean {
  if (year.length !== 4 || month.length > 2 || day.length > 2) return false;
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return Number(year) >= MIN_YEAR && Number(year) <= MAX_YEAR && date.getUTCMonth() === Number(month) - 1;
}

/** A third identical separator, as in `06.12.03.2024`, makes the digits part of a longer number. */
function isDateAt(groups: readonly DigitGroup[], index: number): boolean {
  const [first, second, third, next] = groups.slice(index, index + DATE_GROUP_COUNT + 1);
  if (!first || !second || !third) return false;
  const { separator } = second;
  if (!DATE_SEPARATORS.includes(separator) || third.separator !== separator) return false;
  if (first.separator === separator || next?.separator === separator) return false;
  return (
    isValidDate(third.digits, second.digits, first.digits) ||
    isValidDate(third.digits, first.digits, second.digits) ||
    isValidDate(first.digits, second.digits, third.digits)
  );
}

/** True when `group` belongs to an international number that is not complete yet, as `30` does in `+49 30.12.2024`. */
function continuesInternationalNumber(previousGroups: readonly DigitGroup[], group: DigitGroup): boolean {
  if (previousGroups.length === 0) return group.separator.endsWith('+');
  return hasPlusPrefix(previousGroups[0]) && countDigits(previousGroups.slice(0, MIN_DIGIT_COUNT)) < MIN_DIGIT_COUNT;
}

/** Returns the sequences of groups before, between and after the dates in `groups`. */
export function splitAtDates(groups: readonly DigitGroup[]): DigitGroup[][] {
  let sequence: DigitGroup[] = [];
  const sequences = [sequence];
  let dateEndIndex = 0;
  groups.forEach((group, index) => {
    if (index < dateEndIndex) return;
    if (isDateAt(groups, index) && !continuesInternationalNumber(sequence, group)) {
      dateEndIndex = index + DATE_GROUP_COUNT;
      sequence = [];
      sequences.push(sequence);
    } else {
      sequence.push(group);
    }
  });
  return sequences;
}

/** Overwrites each file name that the messenger generated with letters, unless `isSenderNumber` accepts its date. */
export function blankGeneratedFileNames(text: string, isSenderNumber: (digits: string) => boolean): string {
  return text.replace(GENERATED_FILE_NAME_PATTERN, (fileName) => {
    const [, year = '', month = '', day = ''] = FILE_NAME_DATE_PATTERN.exec(fileName) ?? [];
    const isExempt = isValidDate(year, month, day) && !isSenderNumber(year + month + day);
    return isExempt ? 'x'.repeat(fileName.length) : fileName;
  });
}
