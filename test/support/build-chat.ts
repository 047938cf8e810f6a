import type { ChatImport } from '../../src/core/chat/chat-import';
import { SENDER_COLOR_COUNT, type Chat, type Message, type Participant } from '../../src/core/chat/model';
import { IMPORTS_DIRECTORY } from '../../src/core/storage-paths';

const FIRST_SENT_AT = '2024-03-15T09:00:00';
const MS_PER_MINUTE = 60_000;

function getDefaultSentAt(index: number): string {
  return new Date(Date.parse(`${FIRST_SENT_AT}Z`) + index * MS_PER_MINUTE).toISOString().slice(0, 19);
}

function getDefaultKind({ media, pollOptions, senderId }: Partial<Message>): Message['kind'] {
  if (media) return 'media';
  if (pollOptions) return 'poll';
  return senderId === null ? 'system' : 'text';
}

/** By default Ana sends "Message <index>", `index` minutes after 09:00 on 15 March 2024. `kind` follows the fields. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const index = overrides.index ?? 0;
  const kind = overrides.kind ?? getDefaultKind(overrides);
  return {
    index,
    sentAt: getDefaultSentAt(index),
    senderId: kind === 'system' ? null : 'Ana',
    actorName: null,
    kind,
    body: kind === 'media' || kind === 'deleted' ? '' : `Message ${index}`,
    isForwarded: false,
    isEdited: false,
    replyToIndex: null,
    quote: null,
    media: null,
    pollOptions: null,
    ...overrides,
  };
}

function listParticipants(messages: readonly Message[]): Participant[] {
  const messageCounts = new Map<string, number>();
  for (const { senderId } of messages) {
    if (senderId !== null) messageCounts.set(senderId, (messageCounts.get(senderId) ?? 0) + 1);
  }
  return [...messageCounts].map(([id, messageCount], index) => ({
    id,
    displayName: id,
    isPhoneNumber: id.startsWith('+'),
    colorIndex: index % SENDER_COLOR_COUNT,
    messageCount,
  }));
}

/** Numbers the messages and derives the participants. A `senderId` is also the display name. */
export function buildChat(messageOverrides: readonly Partial<Message>[], overrides: Partial<Chat> = {}): Chat {
  const messages = messageOverrides.map((message, index) => buildMessage({ ...message, index }));
  const participants = listParticipants(messages);
  return {
    name: 'Lisbon trip',
    platform: 'android',
    isGroup: participants.length > 2,
    dateOrder: 'DMY',
    isDateOrderAmbiguous: false,
    hasSeconds: false,
    inferredOwnerId: null,
    participants,
    messages,
    ...overrides,
  };
}

export function buildChatImport(chat: Chat, overrides: Partial<ChatImport> = {}): ChatImport {
  const id = overrides.id ?? 'import-1';
  return {
    id,
    sourceKind: 'zip',
    platform: chat.platform,
    chatName: chat.name,
    isGroup: chat.isGroup,
    importedAt: '2024-04-01T12:00:00.000Z',
    workDir: `${IMPORTS_DIRECTORY}/${id}`,
    bytes: 2048,
    messageCount: chat.messages.length,
    mediaCount: chat.messages.filter(({ media }) => media?.file).length,
    firstAt: chat.messages[0]?.sentAt ?? FIRST_SENT_AT,
    lastAt: chat.messages.at(-1)?.sentAt ?? FIRST_SENT_AT,
    dateOrder: chat.dateOrder,
    transcriptFileName: `WhatsApp Chat with ${chat.name}.txt`,
    transcriptBytes: 2048,
    transcriptSha256: '0123456789abcdef'.repeat(4),
    chatNameAlias: null,
    ownerParticipantId: chat.inferredOwnerId,
    isOwnerPromptDismissed: false,
    participantAliases: {},
    dateOrderOverride: null,
    ...overrides,
  };
}
