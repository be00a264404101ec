import { createTestStores } from '../../test/createTestStores';
import {
  addPhotos,
  addSampleHome,
  createImageBytes,
  getProject,
  readDeviceState,
  readPhotoBytes,
} from '../../test/projectData';
import { MAX_PHOTO_COUNT } from '../constants/limits';
import { createPhoto } from '../domain/photos/photoEdits';

const SHOT = createImageBytes(1);

let stores;
let services;
let projectId;

const listPhotos = () => getProject(stores, projectId).photos;
const isAutosaveOn = () => stores.settings.getState().photoAutosave;
const capturePhoto = () =>
  stores.photos
    .getState()
    .addCapturedPhoto(
      projectId,
      services.files.controls.addCacheFile('shot.jpg', SHOT),
    );

function fillProject(photoCount) {
  stores.projects.getState().updateProject(projectId, project => ({
    ...project,
    photos: Array.from({ length: photoCount }, () => createPhoto('a.jpg')),
  }));
}

beforeEach(async () => {
  stores = await createTestStores({ settings: { photoAutosave: true } });
  ({ services } = stores);
  projectId = (await addSampleHome(stores)).id;
});
afterEach(() => stores.dispose());

test('a shot moves into the project directory and leaves no temporary file', async () => {
  const { photo } = await capturePhoto();

  expect(services.files.controls.listPaths()).toEqual([photo.path]);
  expect(photo.path).toMatch(`account-1/${projectId}/`);
});

test('the stored file is the re-encoded image, which has no location data', async () => {
  const encodedBytes = createImageBytes(2);
  services.images.resizeImage = async () =>
    services.files.controls.addCacheFile('encoded.jpg', encodedBytes);

  await addPhotos(stores, projectId, [SHOT]);

  expect(await readPhotoBytes(stores, getProject(stores, projectId))).toEqual([
    encodedBytes,
  ]);
});

test('autosave copies a shot to the device library', async () => {
  await capturePhoto();

  expect(services.photoLibrary.controls.listPhotos()).toEqual([SHOT]);
  expect(listPhotos()[0].savedToLibrary).toBe(true);
});

test('without autosave a shot stays out of the device library', async () => {
  await stores.photos.getState().setAutosave(false);

  await capturePhoto();

  expect(services.photoLibrary.controls.listPhotos()).toEqual([]);
});

test('an imported photo is not saved to the device library again', async () => {
  await addPhotos(stores, projectId, [SHOT]);

  expect(services.photoLibrary.controls.listPhotos()).toEqual([]);
});

test('a failed library save keeps the photo unmarked and autosave on', async () => {
  services.photoLibrary.controls.setFailing(true);

  expect(await capturePhoto()).toMatchObject({ errorCode: 'libraryFailed' });
  expect([listPhotos()[0].savedToLibrary, isAutosaveOn()]).toEqual([
    false,
    true,
  ]);
});

test('a denied library permission switches autosave off and keeps the photo', async () => {
  services.permissions.controls.setStatus('photoLibrary', 'denied');

  expect(await capturePhoto()).toMatchObject({ errorCode: 'libraryDenied' });
  expect([listPhotos()[0].savedToLibrary, isAutosaveOn()]).toEqual([
    false,
    false,
  ]);
});

test('a full disk adds no record', async () => {
  services.files.controls.setFull(true);

  expect(await capturePhoto()).toEqual({ errorCode: 'diskFull' });
  expect(listPhotos()).toEqual([]);
});

test('one failed file does not stop the rest of an import', async () => {
  services.files.controls.failWriteAt(1);

  expect(await addPhotos(stores, projectId, [SHOT, SHOT, SHOT])).toEqual({
    pickedCount: 3,
    addedCount: 2,
    errorCode: 'writeFailed',
  });
});

test('the picker is limited to the remaining photo count', async () => {
  fillProject(MAX_PHOTO_COUNT - 1);

  await addPhotos(stores, projectId, [SHOT, SHOT]);

  expect(listPhotos()).toHaveLength(MAX_PHOTO_COUNT);
});

test('a shot past the limit is refused and leaves no file', async () => {
  fillProject(MAX_PHOTO_COUNT);

  expect(await capturePhoto()).toEqual({ errorCode: 'tooManyPhotos' });
  expect(services.files.controls.listPaths()).toEqual([]);
});

test('deleting a photo removes its record and file, and not its library copy', async () => {
  const { photo } = await capturePhoto();

  await stores.photos.getState().deletePhoto(projectId, photo);

  expect([listPhotos(), services.files.controls.listPaths()]).toEqual([[], []]);
  expect(services.photoLibrary.controls.listPhotos()).toEqual([SHOT]);
});

test('a failed deletion keeps the file', async () => {
  const { photo } = await capturePhoto();
  const expectedState = await readDeviceState(stores);
  services.keyValueStore.controls.setWritesFailing(true);

  await expect(
    stores.photos.getState().deletePhoto(projectId, photo),
  ).rejects.toThrow();

  expect(await readDeviceState(stores)).toEqual(expectedState);
});
