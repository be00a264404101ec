import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { createChunkedStore, MAX_CHUNK_LENGTH } from './createChunkedStore';

// 3 MB of UTF-8, with a surrogate pair across the first chunk boundary.
const LONG_TEXT = `${'床'.repeat(MAX_CHUNK_LENGTH - 1)}🏠${'床'.repeat(MAX_CHUNK_LENGTH)}`;

let keyValueStore;
let store;
const readNote = async () => (await store.getMany(['note'])).note;

beforeEach(async () => {
  keyValueStore = createFakeKeyValueStore();
  store = createChunkedStore(keyValueStore);
  await store.setMany({ note: LONG_TEXT });
});

test('a text above the value limit reads back whole', async () => {
  expect((await readNote()) === LONG_TEXT).toBe(true);
});

test('every chunk is well-formed Unicode', async () => {
  const textsByKey = await keyValueStore.getMany(
    await keyValueStore.getAllKeys(),
  );
  expect(Object.values(textsByKey).every(text => text.isWellFormed())).toBe(
    true,
  );
});

test('chunks are not listed as keys', async () => {
  expect(await store.getAllKeys()).toEqual(['note']);
});

test('a short text replaces a long one', async () => {
  await store.setMany({ note: 'short' });
  expect(await readNote()).toBe('short');
});

test('removing a key removes the chunks of its earlier text', async () => {
  await store.setMany({ note: 'short' });
  await store.removeMany(['note']);
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('a text with a missing chunk is not read in part', async () => {
  await keyValueStore.removeMany(['note#1']);
  expect(await readNote()).toBe('#chunks:3');
});
