import type { DocumentMessage } from '../../document/model';
import type { EmbeddedMedia } from '../embed-media';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';
import { renderMessageBody } from './message-body';
import { formatMessageDate, formatMessageTime, renderIdAttribute, renderSender } from './message-labels';

const CONTINUATION_CLASS = html` continued`;

function renderMeta(context: TemplateContext, message: DocumentMessage): SafeHtml {
  let label = formatMessageTime(context, message);
  if (context.hasRecordDetails) label = `No. ${message.number} · ${formatMessageDate(context, message)}, ${label}`;
  return html`<small class="meta"> ${message.isEdited ? `Edited · ${label}` : label}</small>`;
}

/** `isContinuation` is true when the bubble directly follows one of the same sender. */
export function renderBubble(
  context: TemplateContext,
  message: DocumentMessage,
  media: EmbeddedMedia | null,
  isContinuation: boolean,
): SafeHtml {
  const id = renderIdAttribute(context, message);
  const body = renderMessageBody(context, message, media, renderMeta(context, message));
  if (!message.sender) return html`<div class="message notice"${id}>${body}</div>`;
  const { className, label } = renderSender(message.sender);
  return html`<div class="message bubble ${className}${isContinuation && CONTINUATION_CLASS}"${id}>${label}${body}</div>`;
}
