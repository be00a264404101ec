import { mockTurboModules } from '../../test/mockTurboModules';

const URI = 'file:///cache/capture.jpg';
const saveToCameraRoll = jest.fn();
const eventMethods = { addListener() {}, removeListeners() {} };

// Only the native module is replaced, so the library builds the options.
mockTurboModules({
  RNCCameraRoll: { ...eventMethods, saveToCameraRoll },
  RNCCameraRollPermission: eventMethods,
});
const { photoLibrary } = require('./photoLibrary');

test('saves the file as a photo, outside any album', async () => {
  await photoLibrary.savePhoto(URI);
  expect(saveToCameraRoll).toHaveBeenCalledWith(URI, {
    type: 'photo',
    album: '',
  });
});

test('rejects when the device library refuses the file', async () => {
  saveToCameraRoll.mockRejectedValueOnce(new Error('E_UNABLE_TO_SAVE'));
  await expect(photoLibrary.savePhoto(URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
});
