import {
  createFlight,
  createJob,
  createRectangle,
} from '../../../test/estimateFixtures';
import { MAX_STAIRS_COUNT } from '../../constants/limits';
import { computeBounds } from '../geometry/bounds';
import { getStairsFootprint } from './getStairsFootprint';
import {
  addStairs,
  moveStairs,
  restoreStairs,
  rotateStairs,
} from './stairsEdits';

const flight = createFlight(null);
const { plan } = createJob({ stairs: [flight] });
const getBounds = result =>
  computeBounds(getStairsFootprint(result.plan.stairs.at(-1)));

test('a new flight is placed clear of the rooms', () => {
  const { plan: roomPlan } = createJob({ rooms: [createRectangle(null)] });
  expect(getBounds(addStairs(roomPlan, {})).minX).toBeGreaterThan(4000);
});

test('a second flight gets its own name', () => {
  expect(addStairs(plan, {}).plan.stairs[1].name).toBe('Stairs 2');
});

test('a flight beyond the limit is refused', () => {
  const stairs = Array(MAX_STAIRS_COUNT).fill(flight);
  expect(addStairs({ ...plan, stairs }, {}).errorCode).toBe('tooManyStairs');
});

test('moving shifts the footprint', () => {
  expect(
    getBounds(
      moveStairs(plan, { stairsId: flight.id, offset: { x: 100, y: 200 } }),
    ),
  ).toEqual({ minX: 100, minY: 200, maxX: 1000, maxY: 3200 });
});

test('a quarter turn keeps the center', () => {
  expect(getBounds(rotateStairs(plan, { stairsId: flight.id }))).toEqual({
    minX: -1050,
    minY: 1050,
    maxX: 1950,
    maxY: 1950,
  });
});

test('restoring a flight that is already back changes nothing', () => {
  expect(restoreStairs(plan, flight).plan).toBe(plan);
});

test('a restored flight does not refer to a product that is gone', () => {
  const deleted = { ...flight, productId: 'removed' };
  const result = restoreStairs({ ...plan, stairs: [] }, deleted);
  expect(result.plan.stairs[0].productId).toBeNull();
});
