import { toAsciiDigits } from './digits';
import { hasMarkAt } from './direction-marks';
import { parseHeaderDate } from './header-date';
import { parseHeaderHour, type HeaderHour } from './header-hour';
import { matchHeader, type HeaderMatch } from './header-patterns';
import { findLabelText, parseLabel, type Label } from './labels';
import { memoize } from './memoize';
import type { Header, Minutes, TranscriptRecord } from './record';

export interface RecordReader {
  /** Reads the line `text.slice(start, end)`. Returns null when it does not start with a possible date and time. */
  readRecord(text: string, start: number, end: number, followsBareLineFeed: boolean): TranscriptRecord | null;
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
  const minutesByDigits = new Map<number, Minutes | null>();
  const getLabel = memoize(parseLabel);
  const recentLabelsByStartCode = new Map<number, Label>();
  let previousHeader: Header | null = null;

  function parseHeader(line: string): Header | null {
    const match = matchHeader(line);
    const date = match && getDate(match.date);
    const hour = date && getHour(match);
    if (!hour || (hour.family === 'bracket') !== match.isBracketed) return null;
    const start = line.slice(0, match.minutesIndex);
    const endingIndex = match.minutesIndex + match.minutes.length;
    const ending = hour.isBeforeDate ? line.slice(endingIndex, match.length) : match.ending;
    const header = { date, hour, start, ending, endingIndex, isMarked: hasMarkAt(line, 0) };
    // Without its final space, a header is also the start of lines that are no header.
    if (ending.endsWith(' ')) previousHeader = header;
    return header;
  }

  /** The low four bits of a digit's code tell it from the other digits of its script. */
  function readMinutes(text: string, start: number, end: number): Minutes | null {
    let key = ((text.charCodeAt(start) & 15) << 4) | (text.charCodeAt(start + 1) & 15);
    if (end - start > 2)
      key |= ((text.charCodeAt(end - 2) & 15) << 12) | ((text.charCodeAt(end - 1) & 15) << 8) | 0x10000;
    const cachedMinutes = minutesByDigits.get(key);
    if (cachedMinutes && text.startsWith(cachedMinutes.text, start)) return cachedMinutes;
    const minutes = parseMinutes(text.slice(start, end));
    minutesByDigits.set(key, minutes);
    return minutes;
  }

  function readLabel(content: string): Label | null {
    const label = getLabel(findLabelText(content));
    if (label?.text.endsWith(' ')) recentLabelsByStartCode.set(content.charCodeAt(0), label);
    return label;
  }

  /** Most lines repeat the previous header but for its minutes, and a recent label. They need no pattern. */
  function readRecord(text: string, start: number, end: number, followsBareLineFeed: boolean): TranscriptRecord | null {
    const isRepeated =
      previousHeader !== null &&
      text.startsWith(previousHeader.start, start) &&
      text.startsWith(previousHeader.ending, start + previousHeader.endingIndex);
    const header = isRepeated ? previousHeader : parseHeader(text.slice(start, end));
    if (!header) return null;
    const minutes = readMinutes(text, start + header.start.length, start + header.endingIndex);
    if (!minutes) return null;

    const labelStart = start + header.endingIndex + header.ending.length;
    const recentLabel = recentLabelsByStartCode.get(text.charCodeAt(labelStart));
    const isRecent = recentLabel && labelStart < end && text.startsWith(recentLabel.text, labelStart);
    const label = isRecent ? recentLabel : readLabel(text.slice(labelStart, end));
    const body = text.slice(label ? labelStart + label.text.length : labelStart, end);
    return { header, minutes, label, body, followsBareLineFeed };
  }

  return { readRecord, hours, dateShapes };
}
