import { memoizeByIdentity } from '../../utils/memoize';
import { areNearlyParallel } from '../geometry/vector';
import { hasUnknownAngle } from './sketchedAngles';
import { listWallSegments } from './walls';

export const MAX_UNCHECKED_GAP_MM = 25;
const SHORTFALL_TOLERANCE_MM = 0.001;

function listUnmeasuredSegments(room) {
  return listWallSegments(room).filter(({ wall }) => wall.source === null);
}

/**
 * Returns the unmeasured walls whose length the other walls do not fix. A wall
 * is derived when no combination of the other unmeasured walls could make up
 * for a change in its length, and no angle of the room is a guess.
 */
export const listGuessedWallIds = memoizeByIdentity(room => {
  const unmeasured = listUnmeasuredSegments(room);
  const isGuessed = segment => {
    const others = unmeasured.filter(other => other !== segment);
    return others.some(
      ({ direction }) =>
        areNearlyParallel(direction, segment.direction) ||
        !areNearlyParallel(direction, others[0].direction),
    );
  };
  const guessed = hasUnknownAngle(room)
    ? unmeasured
    : unmeasured.filter(isGuessed);
  return guessed.map(({ wall }) => wall.id);
});

/** Returns 'measured', 'derived' or 'guessed'. */
export function getWallStatus(room, wall) {
  if (wall.source !== null) {
    return 'measured';
  }
  return listGuessedWallIds(room).includes(wall.id) ? 'guessed' : 'derived';
}

/** Returns how many more lengths would leave no wall guessed. */
export function countMissingMeasurements(room) {
  const unmeasured = listUnmeasuredSegments(room);
  if (hasUnknownAngle(room)) {
    return unmeasured.length;
  }
  const spansBothAxes = unmeasured.some(
    ({ direction }) => !areNearlyParallel(direction, unmeasured[0].direction),
  );
  return Math.max(0, unmeasured.length - (spansBothAxes ? 2 : 1));
}

/** Returns the first guessed wall clockwise after `wallId`, or null. */
export function findNextGuessedWallId(room, wallId = null) {
  const guessedWallIds = listGuessedWallIds(room);
  const nextIndex = room.walls.findIndex(wall => wall.id === wallId) + 1;
  const nextWall = [...room.walls.slice(nextIndex), ...room.walls].find(
    wall => wall.id !== wallId && guessedWallIds.includes(wall.id),
  );
  return nextWall?.id ?? null;
}

/** Returns whether the room carries the "Check measurements" chip. */
export function needsMeasurementCheck(room) {
  return room.closingGapMm > MAX_UNCHECKED_GAP_MM && !room.isGapAccepted;
}

/** Returns the most that spreading a gap shortened any measured wall. */
export const getMeasuredShortfallMm = memoizeByIdentity(room => {
  const shortfallMm = Math.max(
    ...listWallSegments(room).map(({ wall, chordMm }) =>
      wall.source === null ? 0 : wall.lengthMm - chordMm,
    ),
  );
  return shortfallMm > SHORTFALL_TOLERANCE_MM ? shortfallMm : 0;
});
