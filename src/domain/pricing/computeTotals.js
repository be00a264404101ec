import { sumCharges } from './charges';
import { multiplyMoney } from './money';

function computeDiscountMinor(discount, subtotalMinor) {
  if (discount === null) {
    return 0;
  }
  return discount.kind === 'percent'
    ? multiplyMoney(subtotalMinor, discount.valuePct / 100)
    : Math.min(discount.amountMinor, subtotalMinor);
}

/** Adds up charges, then applies the discount, then tax. Null without prices. */
export function computeTotals(charges, { discount, taxPct }) {
  const unpricedCharges = charges.filter(charge => charge.amountMinor === null);
  if (unpricedCharges.length === charges.length) {
    return null;
  }
  const sumGroup = group =>
    sumCharges(charges.filter(charge => charge.group === group));
  const subtotalMinor = sumCharges(charges);
  const discountMinor = computeDiscountMinor(discount, subtotalMinor);
  const taxMinor = multiplyMoney(subtotalMinor - discountMinor, taxPct / 100);
  return {
    materialMinor: sumGroup('material'),
    laborMinor: sumGroup('labor'),
    accessoriesMinor: sumGroup('accessory'),
    linesMinor: sumGroup('line'),
    subtotalMinor,
    discountMinor,
    taxPct,
    taxMinor,
    totalMinor: subtotalMinor - discountMinor + taxMinor,
    isComplete: unpricedCharges.length === 0,
    unpricedCharges,
  };
}
