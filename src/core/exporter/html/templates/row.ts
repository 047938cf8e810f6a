import type { DocumentMessage } from '../../document/model';
import type { EmbeddedMedia } from '../embed-media';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';
import { renderMessageBody } from './message-body';
import { formatMessageDate, formatMessageTime, renderIdAttribute, renderSender } from './message-labels';

const SYSTEM_SENDER = { className: html`system`, label: html`<b class="sender"></b>` };
const EDITED_LABEL = html` <small class="edited">Edited</small>`;

export function renderRowHeader({ hasRecordDetails }: TemplateContext): SafeHtml {
  const number = hasRecordDetails && html`<b class="number">No.</b>`;
  return html`<div class="row row-header">${number}<b class="date">Date and time</b><b class="sender">Sender</b><b class="body">Message</b></div>`;
}

export function renderRow(context: TemplateContext, message: DocumentMessage, media: EmbeddedMedia | null): SafeHtml {
  const { className, label } = message.sender ? renderSender(message.sender) : SYSTEM_SENDER;
  const id = renderIdAttribute(context, message);
  const number = context.hasRecordDetails && html`<span class="number">${message.number}</span>`;
  const time = formatMessageTime(context, message);
  const date = html`<span class="date">${formatMessageDate(context, message)}, <span>${time}</span></span>`;
  const body = renderMessageBody(context, message, media, message.isEdited ? EDITED_LABEL : null);
  return html`<div class="message row ${className}"${id}>${number}${date}${label}<div class="body">${body}</div></div>`;
}
