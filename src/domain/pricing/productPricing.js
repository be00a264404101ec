import { formatMoney } from './money';
import { PRICE_UNITS } from './priceUnits';

const NO_PRICES = {
  material: null,
  labor: null,
  stepLaborMinor: null,
  underlayerMinor: null,
};

/** Returns the product's prices. Prices in another currency count as missing. */
export function getProductPrices(product, currency) {
  return product.pricing?.currency === currency ? product.pricing : NO_PRICES;
}

/** Formats `{ amountMinor, unit }` as `$31.00/yd²`. */
export function formatUnitPrice({ amountMinor, unit }, currency) {
  return `${formatMoney(amountMinor, currency)}/${PRICE_UNITS[unit].label}`;
}
