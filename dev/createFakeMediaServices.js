import { createFakeCamera } from './camera.fake';
import { createFakeDocumentPicker } from './documentPicker.fake';
import { createFakeFiles } from './files.fake';
import { createFakeImagePicker } from './imagePicker.fake';
import { createFakeImages } from './images.fake';
import { createFakePhotoLibrary } from './photoLibrary.fake';
import { createFakeShare } from './share.fake';

/** Builds the fakes that share one file system. `hooks` are the fakes' own options. */
export function createFakeMediaServices({
  files = createFakeFiles(),
  ...hooks
} = {}) {
  const options = { files, ...hooks };
  return {
    files,
    camera: createFakeCamera(options),
    documentPicker: createFakeDocumentPicker(options),
    imagePicker: createFakeImagePicker(options),
    images: createFakeImages(options),
    photoLibrary: createFakePhotoLibrary(options),
    share: createFakeShare(options),
  };
}
