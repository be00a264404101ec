// The star is `plan.firstCutKey`, the key of a piece. A strip's key is its rank
// by width, which names another floor once the planner chooses other seams, so
// the starred room also keeps a `firstCutPoint` on the starred piece's floor.
import { findRoom } from '../plan/walls';
import { getPieceKey, getPieceOwnerId } from './cuts';
import { convertToPileFrame } from './pileFrame';
import { EPSILON_MM } from './rollRules';

export const FIRST_CUT_CLEARED_NOTICE =
  'The first cut is no longer in the plan, so its star was cleared.';

/** Returns `plan` with the star on the piece `firstCutKey`, wherever it lies. */
export function setFirstCutKey(plan, firstCutKey) {
  if (!plan.rooms.some(room => room.firstCutPoint)) {
    return firstCutKey === plan.firstCutKey ? plan : { ...plan, firstCutKey };
  }
  const rooms = plan.rooms.map(room => {
    const { firstCutPoint, ...otherFields } = room;
    return firstCutPoint ? otherFields : room;
  });
  return { ...plan, rooms, firstCutKey };
}

/** Stars a cut by the key of its largest piece, replacing any other star. */
export function setFirstCut(plan, { productId, cutId }) {
  return { plan: setFirstCutKey(plan, `${productId}/${cutId}`) };
}

export function clearFirstCut(plan) {
  return { plan: setFirstCutKey(plan, null) };
}

/** Returns the star's `{ productId, ownerId, pieceKey, point? }`, or null. */
export function getStar(plan) {
  if (plan.firstCutKey === null) {
    return null;
  }
  const [productId, ownerId, ...indexes] = plan.firstCutKey.split('/');
  return {
    productId,
    ownerId,
    pieceKey: [ownerId, ...indexes].join('/'),
    point: findRoom(plan, ownerId)?.firstCutPoint,
  };
}

/** Returns the distance from `point` to the floor rectangle of a room's piece. */
function measureDistanceMm({ coveredBounds, pileAngleRad }, point) {
  const { minAlongMm, maxAlongMm, minAcrossMm, maxAcrossMm } = coveredBounds;
  const [{ x, y }] = convertToPileFrame([point], pileAngleRad);
  return Math.hypot(
    Math.max(0, minAlongMm - x, x - maxAlongMm),
    Math.max(0, minAcrossMm - y, y - maxAcrossMm),
  );
}

/** The whole strip stands for a part of a fill that is no longer split. */
function findPieceByKey(pieces, pieceKey) {
  const stripKey = pieceKey.split('/').slice(0, 2).join('/');
  const findPiece = key => pieces.find(piece => getPieceKey(piece) === key);
  return findPiece(pieceKey) ?? findPiece(stripKey);
}

/**
 * Returns the piece that covers the star's point. If the room has shrunk away
 * from the point, returns the piece with the star's key while it is the nearest.
 */
function findStarredPiece(cuts, { ownerId, pieceKey, point }) {
  const pieces = cuts.flatMap(cut =>
    cut.pieces.filter(piece => getPieceOwnerId(piece) === ownerId),
  );
  const keyedPiece = findPieceByKey(pieces, pieceKey);
  if (!point) {
    return keyedPiece;
  }
  const distancesMm = pieces.map(piece => measureDistanceMm(piece, point));
  const minDistanceMm = Math.min(...distancesMm);
  const nearestPieces = pieces.filter(
    (_, index) => distancesMm[index] < minDistanceMm + EPSILON_MM,
  );
  if (nearestPieces.includes(keyedPiece)) {
    return keyedPiece;
  }
  return minDistanceMm === 0 ? nearestPieces[0] : undefined;
}

/** Returns the cut of the product that holds the starred piece, or null. */
export function findFirstCut(cuts, productId, star) {
  const piece = star?.productId === productId && findStarredPiece(cuts, star);
  return piece ? cuts.find(cut => cut.pieces.includes(piece)) : null;
}

/**
 * Returns `plan` with the key and a floor point of the piece that is starred in
 * `rollPlan`. A point that the piece covers is kept, so that the star returns
 * to its piece when a change of method or pile direction is reversed.
 */
export function anchorFirstCut(plan, rollPlan) {
  const star = getStar(plan);
  const layout = rollPlan.rooms.find(({ roomId }) => roomId === star.ownerId);
  const piece = layout && findStarredPiece(rollPlan.cuts, star);
  if (!piece) {
    return plan;
  }
  const firstCutKey = `${star.productId}/${getPieceKey(piece)}`;
  if (star.point && measureDistanceMm(piece, star.point) === 0) {
    return firstCutKey === plan.firstCutKey ? plan : { ...plan, firstCutKey };
  }
  const { labelPoint } = layout.pieces.find(
    ({ label }) => label === piece.label,
  );
  const rooms = plan.rooms.map(room =>
    room.id === star.ownerId ? { ...room, firstCutPoint: labelPoint } : room,
  );
  return { ...plan, rooms, firstCutKey };
}

/** Returns whether `plan` has a star whose piece is in no final roll plan. */
export function isFirstCutMissing(plan, rollPlansByProductId) {
  const star = getStar(plan);
  if (!star) {
    return false;
  }
  const entry = rollPlansByProductId[star.productId];
  if (!entry) {
    return true;
  }
  return !entry.isOptimizing && !entry.rollPlan.cuts[0].isFirstCut;
}
