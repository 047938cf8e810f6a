import { resolveEmptyDayPeriods } from './header-hour';
import { createHeaderParser } from './header-parser';
import { hasSameShape, type Header, type TranscriptRecord } from './record';
import { createRecordReader } from './record-reader';
import { MAX_SPAN_RECORD_COUNT, type RecordSpan } from './record-spans';

export interface ScannedTranscript {
  /** The text before the first header. */
  preamble: string;
  /** Includes the headers that users pasted into their messages. */
  spans: RecordSpan[];
  hasCarriageReturns: boolean;
  /** True when a CR precedes a continuation line, which an iPhone does not write. */
  hasReturnsInsideRecords: boolean;
  /** False for an iPhone export whose marks an editor removed. It is not determined for Android exports. */
  hasDirectionMarks: boolean;
}

interface RecordScanner {
  /** `text` is the next slice of the transcript. It can end inside a line. */
  append(text: string): void;
  getLineCount(): number;
  finish(): ScannedTranscript;
}

/** Returns the length of `text` when it has no `character` at or after `start`. */
function findCharacter(text: string, character: string, start: number): number {
  const index = text.indexOf(character, start);
  return index < 0 ? text.length : index;
}

/** Splits a transcript into records, slice by slice, so that its whole text is never one string. */
export function createRecordScanner(): RecordScanner {
  const headerParser = createHeaderParser();
  const readRecord = createRecordReader(headerParser);
  const spans: RecordSpan[] = [];
  const preamble = { body: '' };
  let currentSpan: RecordSpan | null = null;
  let currentHeader: Header | null = null;
  let currentRecord = preamble;
  let partialLine = '';
  let lineCount = 0;
  let followsBareLineFeed = false;
  let hasCarriageReturns = false;
  let hasReturnsInsideRecords = false;
  let hasDirectionMarks = false;

  function addRecord(record: TranscriptRecord): void {
    const { header } = record;
    if (
      currentSpan?.followsBareLineFeed === followsBareLineFeed &&
      currentSpan.records.length < MAX_SPAN_RECORD_COUNT &&
      (header === currentHeader ||
        (header.date === currentSpan.date && hasSameShape(header, currentSpan.records[0].header)))
    ) {
      currentSpan.records.push(record);
    } else {
      currentSpan = { date: header.date, followsBareLineFeed, records: [record] };
      spans.push(currentSpan);
    }
    currentHeader = header;
    currentRecord = record;
  }

  /** Scans `text` from `start` to `end`, where a line ends. A line ends in LF, CRLF or CR. */
  function scanLines(text: string, start: number, end: number): void {
    let feedIndex = -1;
    let returnIndex = -1;
    for (let lineStart = start; lineStart < end; lineCount++) {
      if (feedIndex < lineStart) feedIndex = findCharacter(text, '\n', lineStart);
      if (returnIndex < lineStart) returnIndex = findCharacter(text, '\r', lineStart);
      const endsInReturn = returnIndex < feedIndex;
      const lineEnd = endsInReturn ? returnIndex : feedIndex;
      const record = readRecord(text, lineStart, lineEnd);
      if (record) {
        addRecord(record);
      } else {
        hasReturnsInsideRecords ||= !followsBareLineFeed && lineEnd > lineStart && spans.length > 0;
        currentRecord.body += `\n${text.slice(lineStart, lineEnd)}`;
      }

      // A blank line that an editor inserted after a CRLF does not undo that terminator.
      if (lineEnd > lineStart || endsInReturn) followsBareLineFeed = !endsInReturn;
      // Converting CRLF to Windows line endings once more gives CR CR LF.
      const isBeforeFeed = feedIndex === lineEnd + 1 || (feedIndex === lineEnd + 2 && text[lineEnd + 1] === '\r');
      lineStart = (isBeforeFeed ? feedIndex : lineEnd) + 1;
    }
  }

  function scanPartialLine(ending: string): void {
    const line = partialLine + ending;
    scanLines(line, 0, line.length);
  }

  return {
    append(text) {
      hasCarriageReturns ||= text.includes('\r');
      const terminator = text.includes('\n') || text.endsWith('\r') ? '\n' : '\r';
      const [firstLineEnd, lastLineEnd] = [text.indexOf(terminator) + 1, text.lastIndexOf(terminator) + 1];
      if (firstLineEnd > 0) {
        scanPartialLine(text.slice(0, firstLineEnd));
        scanLines(text, firstLineEnd, lastLineEnd);
        partialLine = '';
      }
      partialLine += text.slice(lastLineEnd);
      const isAndroid = currentHeader?.hour.family === 'dash';
      if (!isAndroid) hasDirectionMarks ||= text.includes('\u200e') || text.includes('\u200f');
    },
    getLineCount: () => lineCount,
    finish() {
      scanPartialLine('');
      resolveEmptyDayPeriods(headerParser.hours);
      return { preamble: preamble.body.trim(), spans, hasCarriageReturns, hasReturnsInsideRecords, hasDirectionMarks };
    },
  };
}
