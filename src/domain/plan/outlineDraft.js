// A draft is a room being entered wall by wall:
// `{ levelId, origin, walls: [{ lengthMm, angleRad, source }] }`.
import { MAX_CORNER_COUNT } from '../../constants/limits';
import { computeBounds } from '../geometry/bounds';
import {
  canSpreadGap,
  computeGap,
  listTraversePoints,
} from '../geometry/traverse';
import { isSelfIntersecting } from '../geometry/validatePolygon';
import {
  computeDotProduct,
  computeTurnAngle,
  createUnitVector,
} from '../geometry/vector';
import { findFreePosition } from './placeRoom';
import { createRefusal } from './refusals';
import { validateWallLength } from './validateRoom';

const NOMINAL_SIZE_MM = { widthMm: 4000, heightMm: 3000 };
const FULL_TURN_RAD = 2 * Math.PI;
const REVERSED_COSINE = -0.9999;

export function createOutlineDraft(plan, levelId) {
  const origin = findFreePosition(plan, { levelId, ...NOMINAL_SIZE_MM });
  return { levelId, origin, walls: [] };
}

export function listDraftLegs(draft) {
  return draft.walls.map(wall => ({
    ...wall,
    direction: createUnitVector(wall.angleRad),
  }));
}

/** Shifts `points` to lie right of and below the origin, where no room is. */
export function alignToDraftOrigin({ origin }, points) {
  const { minX, minY } = computeBounds(points);
  return points.map(({ x, y }) => ({
    x: x - minX + origin.x,
    y: y - minY + origin.y,
  }));
}

/** Returns the draft's corners on the plan, one more than it has walls. */
export function getOutlineDraftPoints(draft) {
  return alignToDraftOrigin(draft, listTraversePoints(listDraftLegs(draft)));
}

/**
 * Returns `{ start, end, gapMm, canSpread }` from the last corner back to the
 * first, or null before there are two walls.
 */
export function getOutlineDraftGap(draft) {
  if (draft.walls.length < 2) {
    return null;
  }
  const legs = listDraftLegs(draft);
  const points = getOutlineDraftPoints(draft);
  return {
    start: points[legs.length],
    end: points[0],
    gapMm: computeGap(legs),
    canSpread: legs.length >= 3 && canSpreadGap(legs),
  };
}

/** A crossing is kept in a draft, since an earlier wall may be the wrong one. */
export function doDraftWallsCross(draft) {
  return (
    !getOutlineDraftGap(draft)?.canSpread &&
    isSelfIntersecting(getOutlineDraftPoints(draft), { isClosed: false })
  );
}

function isReversal(wall, nextWall) {
  return (
    computeDotProduct(
      createUnitVector(wall.angleRad),
      createUnitVector(nextWall.angleRad),
    ) < REVERSED_COSINE
  );
}

/**
 * Replaces the wall at `index`, or appends `wall` by default.
 * Returns `{ draft }` or a refusal.
 */
export function setDraftWall(draft, { wall, index = draft.walls.length }) {
  const walls = [...draft.walls];
  walls[index] = wall;
  const errorCode = [
    validateWallLength(wall.lengthMm),
    walls.length > MAX_CORNER_COUNT && 'tooManyCorners',
    walls.slice(1).some((next, i) => isReversal(walls[i], next)) &&
      'wallDoublesBack',
  ].find(Boolean);
  return errorCode ? createRefusal(errorCode) : { draft: { ...draft, walls } };
}

export function removeLastDraftWall(draft) {
  return { ...draft, walls: draft.walls.slice(0, -1) };
}

export function normalizeAngle(angleRad) {
  return ((angleRad % FULL_TURN_RAD) + FULL_TURN_RAD) % FULL_TURN_RAD;
}

/** Returns a right-angle turn to the same side as the last, or clockwise. */
export function suggestNextAngle(draft) {
  const legs = listDraftLegs(draft);
  if (legs.length === 0) {
    return 0;
  }
  const last = legs[legs.length - 1];
  const previous = legs[legs.length - 2] ?? last;
  const side =
    computeTurnAngle(previous.direction, last.direction) < 0 ? -1 : 1;
  return normalizeAngle(last.angleRad + (side * Math.PI) / 2);
}
