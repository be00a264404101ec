export function createFakePhotoLibrary({ files }) {
  const photos = [];
  let isFailing = false;

  return {
    async savePhoto(uri) {
      if (isFailing) {
        throw new Error('saveAsset failed with E_UNABLE_TO_SAVE');
      }
      photos.push(await files.readBytes(uri));
    },
    controls: {
      listPhotos: () => photos,
      countPhotos: () => photos.length,
      setFailing(value) {
        isFailing = value;
      },
    },
  };
}
