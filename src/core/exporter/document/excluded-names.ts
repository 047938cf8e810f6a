import { getParticipantName } from '../../chat/chat-import';
import type { Participant } from '../../chat/model';
import type { DocumentContext } from './document-context';
import { createNameFinder } from './name-finder';
import { getBareName } from './participant-index';
import { HIDDEN_TEXT } from './participant-labels';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';
import { editText } from './text-edits';

const GIVEN_NAME_PATTERN = /^\p{L}{3,}(?= )/u;

/** Returns a function that hides the excluded participants' names, aliases, given names and numbers in a text. */
export function createExcludedNameMask(context: DocumentContext): (text: string) => string {
  const { chat, chatImport, excludedIds, participantIndex } = context;
  if (excludedIds.size === 0) return (text) => text;

  const listNames = (participant: Participant) =>
    [participant.displayName, getParticipantName(chatImport, participant)].map(getBareName);
  const toEntries = (participant: Participant, names: string[]) =>
    names.map((name) => [name, excludedIds.has(participant.id)] as const);
  const excludedParticipants = chat.participants.filter(({ id }) => excludedIds.has(id));
  const givenNameEntries = excludedParticipants.flatMap((participant) =>
    toEntries(
      participant,
      listNames(participant).flatMap((name) => GIVEN_NAME_PATTERN.exec(name) ?? []),
    ),
  );
  const fullNameEntries = chat.participants.flatMap((participant) => toEntries(participant, listNames(participant)));
  // A later entry wins, so an included participant's full name stays readable.
  const findNames = createNameFinder(new Map([...givenNameEntries, ...fullNameEntries]));

  return (text) => {
    const names = findNames(text).filter(({ value: isExcluded }) => isExcluded);
    const numbers = findPhoneNumbers(text, participantIndex.senderNumbers).filter(
      ({ participant }) => participant && excludedIds.has(participant.id),
    );
    return editText(
      text,
      [...names, ...numbers].map(({ start, end }) => ({ start, end, replacement: HIDDEN_TEXT })),
    );
  };
}
