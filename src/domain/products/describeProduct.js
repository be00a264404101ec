import { formatArea } from '../units/formatArea';
import { formatDetailLength, formatRollWidth } from '../units/formatLength';
import { getBoxCoverageMm2 } from './computeBoxCount';
import { isRollProduct } from './isRollProduct';

/** Formats `600 × 300 mm` or `48" × 7"`. */
export function formatDetailSize(firstMm, secondMm, units) {
  const first = formatDetailLength(firstMm, units).replace(' mm', '');
  return `${first} × ${formatDetailLength(secondMm, units)}`;
}

/** Returns the product's size in one line: `12' roll · 18" repeat`. */
export function describeProduct(product, units) {
  if (!isRollProduct(product)) {
    const size = formatDetailSize(product.unitLenMm, product.unitWidMm, units);
    return `${size} · ${formatArea(getBoxCoverageMm2(product), units)} a box`;
  }
  const roll = `${formatRollWidth(product.rollWidthMm, units)} roll`;
  if (!product.repeatMm) {
    return roll;
  }
  const repeat = formatDetailLength(product.repeatMm, units);
  const match = product.patternMatch === 'halfDrop' ? 'half drop' : 'repeat';
  return `${roll} · ${repeat} ${match}`;
}
