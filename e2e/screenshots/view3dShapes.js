import { createShowcaseProject } from '../../dev/samples/createShowcaseProject';
import { open3dView, showScope, toggleSwitch } from '../support/view3d';

export default async function captureView3dShapes({ openApp, capture }) {
  const app = await openApp({ projects: [createShowcaseProject()] });
  await app.openProject('Harbor View');
  await open3dView(app);
  await capture(app, 'level');
  await showScope(app, 'Everything');
  await capture(app, 'everything');
  await showScope(app, 'Lounge');
  await capture(app, 'herringbone');
  await showScope(app, 'Shower room');
  for (const name of [
    'Transparent walls',
    'Wall stack dimensions',
    'Underlying product',
  ]) {
    await toggleSwitch(app, name);
  }
  await capture(app, 'curved-tile');
}
