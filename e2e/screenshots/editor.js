import { createLargeProject } from '../../dev/samples/createLargeProject';
import { createOptimizedHome } from '../../dev/samples/createOptimizedHome';
import { computeMidpoint } from '../../src/domain/geometry/vector';
import { getDoorGeometry } from '../../src/domain/plan/doorGeometry';
import { getRoomLabelPoint } from '../../src/domain/plan/roomGeometry';
import {
  createProject,
  dragPlanPoint,
  enterWallLengths,
  readPlan,
  runTool,
  tapPlanPoint,
  tapWall,
  typeOnKeypad,
  waitForViewport,
} from '../support/editorActions';

const TOOL_IDS = [
  'draw',
  'rectangle',
  'stairs',
  'product',
  'duplicateRoom',
  'cutSheet',
  'seams',
  'estimate',
];

async function captureSampleHome({ openApp, capture }) {
  const project = createOptimizedHome();
  const [room] = project.plan.rooms;
  const app = await openApp({
    units: 'imperial',
    settings: { isGridVisible: true },
    projects: [project],
  });
  await app.openProject(project.name);
  await capture(app, 'home');
  await tapPlanPoint(app, getRoomLabelPoint(room));
  await capture(app, 'room');
  await app.tapButton('Walls');
  await capture(app, 'walls-list');
  await app.tapText('Wall 1');
  await capture(app, 'wall');
  await app.tapButton('Next');
  await typeOnKeypad(app, `14' 6 1/2"`);
  await capture(app, 'wall-typing');
  await app.longPress(app.getButton('Backspace'));
  await app.pressBack();
  await app.tapButton('Rooms');
  await capture(app, 'rooms-list');
  await app.tapText(project.plan.stairs[0].name);
  await capture(app, 'stairs');
  await app.tapButton('Deselect');
  const doorway = getDoorGeometry(project.plan, project.plan.doors[0]);
  await tapPlanPoint(app, computeMidpoint(doorway.start, doorway.end));
  await capture(app, 'door');
  await tapPlanPoint(app, doorway.room.vertices[0]);
  await capture(app, 'corner');
  await app.tapButton('More');
  await capture(app, 'more');
}

async function captureFirstRooms({ openApp, capture }) {
  const app = await openApp();
  await createProject(app, 'Harbor View');
  await capture(app, 'empty');
  await app.tapButton('L-shape');
  await capture(app, 'l-shape');
  await typeOnKeypad(app, '0');
  await app.tapButton('Next');
  await capture(app, 'length-error');
  await app.tapButton('Backspace');
  await enterWallLengths(app, ['5.2', '2.1']);
  await capture(app, 'walls-left');

  const [room] = (await readPlan(app)).rooms;
  const corner = room.vertices[2];
  await dragPlanPoint(
    app,
    corner,
    { x: corner.x, y: corner.y + 900 },
    { onBeforeRelease: () => capture(app, 'corner-drag') },
  );
  await app.tapButton('Draw');
  for (const [x, y] of [
    [5320, 0],
    [7400, 60],
    [7350, 2500],
  ]) {
    await tapPlanPoint(app, { x, y });
  }
  await capture(app, 'sketch');
  await app.tapButton('Close room');
  await app.tapButton('Done');
  const sketched = (await readPlan(app)).rooms[1];
  const center = getRoomLabelPoint(sketched);
  await dragPlanPoint(app, center, { x: center.x - 1500, y: center.y + 300 });
  await capture(app, 'overlap');
}

async function captureClosingGap({ openApp, capture }) {
  const app = await openApp({ settings: { toolbar: [] } });
  await createProject(app, 'W'.repeat(80));
  await runTool(app, 'Rectangle');
  await enterWallLengths(app, ['4000', '3000', '3750']);
  await capture(app, 'closing-gap');
  await app.tapButton('Check measurements');
  await capture(app, 'closing-gap-sheet');
}

async function captureToolbars({ openApp, capture }) {
  for (const toolCount of [0, 3, TOOL_IDS.length]) {
    const project = createOptimizedHome();
    const app = await openApp({
      units: 'imperial',
      settings: { toolbar: TOOL_IDS.slice(0, toolCount) },
      projects: [project],
    });
    await app.openProject(project.name);
    await capture(app, `toolbar-${toolCount}-tools`);
  }
}

async function captureLevels({ openApp, capture }) {
  const project = createOptimizedHome();
  project.plan.levels.push({ id: 'upstairs', name: 'Upstairs' });
  const app = await openApp({ projects: [project] });
  await app.openProject(project.name);
  await capture(app, 'levels');
  await app.tapButton('Level: Ground floor');
  await app.tapText('Upstairs');
  await capture(app, 'empty-level');
}

async function captureLargeProject({ openApp, capture }) {
  const project = createLargeProject(150);
  const app = await openApp({
    projects: [project],
  });
  await app.openProject(project.name);
  await capture(app, '150-rooms');
  await tapPlanPoint(app, getRoomLabelPoint(project.plan.rooms[70]));
  await waitForViewport(app);
  await capture(app, '150-rooms-selected');
  await tapWall(app, project.plan.rooms[70], 0);
  await capture(app, '150-rooms-wall');
}

export default async function captureEditor(tools) {
  await captureSampleHome(tools);
  await captureFirstRooms(tools);
  await captureClosingGap(tools);
  await captureToolbars(tools);
  await captureLevels(tools);
  await captureLargeProject(tools);
}
