import { createOptimizedHome } from '../../dev/samples/createOptimizedHome';
import { ROUTES } from '../../src/constants/routes';
import { createEmptyPlan } from '../../src/domain/project/createProject';
import { openRoute } from '../support/openRoute';
import {
  createReportPhotos,
  openReport,
  readPdfPages,
  showInstallerCopy,
} from '../support/reportActions';

const BUSINESS_FIELDS = {
  'Business name': 'Sample Flooring Co.',
  Phone: '(555) 010-0142',
  'E-mail': 'quotes@example.com',
  Address: '48 Market Street, Springfield',
  Terms: 'A 50% deposit confirms the order. The balance is due on completion.',
};

function createProjects() {
  const home = createOptimizedHome();
  const doubtful = createOptimizedHome({ name: 'Harbor View, unit 12' });
  const [firstRoom, ...otherRooms] = doubtful.plan.rooms;
  const rooms = [{ ...firstRoom, productId: null }, ...otherRooms];
  return [
    { ...home, photos: createReportPhotos(home, 1) },
    { ...doubtful, plan: { ...doubtful.plan, rooms } },
    { ...createOptimizedHome({ name: 'New job' }), plan: createEmptyPlan() },
  ];
}

async function captureBusinessDetails(app, capture) {
  await app.tapText('Add your name and logo');
  await capture(app, 'business-empty');
  await app.callControl('imagePicker', 'setNextSampleImages', 1);
  await app.tapButton('Add logo');
  for (const [name, text] of Object.entries(BUSINESS_FIELDS)) {
    await app.page.getByRole('textbox', { name }).fill(text);
  }
  await capture(app, 'business');
  await app.tapButton('Save');
}

export default async function captureReport({ openApp, capture }) {
  const app = await openApp({
    isPro: true,
    units: 'imperial',
    projects: createProjects(),
  });
  await openReport(app, 'New job');
  await capture(app, 'empty');
  await app.tapButton('Back');
  await openReport(app, 'Harbor View, unit 12');
  await capture(app, 'doubts');

  await app.callControl('pdf', 'setBehavior', 'hangs');
  await app.tapButton('Create report anyway');
  await capture(app, 'generating');
  await app.tapButton('Back');
  await app.callControl('pdf', 'setBehavior', 'fails');
  await openReport(app, 'Maple Street');
  await app.getButton('Try again').waitFor();
  await capture(app, 'failed');

  await app.callControl('pdf', 'setBehavior', 'prints');
  await captureBusinessDetails(app, capture);
  await readPdfPages(app);
  await capture(app, 'quote');
  await app.page.getByRole('button', { name: /Valid until/ }).tap();
  await capture(app, 'quote-details');
  await app.pressBack();
  await app.tapButton('Share the diagram as an image');
  await capture(app, 'diagram');
  await app.pressBack();

  await showInstallerCopy(app);
  await readPdfPages(app, 'Installer copy');
  await capture(app, 'installer-missing-photo');
  await app.callControl('share', 'setOutcome', 'dismissed');
  await app.tapButton('Print or share');
  await capture(app, 'share-canceled');

  const project = createOptimizedHome();
  const freeApp = await openApp({ projects: [project] });
  await openRoute(freeApp, ROUTES.report, { projectId: project.id });
  await capture(freeApp, 'locked');
}
