import { computeBounds } from './bounds';
import { listInteriorRanges } from './listInteriorRanges';

const MAX_SLAB_COUNT = 12;

function findRangeAt(vertices, scanAxis, position, coordinate) {
  return (
    listInteriorRanges(vertices, scanAxis, position).find(
      ([min, max]) => min <= coordinate && coordinate <= max,
    ) ?? [coordinate, coordinate]
  );
}

/** Returns the middle y of the polygon and of its tallest horizontal slabs. */
function listScanPositions(vertices) {
  const { minY, maxY } = computeBounds(vertices);
  const levels = [...new Set(vertices.map(({ y }) => y))].sort((a, b) => a - b);
  const slabCenters = levels
    .slice(1)
    .map((bottom, index) => ({ top: levels[index], bottom }))
    .sort((a, b) => b.bottom - b.top - (a.bottom - a.top))
    .slice(0, MAX_SLAB_COUNT)
    .map(({ top, bottom }) => (top + bottom) / 2);
  return [...new Set([(minY + maxY) / 2, ...slabCenters])];
}

function measureClearance(vertices, point) {
  const [left, right] = findRangeAt(vertices, 'y', point.y, point.x);
  const widthMm = 2 * Math.min(point.x - left, right - point.x);
  // Three columns detect walls that cut the corners of the label's box.
  const halfHeightsMm = [-0.3, 0, 0.3].map(ratio => {
    const x = point.x + ratio * widthMm;
    const [top, bottom] = findRangeAt(vertices, 'x', x, point.y);
    return Math.min(point.y - top, bottom - point.y);
  });
  return { ...point, widthMm, heightMm: 2 * Math.min(...halfHeightsMm) };
}

/**
 * Returns `{ x, y, widthMm, heightMm }`: a point inside the polygon with much
 * free space, and the approximate size of that space centered on the point.
 */
export function findLabelPoint(vertices) {
  const candidates = listScanPositions(vertices).flatMap(y =>
    listInteriorRanges(vertices, 'y', y).flatMap(([left, right]) => {
      const x = (left + right) / 2;
      const [top, bottom] = findRangeAt(vertices, 'x', x, y);
      const centeredY = (top + bottom) / 2;
      return [...new Set([centeredY, y])].map(candidateY =>
        measureClearance(vertices, { x, y: candidateY }),
      );
    }),
  );
  const computeScore = ({ widthMm, heightMm }) =>
    widthMm * heightMm * Math.min(widthMm, heightMm);
  return candidates.reduce((best, candidate) =>
    computeScore(candidate) > computeScore(best) ? candidate : best,
  );
}
