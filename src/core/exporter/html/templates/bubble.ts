import type { DocumentMessage, DocumentSender } from '../../document/model';
import type { EmbeddedMedia } from '../embed-media';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';
import { renderMessageBody } from './message-body';
import { formatMessageDate, formatMessageTime, renderIdAttribute } from './message-labels';

function renderMeta(context: TemplateContext, message: DocumentMessage): SafeHtml {
  let label = formatMessageTime(context, message);
  if (context.hasRecordDetails) label = `No. ${message.number} · ${formatMessageDate(context, message)}, ${label}`;
  return html`<small class="meta"> ${message.isEdited ? `Edited · ${label}` : label}</small>`;
}

function getClassName(sender: DocumentSender, isContinuation: boolean): string {
  return `message bubble c${sender.colorIndex}${sender.isOwner ? ' own' : ''}${isContinuation ? ' continued' : ''}`;
}

/** `isContinuation` is true when the bubble directly follows one of the same sender. */
export function renderBubble(
  context: TemplateContext,
  message: DocumentMessage,
  media: EmbeddedMedia | null,
  isContinuation: boolean,
): SafeHtml {
  const { sender } = message;
  const id = renderIdAttribute(context, message);
  const body = renderMessageBody(context, message, media, renderMeta(context, message));
  if (!sender) return html`<div class="message notice"${id}>${body}</div>`;
  const className = getClassName(sender, isContinuation);
  return html`<div class="${className}"${id}><b class="sender">${sender.name}</b>${body}</div>`;
}
