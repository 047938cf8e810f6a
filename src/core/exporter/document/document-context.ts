import { getParticipantName, type ChatImport } from '../../chat/chat-import';
import type { Chat, Message, Participant } from '../../chat/model';
import type { ExportOptions } from '../export-options';
import { createExcludedNameMask } from './excluded-names';
import type { DocumentSender } from './model';
import { createParticipantIndex, type ParticipantIndex } from './participant-index';
import { createLabelGetter } from './participant-labels';
import { createMessageFilter, getExcludedParticipantIds } from './select-messages';
import { createTextRewriter, type NumberListener, type TextRewriter } from './text-rewriter';

export interface DocumentSource {
  chat: Chat;
  chatImport: ChatImport;
  options: ExportOptions;
}

/** What the builders of a document's parts share. */
export interface DocumentContext extends DocumentSource {
  excludedIds: ReadonlySet<string>;
  participantIndex: ParticipantIndex;
  /** One for every participant. `buildDocumentMessage` increments `messageCount`. */
  sendersById: ReadonlyMap<string, DocumentSender>;
  rewriter: TextRewriter;
  isSelected(message: Message): boolean;
  getLabel(participant: Participant): string;
  /** For text that no included participant typed, such as the title. */
  hideExcludedNames(text: string): string;
}

export function createDocumentContext(source: DocumentSource, onNumber: NumberListener): DocumentContext {
  const { chat, chatImport, options } = source;
  const excludedIds = getExcludedParticipantIds(chat, options);
  const participantIndex = createParticipantIndex(chat.participants, (participant) =>
    getParticipantName(chatImport, participant),
  );
  const labelSettings = { preferences: chatImport, participantIndex, excludedIds, hideNumbers: options.hideNumbers };
  const getLabel = createLabelGetter(labelSettings);
  const createSender = (participant: Participant): DocumentSender => ({
    name: getLabel(participant),
    colorIndex: participant.colorIndex,
    isOwner: participant.id === chatImport.ownerParticipantId,
    messageCount: 0,
  });

  return {
    chat,
    chatImport,
    options,
    excludedIds,
    participantIndex,
    sendersById: new Map(chat.participants.map((participant) => [participant.id, createSender(participant)])),
    rewriter: createTextRewriter({ options, participantIndex, getLabel, onNumber }),
    isSelected: createMessageFilter(chat, options),
    getLabel,
    hideExcludedNames: createExcludedNameMask(chat.participants, labelSettings),
  };
}
