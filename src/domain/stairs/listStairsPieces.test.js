import { createFlight } from '../../../test/estimateFixtures';
import { computeStairsArea } from './computeStairsArea';
import { listStairsPieces } from './listStairsPieces';

const LANDING = { kind: 'landing', landingLengthMm: 1800, landingWidthMm: 900 };

function listSizes(fields) {
  return listStairsPieces(createFlight(null, fields), {
    rollWidthMm: 4000,
    trimMm: 75,
  }).map(({ lengthMm, widthMm }) => [lengthMm, widthMm]);
}

test.each([
  ['a straight flight', {}, 4914000],
  ['a flight with a landing', LANDING, 6534000],
  ['winders and open sides', { winderCount: 3, openSideCount: 2 }, 4914000],
])('computes the area of %s', (_, fields, expectedMm2) => {
  expect(computeStairsArea(createFlight(null, fields))).toBe(expectedMm2);
});

test('each step is one piece with trim', () => {
  expect(listSizes({})).toEqual(Array(12).fill([530, 975]));
});

test('a landing is one more piece', () => {
  expect(listSizes({ steps: 1, ...LANDING })).toEqual([
    [530, 975],
    [1875, 975],
  ]);
});

test('a winder is at least 762 mm long before trim', () => {
  expect(listSizes({ steps: 2, winderCount: 1 })).toEqual([
    [530, 975],
    [837, 975],
  ]);
});

test('each open side adds 305 mm of width', () => {
  expect(listSizes({ steps: 1, openSideCount: 2 })).toEqual([[530, 1585]]);
});

test('a step wider than the roll takes a full strip and a remainder', () => {
  expect(listSizes({ steps: 1, widthMm: 5000 })).toEqual([
    [530, 4000],
    [530, 1075],
  ]);
});

test('a step exactly as wide as the roll is one piece', () => {
  expect(listSizes({ steps: 1, widthMm: 4000 })).toEqual([[530, 4000]]);
});
