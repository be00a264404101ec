import { useMemo } from 'react';

import { computeEstimate } from '../domain/estimate/computeEstimate';
import { listEstimateDoubts } from '../domain/estimate/listEstimateDoubts';
import { useProject } from './useProject';
import { useRollPlans } from './useRollPlans';

/** Returns `computeEstimate`'s result with its `doubts`, kept up to date. */
export function useEstimate(projectId, rollPlanOptions) {
  const { plan, pricing } = useProject(projectId);
  const rollPlans = useRollPlans(projectId, rollPlanOptions);
  return useMemo(
    () => ({
      ...computeEstimate({ plan, pricing }, rollPlans),
      doubts: listEstimateDoubts(plan, rollPlans),
    }),
    [plan, pricing, rollPlans],
  );
}
