import type { Services } from '../../src/services/services';
import { createStore, type AppStore } from '../../src/store/create-store';
import { cleanUpStorage } from '../../src/store/startup-thunks';

/** Does what each launch of the app does before its first screen. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = createStore(services);
  await store.dispatch(cleanUpStorage());
  return store;
}
