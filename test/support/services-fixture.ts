import { test } from '@playwright/test';

import { createTemporaryServices, type TemporaryServices } from './temporary-services';

/** The tests of one worker share the services, and so one Chromium for printing. */
export const testWithServices = test.extend<object, { services: TemporaryServices }>({
  services: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const services = createTemporaryServices();
      await provide(services);
      await services.dispose();
    },
    { scope: 'worker' },
  ],
});
