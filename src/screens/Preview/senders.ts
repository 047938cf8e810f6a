import { getParticipantName, type ChatPreferences } from '../../core/chat/chat-import';
import type { Participant } from '../../core/chat/model';

export interface Sender extends Participant {
  /** The alias, or `displayName`. */
  name: string;
  isOwner: boolean;
}

/** Keyed by participant id. A system line's null `senderId` has no entry. */
export type Senders = ReadonlyMap<string | null, Sender>;

export function indexSenders(participants: readonly Participant[], preferences: ChatPreferences): Senders {
  return new Map(
    participants.map((participant) => [
      participant.id,
      {
        ...participant,
        name: getParticipantName(preferences, participant),
        isOwner: participant.id === preferences.ownerParticipantId,
      },
    ]),
  );
}
