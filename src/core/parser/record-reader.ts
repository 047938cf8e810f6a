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
  const getMinutes = memoize(parseMinutes);
  const getLabel = memoize(parseLabel);
  const recentLabelsByStartCode = new Map<number, Label>();
  let previousHeader: Header | null = null;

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
    const minutes = getMinutes(text.slice(start + header.minutesIndex, start + header.endingIndex));
    if (!minutes) return null;

    const labelStart = start + header.contentIndex;
    let label = recentLabelsByStartCode.get(text.charCodeAt(labelStart)) ?? null;
    if (!label || !text.startsWith(label.text, labelStart)) label = readLabel(text.slice(labelStart, end));
    const body = text.slice(label ? labelStart + label.text.length : labelStart, end);
    return { header, minutes, label, body };
  };
}
