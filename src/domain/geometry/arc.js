// An arc is a chord and a rise. A positive rise bulges out of a clockwise
// polygon, and a rise of 0 is the straight chord.
import {
  computeDirection,
  computeDistance,
  computeMidpoint,
  computeOutwardNormal,
  offsetPoint,
  rotateVector,
} from './vector';

const MAX_STEP_RAD = Math.PI / 24;

/** Returns the radius and sweep, both with the sign of `riseMm`. */
function measureArc(chordMm, riseMm) {
  return {
    radiusMm: (chordMm ** 2 / 4 + riseMm ** 2) / (2 * riseMm),
    sweepRad: 4 * Math.atan((2 * riseMm) / chordMm),
  };
}

export function computeArcLength(chordMm, riseMm) {
  if (riseMm === 0) {
    return chordMm;
  }
  const { radiusMm, sweepRad } = measureArc(chordMm, riseMm);
  return radiusMm * sweepRad;
}

/** Returns the area between arc and chord, with the sign of `riseMm`. */
export function computeArcArea(chordMm, riseMm) {
  if (riseMm === 0) {
    return 0;
  }
  const { radiusMm, sweepRad } = measureArc(chordMm, riseMm);
  return (radiusMm ** 2 * (sweepRad - Math.sin(sweepRad))) / 2;
}

function divideArc(start, end, riseMm) {
  const normal = computeOutwardNormal(computeDirection(start, end));
  const { radiusMm, sweepRad } = measureArc(
    computeDistance(start, end),
    riseMm,
  );
  const center = offsetPoint(
    computeMidpoint(start, end),
    normal,
    riseMm - radiusMm,
  );
  // An even count puts a division at the apex, so the span there is exact.
  const stepCount = 2 * Math.ceil(Math.abs(sweepRad) / MAX_STEP_RAD / 2);
  const stepRad = sweepRad / stepCount;
  const getPoint = (step, radiusScale) =>
    offsetPoint(
      center,
      rotateVector(normal, step * stepRad - sweepRad / 2),
      radiusMm * radiusScale,
    );
  return { stepCount, stepRad, getPoint };
}

/** Returns points on the arc, excluding `start` and `end`. */
export function listArcPoints(start, end, riseMm) {
  if (riseMm === 0) {
    return [];
  }
  const { stepCount, getPoint } = divideArc(start, end, riseMm);
  return Array.from({ length: stepCount - 1 }, (_, index) =>
    getPoint(index + 1, 1),
  );
}

/** Like `listArcPoints`, but the path never enters the polygon's interior. */
export function listEnclosingArcPoints(start, end, riseMm) {
  if (riseMm <= 0) {
    return listArcPoints(start, end, riseMm);
  }
  const { stepCount, stepRad, getPoint } = divideArc(start, end, riseMm);
  return Array.from({ length: stepCount }, (_, index) =>
    getPoint(index + 0.5, 1 / Math.cos(stepRad / 2)),
  );
}
