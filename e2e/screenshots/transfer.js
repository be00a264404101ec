import {
  SAMPLE_TAGS,
  createSampleHome,
} from '../../dev/samples/createSampleHome';
import {
  chooseMenuRow,
  importSamplePhotos,
  pickFile,
  saveSharedFile,
} from '../support/projectMenu';

async function captureShareAndImport(app, capture) {
  await chooseMenuRow(app, 'Maple Street', 'Share project');
  await capture(app, 'share');
  await pickFile(app, 'Import', await saveSharedFile(app, 'Share file'));
  await app.getButton('Add project').waitFor();
  await capture(app, 'import');
  await app.tapButton('Close');
  await pickFile(app, 'Import', {
    name: 'quote.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await app.getText("Can't open this file").waitFor();
  await capture(app, 'import-refused');
  await app.tapButton('Cancel');
}

async function captureBackup(app, capture) {
  await app.tapButton('Settings');
  await app.page.getByRole('button', { name: /^Back up/ }).tap();
  await capture(app, 'backup');
  const filePath = await saveSharedFile(app, 'Back up now');
  await capture(app, 'backup-done');
  await pickFile(app, 'Restore from a file', filePath);
  await app.getButton('Restore').waitFor();
  await capture(app, 'restore');
  await app.tapButton('Close');
  // A share sheet that never closes keeps the progress sheet open.
  await app.page.evaluate(async () => {
    const { services } = await window.previewReady;
    services.share.shareFile = () => new Promise(() => {});
  });
  await app.tapButton('Back up now');
  await capture(app, 'progress');
}

export default async function captureTransfer({ openApp, capture }) {
  const app = await openApp({
    tags: SAMPLE_TAGS,
    projects: [createSampleHome({ tagIds: SAMPLE_TAGS.map(tag => tag.id) })],
  });
  await chooseMenuRow(app, 'Maple Street', 'Photos');
  await importSamplePhotos(app, 3);
  await app.tapButton('Back');
  await captureShareAndImport(app, capture);
  await captureBackup(app, capture);
}
