import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes';
import { useStores } from './useStores';

/**
 * Returns `runWithAccess(feature, action, { newProjectCount })`, which runs
 * `action` now, or opens the Paywall and runs it after a purchase. `feature` is
 * 'newProject', 'report' or 'snapshot'; `newProjectCount` defaults to 1.
 */
export function useProGate() {
  const navigation = useNavigation();
  const { entitlement } = useStores();

  return useCallback(
    (feature, action, options) => {
      const { checkAccess, setPendingAction } = entitlement.getState();
      if (checkAccess(feature, options)) {
        action();
      } else {
        setPendingAction(action);
        navigation.navigate(ROUTES.paywall, { feature });
      }
    },
    [entitlement, navigation],
  );
}
