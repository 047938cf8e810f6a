import { getParticipantName } from '../../chat/chat-import';
import type { Participant } from '../../chat/model';
import { createNameFinder } from './name-finder';
import { getBareName } from './participant-index';
import { HIDDEN_TEXT, type LabelSettings } from './participant-labels';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';
import { editText } from './text-edits';

const GIVEN_NAME_PATTERN = /^\p{L}{3,}(?= )/u;

const WORD_SEPARATORS = [' ', '_', '-', '.', ''];

/** `Bram Tolley` is also `bram_tolley` or `BRAM-TOLLEY` in a file name. One word, such as `Will`, keeps its case. */
function listSpellings(name: string): string[] {
  if (!name.includes(' ')) return [name];
  const spellings = WORD_SEPARATORS.map((separator) => name.replaceAll(' ', separator));
  return spellings.flatMap((spelling) => [spelling, spelling.toLowerCase(), spelling.toUpperCase()]);
}

/** Maps each name to whether it is an excluded participant's. An included participant's full name stays readable. */
function classifyNames(participants: readonly Participant[], { preferences, excludedIds }: LabelSettings) {
  const isExcludedByName = new Map<string, boolean>();
  for (const participant of participants) {
    const isExcluded = excludedIds.has(participant.id);
    const names = [participant.displayName, getParticipantName(preferences, participant)];
    for (const name of new Set(names.map(getBareName))) {
      const givenName = GIVEN_NAME_PATTERN.exec(name)?.[0];
      if (isExcluded && givenName && !isExcludedByName.has(givenName)) isExcludedByName.set(givenName, true);
      for (const spelling of listSpellings(name)) {
        if (!isExcluded || !isExcludedByName.has(spelling)) isExcludedByName.set(spelling, isExcluded);
      }
    }
  }
  return isExcludedByName;
}

/** Returns a function that hides the excluded participants' names, aliases, given names and numbers in a text. */
export function createExcludedNameMask(
  participants: readonly Participant[],
  settings: LabelSettings,
): (text: string) => string {
  const { excludedIds, participantIndex } = settings;
  if (excludedIds.size === 0) return (text) => text;
  const findNames = createNameFinder(classifyNames(participants, settings));

  return (text) => {
    const names = findNames(text).filter(({ value: isExcluded }) => isExcluded);
    const numbers = findPhoneNumbers(text, participantIndex.senderNumbers).filter(
      ({ participant }) => participant && excludedIds.has(participant.id),
    );
    const edits = [...names, ...numbers].map(({ start, end }) => ({ start, end, replacement: HIDDEN_TEXT }));
    return editText(text, edits);
  };
}
