import { readJpegRotationDeg } from './readJpegRotationDeg';

const JFIF_SEGMENT = 'ffe000040000';
const BIG_ENDIAN_TIFF = '4d4d002a000000080001011200030000000100060000';
const LITTLE_ENDIAN_TIFF = '49492a00080000000100120103000100000008000000';

const createJpeg = tiffHex =>
  Buffer.from(`ffd8${JFIF_SEGMENT}ffe1001e457869660000${tiffHex}`, 'hex');

test('orientation 6 in big-endian EXIF is a quarter turn', () => {
  expect(readJpegRotationDeg(createJpeg(BIG_ENDIAN_TIFF))).toBe(90);
});

test('orientation 8 in little-endian EXIF is three quarter turns', () => {
  expect(readJpegRotationDeg(createJpeg(LITTLE_ENDIAN_TIFF))).toBe(270);
});

test('truncated EXIF data needs no rotation', () => {
  expect(readJpegRotationDeg(createJpeg('4d4d'))).toBe(0);
});

test('a PNG needs no rotation', () => {
  expect(readJpegRotationDeg(Buffer.from('89504e470d0a1a0a', 'hex'))).toBe(0);
});
