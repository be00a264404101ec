import {
  createPlan,
  createPoints,
  createRectanglePlan,
  createRectanglePoints,
  getWallId,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { snapCorner, snapDrawnPoint, snapRoom, snapWall } from './snapping';

const OPTIONS = { toleranceMm: 150, gridMm: null };
const apart = createPlan([
  createRectanglePoints(4000, 3000),
  createRectanglePoints(2000, 2000, 6000, 0),
]);
const snapTap = (plan, point, options) =>
  snapDrawnPoint(plan, {
    ...OPTIONS,
    levelId: LEVEL_ID,
    points: [],
    point,
    ...options,
  });
const dragSecondRoom = offset =>
  snapRoom(apart, { ...OPTIONS, roomId: apart.rooms[1].id, offset });

test('a tapped corner squares up with the last and the first', () => {
  const points = createPoints([0, 0], [4000, 0], [4000, 3000]);
  expect(snapTap(createPlan([]), { x: 90, y: 2900 }, { points }).point).toEqual(
    { x: 0, y: 3000 },
  );
});

test('a tapped corner snaps to the grid when it is on', () => {
  expect(
    snapTap(createPlan([]), { x: 1090, y: 420 }, { gridMm: 500 }).point,
  ).toEqual({ x: 1000, y: 500 });
});

test.each([
  [
    { x: 4150, y: 40 },
    { x: 4100, y: 0 },
  ],
  [
    { x: 30, y: 3120 },
    { x: 0, y: 3100 },
  ],
])(
  'a tap at %j starts a room across the wall from its neighbor',
  (point, expected) => {
    expect(snapTap(createRectanglePlan(), point).point).toEqual(expected);
  },
);

test('a dragged corner returns to square', () => {
  const plan = createRectanglePlan();
  expect(
    snapCorner(plan, {
      ...OPTIONS,
      roomId: plan.rooms[0].id,
      vertexIndex: 2,
      point: { x: 4100, y: 2950 },
    }).point,
  ).toEqual({ x: 4000, y: 3000 });
});

test("a dragged room stops a wall's thickness away and lines up", () => {
  expect(dragSecondRoom({ x: -1980, y: 60 }).offset).toEqual({
    x: -1900,
    y: 0,
  });
});

test('each snap has a guide', () => {
  expect(dragSecondRoom({ x: -1980, y: 60 }).guides).toHaveLength(2);
});

test('a room beyond the tolerance moves freely', () => {
  expect(dragSecondRoom({ x: -1500, y: 500 })).toEqual({
    offset: { x: -1500, y: 500 },
    guides: [],
  });
});

test("a dragged wall stops a wall's thickness from the next room", () => {
  expect(
    snapWall(apart, {
      ...OPTIONS,
      wallId: getWallId(apart, 1),
      offset: { x: 1990, y: 0 },
    }).offset.x,
  ).toBe(1900);
});
