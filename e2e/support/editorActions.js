// Editor actions for browser tests. `app` is the driver that `openApp` returns.
import { setTimeout as delay } from 'node:timers/promises';

const KEY_LABELS = { '.': 'Decimal point', "'": 'ft', '"': 'in' };
const KEY_PATTERN = /\d\/\d+"?|mm|cm|m|\S/g;
// Longer than the delay between a panel's layout and the plan's first move.
const SETTLE_INTERVAL_MS = 150;

export const getCanvas = app =>
  app.page.getByRole('img', { name: 'Floor plan', exact: true });

/** Returns the locator of a label that is drawn on the plan. */
export const getPlanLabel = (app, text) =>
  getCanvas(app).getByText(text, { exact: true }).last();

function readPlanTransform(app) {
  return getCanvas(app)
    .locator('svg > g')
    .last()
    .evaluate(group => {
      const { a, e, f } = group.getScreenCTM();
      return { scale: a, x: e, y: f };
    });
}

/** Waits until the plan stops moving, and returns its `{ x, y, scale }` on the page. */
export function waitForViewport(app) {
  return app.waitUntil(async () => {
    const before = await readPlanTransform(app);
    await delay(SETTLE_INTERVAL_MS);
    const after = await readPlanTransform(app);
    return JSON.stringify(before) === JSON.stringify(after) && after;
  });
}

/** Returns the page point of a point on the plan, given in millimeters. */
export async function locatePlanPoint(app, point) {
  const { x, y, scale } = await waitForViewport(app);
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export async function tapPlanPoint(app, point) {
  await app.tap(await locatePlanPoint(app, point));
}

/** Drags from one plan point to another; `options` are those of `app.swipe`. */
export async function dragPlanPoint(app, from, to, options) {
  const { scale } = await waitForViewport(app);
  await app.swipe(await locatePlanPoint(app, from), {
    dx: (to.x - from.x) * scale,
    dy: (to.y - from.y) * scale,
    holdMs: 100,
    ...options,
  });
}

/** Returns the stored plan of the account's only project. */
export async function readPlan(app) {
  const [project] = await app.readProjects();
  return project.plan;
}

/** Taps the middle of a wall of `room`, a stored room. */
export async function tapWall(app, { vertices }, wallIndex) {
  const start = vertices[wallIndex];
  const end = vertices[(wallIndex + 1) % vertices.length];
  await tapPlanPoint(app, {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
  });
}

/** Presses the keys that spell `text`, such as `3.2`, `510 cm` or `12' 6 1/2"`. */
export async function typeOnKeypad(app, text) {
  for (const key of String(text).match(KEY_PATTERN)) {
    if (key.includes('/')) {
      await app.tapButton('Fractions');
      await app.tapButton(key.replace('"', ''));
    } else {
      await app.tapButton(KEY_LABELS[key] ?? key);
    }
  }
}

/** Types one length for each wall from the selected one on, then leaves the room selected. */
export async function enterWallLengths(app, texts) {
  for (const [index, text] of texts.entries()) {
    await typeOnKeypad(app, text);
    await app.tapButton(index < texts.length - 1 ? 'Next' : 'Done');
  }
}

/** Creates a project from Home, which opens the editor. */
export async function createProject(app, name) {
  await app.tapButton('New project');
  await app.page.getByRole('textbox', { name: 'Project name' }).fill(name);
  await app.tapButton('Create project');
  await app.getText('Add your first room').waitFor();
}

/** Adds a rectangle with the default toolbar and leaves it selected. */
export async function createRectangle(app, widthText, depthText) {
  await app.tapButton('Rectangle');
  await enterWallLengths(app, [widthText, depthText]);
}

/** Runs any tool by its label, through More. */
export async function runTool(app, label) {
  await app.tapButton('More');
  await app.page
    .getByRole('dialog', { name: 'All tools' })
    .getByRole('button', { name: label, exact: true })
    .tap();
  await app.page
    .getByRole('dialog', { name: 'All tools' })
    .waitFor({ state: 'detached' });
}
