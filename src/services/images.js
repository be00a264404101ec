import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { fitImageSize } from '../domain/photos/fitImageSize';
import { readJpegRotationDeg } from '../domain/photos/readJpegRotationDeg';
import { files } from './files';

const QUALITY_PCT = 82;
const MAX_HEADER_BYTES = 131072;

/** iOS applies the EXIF orientation when it decodes; Android's BitmapFactory ignores it. */
function getPendingRotationDeg(uri) {
  if (Platform.OS === 'ios') {
    return 0;
  }
  const reader = files.openReader(uri);
  try {
    const lengthBytes = Math.min(reader.sizeBytes, MAX_HEADER_BYTES);
    return readJpegRotationDeg(reader.read(0, lengthBytes));
  } finally {
    reader.close();
  }
}

export const images = {
  /**
   * Encodes the image at `uri` again as an upright 'jpg' or 'png' whose longer
   * side is at most `maxSidePx`, and resolves to the temporary copy's URI. Only
   * pixels are copied, so the copy has no location or other metadata.
   */
  async resizeImage(uri, { maxSidePx, format = 'jpg' }) {
    const source = await Images.loadFromFileAsync(uri);
    const { widthPx, heightPx } = fitImageSize(
      { widthPx: source.width, heightPx: source.height },
      maxSidePx,
    );
    const resized = await source.resizeAsync(widthPx, heightPx);
    const rotationDeg = getPendingRotationDeg(uri);
    const upright =
      rotationDeg === 0 ? resized : await resized.rotateAsync(rotationDeg);
    const filePath = await upright.saveToTemporaryFileAsync(
      format,
      QUALITY_PCT,
    );
    return `file://${filePath}`;
  },
};
