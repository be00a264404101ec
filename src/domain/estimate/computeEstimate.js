import { sumBy } from '../../utils/sumBy';
import { createFreeLineCharge } from '../pricing/charges';
import { computeTotals } from '../pricing/computeTotals';
import { isRollProduct } from '../products/isRollProduct';
import { computeBoxOrder, computeRollOrder } from './computeOrder';
import { listAccessories } from './listAccessories';
import { listOrderCharges } from './listOrderCharges';
import { listSurfaces } from './listSurfaces';
import { listUnderlayers } from './listUnderlayers';

function listOrders({ plan, pricing }, surfaces, rollPlansByProductId) {
  return plan.products.flatMap(product => {
    const covered = surfaces.filter(
      surface => surface.productId === product.id,
    );
    if (covered.length === 0) {
      return [];
    }
    const order = isRollProduct(product)
      ? computeRollOrder(product, covered, rollPlansByProductId[product.id])
      : computeBoxOrder(product, covered);
    return [{ ...order, charges: listOrderCharges(order, pricing.currency) }];
  });
}

function listLocations(surfaces, orders) {
  const locationsById = new Map();
  for (const { kind, source, areaMm2 } of surfaces) {
    if (kind !== 'walls') {
      locationsById.set(source.id, {
        id: source.id,
        kind: kind === 'floor' ? 'room' : 'stairs',
        name: source.name,
        source,
        areaMm2,
        usages: [],
      });
    }
  }
  for (const usage of orders.flatMap(order => order.usages)) {
    const { usages } = locationsById.get(usage.source.id);
    if (usage.kind === 'walls') {
      usages.push(usage);
    } else {
      usages.unshift(usage);
    }
  }
  return [...locationsById.values()];
}

/**
 * Computes every quantity and amount of a project. Screens and reports only
 * format this result.
 *
 * - `orders`: one for each product in use. Its `quantity` is roll length in mm
 *   (`isRoll`) or boxes, and its `usages` divide it among floors, walls and
 *   stairs.
 * - `locations`: each room and flight with the same usages, its floor first.
 * - `accessories`: underlying products, then the accessories of the plan.
 * - `charges`: the lines of the quote, with null amounts where unpriced.
 * - `totals`: null when nothing has a price.
 *
 * @param rollPlansByProductId An entry for every roll product in use, as
 *   `getRollPlans` returns them.
 */
export function computeEstimate(project, rollPlansByProductId) {
  const { plan, pricing } = project;
  const surfaces = listSurfaces(plan);
  const orders = listOrders(project, surfaces, rollPlansByProductId);
  const locations = listLocations(surfaces, orders);
  const accessories = [
    ...listUnderlayers(orders, pricing.currency),
    ...listAccessories(plan, orders, pricing.accessories),
  ];
  const charges = [
    ...orders.flatMap(order => order.charges),
    ...accessories
      .filter(({ isEnabled }) => isEnabled)
      .map(({ charge }) => charge),
    ...pricing.lines.map(createFreeLineCharge),
  ];
  return {
    currency: pricing.currency,
    roomCount: plan.rooms.length,
    stairsCount: plan.stairs.length,
    netAreaMm2: sumBy(locations, location => location.areaMm2),
    isOptimizing: orders.some(order => order.isOptimizing),
    orders,
    locations,
    accessories,
    charges,
    totals: computeTotals(charges, pricing),
  };
}
