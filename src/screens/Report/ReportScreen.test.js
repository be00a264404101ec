import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';
import { createEmptyPlan } from '../../domain/project/createProject';

let services;
const listJobs = () => services.pdf.controls.listPrintedJobs();
const listSharedFiles = () => services.share.controls.listSharedFiles();

async function openReport(
  project = createSampleHome(),
  { kind, settings } = {},
) {
  const stores = await renderScreen(ROUTES.report, {
    params: { projectId: project.id, kind },
    services,
    settings,
    projects: [project],
  });
  return () => stores.projects.getState().projectsById[project.id];
}

function createPhoto(id, isInReport) {
  const takenAt = '2027-01-01T00:00:00.000Z';
  return {
    id,
    path: `${id}.jpg`,
    takenAt,
    savedToLibrary: false,
    caption: `Caption ${id}`,
    roomId: null,
    isInReport,
  };
}

beforeEach(() => {
  services = createFakeServices();
  services.backend.controls.setProExpiry(Date.now() + 1e9);
});

test('a free account gets no PDF, even by opening the route', async () => {
  services = createFakeServices();
  await openReport();
  expect(screen.getByText('Reports are part of Pro')).toBeTruthy();
  expect(listJobs()).toEqual([]);
});

test('an empty plan has nothing to report', async () => {
  await openReport({ ...createSampleHome(), plan: createEmptyPlan() });
  expect(screen.getByText('Nothing to report yet')).toBeTruthy();
});

test('doubts are shown before the report is built', async () => {
  const home = createSampleHome();
  const rooms = home.plan.rooms.map(room => ({ ...room, productId: null }));
  await openReport({ ...home, plan: { ...home.plan, rooms } });
  expect(listJobs()).toHaveLength(0);
  await pressButton('Create report anyway');
  expect(listJobs()).toHaveLength(1);
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('%s prints at %i × %i pt', async (paperSize, widthPt, heightPt) => {
  await openReport(undefined, { settings: { paperSize } });
  expect(listJobs()).toMatchObject([{ widthPt, heightPt }]);
});

test('Try again prints again after a failure', async () => {
  services.pdf.controls.setBehavior('fails');
  await openReport();
  services.pdf.controls.setBehavior('prints');
  await pressButton('Try again');
  expect(listJobs()).toHaveLength(1);
});

test('the priced quote cannot be shared while the installer copy prints', async () => {
  await openReport();
  services.pdf.controls.setBehavior('hangs');
  fireEvent.press(screen.getByText('Installer copy'));
  await pressButton('Print or share');
  expect(listSharedFiles()).toEqual([]);
});

test('a replaced preview is deleted', async () => {
  await openReport();
  fireEvent.press(screen.getByText('Installer copy'));
  await advanceTime();
  expect(services.files.controls.listPaths()).toHaveLength(1);
});

test('a double tap shares once', async () => {
  await openReport();
  fireEvent.press(screen.getByRole('button', { name: 'Print or share' }));
  await pressButton('Print or share');
  expect(listSharedFiles()).toHaveLength(1);
});

test('sharing the quote fixes its date', async () => {
  const getProject = await openReport();
  await pressButton('Print or share');
  expect(getProject().pricing.quote.issuedAt).not.toBeNull();
});

test('a quote that is shared on a later day keeps its printed date', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 18));
  services.backend.controls.setProExpiry(Date.now() + 1e9);
  const getProject = await openReport();
  jest.setSystemTime(new Date(2027, 2, 11, 8));
  await pressButton('Print or share');
  expect(new Date(getProject().pricing.quote.issuedAt).getDate()).toBe(10);
});

test('a canceled share says so', async () => {
  services.share.controls.setOutcome('dismissed');
  await openReport();
  await pressButton('Print or share');
  expect(screen.getByText(/Sharing canceled/)).toBeTruthy();
});

test('a canceled share leaves the quote undated', async () => {
  services.share.controls.setOutcome('dismissed');
  const getProject = await openReport();
  await pressButton('Print or share');
  expect(getProject().pricing.quote).toBeFalsy();
});

test('a failed share is reported', async () => {
  services.share.controls.setOutcome('failed');
  await openReport();
  await pressButton('Print or share');
  expect(screen.getByText(/Couldn't share the file/)).toBeTruthy();
});

test('an edited quote number is printed', async () => {
  await openReport();
  fireEvent.press(screen.getByText(/^Valid until/));
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('Quote number'), 'Q-1042');
  await pressButton('Save');
  await advanceTime();
  expect(listJobs().pop().html).toContain('No. Q-1042');
});

test('the installer copy holds only the chosen photos', async () => {
  const photos = [createPhoto('chosen', true), createPhoto('other', false)];
  for (const { path } of photos) {
    await services.files.writeBytes(path, Uint8Array.of(1));
  }
  await openReport({ ...createSampleHome(), photos }, { kind: 'installer' });
  expect(listJobs()[0].html.match(/Caption \w+/g)).toEqual(['Caption chosen']);
});

test('an unreadable picture is left out with a warning', async () => {
  const photos = [createPhoto('missing', true)];
  await openReport({ ...createSampleHome(), photos }, { kind: 'installer' });
  expect(screen.getByText(/1 picture that couldn't be read/)).toBeTruthy();
});

test('a picture is printed even if its temporary copy cannot be deleted', async () => {
  const photos = [createPhoto('chosen', true)];
  await services.files.writeBytes(photos[0].path, Uint8Array.of(1));
  services.files.deleteFile = () => Promise.reject(new Error('File is busy'));
  await openReport({ ...createSampleHome(), photos }, { kind: 'installer' });
  expect(listJobs()[0].html).toContain('Caption chosen');
});

test('the diagram is shared alone as a PNG', async () => {
  await openReport();
  await pressButton('Share the diagram as an image');
  await pressButton('Share image');
  expect(listSharedFiles()).toMatchObject([
    { fileName: 'Maple Street.png', mimeType: 'image/png' },
  ]);
});
