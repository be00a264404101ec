import {
  absorbGap,
  canSpreadGap,
  closeByTurning,
  computeGap,
  spreadGap,
} from '../geometry/traverse';
import { areNearlyParallel, computeDotProduct } from '../geometry/vector';
import { projectOntoWall } from './doorGeometry';
import { replaceRoom } from './finalizeEdit';
import { createRefusal } from './refusals';
import {
  applyLegs,
  describeSpreadGap,
  isUnmeasuredLeg,
  listRoomLegs,
} from './roomTraverse';
import { validateWallLength } from './validateRoom';
import { findWall, listWallSegments } from './walls';

// In this module `legs[0]` is always the wall whose length was entered.

/** Returns the ways for unmeasured walls to absorb a change, best first. */
function listAbsorptions(legs, previousLengthMm) {
  const isParallel = leg =>
    isUnmeasuredLeg(leg) && areNearlyParallel(leg.direction, legs[0].direction);
  const byParallelWalls = absorbGap(legs, isParallel);
  // A sketch far from true scale would fold over unless it is scaled as well.
  const ratio = legs[0].lengthMm / previousLengthMm;
  const scaleLegs = isScaled =>
    legs.map(leg =>
      isScaled(leg) ? { ...leg, lengthMm: leg.lengthMm * ratio } : leg,
    );
  return [
    ...(computeGap(byParallelWalls) === 0 ? [byParallelWalls] : []),
    absorbGap(legs, isUnmeasuredLeg),
    absorbGap(scaleLegs(isParallel), isUnmeasuredLeg),
    absorbGap(scaleLegs(isUnmeasuredLeg), isUnmeasuredLeg),
  ];
}

/** Returns the edit's result with every angle kept, or null if none closes. */
function closeKeepingAngles(plan, { room, chordMm }, legs, units) {
  let firstRefusal = null;
  for (const absorbed of listAbsorptions(legs, chordMm)) {
    if (!canSpreadGap(absorbed)) {
      return firstRefusal;
    }
    const gapMm = computeGap(absorbed);
    const result = replaceRoom(
      plan,
      applyLegs(room, spreadGap(absorbed), gapMm),
      describeSpreadGap(gapMm, units),
    );
    if (result.plan) {
      return result;
    }
    firstRefusal = firstRefusal ?? result;
  }
  return firstRefusal;
}

/** Returns the measured parallel walls, the most directly opposite first. */
function listOppositeSegments(segment) {
  const computeFacingLength = other =>
    Math.min(projectOntoWall(other.start, segment), segment.chordMm) -
    Math.max(projectOntoWall(other.end, segment), 0);
  return listWallSegments(segment.room)
    .filter(
      other =>
        other.wall.source !== null &&
        areNearlyParallel(other.direction, segment.direction) &&
        computeDotProduct(other.direction, segment.direction) < 0,
    )
    .sort((a, b) => computeFacingLength(b) - computeFacingLength(a));
}

function matchOppositeWall(plan, segment, legs, units) {
  for (const { wall } of listOppositeSegments(segment)) {
    const released = legs.map(leg =>
      leg.wall === wall ? { ...leg, wall: { ...wall, source: null } } : leg,
    );
    const result = closeKeepingAngles(plan, segment, released, units);
    if (result?.plan) {
      return { ...result, oppositeWallId: wall.id };
    }
  }
  return createRefusal('lengthsCannotClose');
}

function closeOutOfSquare(plan, segment, legs) {
  const closed = closeByTurning(absorbGap(legs, isUnmeasuredLeg));
  return closed
    ? replaceRoom(plan, applyLegs(segment.room, closed))
    : createRefusal('lengthsCannotClose');
}

const RESOLVERS = {
  matchOpposite: matchOppositeWall,
  outOfSquare: closeOutOfSquare,
};

/**
 * Gives a wall an entered length and keeps the room closed.
 *
 * If the measurements disagree by 2% of the perimeter or more, the refusal
 * 'measurementsDisagree' carries `disagreement: { wallId, lengthMm, source,
 * gapMm, resolutions }`. Call again with one of `resolutions` (the default is
 * first) as `resolution`.
 */
export function setWallLength(
  plan,
  { wallId, lengthMm, source = 'typed', units = 'metric', resolution = null },
) {
  const segment = findWall(plan, wallId);
  const errorCode = segment ? validateWallLength(lengthMm) : 'notFound';
  if (errorCode) {
    return createRefusal(errorCode);
  }
  const [entered, ...others] = listRoomLegs(segment.room, segment.index);
  const legs = [
    { ...entered, lengthMm, wall: { ...entered.wall, lengthMm, source } },
    ...others,
  ];
  const result = closeKeepingAngles(plan, segment, legs, units);
  if (result) {
    return result;
  }
  const resolve = name => RESOLVERS[name](plan, segment, legs, units);
  if (resolution) {
    return resolve(resolution);
  }
  const resolutions = Object.keys(RESOLVERS).filter(name => resolve(name).plan);
  if (resolutions.length === 0) {
    return resolve('outOfSquare');
  }
  const gapMm = computeGap(absorbGap(legs, isUnmeasuredLeg));
  return {
    ...createRefusal('measurementsDisagree'),
    disagreement: { wallId, lengthMm, source, gapMm, resolutions },
  };
}
