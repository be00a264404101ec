import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createLargeProject } from '../../../dev/samples/createLargeProject';
import { createImageBytes, getProject } from '../../../test/projectData';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import { createPhoto } from '../../domain/photos/photoEdits';

let services;

beforeEach(() => {
  services = createFakeServices();
});

/** Opens Photos and resolves to a function that returns the stored photos. */
async function renderPhotos({ photos = [], settings } = {}) {
  const project = createLargeProject(1, { photos });
  const stores = await renderScreen('photos', {
    params: { projectId: project.id },
    projects: [project],
    services,
    settings,
  });
  return () => getProject(stores, project.id).photos;
}

async function importPhotos(count) {
  services.imagePicker.controls.setNextImages(
    Array.from({ length: count }, (_, index) => createImageBytes(index)),
  );
  await pressButton('Import');
}

test('Import adds several photos at once', async () => {
  await renderPhotos();

  await importPhotos(3);

  expect(screen.getAllByLabelText(/^Photo \d/)).toHaveLength(3);
});

test.each([
  ['denied', () => services.permissions.controls.setStatus('camera', 'denied')],
  ['absent', () => services.camera.controls.setPresent(false)],
])(
  'with the camera %s, Capture is disabled and Import stays',
  async (_, removeCamera) => {
    removeCamera();

    await renderPhotos();

    expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  },
);

test('a denied camera links to the system settings', async () => {
  services.permissions.controls.setStatus('camera', 'denied');
  await renderPhotos();

  await pressButton('Open Settings');

  expect(services.permissions.controls.getOpenSettingsCount()).toBe(1);
});

test('autosave stays off, with a message, when the library is denied', async () => {
  services.permissions.controls.setStatus('photoLibrary', 'denied');
  await renderPhotos({ settings: { photoAutosave: false } });

  await pressControl('switch', 'Autosave photos');

  expect(
    screen.getByRole('switch', { name: 'Autosave photos' }),
  ).not.toBeChecked();
  expect(screen.getByText(/^Autosave is off/)).toBeOnTheScreen();
});

test('a full disk has its own state', async () => {
  await renderPhotos();
  services.files.controls.setFull(true);

  await importPhotos(1);

  expect(screen.getByText('This device is out of space')).toBeOnTheScreen();
});

test('a missing file has its own state', async () => {
  await renderPhotos({ photos: [createPhoto('account/project/missing.jpg')] });

  expect(screen.getByText('File missing')).toBeOnTheScreen();
});

describe('the viewer', () => {
  let listPhotos;

  beforeEach(async () => {
    listPhotos = await renderPhotos();
    await importPhotos(2);
    await pressButton('Photo 1');
  });

  test('saves a caption and a room', async () => {
    await pressButton(/Add a caption/);
    await enterText('Caption (optional)', ' Soft spot ');
    await pressControl('radio', 'Room 1');

    await pressButton('Save');

    expect(listPhotos()[1]).toMatchObject({
      caption: 'Soft spot',
      roomId: expect.any(String),
    });
  });

  test('includes a photo in the installer copy', async () => {
    await pressControl('switch', 'Include in installer copy');

    expect(listPhotos().map(photo => photo.isInReport)).toEqual([false, true]);
  });

  test('turns the page with an accessibility action', async () => {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('returns to Photos after the last photo is deleted', async () => {
    await pressButton('Delete photo');
    await pressButton('Delete');
    await pressButton('Delete photo');

    await pressButton('Delete');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });
});
