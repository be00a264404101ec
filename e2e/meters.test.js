import {
  createProject,
  getPlanLabel,
  readPlan,
  runTool,
} from './support/editorActions';
import {
  createMeterSettings,
  fireMeter,
  getContinuousSwitch,
  startMeasuring,
} from './support/meterActions';
import { openApp } from './support/openApp';

/** Opens an empty editor with a connected meter, and counts taps from there. */
async function openEditorWithMeter() {
  const app = await openApp({ settings: createMeterSettings('boschGlm50') });
  await startMeasuring(app);
  await app.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), true);
  });
  return app;
}

const readTapCount = app => app.page.evaluate(() => window.tapCount);

async function fireShots(app, lengthsMm) {
  for (const lengthMm of lengthsMm) {
    await fireMeter(app, lengthMm / 1000);
    await app.page
      .getByRole('status')
      .getByText(`${lengthMm} mm`, { exact: true })
      .last()
      .waitFor();
  }
}

test.each([
  ['Leica', 'DISTO D2 4071'],
  ['Bosch', 'Bosch GLM50C x1234'],
])(
  'a %s meter fired at 3.215 m gives the selected wall 3215 mm from the meter',
  async (brand, meterName) => {
    const app = await openApp();
    await createProject(app, `${brand} survey`);
    await app.tapButton('Laser meter: Not connected');
    await app.tapText(meterName);
    await app.tapButton('Done');
    await app.tapButton('Rectangle');
    await app.getButton('Measure').waitFor();

    await fireMeter(app, 3.215);

    await getPlanLabel(app, '3215 mm').waitFor();
    const { rooms } = await readPlan(app);
    expect(rooms[0].walls[0]).toMatchObject({
      lengthMm: 3215,
      source: 'meter',
    });
  },
);

test('continuous measuring takes a rectangle in 2 taps and 2 shots', async () => {
  const app = await openEditorWithMeter();
  await app.tapButton('Rectangle');
  await getContinuousSwitch(app).tap();

  await fireShots(app, [4200, 3100]);

  await getPlanLabel(app, '13.02 m²').waitFor();
  expect(await readTapCount(app)).toBe(2);
});

test('continuous measuring takes an L-shaped room in 3 taps and 4 shots', async () => {
  const app = await openEditorWithMeter();
  await runTool(app, 'L-shape');
  await getContinuousSwitch(app).tap();

  await fireShots(app, [6000, 2500, 2000, 1500]);

  // 6 × 2.5 m, and (6 − 2) × 1.5 m below it.
  await getPlanLabel(app, '21.00 m²').waitFor();
  expect(await readTapCount(app)).toBe(3);
});

test('wall by wall closes a room from four shots without a tap between them', async () => {
  const app = await openEditorWithMeter();
  await runTool(app, 'Wall by wall');

  await fireShots(app, [4200, 3100, 4200]);
  await fireMeter(app, 3.1);

  await getPlanLabel(app, '13.02 m²').waitFor();
  expect(await readTapCount(app)).toBe(2);
});

test('one Undo takes back a bad shot, and the next shot replaces it', async () => {
  const app = await openEditorWithMeter();
  await app.tapButton('Rectangle');
  await getContinuousSwitch(app).tap();
  await fireShots(app, [4200, 900]);

  await app.tapButton('Undo');
  await fireShots(app, [3100]);

  await expect(getPlanLabel(app, '13.02 m²')).toAppear();
});
