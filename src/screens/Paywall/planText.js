/** In the order of display; the first plan on sale is preselected. */
export const PLAN_NAMES = { yearly: 'Yearly', monthly: 'Monthly' };

export function formatPlanPrice({ id, priceText }) {
  return `${priceText} a ${id === 'yearly' ? 'year' : 'month'}`;
}
