import { sumBy } from '../../utils/sumBy';
import { multiplyMoney } from './money';
import { convertToPriceUnit } from './priceUnits';

/**
 * Creates one line of a quote from `price`, `{ amountMinor, unit }`, and
 * `measures`. Without a price, its quantity and amounts are null.
 */
export function createCharge({ price, measures, ...identity }) {
  if (price === null) {
    return {
      ...identity,
      quantity: null,
      unit: null,
      unitPriceMinor: null,
      amountMinor: null,
    };
  }
  const quantity = convertToPriceUnit(measures, price.unit);
  return {
    ...identity,
    quantity,
    unit: price.unit,
    unitPriceMinor: price.amountMinor,
    amountMinor: multiplyMoney(price.amountMinor, quantity),
  };
}

export function createFreeLineCharge({ id, label, quantity, unitPriceMinor }) {
  return {
    id,
    group: 'line',
    label,
    quantity,
    unit: null,
    unitPriceMinor,
    amountMinor:
      unitPriceMinor === null ? null : multiplyMoney(unitPriceMinor, quantity),
  };
}

export function sumCharges(charges) {
  return sumBy(charges, charge => charge.amountMinor ?? 0);
}
