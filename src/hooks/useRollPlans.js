import { useEffect, useMemo } from 'react';
import { showNotice } from '../components/messages';
import { FIRST_CUT_CLEARED_NOTICE } from '../domain/rollPlan/firstCut';
import { getRollPlans } from '../domain/rollPlan/getRollPlans';
import { useRollPlansStore, useStores } from './useStores';

const NO_ROLL_PLANS = {};

/**
 * Returns `{ rollPlan, isOptimizing, savingMm }` by product id for the plan of
 * `project`. `shouldCompareMethods` also finds `savingMm` for Standard products.
 * Without `isEnabled` it returns none, and only keeps the searches running.
 */
export function useRollPlans(
  project,
  { shouldCompareMethods = false, isEnabled = true } = {},
) {
  const store = useStores().rollPlans;
  const { id: projectId, plan } = project;
  const searchResults = useRollPlansStore(
    state => state.resultsByProjectId[projectId],
  );
  const rollPlans = useMemo(
    () => (isEnabled ? getRollPlans(plan, searchResults) : NO_ROLL_PLANS),
    [isEnabled, plan, searchResults],
  );

  useEffect(() => {
    const { requestSearches, clearMissingFirstCut } = store.getState();
    requestSearches(projectId, { shouldCompareMethods });
    if (clearMissingFirstCut(projectId)) {
      showNotice(FIRST_CUT_CLEARED_NOTICE);
    }
  }, [store, projectId, shouldCompareMethods, plan, searchResults]);

  return rollPlans;
}
