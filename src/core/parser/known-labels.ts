import { forEachBatch } from './batches';
import { parseLabel } from './labels';
import { isEncryptionNotice } from './marker-stems';
import { getRecordContent, type TranscriptRecord } from './record';

/** A label, a mark, and a sentence that is too long for a placeholder. */
const MARKED_NOTICE_PATTERN = /^(.{1,256}?):\s?[\u200e\u200f\u202b][^<\n]{40}/;

/** Returns the label of an iPhone's first record when that is the encryption notice. The label is the chat's name. */
export function readNoticeLabel(record: TranscriptRecord): string | null {
  const content = getRecordContent(record);
  const name = record.header.isMarked ? undefined : MARKED_NOTICE_PATTERN.exec(content)?.[1];
  if (name === undefined) return isEncryptionNotice(record.body) ? (record.label?.displayName ?? null) : null;
  // Other notices carry the label of the actor, whom they name. A location has a link.
  const body = content.slice(name.length);
  return isEncryptionNotice(body) || !(body.includes(name) || body.includes('://')) ? name : null;
}

/** Splits the records of a sender whose `name` contains `: ` again, after the whole name. */
export async function applyLabelWithColon(records: TranscriptRecord[], name: string, signal: AbortSignal) {
  const label = parseLabel(`${name}: `);
  await forEachBatch(records, signal, (batch) => {
    for (const record of batch) {
      const content = getRecordContent(record);
      if (!content.startsWith(`${name}:`)) continue;
      Object.assign(record, { label, body: content.slice(name.length + 1).replace(/^ /, '') });
    }
  });
}
