import { formatDayLabel, getCalendarDate } from '../../../format/dates';
import { formatCount } from '../../../format/quantities';
import type { DocumentEntry, DocumentGap, DocumentMessage } from '../../document/model';
import type { EmbeddedMedia } from '../embed-media';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';
import { renderBubble } from './bubble';
import { renderRow } from './row';

function renderGap({ messageCount }: DocumentGap): SafeHtml {
  return html`<div class="gap">${formatCount(messageCount, 'message')} left out</div>`;
}

/**
 * A bubble starts with a day label unless `previousMessage` is from the same day. `media` is the result of `embedMedia`
 * for the entry's attachment.
 */
export function renderEntry(
  context: TemplateContext,
  entry: DocumentEntry,
  previousMessage: DocumentMessage | null,
  media: EmbeddedMedia | null,
): SafeHtml {
  if (entry.type === 'gap') return renderGap(entry);
  if (context.arrangement === 'rows') return renderRow(context, entry, media);
  if (previousMessage?.sentAt.startsWith(getCalendarDate(entry.sentAt))) {
    return renderBubble(context, entry, media, !context.hasRecordDetails && previousMessage.sender === entry.sender);
  }
  // WebKit ignores `break-after: avoid`, so a wrapper keeps the label on the page of its first message.
  const bubble = renderBubble(context, entry, media, false);
  return html`<div class="day-start"><h2 class="day">${formatDayLabel(entry.sentAt)}</h2>${bubble}</div>`;
}
