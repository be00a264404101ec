import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { files } from './files';

// Android's photo picker throws above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_COUNT = 100;

/**
 * Callers delete the picked files. The library copies only content URIs, so an
 * Android gallery that answers with a file URI would lose its original.
 */
async function ensureTemporaryCopy({ uri }) {
  if (Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)) {
    return uri;
  }
  const copyUri = files.createTemporaryPath('picked-image');
  await files.copyFile(uri, copyUri);
  return copyUri;
}

export const imagePicker = {
  /**
   * Opens the system photo picker, which needs no permission. Resolves to the
   * URIs of temporary copies, or to an empty list when the user cancels.
   */
  async pickImages({ maxCount }) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(
        `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    return Promise.all((response.assets ?? []).map(ensureTemporaryCopy));
  },
};
