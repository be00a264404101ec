import { createSampleHome } from '../../dev/samples/createSampleHome';
import {
  addViewToReport,
  getModel,
  open3dView,
  showScope,
  toggleSwitch,
} from '../support/view3d';

export default async function captureView3d({ openApp, capture }) {
  const app = await openApp({
    units: 'imperial',
    isPro: true,
    projects: [createSampleHome()],
  });
  await app.openProject('Maple Street');
  await open3dView(app);
  await capture(app, 'home');
  await toggleSwitch(app, 'Transparent walls');
  await capture(app, 'transparent');
  await toggleSwitch(app, 'Underlying product');
  await capture(app, 'underlayers');
  await toggleSwitch(app, 'Underlying product');
  await toggleSwitch(app, 'Transparent walls');
  await app.pinch(getModel(app), 2.6);
  await capture(app, 'zoomed');

  await showScope(app, 'Bath');
  await toggleSwitch(app, 'Wall stack dimensions');
  await capture(app, 'bath');
  await toggleSwitch(app, 'Transparent walls');
  await app.swipe(getModel(app), { dx: -30, dy: -10 });
  await capture(app, 'bath-transparent');

  await app.tapButton('Views in the report: 0');
  await capture(app, 'no-snapshots');
  await app.tapButton('Close');
  await addViewToReport(app);
  await app.tapButton('Review');
  await capture(app, 'snapshots');
  await app.tapButton('Close');
  await app.tapButton('Showing Bath');
  await capture(app, 'scopes');
  await app.tapButton('Close');

  await app.page.evaluate(() =>
    document
      .querySelector('canvas')
      .getContext('webgl2')
      .getExtension('WEBGL_lose_context')
      .loseContext(),
  );
  await app.getText('3D was interrupted').waitFor();
  await capture(app, 'lost');
}
