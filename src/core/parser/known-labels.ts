import { startsWithMark } from './direction-marks';
import { parseLabel } from './labels';
import { isEncryptionNotice } from './marker-stems';
import { getRecordContent, type TranscriptRecord } from './record';
import { forEachSpanBatch, getFirstRecord, listFirstRecords, type RecordSpan, type SpanRun } from './record-spans';

/** A label, a mark, and a sentence that is too long for a placeholder. */
const MARKED_NOTICE_PATTERN = /^(.{1,256}?):\s?[\u200e\u200f\u202b][^<\n]{40}/;

/** In a group that is older than encryption, the notice can follow the line about the group's creation. */
const NOTICE_SEARCH_RECORD_COUNT = 3;

/** Returns null unless `record` has the words or the form of the encryption notice. */
function readNoticeLabel(record: TranscriptRecord): string | null {
  const content = getRecordContent(record);
  const name = record.header.isMarked ? undefined : MARKED_NOTICE_PATTERN.exec(content)?.[1];
  if (name === undefined) return isEncryptionNotice(record.body) ? (record.label?.displayName ?? null) : null;
  // Other notices carry the label of the actor, whom they name. A location has a link.
  const body = content.slice(name.length);
  return isEncryptionNotice(body) || !(body.includes(name) || body.includes('://')) ? name : null;
}

/** Returns the label of an iPhone's encryption notice, which is the chat's name. */
export function findNoticeLabel(spans: SpanRun): string | null {
  const isNotice = ({ body }: TranscriptRecord) => startsWithMark(body) && isEncryptionNotice(body);
  return readNoticeLabel(listFirstRecords(spans, NOTICE_SEARCH_RECORD_COUNT).find(isNotice) ?? getFirstRecord(spans));
}

/** Splits the records of a sender whose `name` contains `: ` again, after the whole name. */
export async function applyLabelWithColon(spans: RecordSpan[], name: string, signal: AbortSignal) {
  const label = parseLabel(`${name}: `);
  await forEachSpanBatch(spans, signal, (batch) => {
    for (const record of batch.flatMap(({ records }) => records)) {
      const content = getRecordContent(record);
      if (!content.startsWith(`${name}:`)) continue;
      Object.assign(record, { label, body: content.slice(name.length + 1).replace(/^ /, '') });
    }
  });
}
