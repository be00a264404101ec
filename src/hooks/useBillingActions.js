import { useState } from 'react';
import { showError, showNotice } from '../components/messages';
import { useAsyncAction } from './useAsyncAction';
import { useStores } from './useStores';

/**
 * Runs one purchase or restore at a time and shows its outcome. `runningAction`
 * is 'purchase', 'restore' or null.
 */
export function useBillingActions() {
  const { purchase, restore } = useStores().entitlement.getState();
  const [lastAction, setLastAction] = useState(null);
  const [runAction, isRunning] = useAsyncAction(async (name, sendRequest) => {
    setLastAction(name);
    const { errorCode, message } = await sendRequest();
    if (!errorCode) {
      showNotice('Seamline Pro is active.');
    } else if (message) {
      showError(message);
    }
  });

  return {
    runningAction: isRunning ? lastAction : null,
    purchase: planId => runAction('purchase', () => purchase(planId)),
    restore: () => runAction('restore', restore),
  };
}
