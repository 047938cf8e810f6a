import type { ExportDocument } from '../../document/model';
import type { PageGeometry } from '../page-geometry';

/** With this scale and tighter padding, two columns take half the pages of one. */
const TWO_COLUMN_TEXT_SCALE = 0.9;

const MAX_RECORD_TEXT_SIZE_PT = 12;

const PAGINATION_CSS = `
@page { margin: 0; }
.unbroken { break-inside: avoid; }
.day { break-after: avoid; }
.marker { display: block; height: 1px; margin-bottom: -1px; }
`;

/** At 8.5 pt the 64 digits of a SHA-256 fit on one line. */
const TEXT_CSS = `
.meta { font-size: max(.72em, 6pt); }
.record-title { font-family: var(--font-serif); font-size: 2.2em; }
.record code { font-size: min(.92em, 8.5pt); }
`;

/** Chromium writes a circular corner as eight curves, a superellipse as two, and each dash of a border as a path. */
const SMALL_OUTPUT_CSS = `
.bubble, .tile { corner-shape: superellipse(1.1); }
.placeholder { border: none; background: var(--panel); }
.gap::before, .gap::after { border-top: .75pt solid var(--muted); }
`;

/** An image that is narrower than a phone's screenshot keeps that width and grows in height, up to most of a column. */
const PHOTO_CSS = `
.photo { --photo-height: clamp(var(--usual-photo-height), var(--usual-photo-height) * .45 / var(--ratio), 540pt); }
`;

const BUBBLES_CSS = `
:root { --bubble-width: 76%; --photo-width: 220pt; --usual-photo-height: 220pt; --sticker-size: 80pt; }
`;

const TWO_COLUMN_CSS = `
:root {
  --bubble-width: 92%; --bubble-padding: .32em .65em; --bubble-gap: .32em;
  --photo-width: 170pt; --usual-photo-height: 170pt; --sticker-size: 64pt;
}
body { line-height: 1.33; }
.day { padding: .6em 0; }
.meta { margin-top: .42em; }
.notice { max-width: 100%; }
`;

const RIGHT_TO_LEFT_TABLE_CSS = `
.row { flex-direction: row-reverse; }
.row, .row > .sender { text-align: right; }
.row .body > *, .row .sticker img { margin-left: auto; }
`;

/** Each row is laid out on its own, so the widths of the columns are estimated from their longest values. */
function renderTableCss(exportDocument: ExportDocument): string {
  const { summary, recordDetails, hasSeconds, options, entries, direction } = exportDocument;
  const longestNameLength = summary.senders.reduce((length, { name }) => Math.max(length, name.length), 0);
  const largestNumber = entries.reduce((number, entry) => Math.max(number, entry.type === 'gap' ? 0 : entry.number), 0);
  const timeWidthEm = 3 + (recordDetails && hasSeconds ? 1.6 : 0) + (options.clock === 'h12' ? 2 : 0);
  const dateWidthEm = recordDetails ? 9.8 : 6.6;
  return `
:root {
  --number-width: ${Math.max(1.8, String(largestNumber).length * 0.66)}em;
  --sender-width: min(${Math.max(3.8, longestNameLength * 0.62)}em, 12em, 18%);
  --date-width: min(${dateWidthEm + timeWidthEm}em, 28%);
  --photo-width: 160pt; --usual-photo-height: 120pt; --sticker-size: 48pt; --row-padding: .28em 0;
}
body { line-height: 1.33; }
.row > :not(.body), .row-header > .body { font-size: .84em; line-height: calc(1.33 / .84); }
${direction === 'rtl' ? RIGHT_TO_LEFT_TABLE_CSS : ''}`;
}

/** The styles that paper needs on top of the shared template styles. */
export function renderPrintCss(exportDocument: ExportDocument, geometry: PageGeometry): string {
  const { pdfLayout, textSizePt } = exportDocument.options;
  const sizeCss = `
body { font-size: ${textSizePt * (pdfLayout === 'twoColumn' ? TWO_COLUMN_TEXT_SCALE : 1)}pt; }
.record { font-size: ${Math.min(textSizePt * 0.9, MAX_RECORD_TEXT_SIZE_PT)}pt; line-height: 1.4; }
.row-header { height: ${geometry.tableHeader?.heightPt ?? 0}pt; align-items: flex-end; white-space: nowrap; }
`;
  const layoutCss = { bubbles: () => BUBBLES_CSS, twoColumn: () => TWO_COLUMN_CSS, table: renderTableCss };
  return PAGINATION_CSS + TEXT_CSS + SMALL_OUTPUT_CSS + PHOTO_CSS + sizeCss + layoutCss[pdfLayout](exportDocument);
}
