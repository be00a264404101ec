import { sumBy } from '../../utils/sumBy';
import {
  computeFractionalBoxCount,
  getBoxCoverageMm2,
} from '../products/computeBoxCount';
import { ceilTolerant } from '../units/ceilTolerant';

function computeWastePct(usedAreaMm2, netAreaMm2) {
  return netAreaMm2 > 0 ? Math.max(0, (usedAreaMm2 / netAreaMm2 - 1) * 100) : 0;
}

function createUsage({ kind, source, areaMm2 }, product, wastePct, quantity) {
  const name = kind === 'walls' ? `${source.name} walls` : source.name;
  return { kind, source, name, product, areaMm2, wastePct, quantity };
}

/** Computes the boxes of `product`, rounded up once over all its surfaces. */
export function computeBoxOrder(product, surfaces) {
  const usages = surfaces.map(surface => {
    const overridePct =
      surface.kind === 'floor' ? surface.source.wastePct : null;
    const wastePct = overridePct ?? product.wastePct;
    const quantity = computeFractionalBoxCount(
      surface.areaMm2,
      product,
      wastePct,
    );
    return createUsage(surface, product, wastePct, quantity);
  });
  const boxCoverageMm2 = getBoxCoverageMm2(product);
  const netAreaMm2 = sumBy(usages, usage => usage.areaMm2);
  const fractionalBoxCount = sumBy(usages, usage => usage.quantity);
  const quantity = ceilTolerant(fractionalBoxCount);
  return {
    product,
    isRoll: false,
    usages,
    netAreaMm2,
    wastePct: computeWastePct(fractionalBoxCount * boxCoverageMm2, netAreaMm2),
    quantity,
    orderedAreaMm2: quantity * boxCoverageMm2,
    fractionalBoxCount,
  };
}

function sumPieceAreasBySourceId(rollPlan) {
  const areasMm2 = new Map();
  for (const cut of rollPlan.cuts) {
    for (const { roomId, stairsId, lengthMm, widthMm } of cut.pieces) {
      const sourceId = roomId ?? stairsId;
      areasMm2.set(
        sourceId,
        (areasMm2.get(sourceId) ?? 0) + lengthMm * widthMm,
      );
    }
  }
  return areasMm2;
}

/** Computes the roll length of `product`: its cuts plus the extra allowance. */
export function computeRollOrder(
  product,
  surfaces,
  { rollPlan, isOptimizing, savingMm },
) {
  const { rollWidthMm } = product;
  const cutsLengthMm = rollPlan.totalLengthMm;
  const pieceAreasMm2 = sumPieceAreasBySourceId(rollPlan);
  const totalPieceAreaMm2 = sumBy(
    [...pieceAreasMm2.values()],
    areaMm2 => areaMm2,
  );
  const usages = surfaces.map(surface => {
    const pieceAreaMm2 = pieceAreasMm2.get(surface.source.id);
    const lengthMm = pieceAreaMm2
      ? (cutsLengthMm * pieceAreaMm2) / totalPieceAreaMm2
      : 0;
    const wastePct = computeWastePct(lengthMm * rollWidthMm, surface.areaMm2);
    return createUsage(surface, product, wastePct, lengthMm);
  });
  const netAreaMm2 = sumBy(usages, usage => usage.areaMm2);
  const allowanceMm = (cutsLengthMm * product.wastePct) / 100;
  const quantity = cutsLengthMm + allowanceMm;
  return {
    product,
    isRoll: true,
    usages,
    netAreaMm2,
    wastePct: computeWastePct(cutsLengthMm * rollWidthMm, netAreaMm2),
    quantity,
    orderedAreaMm2: quantity * rollWidthMm,
    allowanceMm,
    rollPlan,
    isOptimizing,
    savingMm,
  };
}
