import { getFormattedText } from '../../chat/formatted-text';
import type { Chat, Message } from '../../chat/model';
import { createParticipantIndex, type ParticipantIndex } from './participant-index';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';

/**
 * A quotation mark, or a colon or line break before more text, introduces text that a person wrote, such as a group
 * name. An apostrophe between two letters does not.
 */
const QUOTED_TEXT_PATTERN = /["“”„«»‹›「」『』״：\n]|:\s|(?<!\p{L})['‘‚]/u;

/** The ids of the participants that a system line names, or null when it can stem from anyone. */
type NamedParticipantIds = string[] | null;

interface ChatCache {
  participantIndex: ParticipantIndex;
  namedIdsByMessage: Map<Message, NamedParticipantIds>;
}

const chatCaches = new WeakMap<Chat, ChatCache>();

function getChatCache(chat: Chat): ChatCache {
  const cache = chatCaches.get(chat) ?? {
    participantIndex: createParticipantIndex(chat.participants),
    namedIdsByMessage: new Map(),
  };
  chatCaches.set(chat, cache);
  return cache;
}

function listNamedParticipantIds(text: string, participantIndex: ParticipantIndex): NamedParticipantIds {
  if (QUOTED_TEXT_PATTERN.test(text)) return null;
  const ids = participantIndex.findNames(text).map(({ value }) => value.id);
  for (const { participant } of findPhoneNumbers(text, participantIndex.senderNumbers)) {
    // An unknown number can belong to a participant who is listed by name.
    if (!participant) return null;
    ids.push(participant.id);
  }
  return ids;
}

/** Returns a test that is true for a system line that reveals nothing about anyone in `excludedIds`. */
export function createSystemLineFilter(chat: Chat, excludedIds: ReadonlySet<string>): (message: Message) => boolean {
  if (excludedIds.size === 0) return () => true;
  const { participantIndex, namedIdsByMessage } = getChatCache(chat);
  return (message) => {
    let namedIds = namedIdsByMessage.get(message);
    if (namedIds === undefined) {
      namedIds = listNamedParticipantIds(getFormattedText(message).text, participantIndex);
      namedIdsByMessage.set(message, namedIds);
    }
    return namedIds !== null && !namedIds.some((id) => excludedIds.has(id));
  };
}
