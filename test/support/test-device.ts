import { randomUUID } from 'node:crypto';

import type { Device } from '../../src/services/system';

export function createTestDevice(): Device {
  return {
    locale: 'en-GB',
    regionCode: 'GB',
    uses24HourClock: true,
    model: 'Test phone',
    osName: 'Test OS',
    osVersion: '1',
    appVersion: '1.0.0',
    createUuid: randomUUID,
  };
}
