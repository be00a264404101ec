import { launchImageLibrary } from 'react-native-image-picker';

export const imagePicker = {
  /**
   * Opens the system photo picker, which needs no permission. Resolves to the
   * URIs of temporary copies, or to an empty list when the user cancels.
   */
  async pickImages({ maxCount }) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(
        `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    return (response.assets ?? []).map(asset => asset.uri);
  },
};
