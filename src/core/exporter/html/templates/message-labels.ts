import { formatLongDate, formatShortDate, formatTime, formatTimeWithSeconds } from '../../../format/dates';
import type { DocumentMessage } from '../../document/model';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';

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
