import { readAccountRecord } from './records';
import { settingsSchema } from './schemas/settingsSchema';

const SETTINGS_KEY = 'settings';

export function readSettings(storage) {
  return readAccountRecord(storage, SETTINGS_KEY, settingsSchema);
}

/** Returns the values by key that store `settings`. */
export const toSettingsValues = settings => ({ [SETTINGS_KEY]: settings });
