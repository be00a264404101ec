// A traverse is a list of `{ direction, lengthMm }` legs laid end to end. These
// functions adjust one so that it ends where it starts.
import { sumBy } from '../../utils/sumBy';
import { solveMinimumNorm } from './solveMinimumNorm';
import {
  areNearlyParallel,
  computeDirection,
  computeMagnitude,
  computeOutwardNormal,
  offsetPoint,
  rotateVector,
  scaleVector,
  subtractVectors,
} from './vector';

const ORIGIN = { x: 0, y: 0 };
const CLOSED_TOLERANCE_MM = 1e-6;
const MAX_SPREAD_GAP_RATIO = 0.02;
const MAX_SHRINK_RATIO = 0.9;
const MAX_ABSORB_ITERATION_COUNT = 4;
const MAX_TURN_STEP_RAD = 0.2;
const MAX_TURN_ITERATION_COUNT = 60;

/** Returns the start of every leg, followed by the end of the last. */
export function listTraversePoints(legs, origin = ORIGIN) {
  const points = [origin];
  legs.forEach(({ direction, lengthMm }, index) => {
    points.push(offsetPoint(points[index], direction, lengthMm));
  });
  return points;
}

/** Returns the vector from the end of the traverse back to its start. */
export function computeClosingVector(legs) {
  return subtractVectors(ORIGIN, listTraversePoints(legs)[legs.length]);
}

export function computeGap(legs) {
  const gapMm = computeMagnitude(computeClosingVector(legs));
  return gapMm < CLOSED_TOLERANCE_MM ? 0 : gapMm;
}

/** Returns the leg that would close the traverse. */
export function createClosingLeg(legs) {
  return {
    direction: computeDirection(ORIGIN, computeClosingVector(legs)),
    lengthMm: computeGap(legs),
  };
}

/** Returns whether the gap is under 2% of the perimeter. */
export function canSpreadGap(legs) {
  const perimeterMm = sumBy(legs, leg => leg.lengthMm);
  return computeGap(legs) < perimeterMm * MAX_SPREAD_GAP_RATIO;
}

function computeLengthChanges(legs, isAdjustable, options) {
  const terms = legs.map(leg => ({
    vector: leg.direction,
    weight: isAdjustable(leg) ? leg.lengthMm : 0,
  }));
  return solveMinimumNorm(terms, computeClosingVector(legs), options);
}

function applyLengthChanges(legs, changesMm, ratio = 1) {
  return legs.map((leg, index) => ({
    ...leg,
    lengthMm: leg.lengthMm + changesMm[index] * ratio,
  }));
}

/** Closes the traverse by Crandall's rule: least squares, directions fixed. */
export function spreadGap(legs) {
  return applyLengthChanges(
    legs,
    computeLengthChanges(legs, () => true),
  );
}

/**
 * Removes as much of the gap as the lengths of the `isAdjustable` legs can.
 * Returns `legs` unchanged if one of them would have to shrink to nothing.
 */
export function absorbGap(legs, isAdjustable) {
  const adjustable = legs.filter(isAdjustable);
  // Nearly parallel legs would need huge changes to close a gap across them.
  const isSingleAxis = adjustable.every(({ direction }) =>
    areNearlyParallel(direction, adjustable[0].direction),
  );
  let current = legs;
  for (let count = 0; count < MAX_ABSORB_ITERATION_COUNT; count += 1) {
    const changesMm = computeLengthChanges(current, isAdjustable, {
      isSingleAxis,
    });
    const shrinkRatio = Math.max(
      ...current.map((leg, index) => -changesMm[index] / leg.lengthMm),
    );
    if (shrinkRatio <= MAX_SHRINK_RATIO) {
      return applyLengthChanges(current, changesMm);
    }
    // A partial step keeps lengths positive and shifts weight to longer legs.
    current = applyLengthChanges(
      current,
      changesMm,
      MAX_SHRINK_RATIO / shrinkRatio,
    );
  }
  return legs;
}

/** Returns one Gauss-Newton step for the corner after each leg. */
function computeTurnChanges(legs, fixedCornerIndex) {
  const points = listTraversePoints(legs);
  const end = points[legs.length];
  const isFree = index => index !== fixedCornerIndex;
  // Turning at a corner moves the end at a right angle to the line between them.
  const levers = legs.map((_, index) =>
    computeOutwardNormal(subtractVectors(points[index + 1], end)),
  );
  // Centering the levers makes the changes sum to zero, as a polygon's must.
  const freeLevers = levers.filter((_, index) => isFree(index));
  const meanLever = freeLevers.reduce(
    (sum, lever) => offsetPoint(sum, lever, 1 / freeLevers.length),
    ORIGIN,
  );
  const terms = levers.map((lever, index) => ({
    vector: subtractVectors(lever, meanLever),
    weight: isFree(index) ? 1 : 0,
  }));
  return solveMinimumNorm(terms, scaleVector(end, -1));
}

/**
 * Closes the traverse with every length kept and the least change of angles.
 * The first leg keeps its direction, and so does the second if
 * `isFirstCornerFixed`. Returns null if the lengths cannot close.
 */
export function closeByTurning(legs, { isFirstCornerFixed = false } = {}) {
  let current = legs;
  for (let count = 0; count < MAX_TURN_ITERATION_COUNT; count += 1) {
    if (computeGap(current) === 0) {
      return current;
    }
    const changesRad = computeTurnChanges(current, isFirstCornerFixed ? 0 : -1);
    const ratio = Math.min(
      1,
      MAX_TURN_STEP_RAD / Math.max(...changesRad.map(Math.abs)),
    );
    let turnRad = 0;
    current = current.map((leg, index) => {
      const direction = rotateVector(leg.direction, turnRad);
      turnRad += changesRad[index] * ratio;
      return { ...leg, direction };
    });
  }
  return null;
}
