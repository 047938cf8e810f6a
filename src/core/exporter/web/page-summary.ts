import { formatLongDate, formatPeriod } from '../../format/dates';
import { formatNumber } from '../../format/quantities';
import type { DocumentEntry, DocumentSender, ExportDocument } from '../document/model';
import { html, type SafeHtml } from '../html/safe-html';
import { renderTotals } from '../html/templates/totals';

const MAX_LISTED_SENDER_COUNT = 12;

const VOICE_ADVICE = html`<noscript><p class="notes">If a voice note does not play here, open this file in a web browser to play or save it.</p></noscript>`;

function hasVoiceNote(entry: DocumentEntry): boolean {
  return entry.type === 'message' && entry.attachment?.type === 'voice' && entry.attachment.file !== null;
}

function renderSenders(senders: readonly DocumentSender[]): SafeHtml {
  const items = senders
    .slice(0, MAX_LISTED_SENDER_COUNT)
    .map(
      ({ name, colorIndex, messageCount }) =>
        html`<li class="c${colorIndex}"><bdi>${name}</bdi> <small>(${formatNumber(messageCount)})</small></li>`,
    );
  const unlistedCount = senders.length - items.length;
  const remainder = unlistedCount > 0 && html`<li><small>and ${formatNumber(unlistedCount)} more</small></li>`;
  return html`<ul class="people">${items}${remainder}</ul>`;
}

export function renderPageSummary({ title, summary, entries }: ExportDocument): SafeHtml {
  return html`<header class="summary">
<h1 dir="auto">${title}</h1>
<p class="period">${formatPeriod(summary.firstAt, summary.lastAt)}</p>
${renderTotals(summary)}
${renderSenders(summary.senders)}
${summary.notes.length > 0 && html`<p class="notes">${summary.notes.join(' ')}</p>`}
${summary.mediaCount > 0 && entries.some(hasVoiceNote) && VOICE_ADVICE}
</header>
`;
}

export function renderPageFooter({ createdOn }: ExportDocument): SafeHtml {
  return html`<footer>Made with Chatfolio on ${formatLongDate(createdOn)}</footer>\n`;
}
