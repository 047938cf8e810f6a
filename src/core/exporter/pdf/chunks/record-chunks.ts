import type { FontAssets } from '../../../../services/rendering';
import type { RecordDetails } from '../../document/model';
import { addRecordFactText } from '../../fonts/add-record-text';
import { FontCollector } from '../../fonts/font-collector';
import { renderFontCss } from '../../fonts/font-css';
import { html, type SafeHtml } from '../../html/safe-html';
import {
  renderRecordAttachment,
  renderRecordAttachmentHeader,
  renderRecordFacts,
} from '../../html/templates/record-details';
import type { PrintContext } from '../print-context';
import { renderChunkDocument } from '../templates/print-document';
import type { Chunk, ChunkSource } from './chunk';

const MAX_ROW_COUNT = 1000;

/** The wrapper keeps the attachments' heading on the page of their first row. */
function renderOpening(details: RecordDetails, [firstRow, ...otherRows]: SafeHtml[]): SafeHtml {
  const header = renderRecordAttachmentHeader(details.attachments.length);
  const attachments = firstRow ? html`<div class="unbroken">${header}${firstRow}</div>${otherRows}` : null;
  return html`${renderRecordFacts(details)}${attachments}`;
}

/** Yields the Record details pages: the facts, then the list of attachments. */
export function createRecordChunks(fontAssets: FontAssets, context: PrintContext): ChunkSource {
  const details = context.exportDocument.recordDetails;
  const pageSize = context.geometry.body;
  let rowIndex = 0;

  async function readChunk(): Promise<Chunk | null> {
    const isFirst = rowIndex === 0;
    if (!details || (!isFirst && rowIndex >= details.attachments.length)) return null;
    const attachments = details.attachments.slice(rowIndex, rowIndex + MAX_ROW_COUNT);
    rowIndex += MAX_ROW_COUNT;

    const fonts = new FontCollector(context.fontSelector, 'sans');
    if (isFirst) {
      addRecordFactText(fonts, details);
      fonts.addText('', 'serif');
    }
    for (const { name } of attachments) fonts.addText(name);
    const css = (await renderFontCss(fontAssets, fonts, context.signal)) + context.css;
    const rows = attachments.map(renderRecordAttachment);
    const content = html`<div class="record">${isFirst ? renderOpening(details, rows) : rows}</div>`;
    return {
      sectionName: 'record',
      pageSize,
      bookmarkTitle: isFirst ? 'Record details' : null,
      itemCount: attachments.length,
      renderHtml: (startOffsetPt) => renderChunkDocument(css, pageSize, startOffsetPt, content),
    };
  }

  return { readChunk };
}
