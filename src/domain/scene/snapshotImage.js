// An image is `{ widthPx, heightPx, pixels }`: RGBA bytes with the bottom row
// first, as GL reads them.

const SAMPLE_STRIDE_PX = 7;
// The backdrop's gradient changes far less than this between two samples.
const MIN_EDGE_CONTRAST = 12;
const CROP_MARGIN_RATIO = 0.08;
const BMP_HEADER_BYTES = 54;
const BMP_INFO_HEADER_BYTES = 40;

/** Returns the first and last row that crosses an edge, or null if none does. */
function findContentRows({ widthPx, heightPx, pixels }) {
  const stride = 4 * SAMPLE_STRIDE_PX;
  function hasEdge(row) {
    const rowEnd = 4 * widthPx * (row + 1);
    for (
      let index = 4 * widthPx * row;
      index + stride < rowEnd;
      index += stride
    ) {
      if (
        Math.abs(pixels[index] - pixels[index + stride]) >= MIN_EDGE_CONTRAST
      ) {
        return true;
      }
    }
    return false;
  }
  const rows = Array.from(
    { length: Math.ceil(heightPx / SAMPLE_STRIDE_PX) },
    (_, index) => index * SAMPLE_STRIDE_PX,
  ).filter(hasEdge);
  return rows.length > 0 ? [rows[0], rows[rows.length - 1]] : null;
}

/**
 * Trims the backdrop above and below the model, which a tall phone screen has
 * plenty of. Returns null for a blank image.
 */
export function cropToModel(image) {
  const contentRows = findContentRows(image);
  if (!contentRows) {
    return null;
  }
  const { widthPx, heightPx, pixels } = image;
  const marginPx = Math.round(widthPx * CROP_MARGIN_RATIO);
  const startRow = Math.max(0, contentRows[0] - marginPx);
  const endRow = Math.min(heightPx, contentRows[1] + 1 + marginPx);
  return {
    widthPx,
    heightPx: endRow - startRow,
    pixels: pixels.subarray(4 * widthPx * startRow, 4 * widthPx * endRow),
  };
}

/**
 * Encodes a 24-bit BMP. Compressing in JavaScript would take seconds on a
 * phone; the platform's image library converts this file instead. Yields after
 * each row and returns the bytes.
 */
export function* encodeBmp({ widthPx, heightPx, pixels }) {
  const rowBytes = 4 * Math.ceil((3 * widthPx) / 4);
  const bytes = new Uint8Array(BMP_HEADER_BYTES + rowBytes * heightPx);
  const header = new DataView(bytes.buffer);
  bytes.set(['B'.charCodeAt(0), 'M'.charCodeAt(0)]);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, BMP_INFO_HEADER_BYTES, true);
  header.setInt32(18, widthPx, true);
  header.setInt32(22, heightPx, true);
  header.setUint16(26, 1, true); // Plane count.
  header.setUint16(28, 24, true); // Bits per pixel.
  let source = 0;
  for (let row = 0; row < heightPx; row += 1) {
    const rowStart = BMP_HEADER_BYTES + row * rowBytes;
    const rowEnd = rowStart + 3 * widthPx;
    for (let target = rowStart; target < rowEnd; target += 3, source += 4) {
      bytes[target] = pixels[source + 2];
      bytes[target + 1] = pixels[source + 1];
      bytes[target + 2] = pixels[source];
    }
    yield;
  }
  return bytes;
}
