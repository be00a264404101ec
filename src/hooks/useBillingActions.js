import { useRef, useState } from 'react';
import { showError, showNotice } from '../components/messages';
import { useStores } from './useStores';

/**
 * Runs one purchase or restore at a time and shows its outcome. `runningAction`
 * is 'purchase', 'restore' or null.
 */
export function useBillingActions() {
  const { entitlement } = useStores();
  const [runningAction, setRunningAction] = useState(null);
  const isRunningRef = useRef(false);

  async function runAction(name, request) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(name);
    const { errorCode, message } = await request();
    isRunningRef.current = false;
    setRunningAction(null);
    if (!errorCode) {
      showNotice('Seamline Pro is active.');
    } else if (message) {
      showError(message);
    }
  }

  return {
    runningAction,
    purchase: planId =>
      runAction('purchase', () => entitlement.getState().purchase(planId)),
    restore: () => runAction('restore', entitlement.getState().restore),
  };
}
