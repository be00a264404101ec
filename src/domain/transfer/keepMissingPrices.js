import { mapValues } from '../../utils/mapValues';
import { restorePrices, stripPrices } from '../pricing/projectPrices';

export function hasPrices(project) {
  return JSON.stringify(project) !== JSON.stringify(stripPrices(project));
}

/** Returns `incoming` with the prices of `existing` wherever it has none of its own. */
export function keepMissingPrices(incoming, existing) {
  const restored = restorePrices(incoming, existing);
  if (!hasPrices(incoming)) {
    return restored;
  }
  // Amounts in two currencies cannot share one quote.
  if (incoming.pricing.currency !== existing.pricing.currency) {
    return incoming;
  }
  const { accessories, lines, discount } = incoming.pricing;
  return {
    ...incoming,
    plan: {
      ...incoming.plan,
      products: incoming.plan.products.map((product, index) =>
        product.pricing ? product : restored.plan.products[index],
      ),
    },
    pricing: {
      ...incoming.pricing,
      accessories: mapValues(accessories, (accessory, kind) =>
        accessory.price ? accessory : restored.pricing.accessories[kind],
      ),
      lines: lines.map((line, index) =>
        line.unitPriceMinor === null ? restored.pricing.lines[index] : line,
      ),
      discount: discount ?? existing.pricing.discount,
    },
  };
}
