import { forEachBatch } from '../tasks/batches';
import type { HeaderDate } from './header-date';
import { getRecordText, type TranscriptRecord } from './record';

type NonEmptyArray<Item> = [Item, ...Item[]];

/**
 * Consecutive records with one date, one header shape and one kind of line ending before them. The parser decides span
 * by span which headers are real, and a transcript has about one span a day.
 */
export interface RecordSpan {
  date: HeaderDate;
  /** True when the line before each record ended in LF without CR. */
  followsBareLineFeed: boolean;
  records: NonEmptyArray<TranscriptRecord>;
}

/** Consecutive spans. */
export type SpanRun = NonEmptyArray<RecordSpan>;

/** Together these bound the work of one batch. */
export const MAX_SPAN_RECORD_COUNT = 128;
const BATCH_SPAN_COUNT = 32;

function getLastItem<Item>(items: NonEmptyArray<Item>): Item {
  return items.at(-1) ?? items[0];
}

export function getFirstRecord(run: SpanRun): TranscriptRecord {
  return run[0].records[0];
}

export function getLastRecord(run: SpanRun): TranscriptRecord {
  return getLastItem(getLastItem(run).records);
}

export function countRecords(spans: readonly RecordSpan[]): number {
  return spans.reduce((count, { records }) => count + records.length, 0);
}

export function listFirstRecords(spans: readonly RecordSpan[], count: number): TranscriptRecord[] {
  const records: TranscriptRecord[] = [];
  for (const span of spans) {
    if (records.push(...span.records) >= count) break;
  }
  return records.slice(0, count);
}

/** Starts a run wherever `isSameRun` is false for a span and the first one of the current run. */
export function groupIntoRuns(
  spans: readonly RecordSpan[],
  isSameRun: (first: RecordSpan, second: RecordSpan) => boolean,
): SpanRun[] {
  const runs: SpanRun[] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run && isSameRun(run[0], span)) run.push(span);
    else runs.push([span]);
  }
  return runs;
}

/** `push(...run)` could exceed the engine's argument limit. */
export function appendAll(spans: RecordSpan[], run: SpanRun): void {
  run.forEach((span) => spans.push(span));
}

/** Adds the text of `run`, headers included, to the last record of `hostRun`. */
export function appendAsContinuation(hostRun: SpanRun, run: SpanRun): void {
  const host = getLastRecord(hostRun);
  for (const record of run.flatMap(({ records }) => records)) host.body += `\n${getRecordText(record)}`;
}

/** Like `forEachBatch`, with batches of a few thousand records. */
export function forEachSpanBatch(spans: RecordSpan[], signal: AbortSignal, visit: (batch: RecordSpan[]) => void) {
  return forEachBatch(spans, signal, visit, BATCH_SPAN_COUNT);
}
