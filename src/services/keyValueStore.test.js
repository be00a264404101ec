import { Platform } from 'react-native';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { createKeyValueStore } from './keyValueStore';

const ANDROID_11_PARAMETER_LIMIT = 999;
const KEYS = Array.from({ length: 2500 }, (_, index) => `key-${index}`);
const TEXTS_BY_KEY = Object.fromEntries(KEYS.map(key => [key, 'new']));

let mockDatabase;
let store;

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

function limitParameters(runStatement) {
  return jest.fn(async keysOrEntries => {
    if (Object.keys(keysOrEntries).length > ANDROID_11_PARAMETER_LIMIT) {
      throw new Error('too many SQL variables');
    }
    return runStatement(keysOrEntries);
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  const { getMany, setMany, removeMany, getAllKeys } =
    createFakeKeyValueStore();
  mockDatabase = {
    getMany: limitParameters(getMany),
    setMany: limitParameters(setMany),
    removeMany: limitParameters(removeMany),
    getAllKeys,
  };
  store = createKeyValueStore();
});

test('writes and reads 2,500 keys on Android 11', async () => {
  await store.setMany(TEXTS_BY_KEY);
  expect(await store.getMany(KEYS)).toEqual(TEXTS_BY_KEY);
});

test('removes 2,500 keys on Android 11', async () => {
  await store.setMany(TEXTS_BY_KEY);
  await store.removeMany(KEYS);
  expect(await store.getAllKeys()).toEqual([]);
});

test('a failed batch rolls back the earlier ones', async () => {
  await store.setMany({ 'key-0': 'old' });
  mockDatabase.setMany
    .mockImplementationOnce(mockDatabase.setMany.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk is full'));
  await expect(store.setMany(TEXTS_BY_KEY)).rejects.toThrow('disk is full');
  expect(await store.getMany(await store.getAllKeys())).toEqual({
    'key-0': 'old',
  });
});
