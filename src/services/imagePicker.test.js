import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('./files', () => ({
  files: {
    createTemporaryPath: () => 'file:///cache/copy',
    copyFile: async () => {},
  },
}));

const pickImages = () => imagePicker.pickImages({ maxCount: 5 });

afterEach(() => jest.restoreAllMocks());

test('never returns the original of an Android gallery', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///cache/a.jpg' },
      { uri: 'file:///sdcard/DCIM/b.jpg' },
    ],
  });

  expect(await pickImages()).toEqual([
    'file:///cache/a.jpg',
    'file:///cache/copy',
  ]);
});

test('requests at most the 100 photos that the Android picker allows', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await imagePicker.pickImages({ maxCount: 500 });

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 100 }),
  );
});

test('resolves to an empty list when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickImages()).toEqual([]);
});

test('rejects when the picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(pickImages()).rejects.toThrow('others');
});
