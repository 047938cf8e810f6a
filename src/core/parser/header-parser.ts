import { hasMarkAt } from './direction-marks';
import { parseHeaderDate } from './header-date';
import { parseHeaderHour, type HeaderHour } from './header-hour';
import { matchHeader, type HeaderMatch } from './header-patterns';
import { memoize } from './memoize';
import type { Header } from './record';

export interface HeaderParser {
  /** Parses the header of the line `text.slice(start, end)`. Returns null when it has no possible date and hour. */
  parseHeader(text: string, start: number, end: number): Header | null;
  /** The distinct hours of the headers so far. */
  hours: HeaderHour[];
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
  if (!text.startsWith(dateText, start) || !text.startsWith(header.ending, start + header.endingIndex)) return null;
  const minutesStart = start + header.minutesIndex;
  const hour = knownHours.get(text.slice(start + dateText.length, minutesStart));
  return hour ? { ...header, hour, start: text.slice(start, minutesStart) } : null;
}

export function createHeaderParser(): HeaderParser {
  const hours: HeaderHour[] = [];
  const getKnownHours = memoize(() => new Map<string, HeaderHour>());
  const getDate = memoize(parseHeaderDate);
  // An iPhone alternates between headers with and without a mark.
  const templates: Record<'marked' | 'unmarked', DayTemplate | null> = { marked: null, unmarked: null };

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
      minutesIndex,
      endingIndex,
      contentIndex: match.length,
      isMarked: hasMarkAt(line, 0),
    };
    if (!isTimeFirst && isReusable(header)) {
      templates[header.isMarked ? 'marked' : 'unmarked'] = { header, dateText: line.slice(0, dateLength), knownHours };
    }
    return header;
  }

  return {
    parseHeader(text, start, end) {
      const template = hasMarkAt(text, start) ? templates.marked : templates.unmarked;
      return (template && deriveHeader(template, text, start)) ?? matchAndParse(text.slice(start, end));
    },
    hours,
  };
}

/** Without its final space, a header is also the start of lines that are no header. */
export function isReusable({ ending }: Header): boolean {
  return ending[ending.length - 1] === ' ';
}
