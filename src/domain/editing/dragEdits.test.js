import {
  createRectanglePlan,
  getWallId,
  listDrawnLengths,
} from '../../../test/planFixtures';
import { dragTarget, findDragTarget } from './dragEdits';

const ROOM = { kind: 'room', roomId: 'a' };
const WALL = { kind: 'wall', roomId: 'a', wallId: 'north' };
const CORNER = { kind: 'corner', roomId: 'a', vertexIndex: 2 };

test.each([
  ['with nothing selected pans', null, ROOM, null],
  ['on another room pans', ROOM, { kind: 'room', roomId: 'b' }, null],
  ['near a wall of the selected room moves the room', ROOM, WALL, ROOM],
  ['on a corner of the selected room moves the corner', ROOM, CORNER, CORNER],
  ['on the selected wall moves the wall', WALL, WALL, WALL],
  ['on another wall of its room pans', WALL, { ...WALL, wallId: 'east' }, null],
])('a drag %s', (_, selection, hit, expectedTarget) => {
  expect(findDragTarget(selection, hit)).toEqual(expectedTarget);
});

test('a dragged wall snaps to the grid', () => {
  const plan = createRectanglePlan();

  const result = dragTarget(plan, {
    target: { kind: 'wall', wallId: getWallId(plan, 1) },
    offset: { x: 460, y: 30 },
    toleranceMm: 100,
    gridMm: 500,
  });

  expect(listDrawnLengths(result.plan)).toEqual([4500, 3000, 4500, 3000]);
});

test('a corner dragged across a wall is refused', () => {
  const plan = createRectanglePlan();

  const result = dragTarget(plan, {
    target: { kind: 'corner', roomId: plan.rooms[0].id, vertexIndex: 1 },
    offset: { x: -2000, y: 4000 },
    toleranceMm: 100,
    gridMm: null,
  });

  expect(result.message).toBe('Walls cross');
});

test('dragging a room that was removed meanwhile is refused', () => {
  const result = dragTarget(createRectanglePlan(), {
    target: ROOM,
    offset: { x: 100, y: 0 },
    toleranceMm: 100,
    gridMm: null,
  });

  expect(result.errorCode).toBe('notFound');
});
