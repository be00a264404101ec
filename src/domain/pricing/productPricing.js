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
