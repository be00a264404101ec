import { doSegmentsIntersect, isPointOnSegment } from './segment';
import { computeDistance } from './vector';

const MIN_EDGE_LENGTH_MM = 0.01;

/** Returns whether the path a-b-c doubles back over itself at b. */
function isSpike(a, b, c) {
  return isPointOnSegment(a, b, c) || isPointOnSegment(c, a, b);
}

/** Returns whether any two edges of a closed or open path cross or touch. */
export function isSelfIntersecting(points, { isClosed }) {
  const path = isClosed ? [...points, points[0]] : points;
  const edgeCount = path.length - 1;
  for (let first = 0; first < edgeCount - 1; first += 1) {
    const start = path[first];
    const end = path[first + 1];
    if (isSpike(start, end, path[first + 2])) {
      return true;
    }
    // The last edge of a closed path is adjacent to the first.
    const limit = isClosed && first === 0 ? edgeCount - 1 : edgeCount;
    for (let second = first + 2; second < limit; second += 1) {
      if (doSegmentsIntersect(start, end, path[second], path[second + 1])) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Returns null for a simple polygon, otherwise 'tooFewVertices',
 * 'invalidVertex', 'zeroLengthWall' or 'wallsCross' (touching counts).
 */
export function validatePolygon(vertices) {
  if (vertices.length < 3) {
    return 'tooFewVertices';
  }
  if (!vertices.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))) {
    return 'invalidVertex';
  }
  const hasZeroLengthEdge = vertices.some(
    (vertex, index) =>
      computeDistance(vertex, vertices[(index + 1) % vertices.length]) <
      MIN_EDGE_LENGTH_MM,
  );
  if (hasZeroLengthEdge) {
    return 'zeroLengthWall';
  }
  return isSelfIntersecting(vertices, { isClosed: true }) ? 'wallsCross' : null;
}
