import { formatDayAndMonth, formatShortDate, getLocalCalendarDate } from '../format/dates';
import { formatBytes, formatCount } from '../format/quantities';
import type { ExportFile } from './export-file';

/** `486 pages · 6.2 MB` or `48 MB` */
export function formatFileSize({ pageCount, bytes }: ExportFile): string {
  return pageCount === null ? formatBytes(bytes) : `${formatCount(pageCount, 'page')} · ${formatBytes(bytes)}`;
}

/** `Today`, `4 Jan` within the year of `nowMs`, otherwise `28 Dec 2023` */
export function formatCreationDate({ createdAt }: ExportFile, nowMs: number): string {
  const [date, today] = [getLocalCalendarDate(createdAt), getLocalCalendarDate(new Date(nowMs))];
  if (date === today) return 'Today';
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatShortDate(date);
}
