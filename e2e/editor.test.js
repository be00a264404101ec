import { createSampleHome } from '../dev/samples/createSampleHome';
import {
  createProject,
  createRectangle,
  dragPlanPoint,
  getCanvas,
  getPlanLabel,
  readPlan,
  tapPlanPoint,
  waitForViewport,
} from './support/editorActions';
import { openApp } from './support/openApp';
import { openNewProject } from './support/openNewProject';

async function openSampleHome() {
  const project = createSampleHome();
  const app = await openApp({ projects: [project] });
  await app.openProject(project.name);
  await waitForViewport(app);
  return app;
}

const readMarkup = app => getCanvas(app).locator('svg').last().innerHTML();

test('a rectangle of 4000 × 3000 mm shows an area of 12.00 m²', async () => {
  const app = await openNewProject();

  await createRectangle(app, '4000', '3000');

  await expect(getPlanLabel(app, '12.00 m²')).toAppear();
});

test('the grid icon shows the grid, then hides it', async () => {
  const app = await openNewProject();
  const grid = app.page.getByTestId('plan-grid');

  await app.tapButton('Show grid');
  await expect(grid).toAppear();

  await app.tapButton('Hide grid');
  await grid.waitFor({ state: 'detached' });
});

test('a project created and edited offline survives a restart', async () => {
  const app = await openApp();
  await app.setOffline(true);
  await createProject(app, 'Harbor View');
  await createRectangle(app, '5.2', '310 cm');
  await getPlanLabel(app, '16.12 m²').waitFor();

  await app.restart();
  await app.openProject('Harbor View');

  await expect(getPlanLabel(app, '16.12 m²')).toAppear();
});

test('tapped corners snap to right angles and close into a room', async () => {
  const app = await openNewProject();
  await app.tapButton('Draw');

  for (const [x, y] of [
    [0, 0],
    [4000, 120],
    [3880, 3000],
    [130, 3110],
    [0, 0],
  ]) {
    await tapPlanPoint(app, { x, y });
  }

  const { vertices } = await app.waitUntil(
    async () => (await readPlan(app)).rooms[0],
  );
  expect(new Set(vertices.map(({ x }) => Math.round(x))).size).toBe(2);
  expect(new Set(vertices.map(({ y }) => Math.round(y))).size).toBe(2);
});

test("a dragged room snaps a wall's thickness from its neighbor", async () => {
  const app = await openNewProject();
  await createRectangle(app, '4000', '3000');
  await createRectangle(app, '3000', '2000');
  const [start] = (await readPlan(app)).rooms[1].vertices;

  await dragPlanPoint(
    app,
    { x: start.x + 1500, y: start.y + 1000 },
    { x: 1040 + 1500, y: 3160 + 1000 },
  );

  const { vertices } = await app.waitUntil(async () => {
    const room = (await readPlan(app)).rooms[1];
    return room.vertices[0].x !== start.x && room;
  });
  expect(vertices[0].x).toBeCloseTo(1000);
  expect(vertices[0].y).toBeCloseTo(3100);
});

test.each([
  ['pan', (app, options) => app.swipe(getCanvas(app), { dx: 90, ...options })],
  ['pinch', (app, options) => app.pinch(getCanvas(app), 2, options)],
])('a %s moves the plan and redraws it only when it ends', async (_, move) => {
  const app = await openSampleHome();
  const viewportBefore = await waitForViewport(app);
  const markupBefore = await readMarkup(app);
  let during;

  await move(app, {
    async onBeforeRelease() {
      during = {
        viewport: await waitForViewport(app),
        markup: await readMarkup(app),
      };
    },
  });

  expect(during.viewport).not.toEqual(viewportBefore);
  expect(during.markup).toBe(markupBefore);
  await app.waitUntil(async () => (await readMarkup(app)) !== markupBefore);
});
