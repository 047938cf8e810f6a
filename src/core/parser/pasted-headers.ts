import type { DateOrder } from '../chat/model';
import { forEachBatch } from '../tasks/batches';
import { detectDateOrder, type DateOrderHints } from './date-order';
import { isEncryptionNotice } from './marker-stems';
import { memoize } from './memoize';
import { hasSameShape, type TranscriptRecord } from './record';
import type { ScannedTranscript } from './record-scanner';
import {
  appendAll,
  appendAsContinuation,
  countRecords,
  getFirstRecord,
  getLastRecord,
  groupIntoRuns,
  type SpanRun,
} from './record-spans';

/** Consecutive real records whose headers have one shape. An unedited export is one section. */
export interface Section {
  shape: string;
  spans: SpanRun;
}

/** The messenger's limit. More text than this cannot have been pasted into one message. */
const MAX_MESSAGE_LENGTH = 65_536;

/** This many headers in a row are taken as real on weaker evidence than a few. */
const LONG_RUN_RECORD_COUNT = 20;

/** How many earlier records are searched for a sender. */
const SENDER_WINDOW_RECORD_COUNT = 200;

type GetTime = (record: TranscriptRecord) => number;

function getShape({ header: { date, hour } }: TranscriptRecord): string {
  return `${date.shape}|${hour.shape}|${hour.clock}`;
}

/** Returns NaN for a date that is impossible in `order`, so that every comparison fails. */
function getMinuteNumber({ header: { date, hour }, minutes }: TranscriptRecord, order: DateOrder): number {
  return ((date.dayNumbers[order] ?? NaN) * 24 + hour.value) * 60 + parseInt(minutes.isoText, 10);
}

function exceedsMessageLength(run: SpanRun): boolean {
  let length = 0;
  return run.some(({ records }) => records.some(({ body }) => (length += body.length) > MAX_MESSAGE_LENGTH));
}

function sharesSender(run: SpanRun, earlierSpans: SpanRun): boolean {
  const recentRecords = earlierSpans.slice(-SENDER_WINDOW_RECORD_COUNT).flatMap(({ records }) => records);
  const labels = new Set(recentRecords.slice(-SENDER_WINDOW_RECORD_COUNT).map(({ label }) => label));
  return run.some(({ records }) => records.some(({ label }) => label && labels.has(label)));
}

/** Pasted lines are older than the message that holds them. Real ones lie between their neighbours. */
function fitsTimeline(run: SpanRun, earlierSpans: SpanRun, nextRun: SpanRun | undefined, getTime: GetTime) {
  const [start, end] = [getTime(getFirstRecord(run)), getTime(getLastRecord(run))];
  const previousTime = getTime(getLastRecord(earlierSpans));
  return previousTime <= start && start <= end && (!nextRun || end <= getTime(getFirstRecord(nextRun)));
}

function createTimeReader(runs: SpanRun[], hints: DateOrderHints): GetTime {
  const runsByShape = new Map<string, SpanRun[]>();
  for (const run of runs) {
    const shape = getShape(getFirstRecord(run));
    const shapeRuns = runsByShape.get(shape) ?? [];
    shapeRuns.push(run);
    runsByShape.set(shape, shapeRuns);
  }
  const getOrder = memoize((shape) => detectDateOrder(runsByShape.get(shape)?.flat() ?? [], hints).order);
  return (record) => getMinuteNumber(record, getOrder(getShape(record)));
}

/**
 * Splits the transcript where the header shape changes for good, as in concatenated exports. Any other header of a
 * foreign shape becomes a continuation line.
 */
export async function splitIntoSections(
  { spans }: ScannedTranscript,
  hints: DateOrderHints,
  signal: AbortSignal,
): Promise<Section[]> {
  const runs = groupIntoRuns(spans, (first, second) => hasSameShape(first.records[0].header, second.records[0].header));
  const getTime = createTimeReader(runs, hints);
  const lastRunsByShape = new Map(runs.map((run, index) => [getShape(getFirstRecord(run)), index]));
  const sections: Section[] = [];
  const sectionShapes = new Set<string>();

  function startsSection(run: SpanRun, runIndex: number, section: Section): boolean {
    const [firstRecord, recordCount, host] = [getFirstRecord(run), countRecords(run), getLastRecord(section.spans)];
    if (exceedsMessageLength(run) || (!host.label && recordCount > 1)) return true;
    const doesShapeReturn = (lastRunsByShape.get(section.shape) ?? 0) > runIndex;
    if (!doesShapeReturn && (recordCount >= LONG_RUN_RECORD_COUNT || isEncryptionNotice(firstRecord.body))) return true;
    const nextRun = doesShapeReturn ? runs[runIndex + 1] : undefined;
    if (!fitsTimeline(run, section.spans, nextRun, getTime)) return false;
    if (sectionShapes.has(getShape(firstRecord))) return true;
    return recordCount > 1 && getTime(getLastRecord(run)) > getTime(host) && sharesSender(run, section.spans);
  }

  let runIndex = 0;
  await forEachBatch(runs, signal, (batch) => {
    for (const run of batch) {
      const section = sections.at(-1);
      const shape = getShape(getFirstRecord(run));
      if (section?.shape === shape) appendAll(section.spans, run);
      else if (!section || startsSection(run, runIndex, section)) sections.push({ shape, spans: [...run] });
      else appendAsContinuation(section.spans, run);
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
export function mergeUnterminatedRecords(
  spans: SpanRun,
  { hasReturnsInsideRecords }: ScannedTranscript,
  hints: DateOrderHints,
): SpanRun {
  const bareCount = countRecords(spans.filter((span) => span.followsBareLineFeed));
  const hasMixedEndings = hasReturnsInsideRecords || bareCount >= Math.max(3, countRecords(spans) / 4);
  const getTime = createTimeReader([spans], hints);
  const [realSpans = spans, ...runs] = groupIntoRuns(
    spans,
    (first, second) => first.followsBareLineFeed === second.followsBareLineFeed,
  );

  runs.forEach((run, index) => {
    const isReal =
      !run[0].followsBareLineFeed ||
      exceedsMessageLength(run) ||
      ((hasMixedEndings || countRecords(run) >= LONG_RUN_RECORD_COUNT) &&
        fitsTimeline(run, realSpans, runs[index + 1], getTime));
    if (isReal) appendAll(realSpans, run);
    else appendAsContinuation(realSpans, run);
  });
  return realSpans;
}
