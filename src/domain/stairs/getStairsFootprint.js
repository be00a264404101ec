import { memoizeByIdentity } from '../../utils/memoize';
import { addVectors, rotateVector } from '../geometry/vector';

// Before rotation, a flight climbs toward smaller y and ends at its landing.

function getLandingLengthMm(stairs) {
  return stairs.kind === 'landing' ? stairs.landingLengthMm : 0;
}

function getTotalLengthMm(stairs) {
  return getLandingLengthMm(stairs) + stairs.steps * stairs.treadMm;
}

function toPlanPoint(stairs, x, y) {
  return addVectors(stairs.position, rotateVector({ x, y }, stairs.angleRad));
}

/** Returns the clockwise polygon that the flight and its landing occupy. */
export const getStairsFootprint = memoizeByIdentity(stairs => {
  const { widthMm, landingWidthMm, landingLengthMm } = stairs;
  const totalLengthMm = getTotalLengthMm(stairs);
  const topRightCorners =
    stairs.kind === 'landing' && landingWidthMm !== widthMm
      ? [
          [landingWidthMm, 0],
          [landingWidthMm, landingLengthMm],
          [widthMm, landingLengthMm],
        ]
      : [[widthMm, 0]];
  return [
    [0, 0],
    ...topRightCorners,
    [widthMm, totalLengthMm],
    [0, totalLengthMm],
  ].map(([x, y]) => toPlanPoint(stairs, x, y));
});

/** Returns a `{ start, end }` line for each step edge inside the footprint. */
export function listStairsTreadLines(stairs) {
  const lines = Array.from({ length: stairs.steps }, (_, index) => {
    const y = getLandingLengthMm(stairs) + index * stairs.treadMm;
    return {
      start: toPlanPoint(stairs, 0, y),
      end: toPlanPoint(stairs, stairs.widthMm, y),
    };
  });
  return stairs.kind === 'landing' ? lines : lines.slice(1);
}

/** Returns the `{ start, end }` line from the lowest tread to the highest. */
export function getStairsWalkLine(stairs) {
  const x = stairs.widthMm / 2;
  const insetMm = stairs.treadMm / 3;
  return {
    start: toPlanPoint(stairs, x, getTotalLengthMm(stairs) - insetMm),
    end: toPlanPoint(stairs, x, getLandingLengthMm(stairs) + insetMm),
  };
}
