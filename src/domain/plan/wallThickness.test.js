import { createProject } from '../project/createProject';
import { addTemplateRoom } from './addRoom';
import { createDoor } from './doorEdits';
import { getRoomBounds } from './roomGeometry';
import { snapRoom } from './snapping';
import { getWallThickness } from './wallThickness';

function createTwoRooms(units) {
  const { plan } = createProject({}, { currency: 'USD', taxPct: 0, units });
  const options = { levelId: plan.levels[0].id, template: 'rectangle', units };
  return addTemplateRoom(addTemplateRoom(plan, options).plan, options).plan;
}

function measureGap({ rooms }) {
  const [upper, lower] = rooms.map(getRoomBounds);
  return lower.minY - upper.maxY;
}

test.each([
  ['metric', 100],
  ['imperial', 101.6],
])('new %s rooms are placed %d mm apart', (units, expectedMm) => {
  expect(measureGap(createTwoRooms(units))).toBeCloseTo(expectedMm);
});

test('a dragged imperial room snaps back to 4 inches from its neighbor', () => {
  const plan = createTwoRooms('imperial');
  const { offset } = snapRoom(plan, {
    roomId: plan.rooms[1].id,
    offset: { x: 0, y: 40 },
    toleranceMm: 150,
    gridMm: null,
  });
  expect(measureGap(plan) + offset.y).toBeCloseTo(101.6);
});

test('a door in an outside wall of an imperial plan is 4 inches deep', () => {
  const plan = createTwoRooms('imperial');
  const wallId = plan.rooms[0].walls[0].id;
  expect(createDoor(plan, { wallId, units: 'imperial' }).depthMm).toBe(101.6);
});

test('a plan stored without a wall thickness uses 100 mm', () => {
  expect(getWallThickness({ rooms: [] })).toBe(100);
});
