import { createStore } from 'zustand/vanilla';
import { createDefaultSettings } from '../domain/settings/createDefaultSettings';
import { readSettings, toSettingsValues } from '../storage/settingsRepository';
import { pickFields } from '../utils/pickFields';

/** The settings that follow the account to another phone. */
export const SYNCED_FIELDS = [
  'units',
  'defaultWastePct',
  'photoAutosave',
  'toolbar',
];

export function createSettingsStore({ services, storage }) {
  const defaults = createDefaultSettings(services.locale);

  return createStore((set, get) => ({
    ...defaults,

    async load() {
      set(await readSettings(storage));
    },

    /** Returns the stored fields without the store's actions. */
    getSettings: () => pickFields(get(), Object.keys(defaults)),

    /** Saves `changes` without marking them for upload. */
    saveSettings(changes) {
      set(changes);
      storage.save(toSettingsValues(get().getSettings()));
    },

    /** Saves the user's `changes` and marks the synced ones for upload. */
    updateSettings(changes) {
      const pendingSyncFields = SYNCED_FIELDS.filter(
        field => field in changes || get().pendingSyncFields.includes(field),
      );
      get().saveSettings({ ...changes, pendingSyncFields });
    },
  }));
}
