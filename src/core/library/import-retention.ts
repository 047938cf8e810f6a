import { formatCount } from '../format/quantities';

export const IMPORT_RETENTION_DAYS = 7;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Rounds up. It never exceeds the retention period, even when the device's clock was set back. */
function getRemainingDays(importedAtMs: number, nowMs: number): number {
  return Math.ceil(IMPORT_RETENTION_DAYS - Math.max(0, nowMs - importedAtMs) / DAY_MS);
}

export function isImportExpired(importedAtMs: number, nowMs: number): boolean {
  return getRemainingDays(importedAtMs, nowMs) <= 0;
}

/** `5 days left` or `Last day` */
export function formatRemainingTime(importedAt: string, nowMs: number): string {
  const remainingDays = getRemainingDays(Date.parse(importedAt), nowMs);
  return remainingDays > 1 ? `${formatCount(remainingDays, 'day')} left` : 'Last day';
}
