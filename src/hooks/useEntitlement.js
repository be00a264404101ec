import { getPlanState, hasProAccess } from '../domain/entitlement/entitlement';
import { useEntitlementStore } from './useStores';

/** For display. To run a locked action, use `useProGate`. */
export function useEntitlement() {
  const isPro = useEntitlementStore(state => hasProAccess(state.entitlement));
  const planState = useEntitlementStore(state =>
    getPlanState(state.entitlement),
  );
  const proExpiresAt = useEntitlementStore(
    state => state.entitlement.proExpiresAt,
  );
  return { isPro, planState, proExpiresAt };
}
