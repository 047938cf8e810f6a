import { containsDigit, MIN_DIGIT_COUNT } from './digit-runs';
import type { PhoneNumber } from './literal-numbers';

/**
 * Adds `candidates`, which also count digit symbols and continue on the next line, to `numbers`. A candidate that only
 * adds a few digits to a number extends that number and keeps its `digits`, so an exemption of it still applies.
 */
export function mergeNumbers(text: string, numbers: PhoneNumber[], candidates: PhoneNumber[]): PhoneNumber[] {
  const numbersByOffset = new Array<PhoneNumber | null>(text.length).fill(null);
  for (const number of numbers) numbersByOffset.fill(number, number.start, number.end);
  const mergedNumbers = new Set(numbers);

  for (const candidate of candidates) {
    const { start, end } = candidate;
    const owners = numbersByOffset.slice(start, end);
    const addedText = owners.map((owner, index) => (owner ? '' : text.charAt(start + index))).join('');
    const addedDigitCount = [...addedText].filter(containsDigit).length;
    if (addedDigitCount === 0) continue;

    const number = owners.find((owner) => owner !== null);
    if (!number || candidate.participant || addedDigitCount >= MIN_DIGIT_COUNT) {
      mergedNumbers.add(candidate);
    } else {
      mergedNumbers.delete(number);
      mergedNumbers.add({ ...number, start: Math.min(start, number.start), end: Math.max(end, number.end) });
    }
  }
  return [...mergedNumbers];
}
