import fc from 'fast-check';
import {
  createPlan,
  createRectanglePoints,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { findFreePosition } from './placeRoom';
import { getRoomBounds } from './roomGeometry';

const NEW_ROOM = { levelId: LEVEL_ID, widthMm: 4000, heightMm: 3000 };

const sideArbitrary = fc.integer({ min: 900, max: 9000 });
const coordinateArbitrary = fc.integer({ min: -20000, max: 20000 });
const outlineArbitrary = fc
  .tuple(sideArbitrary, sideArbitrary, coordinateArbitrary, coordinateArbitrary)
  .map(dimensions => createRectanglePoints(...dimensions));

test('no room lies both right of and below the free position', () => {
  fc.assert(
    fc.property(fc.array(outlineArbitrary, { minLength: 1 }), outlines => {
      const plan = createPlan(outlines);

      const { x, y } = findFreePosition(plan, NEW_ROOM);

      const obstacles = plan.rooms
        .map(getRoomBounds)
        .filter(({ maxX, maxY }) => maxX > x && maxY > y);
      expect(obstacles).toEqual([]);
    }),
  );
});

test('a room goes below a wide plan', () => {
  const plan = createPlan([createRectanglePoints(9000, 3000)]);
  expect(findFreePosition(plan, NEW_ROOM)).toEqual({ x: 0, y: 3100 });
});

test('a room beside a tall plan lines up with its top', () => {
  const plan = createPlan([
    createRectanglePoints(3000, 6000),
    createRectanglePoints(3000, 6000, 0, 6100),
  ]);
  expect(findFreePosition(plan, NEW_ROOM)).toEqual({ x: 3100, y: 0 });
});

test('a room fills the inner corner of an L-shaped plan', () => {
  const plan = createPlan([
    createRectanglePoints(8000, 3000),
    createRectanglePoints(3000, 6000, 0, 3100),
  ]);
  expect(findFreePosition(plan, NEW_ROOM)).toEqual({ x: 3100, y: 3100 });
});
