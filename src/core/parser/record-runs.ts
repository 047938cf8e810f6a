import { forEachBatch } from '../tasks/batches';
import { getRecordText, type TranscriptRecord } from './record';

/** One or more consecutive records. */
export type RecordRun = [TranscriptRecord, ...TranscriptRecord[]];

/** Starts a run wherever `isSameRun` is false for two neighbours. */
export async function groupIntoRuns(
  records: readonly TranscriptRecord[],
  isSameRun: (previous: TranscriptRecord, record: TranscriptRecord) => boolean,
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

export function isRun(records: TranscriptRecord[]): records is RecordRun {
  return records.length > 0;
}

export function getLastRecord(run: RecordRun): TranscriptRecord {
  return run.at(-1) ?? run[0];
}

/** `push(...run)` would exceed the engine's argument limit on a long run. */
export function appendAll(records: TranscriptRecord[], run: RecordRun): void {
  run.forEach((record) => records.push(record));
}

/** Adds the text of `run`, headers included, to the last of `records`. */
export function appendAsContinuation(records: RecordRun, run: RecordRun): void {
  const host = getLastRecord(records);
  for (const record of run) host.body += `\n${getRecordText(record)}`;
}
