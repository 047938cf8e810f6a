import { formatNumber } from '../../../format/quantities';
import type { DocumentSummary } from '../../document/model';
import { html, type SafeHtml } from '../safe-html';

function renderTotal(count: number, singular: string, plural: string): SafeHtml {
  return html`<li><b>${formatNumber(count)}</b> ${count === 1 ? singular : plural}</li>`;
}

export function renderTotals({ messageCount, senders, mediaCount }: DocumentSummary): SafeHtml {
  return html`<ul class="totals">${[
    renderTotal(messageCount, 'message', 'messages'),
    renderTotal(senders.length, 'person', 'people'),
    renderTotal(mediaCount, 'media', 'media'),
  ]}</ul>`;
}
