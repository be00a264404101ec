import { useMemo } from 'react';
import { useEstimate } from '../../hooks/useEstimate';
import { useRollPlans } from '../../hooks/useRollPlans';

/**
 * Returns the `sheet` that the parts of the screen show, for a `productId` that
 * has a roll plan in `project`.
 */
export function useCutSheet(project, productId) {
  const rollPlans = useRollPlans(project, { shouldCompareMethods: true });
  const { orders, doubts } = useEstimate(project);
  const { id: projectId, plan } = project;
  return useMemo(
    () => ({
      projectId,
      plan,
      product: plan.products.find(({ id }) => id === productId),
      wastePct: orders.find(({ product }) => product.id === productId).wastePct,
      doubts,
      ...rollPlans[productId],
    }),
    [doubts, orders, plan, productId, projectId, rollPlans],
  );
}
