// eslint-disable-next-line @react-native/no-deep-imports -- The class has no public export.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';

// Only the native module is replaced, so expo-file-system builds the URIs itself.
jest.mock('expo-modules-core', () => {
  class NativeEntry {
    constructor(uri) {
      this.uri = uri;
    }

    validatePath() {}
  }
  return {
    requireNativeModule: () => ({
      FileSystemDirectory: NativeEntry,
      FileSystemFile: NativeEntry,
      cacheDirectory: 'file:///app/cache/',
      documentDirectory: 'file:///app/documents/',
    }),
  };
});

let files;

beforeAll(() => {
  // Jest has Node's URL, while a phone starts with React Native's.
  global.URL = ReactNativeUrl;
  files = require('./files').files;
});

test('a relative path resolves inside the documents directory', () => {
  expect(files.getUri('account/project/photo.jpg')).toBe(
    'file:///app/documents/account/project/photo.jpg',
  );
});

test('a temporary path ends in the percent-encoded file name', () => {
  expect(files.createTemporaryPath('Café floor.pdf')).toMatch(
    /^file:\/\/\/app\/cache\/outgoing\/[\w-]+\/Caf%C3%A9%20floor\.pdf$/,
  );
});

test('a file URI is not encoded a second time', () => {
  const uri = 'file:///app/cache/Caf%C3%A9%20floor.pdf';
  expect(files.getUri(uri)).toBe(uri);
});
