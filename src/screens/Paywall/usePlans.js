import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useEntitlementStore } from '../../hooks/useStores';

const LOADING = { status: 'loading', plans: [] };
const OFFLINE = { status: 'offline', plans: [] };

/** `status` is 'loading', 'offline', 'failed', 'unavailable' or 'ready'. */
export function usePlans() {
  const fetchPlans = useEntitlementStore(state => state.fetchPlans);
  const isOnline = useIsOnline();
  const [result, setResult] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    let isCurrent = true;
    setResult(LOADING);
    fetchPlans()
      .then(
        plans => ({ status: plans.length ? 'ready' : 'unavailable', plans }),
        () => ({ status: 'failed', plans: [] }),
      )
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, fetchPlans, isOnline]);

  return {
    ...(isOnline ? result : OFFLINE),
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
