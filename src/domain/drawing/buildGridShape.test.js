import { buildGridShape, GRID_SPACING_MM } from './buildGridShape';

function listColumns({ spacingMm, scale }) {
  const bounds = { minX: 1, minY: 1, maxX: 1100, maxY: 2 };
  const { path } = buildGridShape({ bounds, spacingMm, scale });
  return [...path.matchAll(/M(\d+)/g)].map(match => Number(match[1]));
}

test.each([
  ['metric', [500, 1000]],
  ['imperial', [305, 610, 914]],
])('the %s grid has its spacing', (units, expectedColumnsMm) => {
  expect(
    listColumns({ spacingMm: GRID_SPACING_MM[units], scale: 0.05 }),
  ).toEqual(expectedColumnsMm);
});

test('a grid that would be too dense skips every other line', () => {
  expect(listColumns({ spacingMm: 500, scale: 0.008 })).toEqual([1000]);
});
