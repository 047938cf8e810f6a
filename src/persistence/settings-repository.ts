import { z } from 'zod';

import { PAPERS } from '../core/exporter/export-options';
import { CLOCKS } from '../core/format/dates';
import type { KeyValueStore } from '../services/key-value-store';
import type { Device } from '../services/system';
import { createRecordRepository } from './record-repository';

const RECORD_ID = 'current';

/** The regions for which CLDR's `paperSize` is US Letter. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  defaultClock: z.enum(CLOCKS),
  defaultPaper: z.enum(PAPERS),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsRepository {
  /** Returns the device's defaults until the user changes a setting. */
  load(): Settings;
  save(settings: Settings): void;
}

function getDeviceDefaults({ uses24HourClock, regionCode }: Device): Settings {
  return {
    theme: 'system',
    defaultClock: uses24HourClock ? 'h24' : 'h12',
    defaultPaper: LETTER_REGIONS.includes(regionCode ?? '') ? 'Letter' : 'A4',
  };
}

export function createSettingsRepository(store: KeyValueStore, device: Device): SettingsRepository {
  const records = createRecordRepository(store, 'settings', settingsSchema);
  return {
    load: () => records.load(RECORD_ID) ?? getDeviceDefaults(device),
    save: (settings) => records.save(RECORD_ID, settings),
  };
}
