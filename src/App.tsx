import { ExpoRoot } from 'expo-router';

import { ServicesContext } from './contexts/services-context';
import type { Services } from './services/services';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
