import { formatLongDate, formatPeriod } from '../../format/dates';
import { formatCount, formatNumber } from '../../format/quantities';
import type { ExportOptions } from '../export-options';
import type { DocumentContext } from './document-context';

/** `a`, `a and b`, `a, b and c` */
function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** `2 of 5 people`, or null when everyone is included. */
export function describePeople({ chat, excludedIds }: DocumentContext): string | null {
  if (excludedIds.size === 0) return null;
  const totalCount = chat.participants.length;
  return `${formatNumber(totalCount - excludedIds.size)} of ${formatCount(totalCount, 'person', 'people')}`;
}

/** `1 March 2024 onwards`, or null when the dates are unbounded. */
export function describeDates({ from, to }: ExportOptions): string | null {
  if (from !== null) return to === null ? `${formatLongDate(from)} onwards` : formatPeriod(from, to);
  return to === null ? null : `${formatLongDate(to)} and earlier`;
}

/** `Photos and voice notes left out`, or null when every type is included. */
export function describeExcludedMedia(options: ExportOptions): string | null {
  const typeNames = [
    ...(options.includePhotos ? [] : ['photos']),
    ...(options.includeStickers ? [] : ['stickers']),
    ...(options.includeVoice ? [] : ['voice notes']),
  ];
  const list = formatList(typeNames);
  return list === '' ? null : `${list.charAt(0).toUpperCase()}${list.slice(1)} left out`;
}

/** Returns the sentences of `DocumentSummary.notes`. */
export function listNotes(context: DocumentContext, visibleNumberCount: number): string[] {
  const { options } = context;
  const [people, dates] = [describePeople(context), describeDates(options)];
  const exception = visibleNumberCount > 0 ? `, except ${formatCount(visibleNumberCount, 'chosen number')}` : '';
  const notes = [
    people && `Messages from ${people}`,
    dates && `Limited to ${dates}`,
    options.hideNumbers && `Phone numbers hidden${exception}`,
    !options.includeSystem && 'System messages left out',
    describeExcludedMedia(options),
    options.order === 'desc' && 'Newest first',
  ];
  return notes.flatMap((note) => (note ? [`${note}.`] : []));
}
