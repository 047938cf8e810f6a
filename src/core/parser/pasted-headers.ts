import type { DateOrder } from '../chat/model';
import { forEachBatch } from '../tasks/batches';
import { detectDateOrder, type DateOrderHints } from './date-order';
import { isEncryptionNotice } from './marker-stems';
import { memoize } from './memoize';
import type { TranscriptRecord } from './record';
import { appendAll, appendAsContinuation, getLastRecord, groupIntoRuns, isRun, type RecordRun } from './record-runs';
import type { ScannedTranscript } from './record-scanner';

/** Consecutive real records whose headers have one shape. An unedited export is one section. */
export interface Section {
  shape: string;
  records: RecordRun;
}

/** The messenger's limit. More text than this cannot have been pasted into one message. */
const MAX_MESSAGE_LENGTH = 65_536;

/** This many headers in a row are taken as real on weaker evidence than a few. */
const LONG_RUN_RECORD_COUNT = 20;

/** How many earlier records are searched for a sender. */
const SENDER_WINDOW_RECORD_COUNT = 200;

type GetTime = (record: TranscriptRecord) => number;

function hasSameShape({ header: first }: TranscriptRecord, { header: second }: TranscriptRecord): boolean {
  if (first === second) return true;
  return (
    first.date.shape === second.date.shape &&
    first.hour.shape === second.hour.shape &&
    first.hour.clock === second.hour.clock
  );
}

function getShape({ header: { date, hour } }: TranscriptRecord): string {
  return `${date.shape}|${hour.shape}|${hour.clock}`;
}

/** Returns NaN for a date that is impossible in `order`, so that every comparison fails. */
function getMinuteNumber({ header: { date, hour }, minutes }: TranscriptRecord, order: DateOrder): number {
  return ((date.dayNumbers[order] ?? NaN) * 24 + hour.value) * 60 + parseInt(minutes.isoText, 10);
}

function exceedsMessageLength(run: RecordRun): boolean {
  return run.reduce((length, { body }) => length + body.length, 0) > MAX_MESSAGE_LENGTH;
}

function sharesSender(run: RecordRun, earlierRecords: RecordRun): boolean {
  const labels = new Set(earlierRecords.slice(-SENDER_WINDOW_RECORD_COUNT).map(({ label }) => label));
  return run.some(({ label }) => label && labels.has(label));
}

/** Pasted lines are older than the message that holds them. Real ones lie between their neighbours. */
function fitsTimeline(run: RecordRun, earlierRecords: RecordRun, next: RecordRun | undefined, getTime: GetTime) {
  const [start, end] = [getTime(run[0]), getTime(getLastRecord(run))];
  const previousTime = getTime(getLastRecord(earlierRecords));
  return previousTime <= start && start <= end && (!next || end <= getTime(next[0]));
}

function createTimeReader(runs: RecordRun[], hints: DateOrderHints): GetTime {
  const runsByShape = new Map<string, RecordRun[]>();
  for (const run of runs) {
    const shape = getShape(run[0]);
    const shapeRuns = runsByShape.get(shape) ?? [];
    shapeRuns.push(run);
    runsByShape.set(shape, shapeRuns);
  }
  const getOrder = memoize((shape) => detectDateOrder(runsByShape.get(shape)?.flat() ?? [], hints).order);
  return (record) => getMinuteNumber(record, getOrder(getShape(record)));
}

/**
 * Splits `records` where the header shape changes for good, as in concatenated exports. Any other header of a foreign
 * shape becomes a continuation line.
 */
export async function splitIntoSections(
  { records, hasOneShape }: ScannedTranscript,
  hints: DateOrderHints,
  signal: AbortSignal,
): Promise<Section[]> {
  if (hasOneShape && isRun(records)) return [{ shape: getShape(records[0]), records }];
  const runs = await groupIntoRuns(records, hasSameShape, signal);
  const getTime = createTimeReader(runs, hints);
  const lastRunsByShape = new Map(runs.map((run, index) => [getShape(run[0]), index]));
  const sections: Section[] = [];
  const sectionShapes = new Set<string>();

  function startsSection(run: RecordRun, runIndex: number, section: Section): boolean {
    const isHostWithoutSender = !getLastRecord(section.records).label;
    if (exceedsMessageLength(run) || (isHostWithoutSender && run.length > 1)) return true;
    const doesShapeReturn = (lastRunsByShape.get(section.shape) ?? 0) > runIndex;
    if (!doesShapeReturn && (run.length >= LONG_RUN_RECORD_COUNT || isEncryptionNotice(run[0].body))) return true;
    const nextRun = doesShapeReturn ? runs[runIndex + 1] : undefined;
    if (!fitsTimeline(run, section.records, nextRun, getTime)) return false;
    if (sectionShapes.has(getShape(run[0]))) return true;
    const isLater = getTime(getLastRecord(run)) > getTime(getLastRecord(section.records));
    return run.length > 1 && isLater && sharesSender(run, section.records);
  }

  let runIndex = 0;
  await forEachBatch(runs, signal, (batch) => {
    for (const run of batch) {
      const section = sections.at(-1);
      const shape = getShape(run[0]);
      if (section?.shape === shape) appendAll(section.records, run);
      else if (!section || startsSection(run, runIndex, section)) sections.push({ shape, records: run });
      else appendAsContinuation(section.records, run);
      if (sections.at(-1) !== section) sectionShapes.add(shape);
      runIndex++;
    }
  });
  return sections;
}

/**
 * An iPhone ends each record with CRLF and breaks lines inside a message with LF, so a header after a bare LF is a
 * continuation line. The exception is a file whose line endings an editor has mixed.
 */
export async function mergeUnterminatedRecords(
  records: RecordRun,
  { hasReturnsInsideRecords }: ScannedTranscript,
  hints: DateOrderHints,
  signal: AbortSignal,
) {
  const bareCount = records.filter((record) => record.followsBareLineFeed).length;
  if (bareCount === 0) return records;
  const hasMixedEndings = hasReturnsInsideRecords || bareCount >= Math.max(3, records.length / 4);
  const hasSameEnding = (first: TranscriptRecord, second: TranscriptRecord) =>
    first.followsBareLineFeed === second.followsBareLineFeed;
  const runs = await groupIntoRuns(records.slice(1), hasSameEnding, signal);
  const getTime = createTimeReader([records], hints);
  const realRecords: RecordRun = [records[0]];

  runs.forEach((run, index) => {
    const isReal =
      !run[0].followsBareLineFeed ||
      exceedsMessageLength(run) ||
      ((hasMixedEndings || run.length >= LONG_RUN_RECORD_COUNT) &&
        fitsTimeline(run, realRecords, runs[index + 1], getTime));
    if (isReal) appendAll(realRecords, run);
    else appendAsContinuation(realRecords, run);
  });
  return realRecords;
}
