import { clamp } from '../../utils/clamp';
import {
  computeCrossProduct,
  computeDistance,
  offsetPoint,
  subtractVectors,
} from './vector';

const TOUCH_TOLERANCE_MM = 0.01;
const PARALLEL_EPSILON = 1e-9;

function findClosestPointOnSegment(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return start;
  }
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    squaredLength;
  const ratio = clamp(projection, 0, 1);
  return { x: start.x + deltaX * ratio, y: start.y + deltaY * ratio };
}

export function computeDistanceToSegment(point, start, end) {
  return computeDistance(point, findClosestPointOnSegment(point, start, end));
}

export function isPointOnSegment(point, start, end) {
  return computeDistanceToSegment(point, start, end) <= TOUCH_TOLERANCE_MM;
}

function computeSide(point, start, end) {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

function areRangesDisjoint(a, b, c, d) {
  return (
    Math.max(a, b) + TOUCH_TOLERANCE_MM < Math.min(c, d) ||
    Math.max(c, d) + TOUCH_TOLERANCE_MM < Math.min(a, b)
  );
}

/** Returns whether segments a-b and c-d cross or touch. */
export function doSegmentsIntersect(a, b, c, d) {
  if (
    areRangesDisjoint(a.x, b.x, c.x, d.x) ||
    areRangesDisjoint(a.y, b.y, c.y, d.y)
  ) {
    return false;
  }
  return (
    (computeSide(a, c, d) * computeSide(b, c, d) < 0 &&
      computeSide(c, a, b) * computeSide(d, a, b) < 0) ||
    isPointOnSegment(a, c, d) ||
    isPointOnSegment(b, c, d) ||
    isPointOnSegment(c, a, b) ||
    isPointOnSegment(d, a, b)
  );
}

/** Intersects two `{ start, direction }` lines; null if they are parallel. */
export function intersectLines(first, second) {
  const sine = computeCrossProduct(first.direction, second.direction);
  if (Math.abs(sine) < PARALLEL_EPSILON) {
    return null;
  }
  const between = subtractVectors(second.start, first.start);
  const distance = computeCrossProduct(between, second.direction) / sine;
  return offsetPoint(first.start, first.direction, distance);
}
