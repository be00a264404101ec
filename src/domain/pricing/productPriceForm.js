import { parseMoney, toMoneyText } from './money';
import { createMoneySchema } from './moneySchema';
import { listAreaPriceUnits } from './priceUnits';
import { getProductPrices } from './productPricing';

/** Returns the price fields of the product form. */
export function toPriceValues(product, { units, currency }) {
  const { material, labor, stepLaborMinor, underlayerMinor } = getProductPrices(
    product,
    currency,
  );
  const [defaultUnit] = listAreaPriceUnits(units);
  return {
    materialPrice: toMoneyText(material?.amountMinor ?? null, currency),
    materialUnit: material?.unit ?? defaultUnit,
    laborPrice: toMoneyText(labor?.amountMinor ?? null, currency),
    laborUnit: labor?.unit ?? defaultUnit,
    stepLaborPrice: toMoneyText(stepLaborMinor, currency),
    underlayerPrice: toMoneyText(underlayerMinor, currency),
  };
}

export function createPriceSchemas(values, currency) {
  const schema = createMoneySchema(currency);
  return {
    materialPrice: schema,
    laborPrice: schema,
    stepLaborPrice: schema,
    ...(values.hasUnderlayer && { underlayerPrice: schema }),
  };
}

/** Returns `{ amountMinor, unit }` for validated text, or null when empty. */
export function toPrice(text, unit, currency) {
  const { amountMinor = null } = parseMoney(text, currency);
  return amountMinor === null ? null : { amountMinor, unit };
}

/**
 * Returns `product.pricing` for validated `values`. Prices in another currency
 * are not in the form, so they are kept until a price is entered.
 */
export function toProductPricing(values, product, currency) {
  const toMinor = text => parseMoney(text, currency).amountMinor ?? null;
  const prices = {
    material: toPrice(values.materialPrice, values.materialUnit, currency),
    labor: toPrice(values.laborPrice, values.laborUnit, currency),
    stepLaborMinor: toMinor(values.stepLaborPrice),
    underlayerMinor: values.hasUnderlayer
      ? toMinor(values.underlayerPrice)
      : null,
  };
  if (Object.values(prices).some(price => price !== null)) {
    return { currency, ...prices };
  }
  return product.pricing?.currency === currency ? null : product.pricing;
}
