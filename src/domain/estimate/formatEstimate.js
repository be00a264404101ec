import { formatCount } from '../../utils/formatCount';
import { sumBy } from '../../utils/sumBy';
import { formatMoney } from '../pricing/money';
import { PRICE_UNITS } from '../pricing/priceUnits';
import { isRollProduct } from '../products/isRollProduct';
import { ceilTolerant } from '../units/ceilTolerant';
import { MM_PER_INCH } from '../units/conversions';
import { formatArea, formatSquareYards } from '../units/formatArea';
import { formatRollLength } from '../units/formatLength';

const BOX_RESOLUTION = 0.01;
const LENGTH_RESOLUTIONS_MM = { imperial: MM_PER_INCH / 8, metric: 10 };

/** Formats a quantity in one of `PRICE_UNITS`: `70.67 yd²`, `14 boxes`. */
function formatUnitQuantity(quantity, unit) {
  const { measure, label, pluralLabel } = PRICE_UNITS[unit];
  return measure === 'count'
    ? formatCount(quantity, label, pluralLabel)
    : `${quantity.toFixed(2)} ${label}`;
}

/** Formats with at most one decimal: `10%`, `13.4%`. */
export function formatWastePct(wastePct) {
  return `${Number(wastePct.toFixed(1))}%`;
}

/** Formats a long run, rounded up: `148' 6"`, `45.27 m`. */
export function formatRunLength(lengthMm, units) {
  const wholeInchesMm = ceilTolerant(lengthMm / MM_PER_INCH) * MM_PER_INCH;
  return formatRollLength(
    units === 'imperial' ? wholeInchesMm : lengthMm,
    units,
  );
}

/** Formats what to order: `53' 0"`, `16.15 m` or `14 boxes`. */
export function formatOrderQuantity({ isRoll, quantity }, units) {
  return isRoll
    ? formatRollLength(quantity, units)
    : formatUnitQuantity(quantity, 'box');
}

/** Formats an order's area as the trade states it: `70.67 yd²`, `64.60 m²`. */
export function formatTradeQuantity({ isRoll, orderedAreaMm2 }, units) {
  return isRoll && units === 'imperial'
    ? formatSquareYards(orderedAreaMm2)
    : formatArea(orderedAreaMm2, units);
}

function getResolution(product, units) {
  return isRollProduct(product) ? LENGTH_RESOLUTIONS_MM[units] : BOX_RESOLUTION;
}

/** Formats a part of an order: `4.58 boxes` or a roll length. */
export function formatUsageQuantity({ product, quantity }, units) {
  const resolution = getResolution(product, units);
  const rounded = Math.round(quantity / resolution) * resolution;
  return isRollProduct(product)
    ? formatRollLength(rounded, units)
    : `${rounded.toFixed(2)} boxes`;
}

/**
 * Lists the `{ label, text }` lines that make an order's displayed usages add
 * up to its displayed quantity: the extra allowance and the rounding.
 */
export function listOrderAdjustments(order, units) {
  const { product, usages, quantity, allowanceMm = 0 } = order;
  const resolution = getResolution(product, units);
  const allowanceCount = Math.round(allowanceMm / resolution);
  const usageCount = sumBy(usages, usage =>
    Math.round(usage.quantity / resolution),
  );
  const roundingCount =
    ceilTolerant(quantity / resolution) - usageCount - allowanceCount;
  return [
    [`Extra allowance, ${formatWastePct(product.wastePct)}`, allowanceCount],
    ['Rounding', roundingCount],
  ]
    .filter(([, count]) => count !== 0)
    .map(([label, count]) => ({
      label,
      text: formatUsageQuantity(
        { product, quantity: count * resolution },
        units,
      ),
    }));
}

/** Formats `3 rolls`, `148' 6"` or `52.25 m²`. */
export function formatAccessoryQuantity({ measures, countUnit }, units) {
  if (countUnit) {
    return formatUnitQuantity(measures.count, countUnit);
  }
  return 'lengthMm' in measures
    ? formatRunLength(measures.lengthMm, units)
    : formatArea(measures.areaMm2, units);
}

/** Formats the quantity that a priced charge is billed on. */
export function formatChargeQuantity({ quantity, unit }) {
  return unit ? formatUnitQuantity(quantity, unit) : String(quantity);
}

/** Formats the arithmetic of a priced charge: `70.67 yd² × $31.00`. */
export function formatChargeFormula(charge, currency) {
  return `${formatChargeQuantity(charge)} × ${formatMoney(charge.unitPriceMinor, currency)}`;
}

/** Formats `6 rooms · 1 flight · 916.50 ft²`. */
export function formatEstimateScope(
  { roomCount, stairsCount, netAreaMm2 },
  units,
) {
  return [
    roomCount > 0 && formatCount(roomCount, 'room'),
    stairsCount > 0 && formatCount(stairsCount, 'flight'),
    formatArea(netAreaMm2, units),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats all orders in one line: `53' 0" carpet · 14 + 9 boxes`. */
export function formatOrderSummary({ orders }, units) {
  const rollTexts = orders
    .filter(order => order.isRoll)
    .map(order => `${formatOrderQuantity(order, units)} ${order.product.type}`);
  const boxCounts = orders
    .filter(order => !order.isRoll)
    .map(order => order.quantity);
  if (boxCounts.length === 0) {
    return rollTexts.join(' · ');
  }
  const boxText =
    boxCounts.length === 1
      ? formatUnitQuantity(boxCounts[0], 'box')
      : `${boxCounts.join(' + ')} boxes`;
  return [...rollTexts, boxText].join(' · ');
}

/** Names the total after what it includes. */
export function formatTotalLabel({ isComplete, laborMinor, taxMinor }) {
  if (!isComplete) {
    return 'Incomplete total';
  }
  const parts = [laborMinor > 0 && 'labor', taxMinor > 0 && 'tax'].filter(
    Boolean,
  );
  return parts.length > 0 ? `Total with ${parts.join(' and ')}` : 'Total';
}
