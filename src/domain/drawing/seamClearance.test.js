import { interruptSeams } from './seamClearance';

const BOUNDS = { minX: 40, minY: 40, maxX: 60, maxY: 60 };
const createSeam = (x1, y1, x2, y2) => ({
  start: { x: x1, y: y1 },
  end: { x: x2, y: y2 },
});

test('a diagonal seam stops at the corners of the bounds', () => {
  expect(interruptSeams([createSeam(0, 0, 100, 100)], BOUNDS)).toEqual([
    createSeam(0, 0, 40, 40),
    createSeam(60, 60, 100, 100),
  ]);
});

test('a seam that ends within the bounds keeps its outer part', () => {
  expect(interruptSeams([createSeam(50, 0, 50, 50)], BOUNDS)).toEqual([
    createSeam(50, 0, 50, 40),
  ]);
});

test.each([
  ['beside', createSeam(0, 70, 100, 70)],
  ['along an edge of', createSeam(0, 60, 100, 60)],
  ['short of', createSeam(0, 50, 30, 50)],
])('a seam %s the bounds stays whole', (_, seam) => {
  expect(interruptSeams([seam], BOUNDS)).toEqual([seam]);
});
