import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { images } from './images';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('./files', () => ({
  files: { openReader: () => ({ sizeBytes: 1, read() {}, close() {} }) },
}));
jest.mock('../domain/photos/readJpegRotationDeg', () => ({
  readJpegRotationDeg: () => 90,
}));

const createImage = (width, height) => ({
  width,
  height,
  resizeAsync: async (...size) => createImage(...size),
  rotateAsync: async () => createImage(height, width),
  saveToTemporaryFileAsync: async format => `/${width}x${height}.${format}`,
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'applies the EXIF rotation', 'file:///1500x2000.jpg'],
  ['ios', 'leaves the rotation to the decoder', 'file:///2000x1500.jpg'],
])('resizing on %s %s', async (platform, _, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Images.loadFromFileAsync.mockResolvedValue(createImage(4000, 3000));

  expect(await images.resizeImage('file:///a.jpg', { maxSidePx: 2000 })).toBe(
    expectedUri,
  );
});
