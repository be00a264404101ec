import { MAX_PHOTO_COUNT } from '../constants/limits';
import { showError } from './messages';

export const PHOTO_ERROR_MESSAGES = {
  diskFull: 'This device is out of space. Free some up and try again.',
  writeFailed: 'The photo could not be saved. Try again.',
  unreadableImage: 'That image could not be read.',
  tooManyPhotos: `A project holds up to ${MAX_PHOTO_COUNT} photos. Delete some to add more.`,
  libraryFailed:
    'The photo is in the project, but could not be saved to your library.',
  libraryDenied:
    'Autosave is off: no access to your photo library. Photos stay in the project.',
};

export function showPhotoError(errorCode, permissions) {
  showError(
    PHOTO_ERROR_MESSAGES[errorCode],
    errorCode === 'libraryDenied'
      ? { label: 'Settings', onPress: permissions.openSettings }
      : undefined,
  );
}
