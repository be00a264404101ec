import {
  computeCrossProduct,
  computeDotProduct,
  createUnitVector,
} from './vector';

const SINGULAR_RATIO = 1e-12;

/**
 * Returns the coefficients c that minimize Σ c²/weight subject to
 * Σ c·vector = target, for `terms` of `{ vector, weight }`. If the vectors span
 * one axis only, or `isSingleAxis` is set, only the component of `target`
 * along their principal axis is met.
 */
export function solveMinimumNorm(terms, target, { isSingleAxis = false } = {}) {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (const { vector, weight } of terms) {
    xx += weight * vector.x * vector.x;
    xy += weight * vector.x * vector.y;
    yy += weight * vector.y * vector.y;
  }
  const determinant = xx * yy - xy * xy;
  const multiplier =
    isSingleAxis || determinant <= SINGULAR_RATIO * (xx + yy) ** 2
      ? solveAlongPrincipalAxis({ xx, xy, yy }, target)
      : {
          x: computeCrossProduct(target, { x: xy, y: yy }) / determinant,
          y: computeCrossProduct({ x: xx, y: xy }, target) / determinant,
        };
  return terms.map(
    ({ vector, weight }) => weight * computeDotProduct(vector, multiplier),
  );
}

function solveAlongPrincipalAxis({ xx, xy, yy }, target) {
  const axis = createUnitVector(Math.atan2(2 * xy, xx - yy) / 2);
  const eigenvalue =
    xx * axis.x ** 2 + 2 * xy * axis.x * axis.y + yy * axis.y ** 2;
  const factor =
    eigenvalue > 0 ? computeDotProduct(target, axis) / eigenvalue : 0;
  return { x: axis.x * factor, y: axis.y * factor };
}
