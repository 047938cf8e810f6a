import type { DateOrder } from '../chat/model';
import { AppError } from '../errors/app-error';
import { yieldToUi } from '../tasks/task';
import { detectDateOrder, type DateOrderDecision, type DateOrderHints } from './date-order';
import { mergeUnterminatedRecords, splitIntoSections, type Section } from './pasted-headers';
import { getPlatform } from './platform';
import type { TranscriptRecord } from './record';
import type { ScannedTranscript } from './record-scanner';
import { appendAsContinuation, countRecords, getFirstRecord, type SpanRun } from './record-spans';

/** Each date of `spans` is valid in `order`. */
export interface DatedSection extends Section, DateOrderDecision {}

interface DatingOptions extends DateOrderHints {
  /** Replaces the detected order where that is ambiguous. */
  dateOrder: DateOrder | null;
}

/** More impossible dates than this are no pasted lines: the file mixes two date orders under one header shape. */
const MAX_INVALID_DATE_COUNT = 10;

function mergeInvalidDates(spans: SpanRun, { order, invalidCount }: DateOrderDecision): SpanRun {
  if (invalidCount === 0) return spans;
  const [firstSpan, ...otherSpans] = spans;
  const recordCount = countRecords(spans);
  if (invalidCount > Math.min(MAX_INVALID_DATE_COUNT, recordCount / 3) || firstSpan.date.dayNumbers[order] === null) {
    throw new AppError('transcriptDatesInvalid', `${invalidCount} of ${recordCount} dates are not ${order}`);
  }
  const validSpans: SpanRun = [firstSpan];
  for (const span of otherSpans) {
    if (span.date.dayNumbers[order] === null) appendAsContinuation(validSpans, [span]);
    else validSpans.push(span);
  }
  return validSpans;
}

/** Unknown words are harmless on a 24-hour clock. On a 12-hour clock they hide which half of the day is meant. */
function assertKnownClock(spans: SpanRun): void {
  const { clock, words } = getFirstRecord(spans).header.hour;
  const fitsTwelveHourClock = ({ header: { hour } }: TranscriptRecord) => hour.value >= 1 && hour.value <= 12;
  if (clock === 'unknown' && spans.every(({ records }) => records.every(fitsTwelveHourClock))) {
    throw new AppError('transcriptDatesInvalid', `day period "${words}" is unknown`);
  }
}

/** An ambiguous section takes the order that another section with the same date shape proves. */
function shareDateOrders(sections: DatedSection[], orderOverride: DateOrder | null): DatedSection[] {
  const getDateShape = ({ spans }: DatedSection) => spans[0].date.shape;
  const provenSections = sections.filter(({ isAmbiguous, order }) => !isAmbiguous && order !== 'YMD');
  const provenOrders = new Map(provenSections.map((section) => [getDateShape(section), section.order]));
  return sections.map((section) => {
    if (!section.isAmbiguous) return section;
    const provenOrder = provenOrders.get(getDateShape(section));
    if (provenOrder) return { ...section, order: provenOrder, isAmbiguous: false };
    return orderOverride && orderOverride !== 'YMD' ? { ...section, order: orderOverride } : section;
  });
}

/** Separates the real headers from pasted ones, then decides the date order from the real ones only. */
export async function findDatedSections(transcript: ScannedTranscript, options: DatingOptions, signal: AbortSignal) {
  const sections: DatedSection[] = [];
  for (const section of await splitIntoSections(transcript, options, signal)) {
    let { spans } = section;
    if (transcript.hasCarriageReturns && getPlatform(getFirstRecord(spans), options.isWebExport) === 'ios') {
      spans = mergeUnterminatedRecords(spans, transcript, options);
    }
    assertKnownClock(spans);
    const decision = detectDateOrder(spans, options);
    sections.push({ shape: section.shape, spans: mergeInvalidDates(spans, decision), ...decision });
    await yieldToUi(signal);
  }
  return shareDateOrders(sections, options.dateOrder);
}
