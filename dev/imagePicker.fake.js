/**
 * Picks the images queued by `controls.setNextImages` (a list of byte arrays).
 * With none queued it calls `promptForImages`, which defaults to a cancel.
 */
export function createFakeImagePicker({ files, promptForImages = () => [] }) {
  let nextImages = null;

  return {
    async pickImages({ maxCount }) {
      const images = nextImages ?? (await promptForImages());
      nextImages = null;
      return images
        .slice(0, maxCount)
        .map(bytes => files.controls.addCacheFile('picked.jpg', bytes));
    },
    controls: {
      setNextImages(images) {
        nextImages = images;
      },
    },
  };
}
