/** Returns a gray RGBA image whose value at each pixel is `getValue(x, y)`. */
export function createTestImage(widthPx, heightPx, getValue) {
  const pixels = Uint8Array.from(
    { length: 4 * widthPx * heightPx },
    (_, index) =>
      getValue((index >> 2) % widthPx, Math.floor(index / (4 * widthPx))),
  );
  return { widthPx, heightPx, pixels };
}
