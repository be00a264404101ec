// eslint-disable-next-line @react-native/no-deep-imports -- The class has no public export.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';
import { deleteAllFiles, nativeModule } from '../../test/expoFileSystemModule';

const BYTES = Uint8Array.of(1, 2, 3, 4);
const PATH = 'account/project/photo.jpg';

let files;

beforeAll(() => {
  // Jest has Node's globals, while a phone starts with React Native's.
  global.URL = ReactNativeUrl;
  delete global.TextDecoder;
  delete global.SharedArrayBuffer;
  delete global.structuredClone;
  // Only the native module is replaced, so expo-file-system builds the URIs itself.
  global.expo = { modules: { FileSystem: nativeModule } };
  files = require('./files').files;
  jest.useRealTimers();
});
afterEach(deleteAllFiles);

test('a relative path resolves inside the documents directory', () => {
  expect(files.getUri(PATH)).toBe(nativeModule.documentDirectory + PATH);
});

test('a temporary path ends in the percent-encoded file name', () => {
  expect(files.createTemporaryPath('Café floor.pdf')).toMatch(
    /^file:\/\/\/.*\/cache\/outgoing\/[\w-]+\/Caf%C3%A9%20floor\.pdf$/,
  );
});

test('a file URI is not encoded a second time', () => {
  const uri = 'file:///app/cache/Caf%C3%A9%20floor.pdf';
  expect(files.getUri(uri)).toBe(uri);
});

test('writeBytes creates the missing directories', async () => {
  await files.writeBytes(PATH, BYTES);
  expect(await files.readBytes(PATH)).toEqual(BYTES);
});

test('moveFile takes a temporary file into the documents directory', async () => {
  const uri = files.createTemporaryPath('Café floor.jpg');
  await files.writeBytes(uri, BYTES);
  await files.moveFile(uri, PATH);
  expect([files.hasFile(uri), files.getSizeBytes(PATH)]).toEqual([false, 4]);
});

test('copyFile replaces its destination', async () => {
  await files.writeBytes('source', BYTES);
  await files.writeBytes(PATH, Uint8Array.of(9));
  await files.copyFile('source', PATH);
  expect(await files.readBase64(PATH)).toBe('AQIDBA==');
});

test('a missing file has size 0', () => {
  expect(files.getSizeBytes(PATH)).toBe(0);
});

test.each(['deleteFile', 'deleteDirectory'])(
  '%s accepts a missing path',
  async methodName => {
    await expect(files[methodName](PATH)).resolves.toBeUndefined();
  },
);

test('listDirectoryNames leaves out files', async () => {
  await files.writeBytes(PATH, BYTES);
  await files.writeBytes('account/logo.png', BYTES);
  expect(await files.listDirectoryNames('account')).toEqual(['project']);
});

test('openWriter discards the previous content', async () => {
  await files.writeBytes(PATH, BYTES);
  const writer = files.openWriter(PATH);
  writer.write(Uint8Array.of(9));
  writer.close();
  expect(await files.readBytes(PATH)).toEqual(Uint8Array.of(9));
});

test('a shared project arrives with its text and a photo of several chunks', async () => {
  const { createFakeServices } = require('../../dev/createFakeServices');
  const { createSampleHome } = require('../../dev/samples/createSampleHome');
  const { createTestStores } = require('../../test/createTestStores');
  const { createPhoto } = require('../domain/photos/photoEdits');
  const shareFile = jest.fn(async () => true);
  const services = {
    ...createFakeServices(),
    files,
    share: { shareFile },
    documentPicker: {
      pickDocument: async () => shareFile.mock.calls[0][0].uri,
    },
  };
  const sender = await createTestStores({ services, accountId: 'sender' });
  const receiver = await createTestStores({ services, accountId: 'receiver' });
  const photoBytes = Uint8Array.from({ length: 600000 }, (_, index) => index);
  await files.writeBytes(PATH, photoBytes);
  const name = 'Küche 🏠 #1';
  const project = createSampleHome({ name, photos: [createPhoto(PATH)] });
  sender.projects.getState().addProjects([project]);

  await sender.transfer
    .getState()
    .shareProject(project.id, { hasPhotos: true });
  const { openArchive, importArchive } = receiver.transfer.getState();
  const { projects } = await importArchive((await openArchive()).archive, {});

  expect(projects[0].name).toBe(name);
  expect(await files.readBase64(projects[0].photos[0].path)).toBe(
    await files.readBase64(PATH),
  );
});
