import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { modelName, osVersion } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Device } from '../services/system';

const UNKNOWN = 'unknown';

export function readDevice(): Device {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    locale: languageTag,
    regionCode,
    uses24HourClock: uses24hourClock ?? true,
    model: modelName ?? UNKNOWN,
    // expo-device's `osName` is the build fingerprint on some Android phones.
    osName: Platform.OS,
    osVersion: osVersion ?? UNKNOWN,
    appVersion: nativeApplicationVersion ?? UNKNOWN,
    createUuid: randomUUID,
  };
}
