import { intersectLines } from './segment';
import {
  areNearlyParallel,
  computeDistance,
  computeDotProduct,
  offsetPoint,
  subtractVectors,
} from './vector';

export function projectOntoLine(point, { start, direction }) {
  const distance = computeDotProduct(subtractVectors(point, start), direction);
  return offsetPoint(start, direction, distance);
}

/**
 * Snaps `point` to the best `{ start, direction }` line within `toleranceMm`,
 * or to where the best two cross. Earlier `lineGroups` win over later ones, and
 * the nearest line wins within a group. Returns `{ point, lines }`.
 */
export function snapToLines(point, lineGroups, toleranceMm) {
  const [first, ...others] = lineGroups.flatMap(lines =>
    lines
      .map(line => ({
        line,
        distanceMm: computeDistance(point, projectOntoLine(point, line)),
      }))
      .filter(({ distanceMm }) => distanceMm <= toleranceMm)
      .sort((a, b) => a.distanceMm - b.distanceMm)
      .map(({ line }) => line),
  );
  if (!first) {
    return { point, lines: [] };
  }
  const second = others.find(
    line =>
      !areNearlyParallel(line.direction, first.direction) &&
      computeDistance(point, intersectLines(first, line)) <= 2 * toleranceMm,
  );
  return second
    ? { point: intersectLines(first, second), lines: [first, second] }
    : { point: projectOntoLine(point, first), lines: [first] };
}
