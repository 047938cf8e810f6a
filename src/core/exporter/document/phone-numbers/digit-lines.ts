import { countDigits, findDigitRuns, type DigitGroup } from './digit-runs';
import { splitAtDates } from './exempt-dates';

const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/g;
const PREFIX_CHARACTERS = ['+', '\uff0b', '(', '\uff08'];

/** The part of a digit run that is on one line. */
export interface DigitLine {
  groups: DigitGroup[];
  digitCount: number;
  /** The ASCII digits and the separators between them, after a plus sign or a parenthesis if there is one. */
  text: string;
  /** The offset of the first digit. */
  start: number;
  /** The characters between the previous line's last digit and `start`. Empty for the first line. */
  gap: string;
}

/** Keeps the length of `text`. */
export function replaceLineBreaks(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ');
}

function createLine(groups: DigitGroup[], gap: string): DigitLine {
  const { start = 0, separator = '' } = groups[0] ?? {};
  const prefix = PREFIX_CHARACTERS.find((character) => separator.endsWith(character)) ?? '';
  const parts = groups.map((group, index) => (index === 0 ? prefix : group.separator) + group.digits);
  return { groups, digitCount: countDigits(groups), text: parts.join(''), start, gap };
}

function splitIntoLines(text: string, run: readonly DigitGroup[]): DigitLine[] {
  const lines: { groups: DigitGroup[]; gap: string }[] = [];
  run.forEach((group, index) => {
    const gap = text.slice(run[index - 1]?.end ?? group.start, group.start);
    if (index === 0 || replaceLineBreaks(gap) !== gap) lines.push({ groups: [], gap });
    lines.at(-1)?.groups.push(group);
  });
  return lines.map(({ groups, gap }) => createLine(groups, gap));
}

/** Returns the lines of each digit run that only separators and line breaks interrupt. A date ends a run. */
export function findMultilineRuns(text: string): DigitLine[][] {
  const joinedText = replaceLineBreaks(text);
  if (joinedText === text) return [];
  return findDigitRuns(joinedText)
    .flatMap(splitAtDates)
    .map((run) => splitIntoLines(text, run))
    .filter((lines) => lines.length > 1);
}
