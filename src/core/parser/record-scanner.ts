import { resolveEmptyDayPeriods } from './header-hour';
import type { TranscriptRecord } from './record';
import { createRecordReader } from './record-reader';

export interface ScannedTranscript {
  /** The text before the first header. */
  preamble: string;
  /** Includes the headers that users pasted into their messages. */
  records: TranscriptRecord[];
  /** True when no header differs in shape from another. */
  hasOneShape: boolean;
  hasCarriageReturns: boolean;
  /** False for an iPhone export whose marks an editor removed. It is not determined for Android exports. */
  hasDirectionMarks: boolean;
}

export interface RecordScanner {
  /** `text` is the next slice of the transcript. It can end inside a line. */
  append(text: string): void;
  getLineCount(): number;
  finish(): ScannedTranscript;
}

/** Splits a transcript into records, slice by slice, so that its whole text is never one string. */
export function createRecordScanner(): RecordScanner {
  const { readRecord, hours, dateShapes } = createRecordReader();
  const records: TranscriptRecord[] = [];
  const preamble = { body: '' };
  let currentRecord = preamble;
  let partialLine = '';
  let lineCount = 0;
  let followsBareLineFeed = false;
  let hasCarriageReturns = false;
  let hasDirectionMarks = false;

  function addLine(line: string, endsInCarriageReturn: boolean): void {
    const record = readRecord(line, followsBareLineFeed);
    if (record) {
      records.push(record);
      currentRecord = record;
    } else {
      currentRecord.body += `\n${line}`;
    }
    // A blank line that an editor inserted after a CRLF does not undo that terminator.
    if (line !== '' || endsInCarriageReturn) followsBareLineFeed = !endsInCarriageReturn;
  }

  function addLineWithCarriageReturns(line: string): void {
    const returnIndex = line.indexOf('\r');
    if (returnIndex < 0) return addLine(line, false);
    if (returnIndex === line.length - 1) return addLine(line.slice(0, -1), true);
    const parts = line.split('\r');
    while (parts.at(-1) === '') parts.pop();
    for (const part of parts) addLine(part, true);
  }

  return {
    append(text) {
      hasCarriageReturns ||= text.includes('\r');
      const lines = text.split(text.includes('\n') ? '\n' : /(?<=\r)(?!$)/);
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() ?? '';
      lineCount += lines.length;
      lines.forEach(hasCarriageReturns ? addLineWithCarriageReturns : (line) => addLine(line, false));
      const isAndroid = records.at(-1)?.header.hour.family === 'dash';
      if (!isAndroid) hasDirectionMarks ||= text.includes('\u200e') || text.includes('\u200f');
    },
    getLineCount: () => lineCount,
    finish() {
      addLineWithCarriageReturns(partialLine);
      resolveEmptyDayPeriods(hours);
      const hasOneShape = dateShapes.size === 1 && new Set(hours.map(({ shape, clock }) => shape + clock)).size === 1;
      return { preamble: preamble.body.trim(), records, hasOneShape, hasCarriageReturns, hasDirectionMarks };
    },
  };
}
