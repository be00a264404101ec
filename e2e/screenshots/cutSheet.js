import { createLargeProject } from '../../dev/samples/createLargeProject';
import { createOptimizedHome } from '../../dev/samples/createOptimizedHome';
import { ROUTES } from '../../src/constants/routes';
import { createCarpetProject } from '../../test/rollPlanFixtures';
import { getCutRow, openCutSheet } from '../support/openCutSheet';
import { openRoute } from '../support/openRoute';

const LONG_NAME =
  'Living and dining room with the bay window, the old hearth and the reading nooks';

const scrollTo = (locator, block) =>
  locator.evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );

async function openSheet(openApp, project, units = 'metric') {
  const app = await openApp({ units, projects: [project] });
  await openCutSheet(app, project.name);
  return app;
}

async function captureSampleHome({ openApp, capture }) {
  const app = await openSheet(openApp, createOptimizedHome(), 'imperial');
  await app.tapText('Standard');
  await app.page.getByText(/^Least waste saves/).waitFor();
  await capture(app, 'standard');
  await app.longPress(getCutRow(app, 2));
  await capture(app, 'first-cut-menu');
  await app.tapButton('Set as First Cut');
  await app.tapText('Least waste');
  await scrollTo(app.getText('Least waste'), 'end');
  await capture(app, 'least-waste');
  await app.tapButton('Zoom in');
  await app.tapButton('Show cut 1 of the roll');
  await capture(app, 'selected-on-roll');
  await getCutRow(app, 1).tap();
  await scrollTo(getCutRow(app, 1), 'start');
  await capture(app, 'selected-in-list');
  await app.tapButton('Cutting options');
  await capture(app, 'options');
}

/** Two products, a long name, a tight fit, a narrow fill and two rolls. */
function createDifficultProject() {
  const project = createCarpetProject(
    {
      Lounge: [6000, 4100],
      Study: [3980, 4500],
      Hall: [5000, 1200],
      Bath: [2400, 2000],
    },
    { name: LONG_NAME, rollOptions: { maxRollLengthMm: 12500 } },
  );
  const [lounge, study, hall, bath] = project.plan.rooms;
  const [carpet] = project.plan.products;
  const vinyl = { ...carpet, id: 'vinyl', name: 'Sheet vinyl', type: 'vinyl' };
  const rooms = [
    { ...lounge, name: LONG_NAME },
    study,
    hall,
    { ...bath, productId: vinyl.id },
  ];
  return {
    ...project,
    plan: { ...project.plan, rooms, products: [carpet, vinyl] },
  };
}

async function captureWarnings({ openApp, capture }) {
  const app = await openSheet(openApp, createDifficultProject());
  await capture(app, 'warnings');
  await app.tapText('Review');
  await capture(app, 'tight-fit');
  await app.tapButton('Add fill');
  await scrollTo(app.getText('Put the fill on the other side'), 'end');
  await capture(app, 'room-seam');
  await app.tapButton('Done');
  // The list is virtualized, so the hint mounts only near the viewport.
  await scrollTo(getCutRow(app, 3), 'start');
  await scrollTo(app.getText('Hold a cut to make it the first cut.'), 'start');
  await capture(app, 'rooms');
  await app.tapText('Sheet vinyl');
  await capture(app, 'second-product');
}

export default async function captureCutSheet(scenario) {
  const { openApp, capture } = scenario;
  await captureSampleHome(scenario);
  await captureWarnings(scenario);

  const large = await openSheet(openApp, createLargeProject(150));
  await large.tapText('Least waste');
  await capture(large, 'optimizing');

  const tiled = createCarpetProject(
    { Kitchen: [4000, 3000] },
    { rollWidthMm: null, unitLenMm: 500, unitWidMm: 500, unitsPerBox: 20 },
  );
  await capture(await openSheet(openApp, tiled), 'no-roll-product');

  const empty = createLargeProject(0);
  const app = await openApp({ projects: [empty] });
  await openRoute(app, ROUTES.cutSheet, { projectId: empty.id });
  await capture(app, 'no-rooms');
}
