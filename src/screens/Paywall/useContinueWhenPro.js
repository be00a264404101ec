import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useStores } from '../../hooks/useStores';

/**
 * Leaves the Paywall when the account becomes Pro, and runs the action that was
 * locked. Returns whether the account was already Pro when the Paywall opened.
 */
export function useContinueWhenPro() {
  const navigation = useNavigation();
  const { entitlement } = useStores();
  const { isPro } = useEntitlement();
  const [wasAlreadyPro] = useState(
    isPro && entitlement.getState().pendingAction === null,
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        entitlement.getState().setPendingAction(null),
      ),
    [entitlement, navigation],
  );

  useEffect(() => {
    if (isPro && !wasAlreadyPro && navigation.isFocused()) {
      const { pendingAction } = entitlement.getState();
      navigation.goBack();
      pendingAction?.();
    }
  }, [entitlement, isPro, navigation, wasAlreadyPro]);

  return isPro && wasAlreadyPro;
}
