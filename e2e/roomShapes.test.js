import {
  createProject,
  createRectangle,
  getPlanLabel,
  readPlan,
  runTool,
  tapWall,
  typeOnKeypad,
} from './support/editorActions';
import { getField } from './support/getField';
import { openApp } from './support/openApp';
import { openNewProject } from './support/openNewProject';
import {
  enterLengthFields,
  enterOutlineWalls,
  submitSheet,
  tapOption,
} from './support/shapeActions';

test('an unfinished outline survives a restart and closes with two walls', async () => {
  const app = await openNewProject();
  await runTool(app, 'Wall by wall');
  await enterOutlineWalls(app, [
    ['4', 'Right'],
    ['3', 'Down'],
  ]);
  await app.waitUntil(async () => {
    const [project] = await app.readProjects();
    return project.outlineDraft?.walls.length === 2;
  });
  await app.restart();
  await app.openProject('Harbor View');
  await app.tapButton('Close room');
  await submitSheet(app, 'Add two walls, 4000 mm and 3000 mm');
  await expect(getPlanLabel(app, '12.00 m²')).toAppear();
});

test('a semicircular end on a 4 m × 3 m room shows 15.54 m²', async () => {
  const app = await openNewProject();
  await createRectangle(app, '4', '3');
  await tapWall(app, (await readPlan(app)).rooms[0], 1);
  await app.tapButton('Curve');
  await enterLengthFields(app, { Rise: '1.5' });
  await submitSheet(app, 'Save');
  await expect(getPlanLabel(app, '15.54 m²')).toAppear();
});

test('a refusal stays in view above the keypad of a small phone', async () => {
  const app = await openApp({ viewport: 'small' });
  await createProject(app, 'Harbor View');
  await createRectangle(app, '4', '3');
  await tapWall(app, (await readPlan(app)).rooms[0], 0);
  await app.tapButton('Alcove');
  await tapOption(app, 'Bay window');
  await getField(app, 'Width').tap();
  await typeOnKeypad(app, '9');
  await getField(app, 'Width at the window').tap();
  const isUncovered = await app
    .getText("That doesn't fit on this wall")
    .evaluate(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const topElement = element.ownerDocument.elementFromPoint(
        x + width / 2,
        y + height / 2,
      );
      return topElement === element;
    });
  expect(isUncovered).toBe(true);
});

test('a 1 m × 2 m island in a 4 m × 3 m room leaves 10.00 m²', async () => {
  const app = await openNewProject();
  await createRectangle(app, '4', '3');
  await app.tapButton('Cut-out');
  await enterLengthFields(app, { Width: '1', Depth: '2' });
  await submitSheet(app, 'Add cut-out');
  await expect(app.getText('1 room · 10.00 m²')).toAppear();
});

test('typing 510 cm with the grid on gives 5100 mm', async () => {
  const app = await openApp({ settings: { isGridVisible: true } });
  await createProject(app, 'Harbor View');
  await createRectangle(app, '510 cm', '3');
  await expect(getPlanLabel(app, '5100 mm')).toAppear();
});
