import type { FontAssets } from '../../../../services/rendering';
import { FontCollector } from '../../fonts/font-collector';
import { renderFontCss } from '../../fonts/font-css';
import { html } from '../../html/safe-html';
import { renderRowHeader } from '../../html/templates/row';
import { FOOTER_TEXT_SIZE_PT } from '../page-geometry';
import type { PrintContext } from '../print-context';
import { addCoverText, COVER_CSS, renderCover } from '../templates/cover';
import { renderPrintDocument } from '../templates/print-document';
import type { Chunk } from './chunk';

/** The title's width leaves room for the centred dates of the page. */
const FRONT_MATTER_CSS = `
body > * + * { break-before: page; }
.footer-title {
  width: 33%; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; text-align: left;
  font-size: ${FOOTER_TEXT_SIZE_PT}pt; color: var(--muted);
}
`;

/** Renders one page each for the footer title, the table header and the cover, as far as the options need them. */
export async function createFrontMatterChunk(fontAssets: FontAssets, context: PrintContext): Promise<Chunk> {
  const { exportDocument, geometry } = context;
  const { title, options } = exportDocument;
  const fonts = new FontCollector(context.fontSelector, 'sans');
  fonts.addText(title);
  if (options.cover) addCoverText(fonts, exportDocument);

  const pages = [
    // The no-break space keeps the page from counting as blank when the title is invisible.
    html`<div class="footer-title" dir="auto" style="line-height:${geometry.footer.heightPt}pt">${title}&nbsp;</div>`,
    geometry.tableHeader && renderRowHeader(context.templateContext),
    options.cover && renderCover(exportDocument, geometry.body),
  ];
  const css = (await renderFontCss(fontAssets, fonts, context.signal)) + context.css + FRONT_MATTER_CSS + COVER_CSS;
  return {
    sectionName: 'frontMatter',
    pageSize: geometry.body,
    bookmarkTitle: 'Cover',
    itemCount: 0,
    renderHtml: () => renderPrintDocument(css, geometry.body, html`${pages}`),
  };
}
