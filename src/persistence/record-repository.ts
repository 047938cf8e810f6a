import { z } from 'zod';

import type { KeyValueStore } from '../services/key-value-store';

/** Raise this with any change that an earlier record would fail, and migrate such records in `load`. */
const FORMAT_VERSION = 1;

export interface RecordRepository<StoredRecord> {
  /** Returns null when the record is absent or unreadable. */
  load(id: string): StoredRecord | null;
  /** Skips unreadable records and leaves them stored. */
  loadAll(): StoredRecord[];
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

  function loadKey(key: string): StoredRecord | null {
    const json = store.getString(key);
    if (json === undefined) return null;
    try {
      return envelopeSchema.parse(JSON.parse(json)).record;
    } catch {
      return null;
    }
  }

  return {
    load: (id) => loadKey(keyPrefix + id),
    loadAll: () =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(keyPrefix))
        .map(loadKey)
        .filter((record) => record !== null),
    save: (id, record) => store.setString(keyPrefix + id, JSON.stringify({ formatVersion: FORMAT_VERSION, record })),
    remove: (id) => store.remove(keyPrefix + id),
  };
}
