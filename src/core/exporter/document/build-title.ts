import { getChatTitle } from '../../chat/chat-import';
import type { DocumentContext } from './document-context';
import { isEntirelyHidden } from './participant-labels';

const FALLBACK_TITLE = 'Chat';

/** The title is also the output's file name, its footer and its metadata. */
export function buildTitle(context: DocumentContext): string {
  const { chatImport, participantIndex, excludedIds, rewriter, getLabel, hideExcludedNames } = context;
  const participant = chatImport.chatNameAlias === null ? participantIndex.findByLabel(chatImport.chatName) : undefined;
  if (participant) return excludedIds.has(participant.id) ? FALLBACK_TITLE : getLabel(participant);

  const title = hideExcludedNames(rewriter.rewritePlainText(getChatTitle(chatImport)));
  return isEntirelyHidden(title) ? FALLBACK_TITLE : title;
}
