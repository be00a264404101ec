import {
  createPoints,
  createRectanglePoints,
  L_SHAPE_POINTS,
} from '../../../test/planFixtures';
import { findLabelPoint } from './findLabelPoint';
import { computePolygonArea, isPointInPolygon } from './polygon';
import { validatePolygon } from './validatePolygon';

test('the area of an L-shape is the sum of its two rectangles', () => {
  expect(computePolygonArea(L_SHAPE_POINTS)).toBe(5000 * 2000 + 3000 * 2000);
});

test('the area is positive for a counterclockwise polygon', () => {
  expect(computePolygonArea(createRectanglePoints(4000, 3000).reverse())).toBe(
    12e6,
  );
});

test.each([
  ['an L-shape', L_SHAPE_POINTS, null],
  ['a split side', createPoints([0, 0], [1, 0], [2, 0], [0, 2]), null],
  ['two points', createPoints([0, 0], [9, 0]), 'tooFewVertices'],
  ['a NaN', createPoints([0, 0], [9, 0], [NaN, 9]), 'invalidVertex'],
  [
    'a repeated vertex',
    createPoints([0, 0], [9, 0], [9, 0], [0, 9]),
    'zeroLengthWall',
  ],
  [
    'crossing edges',
    createPoints([0, 0], [9, 9], [9, 0], [0, 9]),
    'wallsCross',
  ],
  [
    'a vertex on an edge',
    createPoints([0, 0], [8, 0], [8, 8], [4, 0], [0, 8]),
    'wallsCross',
  ],
  ['collinear points', createPoints([0, 0], [4, 0], [9, 0]), 'wallsCross'],
])('validates %s', (_, vertices, expected) => {
  expect(validatePolygon(vertices)).toBe(expected);
});

test('a rectangle is labeled at its center', () => {
  expect(findLabelPoint(createRectanglePoints(4000, 3000))).toEqual({
    x: 2000,
    y: 1500,
    widthMm: 4000,
    heightMm: 3000,
  });
});

test('a narrow L-shape is labeled inside, away from its center', () => {
  const vertices = createPoints(
    [0, 0],
    [6000, 0],
    [6000, 900],
    [900, 900],
    [900, 6000],
    [0, 6000],
  );
  expect(isPointInPolygon(findLabelPoint(vertices), vertices)).toBe(true);
});

test('a label avoids a hole in the middle of the polygon', () => {
  const hole = createRectanglePoints(1000, 2000, 1500, 500);
  const point = findLabelPoint(createRectanglePoints(4000, 3000), [hole]);
  expect(isPointInPolygon(point, hole)).toBe(false);
});
