import {
  createCarpet,
  createFlight,
  createJob,
  createRectangle,
  createTile,
} from '../../../test/estimateFixtures';
import { getRollPlans } from '../rollPlan/getRollPlans';
import { listEstimateDoubts } from './listEstimateDoubts';

const tile = createTile();
const carpet = createCarpet();

function listDoubts(planFields) {
  const { plan } = createJob({ products: [tile, carpet], ...planFields });
  return listEstimateDoubts(plan, getRollPlans(plan));
}

test('a measured room with a product raises no doubt', () => {
  expect(listDoubts({ rooms: [createRectangle(tile)] })).toEqual([]);
});

test.each([
  ['noProduct', { rooms: [createRectangle(null)] }],
  ['noProduct', { stairs: [createFlight(null)] }],
  ['noProduct', { rooms: [createRectangle({ id: 'not-in-the-plan' })] }],
  ['guessedWalls', { rooms: [createRectangle(tile, { source: null })] }],
  [
    'checkMeasurements',
    { rooms: [createRectangle(tile, { closingGapMm: 40 })] },
  ],
  [
    'overlap',
    { rooms: [createRectangle(tile), createRectangle(tile, { leftMm: 2000 })] },
  ],
  [
    'tightFit',
    { rooms: [createRectangle(carpet, { widthMm: 5000, depthMm: 3980 })] },
  ],
])('reports %s', (kind, planFields) => {
  expect(listDoubts(planFields).map(doubt => doubt.kind)).toEqual([kind]);
});

test('names three rooms and counts the rest', () => {
  const rooms = ['A', 'B', 'C', 'D', 'E'].map((name, index) =>
    createRectangle(null, { name, leftMm: index * 5000 }),
  );
  expect(listDoubts({ rooms })[0].names).toBe('A, B, C and 2 more');
});
