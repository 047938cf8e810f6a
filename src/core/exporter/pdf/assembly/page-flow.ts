import type { CalendarDate } from '../../../chat/model';
import { CHUNK_END_MARKER, MARKER_SCHEME, parseDayMarker } from '../markers';
import type { Frame, PageGeometry } from '../page-geometry';
import type { PrintedLink, PrintedPage } from './parse-printed-pdf';
import type { Reference } from './pdf-syntax';

/** A printed page, drawn with its top left corner at that of `frame`. */
export interface Placement {
  form: Reference;
  frame: Frame;
}

/** A run of pages with the same frames. Each section starts on a new page. */
export interface Section {
  frames: PageGeometry['columns'];
  /** Null for the cover, which has no footer. */
  footerTitle: Placement | null;
  tableHeader: Placement | null;
  hasDaysInFooter: boolean;
}

export interface OutputPage {
  section: Section;
  placements: Placement[];
  /** Measured from the corner of the paper. */
  links: PrintedLink[];
  /** The days whose messages are on the page, in reading order. Empty when the printer reports no markers. */
  days: CalendarDate[];
}

export interface Position {
  pageIndex: number;
  topPt: number;
}

export interface DayStart extends Position {
  day: CalendarDate;
}

/** A day marker within this distance of a column's top has no message of the previous day above it. */
const COLUMN_TOP_TOLERANCE_PT = 2;

/** Returns how much of a chunk's last page is filled, or 0 when the printer reports no markers. */
export function getEndOffsetPt(pages: readonly PrintedPage[]): number {
  return pages.at(-1)?.links.find(({ uri }) => uri === CHUNK_END_MARKER)?.topPt ?? 0;
}

/** Assigns printed pages to the columns of output pages. It keeps positions only, never content. */
export class PageFlow {
  readonly pages: OutputPage[] = [];
  readonly dayStarts: DayStart[] = [];
  private column: { page: OutputPage; frame: Frame } | null = null;

  /** With an `offsetPt` above 0, `form` shares the previous column and is blank above that offset. */
  placeForm(section: Section, form: Reference, links: readonly PrintedLink[], offsetPt: number): Position {
    const { page, frame } = offsetPt > 0 && this.column ? this.column : this.startColumn(section);
    const pageIndex = this.pages.length - 1;
    page.placements.push({ form, frame });

    const previousDay = this.dayStarts.at(-1)?.day;
    const startsWithDay = links.some(({ uri, topPt }) => parseDayMarker(uri) && topPt < COLUMN_TOP_TOLERANCE_PT);
    if (previousDay && page.days.length === 0 && !startsWithDay) page.days.push(previousDay);

    for (const link of links) {
      const day = parseDayMarker(link.uri);
      const topPt = frame.topPt + link.topPt;
      if (day) {
        page.days.push(day);
        this.dayStarts.push({ day, pageIndex, topPt });
      } else if (!link.uri.startsWith(MARKER_SCHEME)) {
        page.links.push({ ...link, leftPt: frame.leftPt + link.leftPt, topPt });
      }
    }
    return { pageIndex, topPt: frame.topPt + offsetPt };
  }

  private startColumn(section: Section): { page: OutputPage; frame: Frame } {
    const previous = this.column?.page.section === section ? this.column : null;
    const nextFrame = previous && section.frames[section.frames.indexOf(previous.frame) + 1];
    if (previous && nextFrame) {
      this.column = { page: previous.page, frame: nextFrame };
    } else {
      this.column = { page: { section, placements: [], links: [], days: [] }, frame: section.frames[0] };
      this.pages.push(this.column.page);
    }
    return this.column;
  }
}
