import { hasMarkAt } from './direction-marks';
import { parseHeaderDate } from './header-date';
import { parseHeaderHour, type HeaderHour } from './header-hour';
import { matchHeader, type HeaderMatch } from './header-patterns';
import { memoize } from './memoize';
import type { Header } from './record';

export interface HeaderParser {
  /** Parses the header of the line `text.slice(start, end)`. Returns null when it has no possible date and hour. */
  parseHeader(text: string, start: number, end: number): Header | null;
  /** The distinct hours and date shapes of the headers so far. */
  hours: HeaderHour[];
  dateShapes: Set<string>;
}

/** What the headers of one day have in common when the date comes first. */
interface DayTemplate {
  header: Header;
  /** The text before the hour. */
  dateText: string;
  /** The hours that have occurred with the ending of `header`, by their text. */
  knownHours: Map<string, HeaderHour>;
}

/** Returns the header of a line that differs from the template only in a known hour. This needs no pattern. */
function deriveHeader({ header, dateText, knownHours }: DayTemplate, text: string, start: number): Header | null {
  const { date, ending, endingIndex, isMarked } = header;
  if (!text.startsWith(dateText, start) || !text.startsWith(ending, start + endingIndex)) return null;
  const hourText = text.slice(start + dateText.length, start + header.start.length);
  const hour = knownHours.get(hourText);
  return hour
    ? { date, hour, start: text.slice(start, start + header.start.length), ending, endingIndex, isMarked }
    : null;
}

export function createHeaderParser(): HeaderParser {
  const hours: HeaderHour[] = [];
  const dateShapes = new Set<string>();
  const getKnownHours = memoize(() => new Map<string, HeaderHour>());
  let template: DayTemplate | null = null;

  const getDate = memoize((text) => {
    const date = parseHeaderDate(text);
    if (date) dateShapes.add(date.shape);
    return date;
  });

  function addHour(knownHours: Map<string, HeaderHour>, hourText: string, match: HeaderMatch): HeaderHour | null {
    const hour = parseHeaderHour(match);
    if (!hour) return null;
    hours.push(hour);
    knownHours.set(hourText, hour);
    return hour;
  }

  function matchAndParse(line: string): Header | null {
    const match = matchHeader(line);
    const date = match && getDate(match.date);
    if (!date) return null;
    const { minutesIndex, isTimeFirst } = match;
    const dateLength = minutesIndex - match.hour.length;
    const hourText = line.slice(dateLength, minutesIndex);
    const knownHours = getKnownHours((isTimeFirst ? 'T' : 'D') + match.minutes.length + match.ending);
    const hour = knownHours.get(hourText) ?? addHour(knownHours, hourText, match);
    if (!hour || (hour.family === 'bracket') !== match.isBracketed) return null;

    const endingIndex = minutesIndex + match.minutes.length;
    const ending = line.slice(endingIndex, match.length);
    const header = {
      date,
      hour,
      start: line.slice(0, minutesIndex),
      ending,
      endingIndex,
      isMarked: hasMarkAt(line, 0),
    };
    if (!isTimeFirst && isReusable(header)) template = { header, dateText: line.slice(0, dateLength), knownHours };
    return header;
  }

  return {
    parseHeader: (text, start, end) =>
      (template && deriveHeader(template, text, start)) ?? matchAndParse(text.slice(start, end)),
    hours,
    dateShapes,
  };
}

/** Without its final space, a header is also the start of lines that are no header. */
export function isReusable({ ending }: Header): boolean {
  return ending[ending.length - 1] === ' ';
}
