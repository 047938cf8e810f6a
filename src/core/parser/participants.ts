import { SENDER_COLOR_COUNT, type Participant } from '../chat/model';
import { toAsciiDigits } from './digits';

const MIN_PHONE_DIGIT_COUNT = 7;

/** Composed and decomposed accents give one id. The prefix keeps a name such as `__proto__` safe as an object key. */
export function toParticipantId(displayName: string): string {
  return `sender:${displayName.normalize()}`;
}

function isPhoneNumber(displayName: string): boolean {
  const text = toAsciiDigits(displayName);
  return /^\+?[\d ().-]+$/.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

/** `index` is the number of participants who wrote before this one. */
export function createParticipant(displayName: string, index: number): Participant {
  return {
    id: toParticipantId(displayName),
    displayName,
    isPhoneNumber: isPhoneNumber(displayName),
    colorIndex: index % SENDER_COLOR_COUNT,
    messageCount: 0,
  };
}
