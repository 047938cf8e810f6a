import { forEachBatch } from './batches';
import type { TranscriptRecord } from './header-reader';

/** One or more consecutive records. */
export type RecordRun = [TranscriptRecord, ...TranscriptRecord[]];

export async function groupIntoRuns(
  records: readonly TranscriptRecord[],
  isSameRun: (first: TranscriptRecord, second: TranscriptRecord) => boolean,
  signal: AbortSignal,
): Promise<RecordRun[]> {
  const runs: RecordRun[] = [];
  let run: RecordRun;
  let previous: TranscriptRecord | undefined;
  await forEachBatch(records, signal, (batch) => {
    batch.forEach((record) => {
      if (previous && isSameRun(previous, record)) run.push(record);
      else runs.push((run = [record]));
      previous = record;
    });
  });
  return runs;
}

/** `push(...run)` would exceed the engine's argument limit on a long run. */
export function appendAll(records: TranscriptRecord[], run: RecordRun): void {
  run.forEach((record) => records.push(record));
}

/** Adds the text of `run`, headers included, to the last of `records`. */
export function appendAsContinuation(records: RecordRun, run: RecordRun): void {
  const host = records.at(-1) ?? records[0];
  for (const { text } of run) host.text += `\n${text}`;
}
