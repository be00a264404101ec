import { findMaxBy } from '../../utils/findMaxBy';
import { computeBounds } from './bounds';
import { listInteriorRanges } from './listInteriorRanges';

const MAX_SLAB_COUNT = 12;

/** Returns the ranges inside the first of `rings` and outside the others. */
function listFreeRanges(rings, scanAxis, position) {
  const crossings = rings
    .flatMap(ring => listInteriorRanges(ring, scanAxis, position).flat())
    .sort((a, b) => a - b);
  return crossings
    .filter((_, index) => index % 2 === 0)
    .map((min, index) => [min, crossings[2 * index + 1]]);
}

function findRangeAt(rings, scanAxis, position, coordinate) {
  return (
    listFreeRanges(rings, scanAxis, position).find(
      ([min, max]) => min <= coordinate && coordinate <= max,
    ) ?? [coordinate, coordinate]
  );
}

/** Returns the middle y of the polygon and of its tallest horizontal slabs. */
function listScanPositions(vertices, holes) {
  const { minY, maxY } = computeBounds(vertices);
  const holeEdges = holes
    .map(computeBounds)
    .flatMap(bounds => [bounds.minY, bounds.maxY]);
  const levels = [
    ...new Set([...vertices.map(({ y }) => y), ...holeEdges]),
  ].sort((a, b) => a - b);
  const slabCenters = levels
    .slice(1)
    .map((bottom, index) => ({ top: levels[index], bottom }))
    .sort((a, b) => b.bottom - b.top - (a.bottom - a.top))
    .slice(0, MAX_SLAB_COUNT)
    .map(({ top, bottom }) => (top + bottom) / 2);
  return [...new Set([(minY + maxY) / 2, ...slabCenters])];
}

function measureClearance(rings, point) {
  const [left, right] = findRangeAt(rings, 'y', point.y, point.x);
  const widthMm = 2 * Math.min(point.x - left, right - point.x);
  // Three columns detect walls that cut the corners of the label's box.
  const halfHeightsMm = [-0.3, 0, 0.3].map(ratio => {
    const x = point.x + ratio * widthMm;
    const [top, bottom] = findRangeAt(rings, 'x', x, point.y);
    return Math.min(point.y - top, bottom - point.y);
  });
  return { ...point, widthMm, heightMm: 2 * Math.min(...halfHeightsMm) };
}

/**
 * Returns `{ x, y, widthMm, heightMm }`: a point inside the polygon and outside
 * its `holes` with much free space, and the approximate size of that space
 * centered on the point.
 */
export function findLabelPoint(vertices, holes = []) {
  const rings = [vertices, ...holes];
  const candidates = listScanPositions(vertices, holes).flatMap(y =>
    listFreeRanges(rings, 'y', y).flatMap(([left, right]) => {
      const x = (left + right) / 2;
      const [top, bottom] = findRangeAt(rings, 'x', x, y);
      const centeredY = (top + bottom) / 2;
      return [...new Set([centeredY, y])].map(candidateY =>
        measureClearance(rings, { x, y: candidateY }),
      );
    }),
  );
  const computeScore = ({ widthMm, heightMm }) =>
    widthMm * heightMm * Math.min(widthMm, heightMm);
  return findMaxBy(candidates, computeScore);
}
