import { formatLongDate, formatPeriod } from '../../../format/dates';
import { formatCount, formatNumber } from '../../../format/quantities';
import type { DocumentSender, ExportDocument } from '../../document/model';
import type { FontCollector } from '../../fonts/font-collector';
import { html, type SafeHtml } from '../../html/safe-html';
import { renderTotals } from '../../html/templates/totals';
import type { Size } from '../page-geometry';

const MAX_SENDER_ROW_COUNT = 10;

/** WebKit rounds a page's height down, and a full-height box would spill onto a second page. */
const HEIGHT_RESERVE_PT = 6;

export const COVER_CSS = `
.cover { display: flex; flex-direction: column; font-size: 12pt; line-height: 1.35; }
.cover main { margin: auto 0; padding-bottom: 24pt; }
.cover main::before { content: ''; display: block; width: 44pt; height: 5pt; border-radius: 3pt; background: var(--accent); }
.cover h1 {
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 5; overflow: hidden;
  margin-top: 20pt; font-family: var(--font-serif); line-height: 1.3; text-align: left;
}
.period { margin-top: 6pt; font-size: 15pt; color: var(--muted); }
.totals {
  display: flex; margin: 36pt 0 28pt; padding: 18pt 0; color: var(--muted);
  border: solid var(--border); border-width: .75pt 0;
}
.totals li { flex: 1; }
.totals b { display: block; font-size: 27pt; line-height: 1.25; color: var(--text); }
.senders { display: grid; grid-template-columns: fit-content(38%) 1fr auto; align-items: center; gap: 0 18pt; }
.senders > span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; text-align: left; line-height: 24pt; }
.senders > div { height: 6.5pt; min-width: 6.5pt; border-radius: 4pt; background: var(--sender); }
.senders > small { font-size: inherit; text-align: right; font-variant-numeric: tabular-nums; }
.senders > .others { grid-column: span 2; color: var(--muted); }
.cover footer { font-size: 8.5pt; color: var(--muted); }
`;

function getTitleSizePt({ length }: string): number {
  if (length <= 24) return 44;
  return length <= 60 ? 30 : 22;
}

/** The last row of a larger group sums up the remaining people. */
function selectListedSenders(senders: readonly DocumentSender[]): readonly DocumentSender[] {
  return senders.length <= MAX_SENDER_ROW_COUNT ? senders : senders.slice(0, MAX_SENDER_ROW_COUNT - 1);
}

function renderSender({ name, colorIndex, messageCount }: DocumentSender, largestCount: number): SafeHtml {
  const percentage = ((100 * messageCount) / largestCount).toFixed(1);
  const bar = html`<div class="c${colorIndex}" style="width:${percentage}%"></div>`;
  return html`<span dir="auto">${name}</span>${bar}<small>${formatNumber(messageCount)}</small>`;
}

function renderOtherSenders(senders: readonly DocumentSender[]): SafeHtml {
  const messageCount = senders.reduce((sum, sender) => sum + sender.messageCount, 0);
  const label = formatCount(senders.length, 'other person', 'other people');
  return html`<span class="others">${label}</span><small>${formatNumber(messageCount)}</small>`;
}

function renderSenders(senders: readonly DocumentSender[]): SafeHtml {
  const listedSenders = selectListedSenders(senders);
  const otherSenders = senders.slice(listedSenders.length);
  const rows = listedSenders.map((sender) => renderSender(sender, senders[0]?.messageCount ?? 1));
  return html`<div class="senders">${rows}${otherSenders.length > 0 && renderOtherSenders(otherSenders)}</div>`;
}

export function addCoverText(fonts: FontCollector, { title, summary }: ExportDocument): void {
  fonts.addText(title, 'serif');
  for (const { name } of selectListedSenders(summary.senders)) fonts.addText(name);
}

export function renderCover({ title, createdOn, summary }: ExportDocument, { heightPt }: Size): SafeHtml {
  const notes = [`Made with Chatfolio on ${formatLongDate(createdOn)}.`, ...summary.notes];
  return html`<div class="cover" style="min-height:${heightPt - HEIGHT_RESERVE_PT}pt">
<main>
<h1 dir="auto" style="font-size:${getTitleSizePt(title)}pt">${title}</h1>
<p class="period">${formatPeriod(summary.firstAt, summary.lastAt)}</p>
${renderTotals(summary)}${renderSenders(summary.senders)}
</main>
<footer>${notes.join(' ')}</footer>
</div>`;
}
