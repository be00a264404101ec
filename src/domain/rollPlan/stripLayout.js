// A room's strips lie on a grid of cells, each `stripPitchMm` wide, so the
// offset of the first seam from the room's edge fixes every other seam.
import { clamp } from '../../utils/clamp';
import { computeBounds } from '../geometry/bounds';
import { isSameAxis, isSameDirection } from './pileDirections';
import { clipEdges } from './pileFrame';
import {
  DEFAULT_TRIM_MM,
  EPSILON_MM,
  ROLL_FIT_TOLERANCE_MM,
} from './rollRules';

/**
 * Returns how many strips span an oriented room. `edgeWidthMm` is the width
 * that the first and last strips share. A tight fit has less than the default
 * trim to spare; `room.hasExtraFill` then adds a strip.
 */
export function measureSpan({ room, bounds }, rules) {
  const { rollWidthMm, stripPitchMm } = rules;
  const spanMm = bounds.maxY - bounds.minY;
  const fittedSpanMm = spanMm - ROLL_FIT_TOLERANCE_MM;
  const minStripCount =
    fittedSpanMm <= rollWidthMm ? 1 : Math.ceil(fittedSpanMm / stripPitchMm);
  const spareMm = (minStripCount - 1) * stripPitchMm + rollWidthMm - spanMm;
  const isTight = spareMm < DEFAULT_TRIM_MM - EPSILON_MM;
  const hasExtraFill = isTight && Boolean(room.hasExtraFill);
  const stripCount = minStripCount + (hasExtraFill ? 1 : 0);
  return {
    stripCount,
    edgeWidthMm: spanMm - (stripCount - 2) * stripPitchMm,
    isTightFit: isTight && !hasExtraFill,
    hasExtraFill,
  };
}

/** Returns the seam offsets that leave both edge strips `minWidthMm` wide. */
export function getSeamOffsetRange({ edgeWidthMm }, rules, minWidthMm) {
  const maxOffsetMm = Math.min(
    rules.stripPitchMm,
    Math.max(edgeWidthMm - minWidthMm, edgeWidthMm / 2),
  );
  return { minOffsetMm: edgeWidthMm - maxOffsetMm, maxOffsetMm };
}

/** Returns the user's seam offset if it was set along this axis, or null. */
export function getFixedSeamOffset({ room, pileAngleRad }, span, rules) {
  if (!room.seam || !isSameAxis(room.seam.pileAngleRad, pileAngleRad)) {
    return null;
  }
  // The opposite direction measures from the room's opposite edge.
  const offsetMm = isSameDirection(room.seam.pileAngleRad, pileAngleRad)
    ? room.seam.offsetMm
    : span.edgeWidthMm - room.seam.offsetMm;
  const range = getSeamOffsetRange(span, rules, rules.minFillWidthMm);
  return clamp(offsetMm, range.minOffsetMm, range.maxOffsetMm);
}

/**
 * Returns the strips in order across the room. Each has the floor rectangle
 * that it covers (`minX` to `maxY`), its cell and the walls within it.
 */
export function divideIntoStrips(orientedRoom, span, seamOffsetMm, rules) {
  const { bounds, edgePoints } = orientedRoom;
  if (span.stripCount === 1) {
    return [{ ...bounds, cellIndex: 0, cellStartMm: bounds.minY, edgePoints }];
  }
  const strips = [];
  for (let cellIndex = 0; cellIndex < span.stripCount; cellIndex += 1) {
    const cellEndMm =
      bounds.minY + seamOffsetMm + cellIndex * rules.stripPitchMm;
    const cellStartMm = cellEndMm - rules.stripPitchMm;
    const isFirst = cellIndex === 0;
    const isLast = cellIndex === span.stripCount - 1;
    const stripEdgePoints = clipEdges(
      edgePoints,
      'y',
      isFirst ? -Infinity : cellStartMm,
      isLast ? Infinity : cellEndMm,
    );
    const { minX, maxX } = computeBounds(stripEdgePoints);
    strips.push({
      minX,
      maxX,
      minY: isFirst ? bounds.minY : cellStartMm,
      maxY: isLast ? bounds.maxY : cellEndMm,
      cellIndex,
      cellStartMm,
      edgePoints: stripEdgePoints,
    });
  }
  return strips;
}

/**
 * Returns the part of a first or last strip between `minX` and `maxX`, from
 * the seam to the farthest wall, or null if no floor lies there.
 */
export function sliceStrip(strip, minX, maxX) {
  const points = clipEdges(strip.edgePoints, 'x', minX, maxX);
  if (points.length === 0) {
    return null;
  }
  const bounds = computeBounds(points);
  const isFirst = strip.cellIndex === 0;
  return {
    minX: bounds.minX,
    maxX: bounds.maxX,
    minY: isFirst ? bounds.minY : strip.minY,
    maxY: isFirst ? strip.maxY : bounds.maxY,
    cellIndex: strip.cellIndex,
    cellStartMm: strip.cellStartMm,
  };
}
