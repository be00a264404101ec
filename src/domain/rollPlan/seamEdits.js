// `layout` is the room's entry in the `rooms` of its current roll plan.
import { getStar, setFirstCutKey } from './firstCut';
import { rankBySize } from './pieces';
import { setRoomRollOptions } from './rollOptions';

/** `firstCutKey` is the starred piece's key once the seam is at `offsetMm`. */
function setSeam(plan, { roomId, pileAngleRad }, offsetMm, firstCutKey) {
  const changes = { seam: { pileAngleRad, offsetMm } };
  const result = setRoomRollOptions(plan, { roomId, changes });
  return result.plan !== plan && getStar(plan)?.ownerId === roomId
    ? { plan: setFirstCutKey(result.plan, firstCutKey) }
    : result;
}

/** Returns the `stripIndex` of each strip, in order across the room. */
function listStripIndexes({ edgeWidthMm, innerWidthsMm }, offsetMm) {
  const widthsMm = [offsetMm, ...innerWidthsMm, edgeWidthMm - offsetMm];
  const strips = widthsMm.map(widthMm => ({ widthMm }));
  return rankBySize(strips, strip => strip.widthMm);
}

/** Strips are indexed widest first, so a moved seam can renumber the starred one. */
function remapFirstCutKey(firstCutKey, { roomId, seamPosition }, offsetMm) {
  const [productId, ownerId, stripIndex, ...partIndexes] =
    firstCutKey?.split('/') ?? [];
  if (ownerId !== roomId) {
    return firstCutKey;
  }
  const cellIndex = listStripIndexes(
    seamPosition,
    seamPosition.offsetMm,
  ).indexOf(Number(stripIndex));
  const nextStripIndex = listStripIndexes(seamPosition, offsetMm)[cellIndex];
  return [productId, roomId, nextStripIndex, ...partIndexes].join('/');
}

/** Fixes the room's first seam at `offsetMm`. A star stays on its side of it. */
export function moveSeam(plan, { layout, offsetMm }) {
  const firstCutKey = remapFirstCutKey(plan.firstCutKey, layout, offsetMm);
  return setSeam(plan, layout, offsetMm, firstCutKey);
}

/** Puts the fill on the room's other side. A star moves with its piece. */
export function swapFillSide(plan, { layout }) {
  const { edgeWidthMm, offsetMm } = layout.seamPosition;
  return setSeam(plan, layout, edgeWidthMm - offsetMm, plan.firstCutKey);
}
