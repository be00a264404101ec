import { MAX_CORNER_COUNT } from '../../constants/limits';
import { isSelfIntersecting } from '../geometry/validatePolygon';
import { computeDistance } from '../geometry/vector';
import { createRefusal } from '../plan/refusals';
import { snapDrawnPoint } from '../plan/snapping';

// Snapping reaches less far than a tap on the first corner does.
const SNAP_RATIO = 0.7;

/**
 * Adds a tapped `point` to the open polygon `points`. Returns `{ points,
 * isClosed }` or a refusal. A tap on the first corner closes the polygon.
 */
export function addSketchCorner(plan, { toleranceMm, ...options }) {
  const { points } = options;
  const { point } = snapDrawnPoint(plan, {
    ...options,
    toleranceMm: toleranceMm * SNAP_RATIO,
  });
  const isNear = (corner, distanceMm) =>
    computeDistance(corner, options.point) <= distanceMm ||
    computeDistance(corner, point) < 1;
  if (points.length >= 3 && isNear(points[0], toleranceMm)) {
    return { points, isClosed: true };
  }
  // A double tap adds one corner.
  if (points.length > 0 && isNear(points[points.length - 1], toleranceMm / 2)) {
    return { points, isClosed: false };
  }
  if (points.length >= MAX_CORNER_COUNT) {
    return createRefusal('tooManyCorners');
  }
  const nextPoints = [...points, point];
  return isSelfIntersecting(nextPoints, { isClosed: false })
    ? createRefusal('wallsCross')
    : { points: nextPoints, isClosed: false };
}
