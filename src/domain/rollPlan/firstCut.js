import { getPieceKey } from './cuts';

export const FIRST_CUT_CLEARED_NOTICE =
  'The first cut is no longer in the plan, so its star was cleared.';

/** Stars a cut by the key of its largest piece, replacing any other star. */
export function setFirstCut(plan, { productId, cutId }) {
  return { plan: { ...plan, firstCutKey: `${productId}/${cutId}` } };
}

export function clearFirstCut(plan) {
  return { plan: { ...plan, firstCutKey: null } };
}

/**
 * Returns the cut that holds the starred piece, or null. When the piece was
 * part of a fill that is no longer split, the whole strip stands for it.
 */
export function findFirstCut(cuts, productId, firstCutKey) {
  if (!firstCutKey?.startsWith(`${productId}/`)) {
    return null;
  }
  const pieceKey = firstCutKey.slice(productId.length + 1);
  const stripKey = pieceKey.split('/').slice(0, 2).join('/');
  const findCutByPiece = key =>
    cuts.find(cut => cut.pieces.some(piece => getPieceKey(piece) === key));
  return findCutByPiece(pieceKey) ?? findCutByPiece(stripKey) ?? null;
}

/** Returns whether `plan` has a star whose piece is in no final roll plan. */
export function isFirstCutMissing(plan, rollPlansByProductId) {
  if (plan.firstCutKey === null) {
    return false;
  }
  const entry = rollPlansByProductId[plan.firstCutKey.split('/')[0]];
  if (!entry) {
    return true;
  }
  return !entry.isOptimizing && !entry.rollPlan.cuts[0].isFirstCut;
}
