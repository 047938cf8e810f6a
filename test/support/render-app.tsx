import { act, configure, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '../../src/contexts/services-context';
import type { Services } from '../../src/services/services';

configure({ asyncUtilTimeout: 20_000 });

/** Renders the whole app and waits until its first screen shows. */
export async function renderApp(services: Services, initialUrl = '/') {
  const result = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter enables fake timers, but the services do real file I/O.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await screen.findAllByRole('heading');
  return result;
}
