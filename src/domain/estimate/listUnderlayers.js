import { sumBy } from '../../utils/sumBy';
import { createCharge } from '../pricing/charges';
import { getProductPrices } from '../pricing/productPricing';
import { ceilTolerant } from '../units/ceilTolerant';

export function getUnderlayerUnit(productType) {
  return productType === 'carpet' ? 'roll' : 'unit';
}

function createUnderlayer(orders, currency) {
  const { product } = orders[0];
  const { name, coverageMm2 } = product.underlayer;
  const { underlayerMinor } = getProductPrices(product, currency);
  const id = `${product.id}:underlayer`;
  const unit = getUnderlayerUnit(product.type);
  const coveredAreaMm2 = sumBy(orders, order => order.netAreaMm2);
  const measures = { count: ceilTolerant(coveredAreaMm2 / coverageMm2) };
  return {
    id,
    kind: 'underlayer',
    label: name,
    isEnabled: true,
    measures,
    countUnit: unit,
    basis: { coveredAreaMm2, coverageMm2 },
    productIds: orders.map(order => order.product.id),
    charge: createCharge({
      id,
      group: 'accessory',
      label: name,
      productId: product.id,
      price:
        underlayerMinor === null
          ? null
          : { amountMinor: underlayerMinor, unit },
      measures,
    }),
  };
}

/**
 * Counts the underlying products, in the shape of accessories. Products whose
 * underlayers agree in name, coverage and price share one rounded order.
 */
export function listUnderlayers(orders, currency) {
  const ordersByKey = new Map();
  for (const order of orders.filter(({ product }) => product.underlayer)) {
    const { name, coverageMm2 } = order.product.underlayer;
    const { underlayerMinor } = getProductPrices(order.product, currency);
    const key = [
      name.toLowerCase(),
      Math.round(coverageMm2),
      underlayerMinor,
    ].join('|');
    ordersByKey.set(key, [...(ordersByKey.get(key) ?? []), order]);
  }
  return [...ordersByKey.values()].map(group =>
    createUnderlayer(group, currency),
  );
}
