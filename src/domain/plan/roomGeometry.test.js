import {
  addDoor,
  createDoorPlan,
  createRectanglePlan,
  getWallId,
} from '../../../test/planFixtures';
import { computeBounds } from '../geometry/bounds';
import { computePolygonArea, isPointInPolygon } from '../geometry/polygon';
import { formatArea } from '../units/formatArea';
import { createCutout, saveCutout } from './cutoutEdits';
import { moveRoom } from './roomEdits';
import {
  computeRoomArea,
  computeRoomPerimeter,
  getRoomCutOutline,
} from './roomGeometry';
import { setWallCurve } from './wallEdits';

const formatRoomArea = plan =>
  formatArea(computeRoomArea(plan, plan.rooms[0]), 'metric');

function createCurvedPlan(riseMm) {
  const plan = createRectanglePlan();
  return setWallCurve(plan, { wallId: getWallId(plan, 1), riseMm }).plan;
}

function createCutoutPlan(overrides) {
  const plan = createRectanglePlan();
  const [room] = plan.rooms;
  const cutout = { ...createCutout(room), ...overrides };
  return saveCutout(plan, { roomId: room.id, cutout }).plan;
}

test('a semicircular end on a 3 m wall makes 15.54 m²', () => {
  expect(formatRoomArea(createCurvedPlan(1500))).toBe('15.54 m²');
});

test('an inward curve takes its segment away', () => {
  // A quarter circle on a 3000 mm chord has a radius of 1500 × √2.
  const radiusMm = 1500 * Math.SQRT2;
  const plan = createCurvedPlan(1500 - radiusMm);
  expect(computeRoomArea(plan, plan.rooms[0])).toBeCloseTo(
    12e6 - radiusMm ** 2 * (Math.PI / 4 - 0.5),
    3,
  );
});

test('the perimeter follows the exact arc', () => {
  expect(computeRoomPerimeter(createCurvedPlan(1500).rooms[0])).toBeCloseTo(
    11000 + Math.PI * 1500,
    6,
  );
});

test('the cut outline contains every point of an arc', () => {
  const plan = createCurvedPlan(1500);
  const outline = getRoomCutOutline(plan, plan.rooms[0]);
  const arcPoints = Array.from({ length: 179 }, (_, index) => {
    const angleRad = ((index + 1) * Math.PI) / 180;
    return {
      x: 4000 + 1499.99 * Math.sin(angleRad),
      y: 1500 - 1499.99 * Math.cos(angleRad),
    };
  });
  expect(arcPoints.every(point => isPointInPolygon(point, outline))).toBe(true);
});

test('the cut outline reaches no further than the apex of an arc', () => {
  const plan = createCurvedPlan(1500);
  expect(
    computeBounds(getRoomCutOutline(plan, plan.rooms[0])).maxX,
  ).toBeCloseTo(5500, 6);
});

test('a 1 m × 2 m island leaves 10.00 m²', () => {
  expect(
    formatRoomArea(createCutoutPlan({ widthMm: 1000, depthMm: 2000 })),
  ).toBe('10.00 m²');
});

test('a round column takes away the area of its circle', () => {
  const plan = createCutoutPlan({
    kind: 'circle',
    widthMm: 1000,
    depthMm: 1000,
  });
  expect(computeRoomArea(plan, plan.rooms[0])).toBeCloseTo(
    12e6 - Math.PI * 500 ** 2,
    3,
  );
});

test('each room gets half of a doorway', () => {
  const plan = createDoorPlan();
  expect(plan.rooms.map(room => computeRoomArea(plan, room))).toEqual([
    12e6 + 800 * 50,
    12e6 + 800 * 50,
  ]);
});

test('the adjoining room is cut to the middle of the doorway', () => {
  const plan = createDoorPlan();
  expect(getRoomCutOutline(plan, plan.rooms[1])).toEqual(
    expect.arrayContaining([
      { x: 4050, y: 500 },
      { x: 4050, y: 1300 },
    ]),
  );
});

test('a doorway in a corner adds only its own area to the cut outline', () => {
  const empty = createRectanglePlan();
  const { plan } = addDoor(empty, getWallId(empty, 0), { offsetMm: 0 });
  expect(computePolygonArea(getRoomCutOutline(plan, plan.rooms[0]))).toBe(
    12e6 + 800 * 50,
  );
});

test('the cut outline follows a door when the other room moves it', () => {
  const before = createDoorPlan();
  getRoomCutOutline(before, before.rooms[1]);
  const { plan } = moveRoom(before, {
    roomId: before.rooms[0].id,
    offset: { x: 0, y: 200 },
  });
  expect(getRoomCutOutline(plan, plan.rooms[1])).toContainEqual({
    x: 4050,
    y: 700,
  });
});
