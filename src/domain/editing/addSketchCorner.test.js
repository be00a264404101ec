import { createPlan, createPoints, LEVEL_ID } from '../../../test/planFixtures';
import { addSketchCorner } from './addSketchCorner';

const POINTS = createPoints([0, 0], [4000, 0], [4000, 3000]);

const tapAt = (x, y) =>
  addSketchCorner(createPlan([]), {
    levelId: LEVEL_ID,
    points: POINTS,
    point: { x, y },
    toleranceMm: 400,
    gridMm: null,
  });

test('a corner snaps to right angles with the earlier ones', () => {
  expect(tapAt(150, 3100).points[3]).toEqual({ x: 0, y: 3000 });
});

test('a tap near the first corner closes the polygon', () => {
  expect(tapAt(250, -250)).toEqual({ points: POINTS, isClosed: true });
});

test('a second tap on the last corner adds nothing', () => {
  expect(tapAt(4050, 3050)).toEqual({ points: POINTS, isClosed: false });
});

test('a wall that would cross another is refused', () => {
  expect(tapAt(2000, -1500).message).toBe('Walls cross');
});
