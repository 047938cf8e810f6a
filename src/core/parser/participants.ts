import { SENDER_COLOR_COUNT, type Participant } from '../chat/model';
import { toAsciiDigits } from './digits';

const MIN_PHONE_DIGIT_COUNT = 7;

/** The prefix keeps a name such as `__proto__` safe as an object key. */
export function toParticipantId(displayName: string): string {
  return `sender:${displayName}`;
}

function isPhoneNumber(displayName: string): boolean {
  const text = toAsciiDigits(displayName);
  return /^\+?[\d ().-]+$/.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

export interface ParticipantList {
  /** In the order of their first message. */
  participants: Participant[];
  /** Counts one message of `displayName`, and returns the participant's id. */
  addMessage(displayName: string): string;
}

export function createParticipantList(): ParticipantList {
  const participants: Participant[] = [];
  const participantsByName = new Map<string, Participant>();

  function addParticipant(displayName: string): Participant {
    const participant = {
      id: toParticipantId(displayName),
      displayName,
      isPhoneNumber: isPhoneNumber(displayName),
      colorIndex: participants.length % SENDER_COLOR_COUNT,
      messageCount: 0,
    };
    participants.push(participant);
    participantsByName.set(displayName, participant);
    return participant;
  }

  function addMessage(displayName: string): string {
    const participant = participantsByName.get(displayName) ?? addParticipant(displayName);
    participant.messageCount++;
    return participant.id;
  }

  return { participants, addMessage };
}
