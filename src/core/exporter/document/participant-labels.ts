import { getParticipantName, type ChatPreferences } from '../../chat/chat-import';
import type { Participant } from '../../chat/model';
import { containsLetter } from './name-finder';
import type { ParticipantIndex } from './participant-index';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';
import { editText } from './text-edits';

export const HIDDEN_TEXT = '•••';

export interface LabelSettings {
  preferences: ChatPreferences;
  participantIndex: ParticipantIndex;
  excludedIds: ReadonlySet<string>;
  hideNumbers: boolean;
}

/** True when `•••` replaced part of a name and no letter remains. */
export function isEntirelyHidden(name: string): boolean {
  return name.includes(HIDDEN_TEXT) && !containsLetter(name);
}

/** Exemptions do not apply to a name. */
export function hideNumbersInName(name: string, { senderNumbers }: ParticipantIndex): string {
  const edits = findPhoneNumbers(name, senderNumbers).map((number) => ({ ...number, replacement: HIDDEN_TEXT }));
  return editText(name, edits);
}

/** Returns a function that gives a participant's name in the document. No filter changes the N of `Participant N`. */
export function createLabelGetter(settings: LabelSettings): (participant: Participant) => string {
  const { preferences, participantIndex, excludedIds, hideNumbers } = settings;

  function createHiddenLabel(participant: Participant, index: number): string {
    const name = getParticipantName(preferences, participant);
    const hasAlias = name !== participant.displayName && !excludedIds.has(participant.id);
    const alias = hasAlias ? hideNumbersInName(name, participantIndex) : null;
    return alias === null || isEntirelyHidden(alias) ? `Participant ${index + 1}` : alias;
  }

  const hiddenParticipants = hideNumbers ? participantIndex.numberedParticipants : [];
  const hiddenLabels = new Map(
    hiddenParticipants.map((participant, index) => [participant, createHiddenLabel(participant, index)]),
  );
  return (participant) => hiddenLabels.get(participant) ?? getParticipantName(preferences, participant);
}
