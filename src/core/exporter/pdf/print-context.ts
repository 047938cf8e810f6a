import type { ExportDocument } from '../document/model';
import { FontSelector } from '../fonts/font-selector';
import { LIGHT_PALETTE, type Palette } from '../html/styles/palette';
import { renderTemplateCss } from '../html/styles/template-css';
import { createTemplateContext, type TemplateContext } from '../html/template-context';
import { getPageGeometry, type PageGeometry } from './page-geometry';
import { renderPrintCss } from './templates/print-css';

/** What all chunks of one export share. */
export interface PrintContext {
  exportDocument: ExportDocument;
  geometry: PageGeometry;
  palette: Palette;
  templateContext: TemplateContext;
  fontSelector: FontSelector;
  /** All styles except the fonts. */
  css: string;
  signal: AbortSignal;
}

/** A shade darker than the app's background, which most printers would leave white. */
const COLOR_PALETTE: Palette = { ...LIGHT_PALETTE, bubble: '#F1F0F6' };

const GRAY_PALETTE: Palette = {
  text: '#000000',
  muted: '#555555',
  accent: '#333333',
  border: '#CCCCCC',
  bubble: '#F3F3F3',
  ownBubble: '#E0E0E0',
  panel: '#FFFFFF',
  senders: LIGHT_PALETTE.senders.map(() => '#222222'),
};

export function createPrintContext(exportDocument: ExportDocument, signal: AbortSignal): PrintContext {
  const { options, direction, entries } = exportDocument;
  const arrangement = options.pdfLayout === 'table' ? 'rows' : 'bubbles';
  const palette = options.mono ? GRAY_PALETTE : COLOR_PALETTE;
  const geometry = getPageGeometry(options, direction);
  return {
    exportDocument,
    geometry,
    palette,
    templateContext: createTemplateContext(exportDocument, arrangement),
    fontSelector: new FontSelector(entries),
    css: renderTemplateCss(arrangement, palette) + renderPrintCss(exportDocument, geometry),
    signal,
  };
}
