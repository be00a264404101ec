// A double tap on a button that adds to or deletes from the plan is one undo step.
import { createSampleHome } from '../../dev/samples/createSampleHome';
import { addLevel } from '../../src/domain/plan/levelEdits';
import { createFlight, createJob } from '../estimateFixtures';
import {
  createDoorPlan,
  createPlan,
  createRectanglePlan,
  getWallId,
  L_SHAPE_POINTS,
} from '../planFixtures';
import { renderScreen } from '../renderApp';
import { pressButtons, renderEditor } from '../renderEditor';
import { doubleTap, pressButton } from '../userActions';

const { plan } = addLevel(createRectanglePlan(), { name: 'Attic' });
const doorPlan = createDoorPlan();
const lShapePlan = createPlan([L_SHAPE_POINTS]);
const roomId = plan.rooms[0].id;
const EDITOR_STATES = {
  empty: [createPlan([])],
  plan: [plan],
  room: [plan, { selection: { kind: 'room', roomId } }],
  wall: [plan, { selection: { kind: 'wall', wallId: getWallId(plan, 0) } }],
  corner: [
    lShapePlan,
    {
      selection: {
        kind: 'corner',
        roomId: lShapePlan.rooms[0].id,
        vertexIndex: 3,
      },
    },
  ],
  door: [
    doorPlan,
    { selection: { kind: 'door', doorId: doorPlan.doors[0].id } },
  ],
};

const countUndoSteps = ({ editor }) => editor.getState().pastPlans.length;

test.each([
  ['adds a room', 'empty', ['More'], 'L-shape'],
  ['deletes a room', 'room', [], 'Delete'],
  ['deletes a corner', 'corner', [], 'Delete'],
  ['adds a cut-out', 'room', [/^Cut-out/], 'Add cut-out'],
  ['adds a door', 'wall', [/^Door/], 'Add door'],
  ['adds an alcove', 'wall', [/^Alcove/], 'Add to wall'],
  ['deletes a door', 'door', ['Edit'], 'Delete door'],
  ['adds a level', 'plan', [/^Level:/, 'Add level'], 'Save'],
  ['deletes a level', 'plan', [/^Level:/], 'Delete Attic'],
])('a double tap %s once', async (_, stateName, openingNames, buttonName) => {
  const stores = await renderEditor(...EDITOR_STATES[stateName]);
  await pressButtons(...openingNames);
  await doubleTap(buttonName);
  expect(countUndoSteps(stores)).toBe(1);
});

test('a double tap deletes a flight once', async () => {
  const flight = createFlight(null);
  const project = createJob({ stairs: [flight] });
  const stores = await renderScreen('stairs', {
    projects: [project],
    params: { projectId: project.id, stairsId: flight.id },
  });
  await doubleTap('Delete stairs');
  expect(countUndoSteps(stores)).toBe(1);
});

test('a double tap removes a band once', async () => {
  const project = createSampleHome();
  const bath = project.plan.rooms.find(room => room.name === 'Bath');
  const stores = await renderScreen('wallStack', {
    projects: [project],
    params: { projectId: project.id, wallId: bath.walls[0].id },
  });
  await pressButton(/^Band 2:/);
  await doubleTap('Remove band');
  expect(countUndoSteps(stores)).toBe(1);
});
