import type { CalendarDate } from '../../chat/model';

/**
 * A marker is an invisible link in a chunk's HTML. Its annotation in the printed PDF tells the assembler where the
 * printer laid that element out. A printer that writes no link annotations, such as WebKit, reports no markers.
 */
export const MARKER_SCHEME = 'chatfolio:';

export const CHUNK_END_MARKER = `${MARKER_SCHEME}end`;

const DAY_MARKER_PREFIX = `${MARKER_SCHEME}day/`;

export function createDayMarker(day: CalendarDate): string {
  return DAY_MARKER_PREFIX + day;
}

/** Returns null when `uri` is not a day marker. */
export function parseDayMarker(uri: string): CalendarDate | null {
  return uri.startsWith(DAY_MARKER_PREFIX) ? uri.slice(DAY_MARKER_PREFIX.length) : null;
}
