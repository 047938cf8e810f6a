import type { WallClockTime } from '../../src/core/chat/model';
import type { Random } from './random';

const FIRST_DAY_MS = Date.UTC(2024, 2, 15);
const MS_PER_DAY = 86_400_000;
const DAY_START_SEC = 8 * 3600;
/** Messages are sent from 08:00 to 23:00. */
const ACTIVE_SEC_PER_DAY = 15 * 3600;
/** A longer chat gets shorter gaps, so that no date is in the future. */
const MAX_DAY_COUNT = 600;
const MAX_MEAN_GAP_SEC = 30 * 60;
const MEAN_EXCHANGE_LENGTH = 4;

export interface Timeline {
  /** Moves to the next occurrence of `time`, given as `HH:mm`. */
  skipToTime(time: string): void;
  skipToNextExchange(): void;
  /** Returns the time of the next message. */
  takeTime(): WallClockTime;
}

export function createTimeline(random: Random, messageCount: number, hasSeconds: boolean): Timeline {
  const meanGapSec = Math.min(MAX_MEAN_GAP_SEC, (MAX_DAY_COUNT * ACTIVE_SEC_PER_DAY) / messageCount);
  let activeSec = 0;

  return {
    skipToTime(time) {
      const timeOfDaySec = Date.parse(`1970-01-01T${time}Z`) / 1000 - DAY_START_SEC;
      activeSec = Math.ceil((activeSec - timeOfDaySec) / ACTIVE_SEC_PER_DAY) * ACTIVE_SEC_PER_DAY + timeOfDaySec;
    },
    skipToNextExchange() {
      activeSec += random.getNumber(0.1, 1.7) * meanGapSec * MEAN_EXCHANGE_LENGTH;
    },
    takeTime() {
      const dayMs = FIRST_DAY_MS + Math.floor(activeSec / ACTIVE_SEC_PER_DAY) * MS_PER_DAY;
      const isoTime = new Date(dayMs + (DAY_START_SEC + (activeSec % ACTIVE_SEC_PER_DAY)) * 1000).toISOString();
      activeSec += random.getNumber(0.01, 0.07) * meanGapSec;
      return hasSeconds ? isoTime.slice(0, 19) : `${isoTime.slice(0, 16)}:00`;
    },
  };
}
