import type { WallClockTime } from '../../../src/core/chat/model';

export function getTimeFields(sentAt: WallClockTime) {
  const hour = sentAt.slice(11, 13);
  return {
    year: sentAt.slice(0, 4),
    shortYear: sentAt.slice(2, 4),
    month: sentAt.slice(5, 7),
    day: sentAt.slice(8, 10),
    hour,
    hour12: Number(hour) % 12 || 12,
    isAfternoon: Number(hour) >= 12,
    minute: sentAt.slice(14, 16),
    second: sentAt.slice(17, 19),
  };
}

export type TimeFields = ReturnType<typeof getTimeFields>;
