import { View } from 'react-native';

import { createFakeAdsProvider } from '../../dev/fakes/fake-ads-provider';
import { createFakeCrashReporter } from '../../dev/fakes/fake-crash-reporter';
import { createMemoryKeyValueStore } from '../../dev/fakes/memory-key-value-store';
import type { ImportSource } from '../../src/services/import-sources';
import type { Services } from '../../src/services/services';
import { createTemporaryServices } from './temporary-services';
import { createTestDevice } from './test-device';

/** Real files in a temporary directory, and Jest mocks for what a phone's system provides. */
export function createTestServices() {
  const shareListeners = new Set<(source: ImportSource) => void>();
  const phoneServices = {
    keyValueStore: createMemoryKeyValueStore(),
    picker: { pickFiles: jest.fn(), pickDirectory: jest.fn() },
    incomingShares: {
      subscribe(listener) {
        shareListeners.add(listener);
        return () => shareListeners.delete(listener);
      },
    },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    links: { openWebPage: jest.fn().mockResolvedValue(undefined), openMailApp: jest.fn().mockResolvedValue(undefined) },
    audio: { createPlayer: jest.fn() },
    backgroundTasks: { runTask: (_title, task) => task() },
    device: createTestDevice(),
    WebView: jest.fn(() => <View testID="web-view" />),
    ads: createFakeAdsProvider('unreachable'),
    crashReporter: createFakeCrashReporter(),
  } satisfies Partial<Services>;

  const nodeServices = createTemporaryServices();
  return {
    ...nodeServices,
    // A copy, so that a test can replace its method.
    fonts: { ...nodeServices.fonts },
    ...phoneServices,
    deliverShare: (source: ImportSource) => shareListeners.forEach((listener) => listener(source)),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Creates fresh services before each test and disposes of them after it. */
export function setUpTestServices(): () => TestServices {
  let services: TestServices;
  beforeEach(() => void (services = createTestServices()));
  afterEach(() => services.dispose());
  return () => services;
}
