import { createLargeProject } from '../dev/samples/createLargeProject';
import { createSampleHome } from '../dev/samples/createSampleHome';
import { runTool } from './support/editorActions';
import { installGlProbe, waitForAnimationFrames } from './support/glProbe';
import { openApp } from './support/openApp';
import {
  addViewToReport,
  getModel,
  open3dView,
  showScope,
  toggleSwitch,
} from './support/view3d';
import { chooseTile, openWallStack, typeBandHeight } from './support/wallStack';

// The canvas between its floating buttons and its caption.
const MODEL_CLIP = { x: 0, y: 190, width: 390, height: 410 };
const SETTLE_FRAME_COUNT = 10;

async function openEditor({ project = createSampleHome(), ...options } = {}) {
  const app = await openApp({ projects: [project], ...options });
  await app.openProject(project.name);
  return app;
}

async function openBath(options) {
  const app = await openEditor(options);
  await open3dView(app);
  await showScope(app, 'Bath');
  return app;
}

async function capturePicture(app) {
  await waitForAnimationFrames(app, SETTLE_FRAME_COUNT);
  return (await app.page.screenshot({ clip: MODEL_CLIP })).toString('base64');
}

/** Returns the share of the stored image's pixels in the sage tile's and the labels' colors. */
function measureSnapshot(app, { path }) {
  return app.page.evaluate(async filePath => {
    const { files } = (await window.previewReady).services;
    const bitmap = await createImageBitmap(
      new Blob([await files.readBytes(filePath)]),
    );
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
      '2d',
    );
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const shares = { tileShare: 0, labelShare: 0 };
    for (let index = 0; index < data.length; index += 4) {
      const [red, green, blue] = data.subarray(index, index + 3);
      shares.tileShare +=
        green > red + 12 && green > blue ? 4 / data.length : 0;
      shares.labelShare += blue > red + 120 ? 4 / data.length : 0;
    }
    return shares;
  }, path);
}

it.each([
  'Transparent walls',
  'Wall tiles',
  'Wall stack dimensions',
  'Underlying product',
])('the switch "%s" changes the picture, and changes it back', async name => {
  const app = await openBath();
  const original = await capturePicture(app);
  await toggleSwitch(app, name);
  expect((await capturePicture(app)) === original).toBe(false);
  await toggleSwitch(app, name);
  expect((await capturePicture(app)) === original).toBe(true);
});

it('orbit, pinch and pan each move the model, and Reset restores it', async () => {
  const app = await openBath();
  const pictures = [await capturePicture(app)];
  await app.swipe(getModel(app), { dx: 100 });
  pictures.push(await capturePicture(app));
  await app.pinch(getModel(app), 1.8);
  pictures.push(await capturePicture(app));
  await app.pinch(getModel(app), 1, { dx: 60 });
  pictures.push(await capturePicture(app));
  await app.tapButton('Reset view');
  pictures.push(await capturePicture(app));
  expect(pictures.map(picture => pictures.indexOf(picture))).toEqual([
    0, 1, 2, 3, 0,
  ]);
});

it('a snapshot shows the tile and its dimension labels', async () => {
  const app = await openBath({ isPro: true });
  await toggleSwitch(app, 'Wall stack dimensions');
  const { tileShare, labelShare } = await measureSnapshot(
    app,
    await addViewToReport(app),
  );
  expect(tileShare).toBeGreaterThan(0.05);
  expect(labelShare).toBeGreaterThan(0.005);
});

it('a snapshot can be reviewed and deleted', async () => {
  const app = await openBath({ isPro: true });
  await addViewToReport(app);
  await app.tapButton('Review');
  await app.tapButton('Delete view 1');
  await app.tapButton('Delete view');
  await app.getText('No views yet').waitFor();
  expect((await app.readProjects())[0].snapshots).toEqual([]);
});

it('a free account gets its snapshot only after buying Pro', async () => {
  const app = await openBath();
  await app.tapButton('Add to report');
  const subscribeButton = app.page.getByRole('button', {
    name: /^(Subscribe|Continue)/,
  });
  await subscribeButton.waitFor();
  expect((await app.readProjects())[0].snapshots).toEqual([]);
  await subscribeButton.tap();
  await expect(app.getButton('Views in the report: 1')).toAppear();
});

it('a lost GL context can be restarted', async () => {
  const app = await openBath();
  await app.page
    .locator('canvas')
    .evaluate(canvas =>
      canvas
        .getContext('webgl2')
        .getExtension('WEBGL_lose_context')
        .loseContext(),
    );
  await app.tapButton('Try again');
  await expect(getModel(app).waitFor()).resolves.toBeUndefined();
});

it('three is not evaluated before the view opens', async () => {
  const app = await openEditor();
  await app.getButton('3D').waitFor();
  const isThreeLoaded = () => app.page.evaluate(() => '__THREE__' in window);
  expect(await isThreeLoaded()).toBe(false);
  await open3dView(app);
  expect(await isThreeLoaded()).toBe(true);
});

describe('a 15-room home', () => {
  async function openProbedView() {
    const app = await openEditor({ project: createLargeProject(15) });
    const readCounts = await installGlProbe(app);
    await open3dView(app);
    await toggleSwitch(app, 'Transparent walls');
    await toggleSwitch(app, 'Wall stack dimensions');
    await waitForAnimationFrames(app, SETTLE_FRAME_COUNT);
    return { app, readCounts };
  }

  it('takes at most 100 draw calls', async () => {
    const { readCounts } = await openProbedView();
    const { frameDrawCallCount } = await readCounts();
    expect(frameDrawCallCount).toBeGreaterThan(0);
    expect(frameDrawCallCount).toBeLessThanOrEqual(100);
  });

  it('draws no frame while nothing changes', async () => {
    const { app, readCounts } = await openProbedView();
    const { frameCount } = await readCounts();
    await waitForAnimationFrames(app, 30);
    expect(await readCounts()).toMatchObject({ frameCount });
  });

  it('frees its GL buffers on leaving', async () => {
    const { app, readCounts } = await openProbedView();
    await app.swipe(getModel(app), { dx: 100 });
    await app.tapButton('Back');
    expect(
      await app.waitUntil(async () => (await readCounts()).bufferCount === 0),
    ).toBe(true);
  });
});

it('wall tile added from the plan joins the estimate', async () => {
  const project = createLargeProject(1);
  const app = await openEditor({ project });
  // The room's top wall is 2.8 m long, so 1.2 m of tile is 3.36 m².
  await openWallStack(app, project.plan.rooms[0], 0);
  await app.tapButton('Add band');
  await chooseTile(app, 'Sage subway tile');
  await typeBandHeight(app, '1200');
  await app.tapButton('Save band');
  await app.getText('3.36 m² of tile').waitFor();
  await app.tapButton('Back');
  await app.tapButton('Done');
  await runTool(app, 'Estimate');
  await expect(
    app.page.getByText('3.36 m²').filter({ visible: true }).first().waitFor(),
  ).resolves.toBeUndefined();
});
