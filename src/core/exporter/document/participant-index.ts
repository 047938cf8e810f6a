import type { Participant } from '../../chat/model';
import { containsLetter, createNameFinder, normalizeSpaces, type NameMatch } from './name-finder';
import { findDigitRuns, joinDigits } from './phone-numbers/digit-runs';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';
import {
  createSenderNumberIndex,
  NO_SENDER_NUMBERS,
  type SenderNumber,
  type SenderNumberIndex,
} from './phone-numbers/sender-numbers';

const UNSAVED_CONTACT_PREFIX_PATTERN = /^~\s*(?=\S)/;

/** Recognises the participants of a chat in its text, by name and by number. */
export interface ParticipantIndex {
  senderNumbers: SenderNumberIndex;
  /** The participants with a number in their name, in the order of their first message, then those with one in their alias. */
  numberedParticipants: Participant[];
  /** `label` as a whole is the participant's name or number. */
  findByLabel(label: string): Participant | undefined;
  findNames(text: string): NameMatch<Participant>[];
}

/** Removes the `~` that marks an unsaved contact. */
export function getBareName(displayName: string): string {
  return normalizeSpaces(displayName).replace(UNSAVED_CONTACT_PREFIX_PATTERN, '');
}

/** A name without letters is a number even where it has the form of a date. */
function listNumbersInName(participant: Participant, name: string): SenderNumber[] {
  const digitStrings = containsLetter(name)
    ? findPhoneNumbers(name, NO_SENDER_NUMBERS).map(({ digits }) => digits)
    : findDigitRuns(name).map(joinDigits);
  return digitStrings.map((digits) => ({ participant, digits }));
}

/** An exact name takes precedence over another participant's bare name. */
function indexByName(participants: readonly Participant[]): Map<string, Participant> {
  return new Map([
    ...participants.map((participant) => [getBareName(participant.displayName), participant] as const),
    ...participants.map((participant) => [normalizeSpaces(participant.displayName), participant] as const),
  ]);
}

export function createParticipantIndex(
  participants: readonly Participant[],
  getName: (participant: Participant) => string = ({ displayName }) => displayName,
): ParticipantIndex {
  const renamedParticipants = participants.filter((participant) => getName(participant) !== participant.displayName);
  const numbers = [
    ...participants.flatMap((participant) => listNumbersInName(participant, participant.displayName)),
    ...renamedParticipants.flatMap((participant) => listNumbersInName(participant, getName(participant))),
  ];
  const senderNumbers = createSenderNumberIndex(numbers);
  const participantsByName = indexByName(participants);
  const findByNumber = (label: string) =>
    containsLetter(label) ? undefined : (findPhoneNumbers(label, senderNumbers)[0]?.participant ?? undefined);

  return {
    senderNumbers,
    numberedParticipants: [...new Set(numbers.map(({ participant }) => participant))],
    findByLabel: (label) =>
      participantsByName.get(normalizeSpaces(label)) ??
      participantsByName.get(getBareName(label)) ??
      findByNumber(label),
    findNames: createNameFinder(indexByName(participants.filter(({ isPhoneNumber }) => !isPhoneNumber))),
  };
}
