import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createChunkedStore } from './createChunkedStore';

export const RETRY_DELAY_MS = 3000;

/** Text that is not JSON is returned as it is, so that its schema refuses it. */
function parseStoredText(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/**
 * JSON storage for one account. Reads and writes run in the order of the calls.
 * `status` is a store whose `hasUnsavedChanges` is true after a failed `save`,
 * and whose `hasDamagedRecord` is set by `readAccountRecord`.
 * It accepts no new write after `dispose`: work that outlives a sign-out would
 * overwrite the edits of the account's next session with stale values.
 */
export function createAccountStorage({ keyValueStore, accountId }) {
  const chunkedStore = createChunkedStore(keyValueStore);
  const keyPrefix = `${accountId}/`;
  const toStoreKey = key => keyPrefix + key;
  const status = createStore(() => ({
    hasUnsavedChanges: false,
    hasDamagedRecord: false,
  }));
  const unsavedValues = new Map();
  const enqueue = createTaskQueue();
  let retryTimer = null;
  let isDisposed = false;

  function enqueueTransaction(operation) {
    return isDisposed
      ? Promise.reject(new Error(`Storage of ${accountId} is disposed`))
      : enqueue(operation);
  }

  function writeEntries(entries) {
    return chunkedStore.setMany(
      Object.fromEntries(
        entries.map(([key, value]) => [toStoreKey(key), JSON.stringify(value)]),
      ),
    );
  }

  /** Forgets each of `entries` unless a later `save` has replaced its value. */
  function forgetUnsavedEntries(entries) {
    for (const [key, value] of entries) {
      if (unsavedValues.get(key) === value) {
        unsavedValues.delete(key);
      }
    }
    if (unsavedValues.size === 0) {
      status.setState({ hasUnsavedChanges: false });
    }
  }

  async function writeUnsavedValues() {
    clearTimeout(retryTimer);
    const entries = [...unsavedValues];
    if (entries.length === 0) {
      return;
    }
    try {
      await writeEntries(entries);
      forgetUnsavedEntries(entries);
    } catch {
      status.setState({ hasUnsavedChanges: true });
      retryTimer = isDisposed ? null : setTimeout(flush, RETRY_DELAY_MS);
    }
  }

  /** Resolves, and never rejects, after one attempt to write the unsaved values. */
  function flush() {
    return enqueue(writeUnsavedValues);
  }

  /** Writes at once. After a failure the values stay in memory and are retried. */
  function save(valuesByKey) {
    if (isDisposed) {
      return Promise.resolve();
    }
    for (const [key, value] of Object.entries(valuesByKey)) {
      unsavedValues.set(key, value);
    }
    return flush();
  }

  /** Writes all values in one transaction, or rejects and writes none. */
  function commit(valuesByKey) {
    const supersededEntries = [...unsavedValues].filter(
      ([key]) => key in valuesByKey,
    );
    return enqueueTransaction(async () => {
      await writeEntries(Object.entries(valuesByKey));
      forgetUnsavedEntries(supersededEntries);
    });
  }

  /** Removes all keys in one transaction, or rejects and removes none. */
  function remove(keys) {
    return enqueueTransaction(async () => {
      await chunkedStore.removeMany(keys.map(toStoreKey));
      forgetUnsavedEntries(keys.map(key => [key, unsavedValues.get(key)]));
    });
  }

  /** Resolves to the values in the order of `keys`, with null for a missing key. */
  function readMany(keys) {
    return enqueue(async () => {
      const textsByKey = await chunkedStore.getMany(keys.map(toStoreKey));
      return keys.map(
        key =>
          unsavedValues.get(key) ??
          parseStoredText(textsByKey[toStoreKey(key)] ?? null),
      );
    });
  }

  async function read(key) {
    const [value] = await readMany([key]);
    return value;
  }

  function listKeys(prefix = '') {
    return enqueue(async () => {
      const storedKeys = (await chunkedStore.getAllKeys())
        .filter(storeKey => storeKey.startsWith(keyPrefix))
        .map(storeKey => storeKey.slice(keyPrefix.length));
      return [...new Set([...storedKeys, ...unsavedValues.keys()])].filter(
        key => key.startsWith(prefix),
      );
    });
  }

  function dispose() {
    isDisposed = true;
    return flush();
  }

  return {
    status,
    read,
    readMany,
    listKeys,
    save,
    commit,
    remove,
    flush,
    dispose,
  };
}
