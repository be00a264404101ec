import { MAX_CORNER_COUNT, MAX_WALL_LENGTH_MM } from '../../constants/limits';
import { sumBy } from '../../utils/sumBy';
import { computeOverlapArea } from '../geometry/computeOverlapArea';
import { computePolygonArea, computeSignedArea } from '../geometry/polygon';
import { validatePolygon } from '../geometry/validatePolygon';
import { computeCutoutPerimeter, getCutoutOutline } from './cutoutGeometry';
import {
  computeCutoutsArea,
  computeGrossArea,
  getRoomOutline,
} from './roomGeometry';
import { listWallSegments } from './walls';

export const FIT_TOLERANCE_MM = 0.01;
const MIN_WALL_LENGTH_MM = 1;

/** Returns the error code for an entered wall length, or null. */
export function validateWallLength(lengthMm) {
  if (!(lengthMm >= MIN_WALL_LENGTH_MM)) {
    return 'invalidLength';
  }
  return lengthMm > MAX_WALL_LENGTH_MM + FIT_TOLERANCE_MM
    ? 'wallTooLong'
    : null;
}

function validateOutline(room) {
  if (room.vertices.length > MAX_CORNER_COUNT) {
    return 'tooManyCorners';
  }
  if (room.vertices.length < 3) {
    return 'tooFewVertices';
  }
  const outline = getRoomOutline(room);
  const errorCode = validatePolygon(outline);
  if (errorCode) {
    return errorCode;
  }
  // A reversed winding means that one wall was moved through another.
  return computeSignedArea(outline) > 0 && computeSignedArea(room.vertices) > 0
    ? null
    : 'wallsCross';
}

function validateWalls(room) {
  for (const { wall, chordMm } of listWallSegments(room)) {
    const errorCode = validateWallLength(chordMm);
    if (errorCode) {
      return errorCode === 'invalidLength' ? 'zeroLengthWall' : errorCode;
    }
    if (Math.abs(wall.arcRiseMm) > chordMm + FIT_TOLERANCE_MM) {
      return 'riseTooLarge';
    }
    const stackHeightMm = sumBy(wall.wallStack, band => band.heightMm);
    if (stackHeightMm > room.wallHeightMm + FIT_TOLERANCE_MM) {
      return 'wallStackTooHigh';
    }
  }
  return null;
}

function validateCutouts(room) {
  const outlines = room.cutouts.map(getCutoutOutline);
  for (const [index, outline] of outlines.entries()) {
    const toleranceMm2 =
      computeCutoutPerimeter(room.cutouts[index]) * FIT_TOLERANCE_MM;
    const insideMm2 = computeOverlapArea(outline, getRoomOutline(room));
    if (!(computePolygonArea(outline) - insideMm2 <= toleranceMm2)) {
      return 'cutoutOutsideRoom';
    }
    const overlapsAnother = outlines
      .slice(0, index)
      .some(other => computeOverlapArea(outline, other) > toleranceMm2);
    if (overlapsAnother) {
      return 'cutoutsOverlap';
    }
  }
  return computeCutoutsArea(room) < computeGrossArea(room)
    ? null
    : 'cutoutFillsRoom';
}

/** Returns the error code of the first rule that the room breaks, or null. */
export function validateRoom(room) {
  return validateOutline(room) ?? validateWalls(room) ?? validateCutouts(room);
}
