import { createSampleHome } from '../../dev/samples/createSampleHome';
import { getRoomLabelPoint } from '../../src/domain/plan/roomGeometry';
import {
  createProject,
  readPlan,
  runTool,
  tapPlanPoint,
  tapWall,
  typeOnKeypad,
} from '../support/editorActions';
import { getField } from '../support/getField';
import {
  enterLengthFields,
  enterOutlineWalls,
  submitSheet,
  tapOption,
} from '../support/shapeActions';

const readRoom = async app => (await readPlan(app)).rooms[0];

async function captureWallByWall(app, capture) {
  await runTool(app, 'Wall by wall');
  await capture(app, 'outline-empty');
  await enterOutlineWalls(app, [
    ['5.2', 'Right'],
    ['3.6', 'Down'],
  ]);
  await typeOnKeypad(app, '2');
  await app.tapButton('Up');
  await capture(app, 'outline-refused');
  await app.tapButton('Other angle');
  await capture(app, 'outline-angle');
  await submitSheet(app, 'Close');
  await app.tapButton('Backspace');
  await app.tapButton('45 degree directions');
  await capture(app, 'outline-diagonals');
  await app.tapButton('Square directions');
  await app.tapButton('Close room');
  await capture(app, 'outline-closings');
  await app.tapButton('Correct a wall');
  await capture(app, 'outline-walls');
  await submitSheet(app, 'Wall 2, 3600 mm');
  await capture(app, 'outline-correcting');
  await app.tapButton('Cancel correction');
  await app.tapButton('Finish later');
  await capture(app, 'outline-unfinished');
  await app.tapButton('Continue');
  await enterOutlineWalls(app, [
    ['5.1', 'Left'],
    ['3.6', 'Up'],
  ]);
  await capture(app, 'outline-gap');
  await app.tapButton('Close room');
  await capture(app, 'outline-closed');
}

async function captureWallSheets(app, capture) {
  await tapWall(app, await readRoom(app), 0);
  await typeOnKeypad(app, '6');
  await app.tapButton('Next');
  await capture(app, 'disagreement');
  await submitSheet(app, 'Use 6000 mm');
  await app.tapButton('Split');
  await capture(app, 'split');
  await submitSheet(app, 'Close');
  await app.tapButton('Alcove');
  await tapOption(app, 'Bay window');
  await capture(app, 'bay');
  await getField(app, 'Width').tap();
  await typeOnKeypad(app, '9');
  await capture(app, 'bay-refused');
  await app.tapButton('Backspace');
  await enterLengthFields(app, { Width: '3' });
  await submitSheet(app, 'Add to wall');
  await tapWall(app, await readRoom(app), 5);
  await app.tapButton('Curve');
  await capture(app, 'curve');
  await submitSheet(app, 'Save');
  await tapWall(app, await readRoom(app), 6);
  await app.tapButton('Door');
  await capture(app, 'door');
  await submitSheet(app, 'Add door');
}

async function captureRoomSheets(app, capture) {
  const room = await readRoom(app);
  await tapPlanPoint(app, getRoomLabelPoint(room));
  await tapPlanPoint(app, room.vertices[7]);
  await app.tapButton('Set angle');
  await tapOption(app, 'By diagonal');
  await capture(app, 'corner');
  await submitSheet(app, 'Save');
  await runTool(app, 'Cut-out');
  await enterLengthFields(app, { Width: '1.8', Depth: '0.9' });
  await capture(app, 'cutout');
  await submitSheet(app, 'Add cut-out');
  await capture(app, 'reshaped');
}

async function captureSampleHome({ openApp, capture }) {
  const project = createSampleHome();
  const app = await openApp({ units: 'imperial', projects: [project] });
  await app.openProject(project.name);
  const kitchen = project.plan.rooms.find(room => room.name === 'Kitchen');
  await tapPlanPoint(app, getRoomLabelPoint(kitchen));
  await app.page.getByRole('button', { name: 'Edit name and details' }).tap();
  await capture(app, 'room-details');
  await submitSheet(app, 'Close');
  await runTool(app, 'Layout');
  await tapOption(app, 'Herringbone');
  await capture(app, 'layout');
  await submitSheet(app, 'Save');
  await runTool(app, 'Levels');
  await app.tapButton('Add level');
  await capture(app, 'level-name');
  await submitSheet(app, 'Save');
  await runTool(app, 'Levels');
  await capture(app, 'levels');
}

export default async function captureShape({ openApp, capture }) {
  const app = await openApp();
  await createProject(app, 'Harbor View');
  await captureWallByWall(app, capture);
  await captureWallSheets(app, capture);
  await captureRoomSheets(app, capture);
  await captureSampleHome({ openApp, capture });
}
