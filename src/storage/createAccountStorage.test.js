import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { createAccountStorage, RETRY_DELAY_MS } from './createAccountStorage';

jest.useFakeTimers();

let keyValueStore;
let storage;
const openStorage = (accountId = 'first') =>
  createAccountStorage({ keyValueStore, accountId });

async function saveWhileFailing(valuesByKey) {
  keyValueStore.controls.setWritesFailing(true);
  await storage.save(valuesByKey);
  keyValueStore.controls.setWritesFailing(false);
}

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
  storage = openStorage();
});

test('a saved value survives a restart', async () => {
  await storage.save({ note: { text: 'Oak' } });
  expect(await openStorage().read('note')).toEqual({ text: 'Oak' });
});

test('another account sees none of the keys', async () => {
  await storage.save({ note: 1 });
  expect(await openStorage('second').listKeys()).toEqual([]);
});

test('the last of several saves wins', async () => {
  await Promise.all([1, 2, 3].map(note => storage.save({ note })));
  expect(await openStorage().read('note')).toBe(3);
});

test('a failed save is reported as unsaved', async () => {
  await saveWhileFailing({ note: 1 });
  expect(storage.status.getState().hasUnsavedChanges).toBe(true);
});

test('a failed save is still readable', async () => {
  await saveWhileFailing({ note: 1 });
  expect(await storage.read('note')).toBe(1);
});

test('a failed save is retried', async () => {
  await saveWhileFailing({ note: 1 });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(await openStorage().read('note')).toBe(1);
});

test('a successful retry clears the unsaved status', async () => {
  await saveWhileFailing({ note: 1 });
  await storage.flush();
  expect(storage.status.getState().hasUnsavedChanges).toBe(false);
});

test('a failed commit is not retried', async () => {
  keyValueStore.controls.setWritesFailing(true);
  await expect(storage.commit({ note: 1 })).rejects.toThrow();
  keyValueStore.controls.setWritesFailing(false);
  await storage.flush();
  expect(await storage.read('note')).toBeNull();
});

test('a retry does not overwrite a later commit', async () => {
  await saveWhileFailing({ note: 1 });
  await storage.commit({ note: 2 });
  await storage.flush();
  expect(await openStorage().read('note')).toBe(2);
});

test('a retry does not bring back a removed key', async () => {
  await saveWhileFailing({ note: 1 });
  await storage.remove(['note']);
  await storage.flush();
  expect(await storage.listKeys()).toEqual([]);
});

test('text that is not JSON does not stop the other keys from being read', async () => {
  await keyValueStore.setMany({ 'first/broken': '{"a":', 'first/note': '1' });
  expect(await storage.readMany(['broken', 'note'])).toEqual(['{"a":', 1]);
});
