import type { ExportDocument } from '../../document/model';
import type { PdfLayout } from '../../export-options';
import type { PageGeometry } from '../page-geometry';

/** The denser layouts set their text below the chosen size. */
const TEXT_SCALES: Record<PdfLayout, number> = { bubbles: 1, twoColumn: 0.9, table: 0.9 };

const MAX_RECORD_TEXT_SIZE_PT = 12;

const PAGINATION_CSS = `
@page { margin: 0; }
.unbroken { break-inside: avoid; }
.day { break-after: avoid; }
.marker { display: block; height: 1px; margin-bottom: -1px; }
.record-title { font-family: var(--font-serif); font-size: 2.2em; }
`;

/** Chromium writes a circular corner as eight curves, a superellipse as two, and each dash of a border as a path. */
const SMALL_OUTPUT_CSS = `
.bubble, .tile { corner-shape: superellipse(1.1); }
.placeholder { border: none; background: var(--panel); }
.gap::before, .gap::after { border-top: .75pt solid var(--border); }
`;

const BUBBLES_CSS = `
:root { --bubble-width: 76%; --photo-width: 220pt; --photo-height: 220pt; --sticker-size: 80pt; }
`;

const TWO_COLUMN_CSS = `
:root {
  --bubble-width: 92%; --bubble-padding: .32em .65em; --bubble-gap: .32em;
  --photo-width: 170pt; --photo-height: 170pt; --sticker-size: 64pt;
}
body { line-height: 1.33; }
.day { padding: .6em 0; }
.meta { margin-top: .42em; }
.notice { max-width: 100%; }
`;

/** Each row is laid out on its own, so the widths of the columns are estimated from their longest values. */
function renderTableCss({ summary, recordDetails, hasSeconds, options, entries }: ExportDocument): string {
  const longestNameLength = summary.senders.reduce((length, { name }) => Math.max(length, name.length), 0);
  const largestNumber = entries.reduce((number, entry) => Math.max(number, entry.type === 'gap' ? 0 : entry.number), 0);
  const timeWidthEm = 3 + (recordDetails && hasSeconds ? 1.6 : 0) + (options.clock === 'h12' ? 2 : 0);
  const dateWidthEm = recordDetails ? 9.8 : 6.6;
  return `
:root {
  --number-width: ${Math.max(1.8, String(largestNumber).length * 0.66)}em;
  --sender-width: min(${Math.max(3.8, longestNameLength * 0.62)}em, 18%);
  --date-width: min(${dateWidthEm + timeWidthEm}em, 28%);
  --photo-width: 160pt; --photo-height: 120pt; --sticker-size: 48pt;
}
`;
}

/** The styles that paper needs on top of the shared template styles. */
export function renderPrintCss(exportDocument: ExportDocument, geometry: PageGeometry): string {
  const { pdfLayout, textSizePt } = exportDocument.options;
  const sizeCss = `
body { font-size: ${textSizePt * TEXT_SCALES[pdfLayout]}pt; }
.record { font-size: ${Math.min(textSizePt * 0.9, MAX_RECORD_TEXT_SIZE_PT)}pt; line-height: 1.4; }
.row-header { height: ${geometry.tableHeader?.heightPt ?? 0}pt; padding-top: 0; white-space: nowrap; }
`;
  const layoutCss = { bubbles: () => BUBBLES_CSS, twoColumn: () => TWO_COLUMN_CSS, table: renderTableCss };
  return PAGINATION_CSS + SMALL_OUTPUT_CSS + sizeCss + layoutCss[pdfLayout](exportDocument);
}
