import { CameraRoll } from '@react-native-camera-roll/camera-roll';

export const photoLibrary = {
  /** Copies the image at `uri` to the device library. Needs the 'photoLibrary' permission. */
  async savePhoto(uri) {
    await CameraRoll.saveAsset(uri, { type: 'photo' });
  },
};
