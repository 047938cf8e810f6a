import { z } from 'zod';

import type { KeyValueStore } from '../services/key-value-store';
import type { Device } from '../services/system';
import { createRecordRepository } from './record-repository';

const RECORD_ID = 'current';

const installationSchema = z.object({ id: z.string() });

/** Returns the random id of this installation, which the first call creates. */
export function loadInstallationId(store: KeyValueStore, device: Device): string {
  const records = createRecordRepository(store, 'installation', installationSchema);
  const storedId = records.load(RECORD_ID)?.id;
  if (storedId !== undefined) return storedId;

  const id = device.createUuid();
  records.save(RECORD_ID, { id });
  return id;
}
