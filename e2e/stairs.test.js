import {
  createProject,
  getPlanLabel,
  readPlan,
  runTool,
  typeOnKeypad,
} from './support/editorActions';
import { openApp } from './support/openApp';

/** Enters 12 steps, then width, tread, riser and nosing on the keypad. */
async function enterFlight(app) {
  await createProject(app, 'Oak Lane');
  await runTool(app, 'Stairs');
  await app.page
    .getByRole('textbox', { name: 'Steps', exact: true })
    .fill('12');
  await app.page.getByRole('textbox', { name: 'Stair width' }).tap();
  for (const text of ['900', '250', '180']) {
    await typeOnKeypad(app, text);
    await app.tapButton('Next');
  }
  await typeOnKeypad(app, '25');
  await app.tapButton('Done');
}

test('12 steps of 250, 180 and 25 mm, 900 mm wide, show 4.92 m²', async () => {
  const app = await openApp();
  await enterFlight(app);
  await expect(app.getText('4.92 m²')).toAppear();
});

test('a carpeted flight appears on the plan and counts in the estimate', async () => {
  const app = await openApp();
  await enterFlight(app);
  await app.tapText('Choose a product');
  await app.tapText('Plush carpet');
  await app.tapButton('Add to plan');
  await app.tapButton('Deselect');
  await app.getText('1.59 m carpet').waitFor();
  await getPlanLabel(app, 'Stairs').waitFor();
  expect((await readPlan(app)).stairs).toMatchObject([
    { steps: 12, riserMm: 180 },
  ]);
});
