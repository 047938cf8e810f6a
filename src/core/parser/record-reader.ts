import { toAsciiDigits } from './digits';
import { hasMarkAt } from './direction-marks';
import { parseHeaderDate } from './header-date';
import { parseHeaderHour, type HeaderHour } from './header-hour';
import { matchHeader, type HeaderMatch } from './header-patterns';
import { findBodyStart, parseLabel } from './labels';
import { memoize } from './memoize';
import type { Header, Minutes, TranscriptRecord } from './record';

export interface RecordReader {
  /** Returns null when `line` does not start with a possible date and time. */
  readRecord(line: string, followsBareLineFeed: boolean): TranscriptRecord | null;
  /** The distinct hours and date shapes of the headers so far. */
  hours: HeaderHour[];
  dateShapes: Set<string>;
}

const MINUTES_PATTERN = /^[0-5]\d:[0-5]\d$/;

function parseMinutes(text: string): Minutes | null {
  if (MINUTES_PATTERN.test(text)) return { text, isoText: text };
  const isoText = toAsciiDigits(text.length === 2 ? `${text}:00` : text.replace('.', ':'));
  return MINUTES_PATTERN.test(isoText) ? { text, isoText } : null;
}

/** Returns a cached `parseHeaderHour`. The caches are nested, because joining their keys is slower than two lookups. */
function createHourCache(hours: HeaderHour[]): (match: HeaderMatch) => HeaderHour | null {
  const createCache = (isBeforeDate: boolean, hasSeconds: boolean) =>
    memoize((ending) =>
      memoize((start) => {
        const hour = parseHeaderHour({ start, ending, isBeforeDate, hasSeconds });
        if (hour) hours.push(hour);
        return hour;
      }),
    );
  const dateFirstCaches = { withSeconds: createCache(false, true), withoutSeconds: createCache(false, false) };
  const timeFirstCaches = { withSeconds: createCache(true, true), withoutSeconds: createCache(true, false) };
  return ({ isTimeFirst, minutes, ending, hour }) => {
    const caches = isTimeFirst ? timeFirstCaches : dateFirstCaches;
    return (minutes.length > 2 ? caches.withSeconds : caches.withoutSeconds)(ending)(hour);
  };
}

export function createRecordReader(): RecordReader {
  const hours: HeaderHour[] = [];
  const dateShapes = new Set<string>();
  const getDate = memoize((text) => {
    const date = parseHeaderDate(text);
    if (date) dateShapes.add(date.shape);
    return date;
  });
  const getHour = createHourCache(hours);
  const getMinutes = memoize(parseMinutes);
  const getLabel = memoize(parseLabel);
  let previousHeader: Header | null = null;

  function parseHeader(line: string): Header | null {
    const match = matchHeader(line);
    const date = match && getDate(match.date);
    const hour = date && getHour(match);
    if (!hour || (hour.family === 'bracket') !== match.isBracketed) return null;
    const start = line.slice(0, match.minutesIndex);
    const ending = hour.isBeforeDate ? line.slice(start.length + match.minutes.length, match.length) : match.ending;
    const header = { date, hour, start, ending, isMarked: hasMarkAt(line, 0) };
    // Without its final space, a header is also the start of lines that are no header.
    if (ending.endsWith(' ')) previousHeader = header;
    return header;
  }

  /** Returns null when `line` does not have `header` around possible minutes. */
  function createRecord(line: string, header: Header, followsBareLineFeed: boolean): TranscriptRecord | null {
    const { start, ending } = header;
    const minutesEnd = start.length + (header.hour.hasSeconds ? 5 : 2);
    if (line.slice(0, start.length) !== start || !line.startsWith(ending, minutesEnd)) return null;
    const minutes = getMinutes(line.slice(start.length, minutesEnd));
    if (!minutes) return null;
    const labelStart = minutesEnd + ending.length;
    const bodyStart = findBodyStart(line, labelStart);
    const label = getLabel(line.slice(labelStart, bodyStart));
    return { header, minutes, label, body: line.slice(label ? bodyStart : labelStart), followsBareLineFeed };
  }

  /** Most lines repeat the previous header but for its minutes, and need no pattern. */
  function readRecord(line: string, followsBareLineFeed: boolean): TranscriptRecord | null {
    const record = previousHeader && createRecord(line, previousHeader, followsBareLineFeed);
    if (record) return record;
    const header = parseHeader(line);
    return header && createRecord(line, header, followsBareLineFeed);
  }

  return { readRecord, hours, dateShapes };
}
