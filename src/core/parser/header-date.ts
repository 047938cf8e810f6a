import type { DateOrder } from '../chat/model';
import { toDayNumber, type DayNumber } from './calendar';
import { stripMarks } from './direction-marks';

/** The date of a header. Headers with the same date text share one object. */
export interface HeaderDate {
  /** The separator, and the position and width of the year. */
  shape: string;
  /** Null where the date is impossible in that order. */
  dayNumbers: Record<DateOrder, DayNumber | null>;
}

const FIELDS_PATTERN = /^(\d+)(\D+)(\d+)\D+(\d+)$/;

/** Returns null when the date is impossible in every order. */
export function parseHeaderDate(text: string): HeaderDate | null {
  const match = FIELDS_PATTERN.exec(text);
  if (!match) return null;
  const { 1: first = '', 2: separator = '', 3: second = '', 4: third = '' } = match;
  const canEndInYear = first.length <= 2 && third.length % 2 === 0;
  const canStartWithYear = third.length <= 2 && first.length % 2 === 0;
  const dayNumbers = {
    DMY: canEndInYear ? toDayNumber(Number(third), Number(second), Number(first)) : null,
    MDY: canEndInYear ? toDayNumber(Number(third), Number(first), Number(second)) : null,
    YMD: canStartWithYear ? toDayNumber(Number(first), Number(second), Number(third)) : null,
  };
  if ((dayNumbers.DMY ?? dayNumbers.MDY ?? dayNumbers.YMD) === null) return null;
  const yearPosition = first.length === 4 ? 'first' : third.length === 4 ? 'last' : 'short';
  return {
    shape: yearPosition + (separator.length === 1 ? separator : stripMarks(separator).replace(/\s/, ' ')),
    dayNumbers,
  };
}
