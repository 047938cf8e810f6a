import type { HeaderDate } from './header-date';
import type { HeaderHour } from './header-hour';
import type { Label } from './labels';

/** A header without its minutes and seconds. The consecutive records of one hour share it. */
export interface Header {
  date: HeaderDate;
  hour: HeaderHour;
  /** The text before the minutes. */
  start: string;
  /** The text after the minutes and seconds. */
  ending: string;
  /** The offsets in the line of the minutes, of `ending`, and of the text after the header. */
  minutesIndex: number;
  endingIndex: number;
  contentIndex: number;
  /** True when a direction mark precedes the header, which is how an iPhone flags media. */
  isMarked: boolean;
}

export interface Minutes {
  /** As written. */
  text: string;
  /** `mm:ss` */
  isoText: string;
}

/** A line that starts with a header, and the continuation lines after it. */
export interface TranscriptRecord {
  header: Header;
  minutes: Minutes;
  label: Label | null;
  body: string;
}

/** A header of another shape than its neighbours was pasted into a message, or starts another export. */
export function hasSameShape(first: Header, second: Header): boolean {
  return (
    first.date.shape === second.date.shape &&
    first.hour.shape === second.hour.shape &&
    first.hour.clock === second.hour.clock
  );
}

/** Returns the text after the header. */
export function getRecordContent({ label, body }: TranscriptRecord): string {
  return (label?.text ?? '') + body;
}

/** Returns the record as it stands in the transcript. */
export function getRecordText(record: TranscriptRecord): string {
  return record.header.start + record.minutes.text + record.header.ending + getRecordContent(record);
}
