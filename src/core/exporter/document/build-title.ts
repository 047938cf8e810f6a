import { getChatTitle } from '../../chat/chat-import';
import type { DocumentContext } from './document-context';
import { createExcludedNameMask } from './excluded-names';
import { containsLetter } from './participant-index';
import { HIDDEN_TEXT } from './participant-labels';

const FALLBACK_TITLE = 'Chat';

/** The title is also the output's file name, its footer and its metadata. */
export function buildTitle(context: DocumentContext): string {
  const { chatImport, participantIndex, excludedIds, rewriter, getLabel } = context;
  const participant = chatImport.chatNameAlias === null ? participantIndex.findByLabel(chatImport.chatName) : undefined;
  if (participant) return excludedIds.has(participant.id) ? FALLBACK_TITLE : getLabel(participant);

  const title = createExcludedNameMask(context)(rewriter.rewritePlainText(getChatTitle(chatImport)));
  return title.includes(HIDDEN_TEXT) && !containsLetter(title) ? FALLBACK_TITLE : title;
}
