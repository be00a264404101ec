import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Provides `getMany`, `setMany`, `removeMany`, `getAllKeys` and the single-key calls. */
export function createKeyValueStore() {
  return createAsyncStorage('seamline');
}
