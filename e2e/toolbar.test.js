import { createSampleHome } from '../dev/samples/createSampleHome';
import { restPointer } from './support/createTouchInput';
import { openApp } from './support/openApp';
import { getToolRow, openToolbarSettings } from './support/toolbarSettings';

const PROJECT_NAME = 'Toolbar job';

const readToolLabels = app =>
  app.page
    .getByRole('toolbar')
    .filter({ visible: true })
    .last()
    .getByRole('button')
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));

const waitForToolLabels = (app, labels) =>
  app.waitUntil(
    async () => String(await readToolLabels(app)) === String(labels),
  );

async function returnToEditor(app) {
  await app.tapButton('Back');
  await app.getText(PROJECT_NAME).waitFor();
}

async function openSettingsFromEditor(app) {
  await app.tapButton('More');
  await app.tapButton('Arrange the toolbar');
}

test('Stairs joins the editor toolbar when added and leaves it when swiped left', async () => {
  const app = await openApp({
    projects: [createSampleHome({ name: PROJECT_NAME })],
  });
  await app.openProject(PROJECT_NAME);
  await openSettingsFromEditor(app);
  await app.tapButton('Add a tool');
  await app.tapButton('Add Stairs');
  await returnToEditor(app);
  expect(await readToolLabels(app)).toContain('Stairs');

  await openSettingsFromEditor(app);
  await app.swipe(getToolRow(app, 'Stairs'), {
    dx: -190,
    onBeforeRelease: restPointer,
  });
  await app.getText('Stairs removed').waitFor();
  await returnToEditor(app);
  expect(await readToolLabels(app)).not.toContain('Stairs');
});

test('a partial swipe removes the tool only after Remove is tapped', async () => {
  const app = await openApp({ settings: { toolbar: ['draw', 'rectangle'] } });
  await openToolbarSettings(app);
  await app.swipe(getToolRow(app, 'Draw'), {
    dx: -100,
    onBeforeRelease: restPointer,
  });
  await app.getButton('Remove Draw').waitFor();
  expect(await readToolLabels(app)).toEqual(['Draw', 'Rectangle', 'More']);
  await app.tapButton('Remove Draw');
  await waitForToolLabels(app, ['Rectangle', 'More']);
});

test('an order made by holding and dragging survives a restart', async () => {
  const app = await openApp({
    settings: { toolbar: ['draw', 'rectangle', 'lShape'] },
  });
  const expectedLabels = ['Rectangle', 'L-shape', 'Draw', 'More'];
  await openToolbarSettings(app);
  await app.swipe(getToolRow(app, 'Draw'), { dy: 125, holdMs: 800 });
  await waitForToolLabels(app, expectedLabels);
  await app.restart();
  await openToolbarSettings(app);
  expect(await readToolLabels(app)).toEqual(expectedLabels);
});
