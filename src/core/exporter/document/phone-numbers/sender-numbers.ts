import type { Participant } from '../../../chat/model';
import { MIN_DIGIT_COUNT } from './digit-runs';

const COUNTRY_CODE_LENGTHS = [1, 2, 3];

export interface SenderNumber {
  participant: Participant;
  /** As in the participant's name, normally with the country code. */
  digits: string;
}

/** Every method ignores the leading zeros of `digits`, which are a trunk or an international prefix. */
export interface SenderNumberIndex {
  isEmpty: boolean;
  findFullNumber(digits: string): SenderNumber | undefined;
  /** Also finds a number that is written without its country code, if only one sender has it. */
  findAnySpelling(digits: string): SenderNumber | undefined;
  /** Finds a full number anywhere in `digits`. */
  findContainedNumber(digits: string): SenderNumber | undefined;
}

function trimLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

/** The value is null for a spelling that two senders share. */
function indexNationalSpellings(fullNumbers: Iterable<SenderNumber>): Map<string, SenderNumber | null> {
  const nationalNumbers = new Map<string, SenderNumber | null>();
  for (const senderNumber of fullNumbers) {
    const spellings = COUNTRY_CODE_LENGTHS.map((length) => trimLeadingZeros(senderNumber.digits.slice(length)));
    for (const spelling of new Set(spellings)) {
      if (spelling.length < MIN_DIGIT_COUNT) continue;
      nationalNumbers.set(spelling, nationalNumbers.has(spelling) ? null : senderNumber);
    }
  }
  return nationalNumbers;
}

/** Of two senders with the same number, the first one owns it. */
export function createSenderNumberIndex(senderNumbers: readonly SenderNumber[]): SenderNumberIndex {
  const fullNumbers = new Map([...senderNumbers].reverse().map((number) => [trimLeadingZeros(number.digits), number]));
  const nationalNumbers = indexNationalSpellings(fullNumbers.values());
  const fullLengths = new Set(Array.from(fullNumbers.keys(), (digits) => digits.length));
  const findFullNumber = (digits: string) => fullNumbers.get(trimLeadingZeros(digits));

  return {
    isEmpty: fullNumbers.size === 0,
    findFullNumber,
    findAnySpelling: (digits) => findFullNumber(digits) ?? nationalNumbers.get(trimLeadingZeros(digits)) ?? undefined,
    findContainedNumber(digits) {
      for (const length of fullLengths) {
        for (let offset = 0; offset + length <= digits.length; offset += 1) {
          const senderNumber = fullNumbers.get(digits.slice(offset, offset + length));
          if (senderNumber) return senderNumber;
        }
      }
      return undefined;
    },
  };
}

export const NO_SENDER_NUMBERS = createSenderNumberIndex([]);
