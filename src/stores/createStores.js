import { createAccountStorage } from '../storage/createAccountStorage';
import { createCatalogStore } from './createCatalogStore';
import { createEditorStore } from './createEditorStore';
import { createEntitlementStore } from './createEntitlementStore';
import { createPhotosStore } from './createPhotosStore';
import { createProjectsStore } from './createProjectsStore';
import { createRollPlansStore } from './createRollPlansStore';
import { createSettingsStore } from './createSettingsStore';
import { createSnapshotsStore } from './createSnapshotsStore';
import { createTagsStore } from './createTagsStore';
import { createTransferStore } from './createTransferStore';
import { createSettingsSyncStore } from './createSettingsSyncStore';
import { createMeasuringStore } from './meter/createMeasuringStore';
import { createMeterStore } from './meter/createMeterStore';

// In dependency order: each factory receives the stores that are listed before it.
const STORE_FACTORIES = {
  settings: createSettingsStore,
  settingsSync: createSettingsSyncStore,
  catalog: createCatalogStore,
  projects: createProjectsStore,
  entitlement: createEntitlementStore,
  tags: createTagsStore,
  photos: createPhotosStore,
  snapshots: createSnapshotsStore,
  rollPlans: createRollPlansStore,
  editor: createEditorStore,
  meter: createMeterStore,
  measuring: createMeasuringStore,
  transfer: createTransferStore,
};

/** Builds the stores of one account. Await `load()` before showing its data. */
export function createStores({ services, accountId }) {
  const storage = createAccountStorage({
    keyValueStore: services.keyValueStore,
    accountId,
  });
  const stores = {};
  for (const [name, createNamedStore] of Object.entries(STORE_FACTORIES)) {
    stores[name] = createNamedStore({
      services,
      accountId,
      storage,
      ...stores,
    });
  }

  return {
    ...stores,
    accountId,
    storage,

    async load() {
      for (const store of Object.values(stores)) {
        await store.getState().load?.();
      }
    },

    dispose() {
      for (const store of Object.values(stores)) {
        store.getState().dispose?.();
      }
      return storage.dispose();
    },
  };
}
