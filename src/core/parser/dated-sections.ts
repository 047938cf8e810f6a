import type { DateOrder } from '../chat/model';
import { AppError } from '../errors/app-error';
import { yieldToUi } from '../tasks/task';
import { detectDateOrder, type DateOrderDecision, type DateOrderHints } from './date-order';
import { mergeUnterminatedRecords, splitIntoSections, type Section } from './pasted-headers';
import { getPlatform } from './platform';
import { appendAsContinuation, type RecordRun } from './record-runs';
import type { ScannedTranscript } from './record-scanner';

/** Each date of `records` is valid in `order`. */
export interface DatedSection extends Section, DateOrderDecision {}

interface DatingOptions extends DateOrderHints {
  /** Replaces the detected order where that is ambiguous. */
  dateOrder: DateOrder | null;
}

/** More impossible dates than this are no pasted lines: the file mixes two date orders under one header shape. */
const MAX_INVALID_DATE_COUNT = 10;

function mergeInvalidDates(records: RecordRun, { order, invalidCount }: DateOrderDecision): RecordRun {
  if (invalidCount === 0) return records;
  const [first, ...others] = records;
  if (
    invalidCount > Math.min(MAX_INVALID_DATE_COUNT, records.length / 3) ||
    first.header.date.dayNumbers[order] === null
  ) {
    throw new AppError('transcriptDatesInvalid', `${invalidCount} of ${records.length} dates are not ${order}`);
  }
  const validRecords: RecordRun = [first];
  for (const record of others) {
    if (record.header.date.dayNumbers[order] === null) appendAsContinuation(validRecords, [record]);
    else validRecords.push(record);
  }
  return validRecords;
}

/** Unknown words are harmless on a 24-hour clock. On a 12-hour clock they hide which half of the day is meant. */
function assertKnownClock(records: RecordRun): void {
  const { clock, words } = records[0].header.hour;
  if (clock === 'unknown' && records.every(({ header: { hour } }) => hour.value >= 1 && hour.value <= 12)) {
    throw new AppError('transcriptDatesInvalid', `day period "${words}" is unknown`);
  }
}

/** An ambiguous section takes the order that another section with the same date shape proves. */
function shareDateOrders(sections: DatedSection[], orderOverride: DateOrder | null): DatedSection[] {
  const getDateShape = ({ records }: DatedSection) => records[0].header.date.shape;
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
    let { records } = section;
    if (transcript.hasCarriageReturns && getPlatform(records[0], options.isWebExport) === 'ios') {
      records = await mergeUnterminatedRecords(records, transcript, options, signal);
    }
    assertKnownClock(records);
    const decision = detectDateOrder(records, options);
    sections.push({ shape: section.shape, records: mergeInvalidDates(records, decision), ...decision });
    await yieldToUi(signal);
  }
  return shareDateOrders(sections, options.dateOrder);
}
