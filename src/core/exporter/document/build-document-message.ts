import { prependCallerName } from '../../chat/call-notice';
import { getFormattedText, parseFormattedText } from '../../chat/formatted-text';
import type { FormattedText, Media, Message, MessageKind, Quote } from '../../chat/model';
import { getTextDirection } from '../../chat/text-direction';
import { isMediaTypeIncluded } from '../export-options';
import type { DocumentContext } from './document-context';
import type { DocumentAttachment, DocumentMessage, DocumentQuote } from './model';

/** A quoted message that is not in the export has no known date, and only a name for its sender. */
function isUnresolvedQuoteIncluded({ senderName }: Quote, { chat, options, excludedIds }: DocumentContext): boolean {
  if (options.from !== null || options.to !== null) return false;
  if (excludedIds.size === 0) return true;
  return chat.participants.some(({ id, displayName }) => displayName === senderName && !excludedIds.has(id));
}

function buildQuote(quote: Quote, replyToIndex: number | null, context: DocumentContext): DocumentQuote {
  const { chat, participantIndex, rewriter, getLabel, isSelected } = context;
  const target = replyToIndex === null ? undefined : chat.messages[replyToIndex];
  const isIncluded = target ? isSelected(target) : isUnresolvedQuoteIncluded(quote, context);
  if (!isIncluded) return { status: 'excluded' };

  const participant = participantIndex.findByLabel(quote.senderName);
  return {
    status: 'included',
    senderName: participant ? getLabel(participant) : rewriter.rewriteName(quote.senderName),
    text: rewriter.rewriteMessageText(parseFormattedText(quote.text)).text,
    colorIndex: participant?.colorIndex ?? null,
    targetNumber: target ? target.index + 1 : null,
  };
}

function buildAttachment(media: Media, { options, rewriter }: DocumentContext): DocumentAttachment {
  const { type, file } = media;
  const fileName = media.fileName === null ? null : rewriter.rewriteFileName(media.fileName);
  if (!file) return { type, fileName, status: 'missing', file: null };
  if (!isMediaTypeIncluded(type, options)) return { type, fileName, status: 'excluded', file: null };
  return { type, fileName, status: 'included', file };
}

function rewriteContent(content: FormattedText, kind: MessageKind, context: DocumentContext): FormattedText {
  const { rewriter, hideExcludedNames } = context;
  // The messenger writes the text of a deleted message, which can name the admin who deleted it.
  if (kind === 'deleted') return rewriter.rewriteSystemText({ text: hideExcludedNames(content.text), spans: [] });
  return kind === 'system' ? rewriter.rewriteSystemText(content) : rewriter.rewriteMessageText(content);
}

export function buildDocumentMessage(message: Message, context: DocumentContext): DocumentMessage {
  const { rewriter, sendersById } = context;
  const { senderId, kind, quote, media, pollOptions } = message;
  const sender = senderId === null ? null : (sendersById.get(senderId) ?? null);
  if (sender) sender.messageCount += 1;
  const content = getFormattedText(message);

  return {
    type: 'message',
    number: message.index + 1,
    sentAt: message.sentAt,
    sender,
    kind,
    content: rewriteContent(prependCallerName(message, content), kind, context),
    // Taken before rewriting, so that a leading "Participant 1" does not reverse an Arabic message.
    direction: getTextDirection(content.text),
    isForwarded: message.isForwarded,
    isEdited: message.isEdited,
    quote: quote && buildQuote(quote, message.replyToIndex, context),
    attachment: media && buildAttachment(media, context),
    pollOptions:
      pollOptions && pollOptions.map(({ label, votes }) => ({ label: rewriter.rewritePlainText(label), votes })),
  };
}
