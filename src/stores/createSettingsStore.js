import { createStore } from 'zustand/vanilla';
import { createDefaultSettings } from '../domain/settings/createDefaultSettings';
import { readAccountRecord } from '../storage/records';
import { settingsSchema } from '../storage/schemas/settingsSchema';

export const SETTINGS_KEY = 'settings';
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
      set(await readAccountRecord(storage, SETTINGS_KEY, settingsSchema));
    },

    /** Returns the stored fields without the store's actions. */
    getSettings() {
      return Object.fromEntries(
        Object.keys(defaults).map(field => [field, get()[field]]),
      );
    },

    /** Saves `changes` without marking them for upload. */
    saveSettings(changes) {
      set(changes);
      storage.save({ [SETTINGS_KEY]: get().getSettings() });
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
