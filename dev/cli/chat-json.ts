import { getFormattedText } from '../../src/core/chat/formatted-text';
import type { Chat, Message } from '../../src/core/chat/model';
import { getTextDirection } from '../../src/core/chat/text-direction';

const CHUNK_MESSAGE_COUNT = 2000;

function toMessageJson(message: Message, senderNames: ReadonlyMap<string, string>) {
  const { index, sentAt, senderId, kind, isEdited, isForwarded, replyToIndex, quote, media, pollOptions } = message;
  const { text, spans } = getFormattedText(message);
  return {
    index,
    sentAt,
    sender: senderId === null ? null : (senderNames.get(senderId) ?? null),
    kind,
    text,
    direction: getTextDirection(text),
    spans: spans.map(({ style, start, end }) => ({ style, start, end, text: text.slice(start, end) })),
    isEdited,
    isForwarded,
    replyToIndex,
    quote,
    media: media && { type: media.type, fileName: media.fileName, present: media.file !== null },
    pollOptions: pollOptions ?? [],
  };
}

/** The output of `convert --format json`, and the form in which fixtures state their expected result. */
export function toChatJson(chat: Chat) {
  const senderNames = new Map(chat.participants.map(({ id, displayName }) => [id, displayName]));
  return {
    chat: { chatName: chat.name, platform: chat.platform, isGroup: chat.isGroup, dateOrder: chat.dateOrder },
    messages: chat.messages.map((message) => toMessageJson(message, senderNames)),
  };
}

export type ChatJson = ReturnType<typeof toChatJson>;

/** Yields `toChatJson(chat)` as JSON in chunks, because the JSON of a large chat exceeds the maximum string length. */
export function* serializeChatJson(chat: Chat): Generator<string> {
  yield `{"chat":${JSON.stringify(toChatJson({ ...chat, messages: [] }).chat)},"messages":[`;
  for (let start = 0; start < chat.messages.length; start += CHUNK_MESSAGE_COUNT) {
    const { messages } = toChatJson({ ...chat, messages: chat.messages.slice(start, start + CHUNK_MESSAGE_COUNT) });
    yield `${start === 0 ? '' : ','}\n${messages.map((message) => JSON.stringify(message)).join(',\n')}`;
  }
  yield '\n]}\n';
}
