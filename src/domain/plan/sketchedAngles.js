import { convertToRadians } from '../geometry/vector';
import { computeCornerAngle, listWallSegments } from './walls';

// A finger gives a multiple of this angle only by snapping to it.
const REGULAR_ANGLE_RAD = Math.PI / 4;
const TOLERANCE_RAD = convertToRadians(0.05);

function hasIrregularCorner(room) {
  return listWallSegments(room).some(segment => {
    const stepCount = computeCornerAngle(segment) / REGULAR_ANGLE_RAD;
    return (
      Math.abs(stepCount - Math.round(stepCount)) * REGULAR_ANGLE_RAD >
      TOLERANCE_RAD
    );
  });
}

/** Returns a `room` whose corners a finger placed, marked if that left an angle unknown. */
export function markSketchedAngle(room) {
  return hasIrregularCorner(room) ? { ...room, hasSketchedAngle: true } : room;
}

/** Returns whether the room's shape rests on an angle that nobody measured. */
export function hasUnknownAngle(room) {
  return room.hasSketchedAngle === true && hasIrregularCorner(room);
}
