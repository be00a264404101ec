import { setFirstCut } from '../src/domain/rollPlan/firstCut';
import { createCarpetProject } from '../test/rollPlanFixtures';
import { openApp } from './support/openApp';
import { getCutRow, openCutSheet } from './support/openCutSheet';

// Two strips of a patterned carpet: cut 1 is 4000 mm wide, and cut 2 the fill.
const createPatternedProject = () =>
  createCarpetProject({ Lounge: [6000, 5000] }, { repeatMm: 500 });

async function openSheet(project) {
  const app = await openApp({ projects: [project] });
  await openCutSheet(app, project.name);
  await getCutRow(app, 1).waitFor();
  return app;
}

const listCutLabels = app =>
  app.page
    .getByRole('button', { name: /^Cut \d+,/ })
    .evaluateAll(rows => rows.map(row => row.getAttribute('aria-label')));

const waitForAnimations = ({ page }) =>
  page.waitForFunction(() => document.getAnimations().length === 0);

test('clearing the first cut removes the star and orders cuts largest first', async () => {
  const project = createPatternedProject();
  const starred = setFirstCut(project.plan, {
    productId: 'carpet',
    cutId: 'Lounge/1',
  });
  const app = await openSheet({ ...project, ...starred });
  expect((await listCutLabels(app))[0]).toMatch(/^Cut 2, first cut/);

  await app.longPress(getCutRow(app, 2));
  await app.tapButton('Clear First Cut');

  await app.getText('First cut').waitFor({ state: 'hidden' });
  expect(await listCutLabels(app)).toEqual([
    expect.stringMatching(/^Cut 1, 6500 × 4000 mm/),
    expect.stringMatching(/^Cut 2, 6500 × 1075 mm/),
  ]);
});

test('a cut starred by a long press is still first after a restart', async () => {
  const project = createPatternedProject();
  const app = await openSheet(project);
  await app.longPress(getCutRow(app, 2));
  await app.tapButton('Set as First Cut');
  await app.getText('First cut').waitFor();

  await app.restart();
  await openCutSheet(app, project.name);

  await app.getText('First cut').waitFor();
  expect((await listCutLabels(app))[0]).toMatch(/^Cut 2, first cut/);
});

test('pinching the roll diagram enlarges it', async () => {
  const app = await openSheet(createPatternedProject());
  const diagram = app.page.getByTestId('roll-diagram');
  const getHeight = async () => (await diagram.boundingBox()).height;
  const initialHeight = await getHeight();

  await app.pinch(diagram, 2);

  await app.waitUntil(async () => (await getHeight()) !== initialHeight);
  expect(await getHeight()).toBeGreaterThan(initialHeight);
});

test.each([
  ['on the roll', app => app.getButton('Show cut 1 of the roll')],
  ['in the row above', app => getCutRow(app, 1)],
])(
  'a tapped row keeps its position while details are open %s',
  async (_, getOpener) => {
    const app = await openSheet(createPatternedProject());
    const row = getCutRow(app, 2);
    await getOpener(app).tap();
    await app.page.getByLabel('Cut 1 on the plan').waitFor();
    await waitForAnimations(app);
    await row.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await row.boundingBox();

    // A tap on the locator could scroll the list.
    await app.tap({ x: x + width / 2, y: y + height / 2 });

    await app.page.getByLabel('Cut 2 on the plan').waitFor();
    await waitForAnimations(app);
    expect((await row.boundingBox()).y).toBeCloseTo(y, 0);
  },
);
