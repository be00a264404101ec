import { computePolygonArea } from '../geometry/polygon';
import {
  canSpreadGap,
  computeClosingVector,
  computeGap,
  createClosingLeg,
  listTraversePoints,
  spreadGap,
} from '../geometry/traverse';
import { validatePolygon } from '../geometry/validatePolygon';
import {
  areNearlyParallel,
  computeCrossProduct,
  computeDotProduct,
  computeOutwardNormal,
  scaleVector,
} from '../geometry/vector';
import { addRoom, createNextRoom } from './addRoom';
import { createWall } from './createRoom';
import { alignToDraftOrigin, listDraftLegs } from './outlineDraft';
import { createRefusal } from './refusals';
import { describeSpreadGap, roundPoint } from './roomTraverse';

const MIN_CLOSING_WALL_MM = 1;
const MIN_IN_LINE_COSINE = 0.9999;
const MAX_SIDEWAYS_GAP_MM = 10;

/** Returns the two legs, along and across the first wall, that span the gap. */
function createCornerLegs(legs) {
  const closingVector = computeClosingVector(legs);
  const { direction } = legs[0];
  return [direction, computeOutwardNormal(direction)].map(axis => {
    const distanceMm = computeDotProduct(closingVector, axis);
    return {
      direction: scaleVector(axis, Math.sign(distanceMm)),
      lengthMm: Math.abs(distanceMm),
    };
  });
}

/** Returns whether the added legs would only extend an entered wall. */
function extendsEnteredWall(legs, addedLegs) {
  const isInLine = (a, b) =>
    computeDotProduct(a.direction, b.direction) > MIN_IN_LINE_COSINE;
  return (
    isInLine(legs[legs.length - 1], addedLegs[0]) ||
    isInLine(addedLegs[addedLegs.length - 1], legs[0])
  );
}

function createClosing(draft, kind, closedLegs) {
  const vertices = alignToDraftOrigin(
    draft,
    listTraversePoints(closedLegs).slice(0, -1),
  ).map(roundPoint);
  return {
    kind,
    vertices,
    addedLengthsMm: closedLegs
      .slice(draft.walls.length)
      .map(leg => leg.lengthMm),
  };
}

/**
 * Returns the valid ways to close a draft, the likeliest first, as `{ kind,
 * vertices, addedLengthsMm }`. `kind` is 'spread' for a gap under 2% of the
 * perimeter, 'oneWall', or 'twoWalls' at a right angle.
 */
export function listOutlineClosings(draft) {
  const legs = listDraftLegs(draft);
  if (legs.length < 2) {
    return [];
  }
  const cornerLegs = createCornerLegs(legs);
  const twoWallClosings = [cornerLegs, [...cornerLegs].reverse()]
    .filter(addedLegs => !extendsEnteredWall(legs, addedLegs))
    .map(addedLegs => createClosing(draft, 'twoWalls', [...legs, ...addedLegs]))
    .sort(
      (a, b) => computePolygonArea(b.vertices) - computePolygonArea(a.vertices),
    );
  const spreadClosings =
    legs.length >= 3 && canSpreadGap(legs)
      ? [createClosing(draft, 'spread', spreadGap(legs))]
      : [];
  return [
    ...spreadClosings,
    ...twoWallClosings,
    createClosing(draft, 'oneWall', [...legs, createClosingLeg(legs)]),
  ].filter(
    ({ vertices, addedLengthsMm }) =>
      addedLengthsMm.every(lengthMm => lengthMm >= MIN_CLOSING_WALL_MM) &&
      validatePolygon(vertices) === null,
  );
}

/**
 * Returns the gap in millimeters if spreading it is clearly what is meant, or
 * null. A sideways gap between two parallel walls may be a short missing wall.
 */
export function findSpreadableGap(draft) {
  if (listOutlineClosings(draft)[0]?.kind !== 'spread') {
    return null;
  }
  const legs = listDraftLegs(draft);
  const { direction } = legs[0];
  const sidewaysMm = computeCrossProduct(direction, computeClosingVector(legs));
  const mayLackWall =
    areNearlyParallel(direction, legs[legs.length - 1].direction) &&
    Math.abs(sidewaysMm) > MAX_SIDEWAYS_GAP_MM;
  return mayLackWall ? null : computeGap(legs);
}

/**
 * Adds the draft as a room, closed by one of `listOutlineClosings` (the first
 * by default). Added walls are derived from the entered ones.
 */
export function closeOutline(
  plan,
  { draft, units = 'metric', closing = listOutlineClosings(draft)[0] },
) {
  if (!closing) {
    return createRefusal(
      draft.walls.length < 2 ? 'tooFewVertices' : 'wallsCross',
    );
  }
  const closingGapMm =
    closing.kind === 'spread' ? computeGap(listDraftLegs(draft)) : 0;
  const room = createNextRoom(plan, {
    levelId: draft.levelId,
    units,
    vertices: closing.vertices,
    walls: [
      ...draft.walls.map(createWall),
      ...closing.addedLengthsMm.map(lengthMm => createWall({ lengthMm })),
    ],
  });
  return addRoom(
    plan,
    { ...room, closingGapMm },
    describeSpreadGap(closingGapMm, units),
  );
}
