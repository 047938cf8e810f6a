import { createParticipantIndex } from '../../src/core/exporter/document/participant-index';
import { findPhoneNumbers } from '../../src/core/exporter/document/phone-numbers/find-phone-numbers';
import { editText } from '../../src/core/exporter/document/text-edits';
import { buildChat } from './build-chat';

export function findNumbers(text: string, senderNames: string[] = []) {
  const { participants } = buildChat(senderNames.map((senderId) => ({ senderId })));
  return findPhoneNumbers(text, createParticipantIndex(participants).senderNumbers);
}

/** Replaces a sender's number by `SENDER` and any other number by `#`. */
export function markNumbers(text: string, senderNames: string[] = []): string {
  const numbers = findNumbers(text, senderNames);
  return editText(
    text,
    numbers.map((number) => ({ ...number, replacement: number.participant ? 'SENDER' : '#' })),
  );
}
