import { useMemo } from 'react';

import { computeEstimate } from '../domain/estimate/computeEstimate';
import { listEstimateDoubts } from '../domain/estimate/listEstimateDoubts';
import { useRollPlans } from './useRollPlans';

/** Returns `computeEstimate`'s result with its `doubts`, kept up to date. */
export function useEstimate(project, rollPlanOptions) {
  const { plan, pricing } = project;
  const rollPlans = useRollPlans(project, rollPlanOptions);
  return useMemo(
    () => ({
      ...computeEstimate({ plan, pricing }, rollPlans),
      doubts: listEstimateDoubts(plan, rollPlans),
    }),
    [plan, pricing, rollPlans],
  );
}
