import { formatLongDate, formatShortDate, formatTime, formatTimeWithSeconds } from '../../../format/dates';
import type { DocumentMessage, DocumentSender } from '../../document/model';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';

interface SenderMarkup {
  className: SafeHtml;
  label: SafeHtml;
}

const senderMarkups = new WeakMap<DocumentSender, SenderMarkup>();

export function renderSender(sender: DocumentSender): SenderMarkup {
  let markup = senderMarkups.get(sender);
  if (!markup) {
    markup = {
      className: html`c${sender.colorIndex}${sender.isOwner && ' own'}`,
      label: html`<b class="sender">${sender.name}</b>`,
    };
    senderMarkups.set(sender, markup);
  }
  return markup;
}

export function formatMessageTime({ showsSeconds, clock }: TemplateContext, { sentAt }: DocumentMessage): string {
  return showsSeconds ? formatTimeWithSeconds(sentAt, clock) : formatTime(sentAt, clock);
}

export function formatMessageDate({ hasRecordDetails }: TemplateContext, { sentAt }: DocumentMessage): string {
  return hasRecordDetails ? formatLongDate(sentAt) : formatShortDate(sentAt);
}

export function renderIdAttribute({ anchorIds }: TemplateContext, message: DocumentMessage): SafeHtml | null {
  const anchorId = anchorIds.get(message.number);
  return anchorId === undefined ? null : html` id="${anchorId}"`;
}
