import {
  createProject,
  createRectangle,
  runTool,
} from './support/editorActions';
import { openApp } from './support/openApp';

const fillField = (app, name, text) =>
  app.page.getByRole('textbox', { name, exact: true }).fill(text);

test('a room with a new, priced tile has the same total on the editor and the Estimate after a restart', async () => {
  const app = await openApp({ settings: { currency: 'USD', taxPct: 20 } });
  await createProject(app, 'Oak Lane');
  await createRectangle(app, '4000', '3000');
  await runTool(app, 'Product');
  await app.tapButton('New product');
  await fillField(app, 'Name', 'Slate');
  await app.page.getByRole('radio', { name: 'Tile', exact: true }).tap();
  await fillField(app, 'Tile length', '500');
  await fillField(app, 'Tile width', '500');
  await fillField(app, 'Tiles per box', '10');
  await fillField(app, 'Material price', '20');
  await fillField(app, 'Labor rate', '10');
  await app.tapButton('Save product');
  await app.tapButton('Assign product');
  await app.getText('Slate assigned to Room 1').waitFor();

  // 6 boxes of 2.5 m² at $20, plus 12 m² at $10, plus 20% tax.
  await app.restart();
  await app.openProject('Oak Lane');
  await app.tapText('Estimate $504.00');
  await app.getText('Total with labor and tax').waitFor();
  await expect(app.getText('$504.00')).toAppear();
});

test('the doubt about unmeasured walls leads to the first such wall', async () => {
  const app = await openApp();
  await createProject(app, 'Oak Lane');
  await app.tapButton('Rectangle');
  await app.tapButton('Done');
  await runTool(app, 'Product');
  await app.tapText('Oak plank');
  await app.tapButton('Assign product');
  await runTool(app, 'Estimate');
  await app.tapText('Walls not measured');
  await expect(
    app.page.getByRole('status', { name: /^Wall 1 length/ }),
  ).toAppear();
});
