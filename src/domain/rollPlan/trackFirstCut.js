// Keeps the star through an edit. Its floor point holds it wherever the planner
// chooses the seams. Beside a moved seam it stays on its side of that seam, whose
// strips can change ranks when the room is edited or the seam is reset.
import { buildRollPlanInput } from './buildRollPlanInput';
import {
  anchorFirstCut,
  clearFirstCut,
  FIRST_CUT_CLEARED_NOTICE,
  getStar,
  setFirstCutKey,
} from './firstCut';
import { getRollPlans } from './getRollPlans';
import { isSameAxis, isSameDirection } from './pileDirections';
import { planStandardCuts } from './planStandardCuts';
import { getProductRollOptions, getRoomRollOptions } from './rollOptions';

function findStarredRoom(plan) {
  const { productId, ownerId: roomId, point } = getStar(plan);
  const room = plan.rooms.find(({ id }) => id === roomId);
  const product = plan.products.find(({ id }) => id === productId);
  return product && room?.productId === productId
    ? {
        plan,
        product,
        roomId,
        point,
        seam: getRoomRollOptions(room).seam,
        isLeastWaste:
          getProductRollOptions(product).planningMethod === 'leastWaste',
      }
    : null;
}

/**
 * Returns the room's strips in order across `seamAngleRad`, or null if its pile
 * runs along another axis. A moved seam gives both methods the same strips.
 */
function listStrips({ plan, product, roomId, isLeastWaste }, seamAngleRad) {
  const input = buildRollPlanInput(plan, product);
  const { cuts } = planStandardCuts({
    ...input,
    rooms: input.rooms.filter(({ id }) => id === roomId),
    stairs: [],
    pileAngleRad: input.pileAngleRad ?? (isLeastWaste ? seamAngleRad : null),
  });
  const strips = cuts.map(({ pieces: [{ stripIndex, coveredBounds }] }) => ({
    stripIndex,
    widthMm: Math.round(coveredBounds.maxAcrossMm - coveredBounds.minAcrossMm),
  }));
  const { pileAngleRad } = cuts[0].pieces[0];
  if (!isSameAxis(pileAngleRad, seamAngleRad)) {
    return null;
  }
  return isSameDirection(pileAngleRad, seamAngleRad)
    ? strips
    : strips.reverse();
}

const hasSameWidths = (strips, otherStrips) =>
  strips.length === otherStrips.length &&
  strips.every(({ stripIndex, widthMm }) =>
    otherStrips.some(
      other => other.stripIndex === stripIndex && other.widthMm === widthMm,
    ),
  );

const clearWithNotice = plan => ({
  ...clearFirstCut(plan),
  notice: FIRST_CUT_CLEARED_NOTICE,
});

/** Returns whether a moved seam gives the star the same whole strip in both methods. */
function hasFinalStrip(plan, standardRollPlan) {
  const { roomId, seam } = findStarredRoom(plan) ?? {};
  const layout = standardRollPlan.rooms.find(room => room.roomId === roomId);
  const [, , partIndex] = getStar(plan).pieceKey.split('/');
  return (
    Boolean(seam && layout) &&
    partIndex === undefined &&
    isSameDirection(layout.pileAngleRad, seam.pileAngleRad)
  );
}

/**
 * Returns a starred `plan` with its star anchored to the floor, ready for an edit.
 * `searchResults` are those of `getRollPlans`.
 */
export function prepareFirstCut(plan, searchResults) {
  const star = getStar(plan);
  const entry = getRollPlans(plan, searchResults)[star.productId];
  // A key without a point can name a piece of a result that is not known yet.
  return entry &&
    (star.point || !entry.isOptimizing || hasFinalStrip(plan, entry.rollPlan))
    ? anchorFirstCut(plan, entry.rollPlan)
    : plan;
}

/**
 * Returns `{ plan, notice? }`, in which the star of the edited `plan` is on the
 * strip that had it in `previousPlan`, or is cleared if that strip is gone.
 */
export function trackFirstCut(previousPlan, plan) {
  const { firstCutKey } = plan;
  if (firstCutKey === null || firstCutKey !== previousPlan.firstCutKey) {
    return { plan };
  }
  const previous = findStarredRoom(previousPlan);
  const next = findStarredRoom(plan);
  // An edit that sets or transforms the seam updates the star itself.
  if (!previous?.seam || !next || (next.seam && next.seam !== previous.seam)) {
    return { plan };
  }
  if (next.isLeastWaste && !next.seam) {
    // The search replaces the room's strips with ones that are not known yet.
    return next.point ? { plan } : clearWithNotice(plan);
  }
  const previousStrips = listStrips(previous, previous.seam.pileAngleRad);
  const strips = listStrips(next, previous.seam.pileAngleRad);
  if (!previousStrips || !strips) {
    return { plan };
  }
  if (hasSameWidths(previousStrips, strips)) {
    // A reset can put the fill on the other side, and the star goes with it.
    return { plan: next.seam ? plan : setFirstCutKey(plan, firstCutKey) };
  }
  const [productId, roomId, stripIndex, ...partIndexes] =
    firstCutKey.split('/');
  const strip =
    strips[
      previousStrips.findIndex(each => each.stripIndex === Number(stripIndex))
    ];
  if (!strip) {
    return clearWithNotice(plan);
  }
  const key = [productId, roomId, strip.stripIndex, ...partIndexes].join('/');
  return { plan: setFirstCutKey(plan, key) };
}
