/** `encodeImage(bytes, options)` stands in for the native codec and defaults to a copy. */
export function createFakeImages({ files, encodeImage = bytes => bytes }) {
  return {
    async resizeImage(uri, { maxSidePx, format = 'jpg' }) {
      const source = await files.readBytes(uri);
      const bytes = await encodeImage(source, { maxSidePx, format });
      return files.controls.addCacheFile(`resized.${format}`, bytes);
    },
  };
}
