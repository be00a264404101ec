import {
  createPlan,
  createRectanglePlan,
  L_SHAPE_POINTS,
} from '../../../test/planFixtures';
import {
  computeDistanceToOutline,
  isPointInPolygon,
} from '../geometry/polygon';
import { computeDistance, computeMidpoint } from '../geometry/vector';
import { createProduct } from '../products/createProduct';
import { getFloorTexturePath, listLayoutJoints } from './floorTexture';
import { getRoomCenterline } from './wallCenterline';

const createTile = (unitLenMm, unitWidMm) =>
  createProduct({ name: 'Tile', type: 'tile', unitLenMm, unitWidMm });
const layRoom = (plan, pattern) => ({
  ...plan.rooms[0],
  layout: { pattern, angleRad: 0 },
});

test('straight tiles are drawn to scale from the inside face', () => {
  const joints = listLayoutJoints(
    layRoom(createRectanglePlan(), 'straight'),
    createTile(1000, 1000),
  );

  const columns = joints.filter(({ start, end }) => start.x === end.x);
  expect(columns.map(({ start }) => start.x)).toEqual([1000, 2000, 3000, 4000]);
});

test.each(['straight', 'offset', 'diagonal', 'herringbone'])(
  'the joints of a %s layout stay within an L-shaped room',
  pattern => {
    const room = layRoom(createPlan([L_SHAPE_POINTS]), pattern);
    const outline = getRoomCenterline(room);

    const strayPoints = listLayoutJoints(room, createTile(600, 150))
      .flatMap(({ start, end }) => [start, end, computeMidpoint(start, end)])
      .filter(
        point =>
          !isPointInPolygon(point, outline) &&
          computeDistanceToOutline(point, outline) > 0.01,
      );
    expect(strayPoints).toEqual([]);
  },
);

test('a herringbone has one length and one width of joint for each plank', () => {
  const joints = listLayoutJoints(
    layRoom(createRectanglePlan(), 'herringbone'),
    createTile(600, 100),
  );

  const totalMm = joints.reduce(
    (sum, { start, end }) => sum + computeDistance(start, end),
    0,
  );
  const plankCount = (4100 * 3100) / (600 * 100);
  expect(totalMm / (plankCount * 700)).toBeCloseTo(1, 1);
});

test('tiles too small to see are not drawn', () => {
  const [room] = createRectanglePlan().rooms;

  expect(getFloorTexturePath(room, createTile(25, 25), 0.03)).toBe('');
});
