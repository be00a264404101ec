import {
  createPlan,
  createPoints,
  createRectanglePlan,
  enterLengths,
  getWallId,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { addPolygonRoom } from './addRoom';
import { moveCorner } from './cornerEdits';
import { countMissingMeasurements, getWallStatus } from './measurementStatus';
import { setWallLength } from './setWallLength';

const listStatuses = ({ rooms: [room] }) =>
  room.walls.map(wall => getWallStatus(room, wall));

function dragThirdCorner(plan, point) {
  const roomId = plan.rooms[0].id;
  return moveCorner(plan, { roomId, vertexIndex: 2, point }).plan;
}

function sketchRoom(...points) {
  const vertices = createPoints(...points);
  return addPolygonRoom(createPlan([]), { levelId: LEVEL_ID, vertices }).plan;
}

function createSlantedPlan() {
  const measured = createRectanglePlan({ source: 'typed' });
  return dragThirdCorner(measured, { x: 5000, y: 3000 });
}

test('a dragged slanted corner leaves the walls beside it guessed', () => {
  expect(listStatuses(createSlantedPlan())).toEqual([
    'measured',
    'guessed',
    'guessed',
    'measured',
  ]);
});

test('the length of the slanted wall does not fix its neighbor', () => {
  const slanted = createSlantedPlan();
  const { plan } = setWallLength(slanted, {
    wallId: getWallId(slanted, 1),
    lengthMm: 3160,
  });
  expect(listStatuses(plan)[2]).toBe('guessed');
});

test('a tapped triangle asks for all three lengths', () => {
  const [room] = sketchRoom([0, 0], [4000, 0], [700, 3000]).rooms;
  expect(countMissingMeasurements(room)).toBe(3);
});

test('a tapped rectangle derives its far sides', () => {
  const sketch = sketchRoom([0, 0], [4000, 0], [4000, 3000], [0, 3000]);
  expect(listStatuses(enterLengths(sketch, [4200, 3100]).plan)).toEqual([
    'measured',
    'measured',
    'derived',
    'derived',
  ]);
});

test('a corner that is dragged back to square lets walls be derived again', () => {
  const plan = dragThirdCorner(createSlantedPlan(), { x: 4000, y: 3000 });
  expect(countMissingMeasurements(plan.rooms[0])).toBe(0);
});
