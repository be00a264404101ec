import { getProductPrices } from '../pricing/productPricing';

function updateProducts(plan, productIds, getChanges) {
  const products = plan.products.map(product =>
    productIds.includes(product.id)
      ? { ...product, ...getChanges(product) }
      : product,
  );
  return { plan: { ...plan, products } };
}

/** Prices the underlayer that `productIds` share. A null `amountMinor` clears it. */
export function setUnderlayerPrice(
  plan,
  { productIds, amountMinor, currency },
) {
  return updateProducts(plan, productIds, product => ({
    pricing: {
      ...getProductPrices(product, currency),
      currency,
      underlayerMinor: amountMinor,
    },
  }));
}

export function removeUnderlayer(plan, { productIds }) {
  return updateProducts(plan, productIds, ({ pricing }) => ({
    underlayer: null,
    pricing: pricing && { ...pricing, underlayerMinor: null },
  }));
}
