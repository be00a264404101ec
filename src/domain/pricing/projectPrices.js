import { mapValues } from '../../utils/mapValues';

function mapProductPricing(plan, getPricing) {
  const products = plan.products.map(product => ({
    ...product,
    pricing: getPricing(product),
  }));
  return { ...plan, products };
}

/** Returns `project` without any price, labor rate or discount. */
export function stripPrices(project) {
  const { accessories, lines } = project.pricing;
  return {
    ...project,
    plan: mapProductPricing(project.plan, () => null),
    pricing: {
      ...project.pricing,
      accessories: mapValues(accessories, accessory => ({
        ...accessory,
        price: null,
      })),
      lines: lines.map(line => ({ ...line, unitPriceMinor: null })),
      discount: null,
    },
  };
}

/**
 * Returns `strippedProject` with the prices of `pricedProject`, an existing
 * copy of it. Products and free lines are matched by id; a priced line that
 * `strippedProject` lacks is kept.
 */
export function restorePrices(strippedProject, pricedProject) {
  const findById = (items, id) => items.find(item => item.id === id);
  const stripped = strippedProject.pricing;
  const priced = pricedProject.pricing;
  return {
    ...strippedProject,
    plan: mapProductPricing(
      strippedProject.plan,
      ({ id }) => findById(pricedProject.plan.products, id)?.pricing ?? null,
    ),
    pricing: {
      ...priced,
      accessories: mapValues(stripped.accessories, (accessory, kind) => ({
        ...accessory,
        price: priced.accessories[kind].price,
      })),
      lines: [
        ...stripped.lines.map(line => ({
          ...line,
          unitPriceMinor:
            findById(priced.lines, line.id)?.unitPriceMinor ?? null,
        })),
        ...priced.lines.filter(
          line =>
            line.unitPriceMinor !== null && !findById(stripped.lines, line.id),
        ),
      ],
    },
  };
}
