import { getFormattedText } from '../../chat/formatted-text';
import type { Chat, Message } from '../../chat/model';
import { yieldToUi } from '../../tasks/task';
import { continuesName } from './name-finder';
import { createParticipantIndex, type ParticipantIndex } from './participant-index';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';

/**
 * A quotation mark, or a colon or line break before more text, introduces text that a person wrote, such as a group
 * name. An apostrophe between two letters does not.
 */
const QUOTED_TEXT_PATTERN = /["“”„«»‹›「」『』״：\n]|:\s|(?<!\p{L})['‘‚]/u;

/** With a second quotation, as in `from "Old" to "New"`, one of the two can be someone else's text. */
const SINGLE_QUOTATION_PATTERN = /^([^"“”„«»「」]+)["“„«「][^"“”„«»「」]*["“”»「」]([^"“”„«»「」]*)$/;

/** The ids of the participants in a system line's text and label, or null when it can stem from anyone. */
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

/** True for `Ana created group "Trip"`: the line starts with the participant who wrote its only quotation. */
function isQuotationAttributed(text: string, participantIndex: ParticipantIndex): boolean {
  const [, textBefore, textAfter = ''] = SINGLE_QUOTATION_PATTERN.exec(text) ?? [];
  if (textBefore === undefined || QUOTED_TEXT_PATTERN.test(textBefore + textAfter)) return false;
  const { findNames, senderNumbers } = participantIndex;
  return [...findNames(textBefore), ...findPhoneNumbers(textBefore, senderNumbers)].some(
    ({ start, end }) => start === 0 && !continuesName(textBefore, end),
  );
}

function listNamedParticipantIds(message: Message, participantIndex: ParticipantIndex): NamedParticipantIds {
  const { text } = getFormattedText(message);
  if (QUOTED_TEXT_PATTERN.test(text) && !isQuotationAttributed(text, participantIndex)) return null;
  const ids = participantIndex.findNames(text).map(({ value }) => value.id);
  for (const { participant } of findPhoneNumbers(text, participantIndex.senderNumbers)) {
    // An unknown number can belong to a participant who is listed by name.
    if (!participant) return null;
    ids.push(participant.id);
  }
  const actor = message.actorName === null ? undefined : participantIndex.findByLabel(message.actorName);
  return actor ? [...ids, actor.id] : ids;
}

function getNamedParticipantIds(message: Message, cache: ChatCache): NamedParticipantIds {
  let namedIds = cache.namedIdsByMessage.get(message);
  if (namedIds === undefined) {
    namedIds = listNamedParticipantIds(message, cache.participantIndex);
    cache.namedIdsByMessage.set(message, namedIds);
  }
  return namedIds;
}

/** Fills the cache in batches. Without this call, the first filter that excludes a participant fills it in one block. */
export async function prepareSystemLineFilter(chat: Chat, signal: AbortSignal): Promise<void> {
  const cache = getChatCache(chat);
  for (const message of chat.messages) {
    if (message.senderId !== null) continue;
    await yieldToUi(signal);
    getNamedParticipantIds(message, cache);
  }
}

/** Returns a test that is true for a system line that reveals nothing about anyone in `excludedIds`. */
export function createSystemLineFilter(chat: Chat, excludedIds: ReadonlySet<string>): (message: Message) => boolean {
  if (excludedIds.size === 0) return () => true;
  const cache = getChatCache(chat);
  return (message) => {
    const namedIds = getNamedParticipantIds(message, cache);
    return namedIds !== null && !namedIds.some((id) => excludedIds.has(id));
  };
}
