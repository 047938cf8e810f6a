import type { PDFFont } from '@cantoo/pdf-lib';

import { formatPeriod } from '../../../format/dates';
import { formatNumber } from '../../../format/quantities';
import type { Palette } from '../../html/styles/palette';
import { FOOTER_BASELINE_PT, FOOTER_TEXT_SIZE_PT, type Frame, type PageGeometry } from '../page-geometry';
import { drawInGrayscale } from './grayscale';
import type { OutputPage, Placement } from './page-flow';
import { formatLiteralString, formatOperands } from './pdf-syntax';

export interface PageOptions {
  geometry: PageGeometry;
  palette: Palette;
  isGrayscale: boolean;
}

interface PageStyle extends PageOptions {
  footerFont: PDFFont;
}

export const FOOTER_FONT_NAME = '/Footer';

const RULE_WIDTH_PT = 0.5;

/** `color` is `#RRGGBB`. */
function setFillColor(color: string): string {
  return `${formatOperands(...[1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16) / 255))} rg`;
}

function drawRule({ geometry, palette }: PageStyle, { leftPt, topPt, widthPt, heightPt }: Frame): string {
  const rectangle = formatOperands(leftPt, geometry.paper.heightPt - topPt - heightPt, widthPt, heightPt);
  return `${setFillColor(palette.border)} ${rectangle} re f`;
}

function drawFooterText(
  { geometry, palette, footerFont }: PageStyle,
  text: string,
  alignment: 'center' | 'right',
): string {
  const { footer, paper } = geometry;
  const freeWidthPt = footer.widthPt - footerFont.widthOfTextAtSize(text, FOOTER_TEXT_SIZE_PT);
  const x = footer.leftPt + (alignment === 'center' ? freeWidthPt / 2 : freeWidthPt);
  const position = formatOperands(x, paper.heightPt - footer.topPt - FOOTER_BASELINE_PT);
  const font = `${FOOTER_FONT_NAME} ${FOOTER_TEXT_SIZE_PT} Tf`;
  return `${setFillColor(palette.muted)} BT ${font} ${position} Td ${formatLiteralString(text)} Tj ET`;
}

/** In reading order. The resource name of a placement's form is `/X` and its index. */
export function listPlacements({ section, placements }: OutputPage): Placement[] {
  return [section.tableHeader, ...placements, section.footerTitle].filter((placement) => placement !== null);
}

/** Returns the content stream of an output page. */
export function drawPage(style: PageStyle, page: OutputPage, pageNumber: number, pageCount: number): string {
  const { paper, body, footer } = style.geometry;
  const { section, days } = page;
  const forms = listPlacements(page).map(
    ({ frame }, index) => `q 1 0 0 1 ${formatOperands(frame.leftPt, paper.heightPt - frame.topPt)} cm /X${index} Do Q`,
  );
  const operations = style.isGrayscale ? [drawInGrayscale(paper, forms.join('\n'))] : forms;
  if (section.frames.length > 1) {
    operations.push(drawRule(style, { ...body, leftPt: (paper.widthPt - RULE_WIDTH_PT) / 2, widthPt: RULE_WIDTH_PT }));
  }
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (section.hasDaysInFooter && firstDay && lastDay) {
    operations.push(drawFooterText(style, formatPeriod(firstDay, lastDay), 'center'));
  }
  if (section.footerTitle) {
    operations.push(drawRule(style, { ...footer, heightPt: RULE_WIDTH_PT }));
    operations.push(drawFooterText(style, `Page ${formatNumber(pageNumber)} of ${formatNumber(pageCount)}`, 'right'));
  }
  return operations.join('\n');
}
