import { ceilTolerant } from '../units/ceilTolerant';

/** The coverage printed on the carton wins over unit area × units per box. */
export function getBoxCoverageMm2(product) {
  return (
    product.boxCoverageMm2 ??
    product.unitLenMm * product.unitWidMm * product.unitsPerBox
  );
}

/** Returns the unrounded number of boxes that `areaMm2` plus waste takes. */
export function computeFractionalBoxCount(areaMm2, product, wastePct) {
  return (areaMm2 * (1 + wastePct / 100)) / getBoxCoverageMm2(product);
}

export function computeBoxCount(areaMm2, product) {
  return ceilTolerant(
    computeFractionalBoxCount(areaMm2, product, product.wastePct),
  );
}
