import { createFakeServices } from '../dev/createFakeServices';
import { createStores } from '../src/stores/createStores';

/**
 * Returns loaded stores with their `services`. Passing the services of earlier
 * stores simulates a restart; `settings` are saved after loading.
 */
export async function createTestStores({
  services = createFakeServices(),
  accountId = 'account-1',
  settings,
} = {}) {
  const stores = createStores({ services, accountId });
  await stores.load();
  if (settings) {
    stores.settings.getState().updateSettings(settings);
  }
  await stores.storage.flush();
  return { ...stores, services };
}
