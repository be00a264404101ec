import {
  createPlan,
  createPoints,
  createRectanglePlan,
  enterLengths,
  L_SHAPE_POINTS,
} from '../../../test/planFixtures';
import {
  countMissingMeasurements,
  findNextGuessedWallId,
  getWallStatus,
} from './measurementStatus';

const measureRoom = (plan, lengthsMm) =>
  enterLengths(plan, lengthsMm).plan.rooms[0];
const listStatuses = room => room.walls.map(wall => getWallStatus(room, wall));

test('one length fixes the opposite wall of a rectangle', () => {
  expect(listStatuses(measureRoom(createRectanglePlan(), [4000]))).toEqual([
    'measured',
    'guessed',
    'derived',
    'guessed',
  ]);
});

test('one length fixes a triangle whose angles are kept', () => {
  const triangle = createPlan([createPoints([0, 0], [4000, 0], [0, 3000])]);
  expect(listStatuses(measureRoom(triangle, [4000]))).toEqual([
    'measured',
    'derived',
    'derived',
  ]);
});

test.each([
  [[], 4],
  [[5000], 3],
  [[5000, 2000, 2000, 2000], 0],
])('an L-shape with the lengths %j needs %d more', (lengthsMm, expected) => {
  expect(
    countMissingMeasurements(
      measureRoom(createPlan([L_SHAPE_POINTS]), lengthsMm),
    ),
  ).toBe(expected);
});

test('the next wall to measure skips derived walls', () => {
  const room = measureRoom(createRectanglePlan(), [4000]);
  expect(findNextGuessedWallId(room, room.walls[1].id)).toBe(room.walls[3].id);
});

test('no wall is next once two sides of a rectangle are measured', () => {
  const room = measureRoom(createRectanglePlan(), [4000, 3000]);
  expect(findNextGuessedWallId(room, room.walls[1].id)).toBeNull();
});
