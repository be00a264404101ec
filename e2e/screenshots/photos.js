import { createSampleHome } from '../../dev/samples/createSampleHome';
import { getField } from '../support/getField';
import { chooseMenuRow } from '../support/projectMenu';

async function captureCamera(app, capture) {
  await app.tapButton('Capture');
  await app.tapButton('Take photo');
  await app.getButton('1 photo taken').waitFor();
  await capture(app, 'camera');
  await app.callControl('permissions', 'setStatus', 'photoLibrary', 'denied');
  await app.tapButton('Take photo');
  await app.getButton('2 photos taken').waitFor();
  await capture(app, 'library-denied');
  await app.tapButton('Settings');
  await app.tapButton('Done');
}

async function captureViewer(app, capture) {
  await app.tapButton('Photo 1');
  await app.tapText('Add a caption');
  await getField(app, 'Caption (optional)').fill('Subfloor dips by the window');
  await app.page.getByRole('radio').nth(1).tap();
  await capture(app, 'details');
  await app.tapButton('Save');
  await app.page
    .getByRole('switch', { name: 'Include in installer copy' })
    .tap();
  await capture(app, 'viewer');
  await app.tapButton('Delete photo');
  await capture(app, 'delete');
  await app.tapButton('Cancel');
  await app.tapButton('Close');
}

async function captureFailures(app, capture) {
  const [{ photos }] = await app.readProjects();
  await app.page.evaluate(async path => {
    const { services } = await window.previewReady;
    await services.files.deleteFile(path);
  }, photos.at(-2).path);
  await app.tapButton('Back');
  await app.callControl('permissions', 'setStatus', 'camera', 'denied');
  await app.callControl('files', 'setFull', true);
  await chooseMenuRow(app, 'Maple Street', 'Photos');
  await app.callControl('imagePicker', 'setNextSampleImages', 1);
  await app.tapButton('Import');
  await app.getText('This device is out of space').waitFor();
  await capture(app, 'failures');
  await app.tapButton('Photo 2');
  await capture(app, 'missing-file');
}

export default async function capturePhotos({ openApp, capture }) {
  const app = await openApp({
    projects: [createSampleHome()],
    settings: { photoAutosave: true },
  });
  await chooseMenuRow(app, 'Maple Street', 'Photos');
  await capture(app, 'empty');
  await captureCamera(app, capture);
  await app.callControl('imagePicker', 'setNextSampleImages', 5);
  await app.tapButton('Import');
  await app.getButton('Photo 7').waitFor();
  await captureViewer(app, capture);
  await capture(app, 'grid');
  await captureFailures(app, capture);
}
