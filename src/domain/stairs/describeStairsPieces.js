import { formatCount } from '../../utils/formatCount';
import { formatCutSize } from '../rollPlan/cutTexts';
import { planStandardCuts } from '../rollPlan/planStandardCuts';
import { getProductRollOptions } from '../rollPlan/rollOptions';
import { formatRollLength, formatRollWidth } from '../units/formatLength';
import { listStairsPieces } from './listStairsPieces';

/**
 * Describes what a flight takes of a roll product: its pieces grouped by size,
 * and its cuts by the Standard method.
 */
export function describeStairsPieces(stairs, product, units) {
  const { rollWidthMm } = product;
  const { trimMm } = getProductRollOptions(product);
  const pieces = listStairsPieces(stairs, { rollWidthMm, trimMm });
  const groupsByKey = new Map();
  for (const { kind, lengthMm, widthMm } of pieces) {
    const size = formatCutSize({ lengthMm, widthMm }, units);
    const key = `${kind} ${size}`;
    groupsByKey.set(key, {
      kind,
      size,
      count: (groupsByKey.get(key)?.count ?? 0) + 1,
    });
  }
  const { cuts, totalLengthMm } = planStandardCuts({
    rooms: [],
    stairs: [stairs],
    product,
    trimMm,
  });
  return {
    pieceCount: pieces.length,
    groups: [...groupsByKey.values()].map(({ kind, size, count }) => ({
      label: formatCount(count, kind),
      size,
    })),
    cutsLabel: `${formatCount(cuts.length, 'cut')} from a ${formatRollWidth(rollWidthMm, units)} roll`,
    cutsLength: formatRollLength(totalLengthMm, units),
  };
}
