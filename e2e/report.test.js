import fs from 'node:fs/promises';
import { createLargeProject } from '../dev/samples/createLargeProject';
import { createSampleHome } from '../dev/samples/createSampleHome';
import { openApp } from './support/openApp';
import {
  createReportPhotos,
  openReport,
  readPdfPages,
  showInstallerCopy,
  writePhotoFiles,
} from './support/reportActions';
import { addViewToReport, open3dView, toggleSwitch } from './support/view3d';

const openProApp = (project, settings) =>
  openApp({ isPro: true, units: 'imperial', projects: [project], settings });

/** The share stand-in downloads the file. */
async function shareFile(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Print or share'),
  ]);
  const [{ fileName }] = await app.page.evaluate(async () => {
    const { share } = (await window.previewReady).services;
    return share.controls.listSharedFiles().map(({ bytes, ...file }) => file);
  });
  return { fileName, bytes: await fs.readFile(await download.path()) };
}

function readImageSize(app, path) {
  return app.page.evaluate(async imagePath => {
    const { files } = (await window.previewReady).services;
    const blob = new Blob([await files.readBytes(imagePath)]);
    const { width, height } = await createImageBitmap(blob);
    return { width, height };
  }, path);
}

/** Lays out the last printed HTML and returns the pages that reach their footer. */
async function listOverflowingPageNumbers(app) {
  const { html } = (await app.callControl('pdf', 'listPrintedJobs')).pop();
  const page = await app.page.context().newPage();
  await page.setContent(html);
  const pageNumbers = await page.$$eval('.page', sections =>
    sections.flatMap(({ children: [main, footer] }, index) =>
      main.getBoundingClientRect().bottom > footer.getBoundingClientRect().top
        ? [index + 1]
        : [],
    ),
  );
  await page.close();
  return pageNumbers;
}

test('a snapshot of the 3D view with transparent walls is inside the report PDF', async () => {
  const app = await openProApp(createSampleHome());
  await app.openProject('Maple Street');
  await open3dView(app);
  await toggleSwitch(app, 'Transparent walls');
  const snapshot = await addViewToReport(app);
  const { width, height } = await readImageSize(app, snapshot.path);
  await app.restart();
  await openReport(app, 'Maple Street');
  await readPdfPages(app);

  const { bytes } = await shareFile(app);

  const images = bytes
    .toString('latin1')
    .match(/\/Subtype \/Image\s+\/Width \d+\s+\/Height \d+/g);
  expect(images).toEqual([
    `/Subtype /Image\n/Width ${width}\n/Height ${height}`,
  ]);
});

test('a free user who taps Report gets the Paywall, and the report after a purchase', async () => {
  const app = await openApp({ projects: [createSampleHome()] });
  await openReport(app, 'Maple Street');

  await app.tapButton('Subscribe');

  expect((await readPdfPages(app))[0]).toContain('Sample customer');
});

test('the editor, Estimate, Cut sheet and both PDFs show the same figures', async () => {
  const app = await openProApp(createSampleHome());
  await app.openProject('Maple Street');
  const card = app.page.getByRole('button', {
    name: /^Estimate \$(?!.*optimizing)/,
  });
  const [, total, rollLength] = (await card.getAttribute('aria-label')).match(
    /^Estimate (\S+), (.+?) carpet/,
  );

  await app.tapButton('Cut sheet');
  await app.getText(rollLength).waitFor();
  await app.tapButton('Back');
  await card.tap();
  await app.getText(total).waitFor();
  await app.getText(rollLength).waitFor();
  await app.tapButton('Create report');
  const quote = (await readPdfPages(app)).join(' ');
  await showInstallerCopy(app);
  const installerCopy = (await readPdfPages(app, 'Installer copy')).join(' ');

  expect(quote).toContain(`Total ${total}`);
  expect(quote).toContain(`${rollLength} of roll`);
  expect(installerCopy).toContain(rollLength);
});

test('a name with markup prints as typed and shares under a valid file name', async () => {
  const name = '<b>Küche & "Bad"</b> / 1';
  const app = await openProApp(createSampleHome({ name }));
  await openReport(app, name);

  const [firstPage] = await readPdfPages(app);
  const { fileName } = await shareFile(app);

  expect(firstPage).toContain(name);
  expect(fileName).toMatch(/^Quote \d{4}-\w{4} b Küche & Bad b 1\.pdf$/);
});

test('the installer copy with 20 photos stays under 10 MB', async () => {
  const home = createSampleHome();
  const photos = createReportPhotos(home, 20);
  const app = await openProApp({ ...home, photos });
  await writePhotoFiles(app, photos);
  await openReport(app, 'Maple Street');
  await showInstallerCopy(app);
  await readPdfPages(app, 'Installer copy');

  const { bytes } = await shareFile(app);

  expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(20);
  expect(bytes.length).toBeLessThan(10e6);
});

test('no page overflows with the longest names, notes and terms', async () => {
  const name = 'WIDE Wohnzimmer mit Essbereich '.repeat(3).slice(0, 80);
  const note = 'Level the subfloor and trim the doors. '.repeat(51);
  const project = createLargeProject(20);
  const { rooms, products } = project.plan;
  const app = await openProApp(
    {
      ...project,
      name,
      customerName: name,
      notes: note,
      plan: {
        ...project.plan,
        rooms: rooms.map(room => ({ ...room, name })),
        products: products.map(product => ({ ...product, name })),
      },
    },
    { paperSize: 'a4', business: { name, address: name, terms: note } },
  );
  await openReport(app, name);
  await readPdfPages(app);
  const quotePageNumbers = await listOverflowingPageNumbers(app);
  await showInstallerCopy(app);
  await readPdfPages(app, 'Installer copy');

  expect(quotePageNumbers).toEqual([]);
  expect(await listOverflowingPageNumbers(app)).toEqual([]);
});
