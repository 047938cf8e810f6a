import { formatDayLabel, formatMonth } from '../../../format/dates';
import type { ObjectWriter } from './object-writer';
import type { DayStart, Position } from './page-flow';
import { formatOperands, formatTextString, type Reference } from './pdf-syntax';

export interface Bookmark extends Position {
  title: string;
}

const MAX_DAY_BOOKMARK_COUNT = 31;

/** Returns one bookmark per day for a short chat, and one per month otherwise. */
export function createPeriodBookmarks(dayStarts: readonly DayStart[]): Bookmark[] {
  const formatTitle = dayStarts.length <= MAX_DAY_BOOKMARK_COUNT ? formatDayLabel : formatMonth;
  const bookmarks = new Map<string, Bookmark>();
  for (const { day, ...position } of dayStarts) {
    const title = formatTitle(day);
    if (!bookmarks.has(title)) bookmarks.set(title, { title, ...position });
  }
  return Array.from(bookmarks.values());
}

/** `bookmarks` must not be empty. */
export async function writeOutline(
  writer: ObjectWriter,
  bookmarks: readonly Bookmark[],
  pages: readonly Reference[],
  pageHeightPt: number,
): Promise<Reference> {
  const root = writer.reserveReference();
  const items = bookmarks.map(() => writer.reserveReference());
  for (const [index, { title, pageIndex, topPt }] of bookmarks.entries()) {
    const [previous, next] = [items[index - 1], items[index + 1]];
    const entries = [
      `/Title${formatTextString(title)}/Parent ${root}`,
      `/Dest[${pages[pageIndex]}/XYZ null ${formatOperands(pageHeightPt - topPt)} null]`,
      previous ? `/Prev ${previous}` : '',
      next ? `/Next ${next}` : '',
    ];
    await writer.writeObject(`<<${entries.join('')}>>`, items[index]);
  }
  return writer.writeObject(`<</Type/Outlines/Count ${items.length}/First ${items[0]}/Last ${items.at(-1)}>>`, root);
}
