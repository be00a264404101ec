import { sumBy } from '../../utils/sumBy';
import { createCharge } from '../pricing/charges';
import { getProductPrices } from '../pricing/productPricing';
import { computeLandingArea } from '../stairs/computeStairsArea';

function computeLaborArea(usages, hasStepRate) {
  return sumBy(usages, ({ kind, source, areaMm2 }) =>
    kind === 'stairs' && hasStepRate ? computeLandingArea(source) : areaMm2,
  );
}

/**
 * Prices material on what is ordered and labor on net area. With a rate per
 * step, steps are charged at that rate and only landings count as area. The
 * material charge always exists; labor is optional.
 */
export function listOrderCharges(order, currency) {
  const { product, usages, isRoll, quantity, orderedAreaMm2 } = order;
  const { material, labor, stepLaborMinor } = getProductPrices(
    product,
    currency,
  );
  const hasStepRate = stepLaborMinor !== null;
  const laborAreaMm2 = computeLaborArea(usages, hasStepRate);
  const stepCount = sumBy(usages, ({ kind, source }) =>
    kind === 'stairs' ? source.steps : 0,
  );

  const charges = [
    createCharge({
      id: `${product.id}:material`,
      group: 'material',
      label: product.name,
      productId: product.id,
      price: material,
      measures: {
        areaMm2: orderedAreaMm2,
        [isRoll ? 'lengthMm' : 'count']: quantity,
      },
    }),
  ];
  if (labor && laborAreaMm2 > 0) {
    charges.push(
      createCharge({
        id: `${product.id}:labor`,
        group: 'labor',
        label: `${product.name} installation`,
        productId: product.id,
        price: labor,
        measures: { areaMm2: laborAreaMm2 },
      }),
    );
  }
  if (hasStepRate && stepCount > 0) {
    charges.push(
      createCharge({
        id: `${product.id}:stepLabor`,
        group: 'labor',
        label: `${product.name} installation on stairs`,
        productId: product.id,
        price: { amountMinor: stepLaborMinor, unit: 'step' },
        measures: { count: stepCount },
      }),
    );
  }
  return charges;
}
