import { z } from 'zod';

import type { KeyValueStore } from '../services/key-value-store';

/** Raise this with any change that an earlier record would fail, and migrate such records in `load`. */
const FORMAT_VERSION = 1;

export interface RecordRepository<StoredRecord> {
  /** Returns null when the record is absent or unreadable. */
  load(id: string): StoredRecord | null;
  /** Skips unreadable records and leaves them stored. */
  loadAll(): StoredRecord[];
  /** Includes the ids of unreadable records. */
  listIds(): string[];
  save(id: string, record: StoredRecord): void;
  remove(id: string): void;
}

/** Stores each record under its own key, `<recordType>/<id>`, so that a damaged value affects no other record. */
export function createRecordRepository<StoredRecord>(
  store: KeyValueStore,
  recordType: string,
  recordSchema: z.ZodType<StoredRecord>,
): RecordRepository<StoredRecord> {
  const keyPrefix = `${recordType}/`;
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), record: recordSchema });

  function loadRecord(id: string): StoredRecord | null {
    const json = store.getString(keyPrefix + id);
    if (json === undefined) return null;
    try {
      return envelopeSchema.parse(JSON.parse(json)).record;
    } catch {
      return null;
    }
  }

  function listIds(): string[] {
    return store
      .getAllKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  return {
    load: loadRecord,
    loadAll: () =>
      listIds()
        .map(loadRecord)
        .filter((record) => record !== null),
    listIds,
    save: (id, record) => store.setString(keyPrefix + id, JSON.stringify({ formatVersion: FORMAT_VERSION, record })),
    remove: (id) => store.remove(keyPrefix + id),
  };
}
