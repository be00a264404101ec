import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// AsyncStorage binds every key of a call, also of `setMany`, in one SQL statement.
// SQLite allows 999 parameters up to Android 11, and 32,766 elsewhere.
const ANDROID_12_API_LEVEL = 31;

function splitIntoBatches(items) {
  const batchSize =
    Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL
      ? 999
      : 32766;
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * AsyncStorage for any number of keys. Each batch is one transaction, and a
 * `setMany` of several batches is rolled back if one of them fails.
 */
export function createKeyValueStore() {
  const database = createAsyncStorage('seamline');

  async function getMany(keys) {
    const textsByKey = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(textsByKey, await database.getMany(batch));
    }
    return textsByKey;
  }

  async function removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  }

  /** `previousTextsByKey` holds null for each key that did not exist. */
  async function rollBack(previousTextsByKey) {
    const entries = Object.entries(previousTextsByKey);
    await removeMany(
      entries.filter(([, text]) => text === null).map(([key]) => key),
    );
    const replacedEntries = entries.filter(([, text]) => text !== null);
    for (const batch of splitIntoBatches(replacedEntries)) {
      await database.setMany(Object.fromEntries(batch));
    }
  }

  async function setMany(textsByKey) {
    const batches = splitIntoBatches(Object.entries(textsByKey));
    if (batches.length <= 1) {
      await database.setMany(textsByKey);
      return;
    }
    const previousTextsByKey = {};
    try {
      for (const batch of batches) {
        const batchTextsByKey = await getMany(batch.map(([key]) => key));
        await database.setMany(Object.fromEntries(batch));
        Object.assign(previousTextsByKey, batchTextsByKey);
      }
    } catch (error) {
      await rollBack(previousTextsByKey);
      throw error;
    }
  }

  return {
    getMany,
    setMany,
    removeMany,
    getAllKeys: () => database.getAllKeys(),
  };
}
