const START_OF_IMAGE_MARKER = 0xffd8;
const EXIF_SEGMENT_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
const EXIF_HEADER_BYTES = 10;
const TIFF_ENTRY_BYTES = 12;
const ROTATION_DEG_BY_ORIENTATION = { 3: 180, 6: 90, 8: 270 };

function findTiffOffset(view) {
  let offset = 2;
  while (view.getUint8(offset) === 0xff) {
    if (
      view.getUint16(offset) === EXIF_SEGMENT_MARKER &&
      view.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      return offset + EXIF_HEADER_BYTES;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

function readOrientation(view) {
  const tiffOffset =
    view.getUint16(0) === START_OF_IMAGE_MARKER ? findTiffOffset(view) : null;
  if (tiffOffset === null) {
    return null;
  }
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const tableOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(tableOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = tableOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

/**
 * Returns the clockwise rotation that the EXIF orientation in `bytes`, the
 * start of an image file, asks for. Returns 0 when there is none to read.
 */
export function readJpegRotationDeg(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    return ROTATION_DEG_BY_ORIENTATION[readOrientation(view)] ?? 0;
  } catch (error) {
    if (error.name === 'RangeError') {
      return 0;
    }
    throw error;
  }
}
