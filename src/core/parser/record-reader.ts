import { toAsciiDigits } from './digits';
import { isReusable, type HeaderParser } from './header-parser';
import { findLabelText, parseLabel, type Label } from './labels';
import { memoize } from './memoize';
import type { Header, Minutes, TranscriptRecord } from './record';

/** Reads the line `text.slice(start, end)`. Returns null when it does not start with a possible date and time. */
type RecordReader = (text: string, start: number, end: number) => TranscriptRecord | null;

const MINUTES_PATTERN = /^[0-5]\d:[0-5]\d$/;

function parseMinutes(text: string): Minutes | null {
  if (MINUTES_PATTERN.test(text)) return { text, isoText: text };
  const isoText = toAsciiDigits(text.length === 2 ? `${text}:00` : text.replace('.', ':'));
  return MINUTES_PATTERN.test(isoText) ? { text, isoText } : null;
}

export function createRecordReader({ parseHeader }: HeaderParser): RecordReader {
  const minutesByDigits = new Map<number, Minutes | null>();
  const getLabel = memoize(parseLabel);
  const recentLabelsByStartCode = new Map<number, Label>();
  let previousHeader: Header | null = null;

  /** The cache key holds the low four bits of each digit's code, so a cached value costs no string allocation. */
  function readMinutes(text: string, start: number, end: number): Minutes | null {
    let key = ((text.charCodeAt(start) & 15) << 4) | (text.charCodeAt(start + 1) & 15);
    if (end - start > 2) {
      key |= 0x10000 | ((text.charCodeAt(end - 2) & 15) << 12) | ((text.charCodeAt(end - 1) & 15) << 8);
    }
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

  // Most lines repeat the previous header but for its minutes, and a recent label. They need no parsing.
  return (text, start, end) => {
    let header = previousHeader;
    if (
      !header ||
      !text.startsWith(header.start, start) ||
      !text.startsWith(header.ending, start + header.endingIndex)
    ) {
      header = parseHeader(text, start, end);
      if (!header) return null;
      if (isReusable(header)) previousHeader = header;
    }
    const minutes = readMinutes(text, start + header.start.length, start + header.endingIndex);
    if (!minutes) return null;

    const labelStart = start + header.endingIndex + header.ending.length;
    const recentLabel = recentLabelsByStartCode.get(text.charCodeAt(labelStart));
    const isRecent = recentLabel && labelStart < end && text.startsWith(recentLabel.text, labelStart);
    const label = isRecent ? recentLabel : readLabel(text.slice(labelStart, end));
    const body = text.slice(label ? labelStart + label.text.length : labelStart, end);
    return { header, minutes, label, body };
  };
}
