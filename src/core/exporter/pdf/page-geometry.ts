import type { TextDirection } from '../../chat/model';
import type { RenderOptions } from '../document/model';
import type { Paper } from '../export-options';

export interface Size {
  widthPt: number;
  heightPt: number;
}

/** A rectangle, measured from the top left corner of its page. */
export interface Frame extends Size {
  leftPt: number;
  topPt: number;
}

export interface PageGeometry {
  paper: Size;
  /** The paper without its margins. */
  body: Frame;
  /** Null unless the layout is a table. */
  tableHeader: Frame | null;
  /** The frames that messages flow through, in reading order. They have the same size. */
  columns: [Frame, ...Frame[]];
  footer: Frame;
}

const PAPER_SIZES: Record<Paper, Size> = {
  A4: { widthPt: 595.28, heightPt: 841.89 },
  Letter: { widthPt: 612, heightPt: 792 },
  Legal: { widthPt: 612, heightPt: 1008 },
};

const SIDE_MARGIN_PT = 42;
const TOP_MARGIN_PT = 42;
const BOTTOM_MARGIN_PT = 57;
const COLUMN_GAP_PT = 24;
const FOOTER_GAP_PT = 9;
const FOOTER_HEIGHT_PT = 21;

export const FOOTER_TEXT_SIZE_PT = 7.5;
/** Below the footer's top. It is where a line of `FOOTER_HEIGHT_PT` has its baseline. */
export const FOOTER_BASELINE_PT = 13.5;

/** expo-print takes whole points and Chromium lays out whole CSS pixels. 3 pt is exactly 4 px. */
function roundDownToPrintGrid(lengthPt: number): number {
  return Math.floor(lengthPt / 3) * 3;
}

function splitIntoColumns(body: Frame, direction: TextDirection): [Frame, Frame] {
  const widthPt = roundDownToPrintGrid((body.widthPt - COLUMN_GAP_PT) / 2);
  const left = { ...body, widthPt };
  const right = { ...left, leftPt: body.leftPt + body.widthPt - widthPt };
  return direction === 'rtl' ? [right, left] : [left, right];
}

export function getPageGeometry(
  options: Pick<RenderOptions, 'paper' | 'pdfLayout' | 'textSizePt'>,
  direction: TextDirection,
): PageGeometry {
  const paper = PAPER_SIZES[options.paper];
  const widthPt = roundDownToPrintGrid(paper.widthPt - 2 * SIDE_MARGIN_PT);
  const heightPt = roundDownToPrintGrid(paper.heightPt - TOP_MARGIN_PT - BOTTOM_MARGIN_PT);
  const body = { leftPt: (paper.widthPt - widthPt) / 2, topPt: TOP_MARGIN_PT, widthPt, heightPt };
  const footer = { ...body, topPt: body.topPt + heightPt + FOOTER_GAP_PT, heightPt: FOOTER_HEIGHT_PT };

  if (options.pdfLayout !== 'table') {
    const isTwoColumn = options.pdfLayout === 'twoColumn';
    return {
      paper,
      body,
      footer,
      tableHeader: null,
      columns: isTwoColumn ? splitIntoColumns(body, direction) : [body],
    };
  }
  const tableHeader = { ...body, heightPt: roundDownToPrintGrid(2 * options.textSizePt + 2) };
  const rows = { ...body, topPt: body.topPt + tableHeader.heightPt, heightPt: heightPt - tableHeader.heightPt };
  return { paper, body, footer, tableHeader, columns: [rows] };
}
