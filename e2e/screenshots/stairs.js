import { createSampleHome } from '../../dev/samples/createSampleHome';
import { runTool } from '../support/editorActions';

export default async function captureStairs({ openApp, capture }) {
  const app = await openApp({ projects: [createSampleHome()] });
  const getField = label =>
    app.page.getByRole('textbox', { name: label, exact: true });
  await app.openProject('Maple Street');
  await runTool(app, 'Stairs');
  await capture(app, 'new');
  await app.tapText('Choose a product');
  await capture(app, 'product-picker');
  await app.tapText('Plush carpet');
  await app.tapText('With landing');
  await getField('Winder steps').fill('3');
  await app.tapText('One open');
  await app.getText('Pieces needed').scrollIntoViewIfNeeded();
  await capture(app, 'pieces');
  await getField('Landing width').fill('1800');
  await getField('Tread').tap();
  await app.getText('Area').scrollIntoViewIfNeeded();
  await capture(app, 'keypad');
  await getField('Tread').fill('25');
  await getField('Riser').tap();
  await capture(app, 'out-of-range');
}
