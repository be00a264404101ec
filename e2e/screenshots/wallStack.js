import { createSampleHome } from '../../dev/samples/createSampleHome';
import {
  chooseTile,
  openWallStack,
  typeBandHeight,
} from '../support/wallStack';

export default async function captureWallStack({ openApp, capture }) {
  const project = createSampleHome();
  const findRoom = name => project.plan.rooms.find(room => room.name === name);

  const bathApp = await openApp({ units: 'imperial', projects: [project] });
  await bathApp.openProject(project.name);
  await openWallStack(bathApp, findRoom('Bath'), 2);
  await bathApp.tapButton('Next wall');
  await bathApp.tapButton('Next wall');
  await capture(bathApp, 'bands');
  await bathApp.page.getByRole('button', { name: /^Band 2/ }).tap();
  await capture(bathApp, 'edit');

  const app = await openApp({ projects: [project] });
  await app.openProject(project.name);
  await openWallStack(app, findRoom('Living room'), 0);
  await capture(app, 'empty');
  await app.tapButton('Add band');
  await app.tapButton('Save band');
  await capture(app, 'errors');
  await chooseTile(app, 'Sage subway tile');
  await typeBandHeight(app, '1200');
  await app.tapButton('Save band');
  await capture(app, 'one-band');
}
