const STATES_BY_PERMISSION = {
  denied: 'unauthorized',
  undetermined: 'unauthorized',
  unavailable: 'unsupported',
};

/**
 * Combines the permission and the adapter into one state: 'on', 'off',
 * 'unauthorized', 'unsupported' or 'unknown'. The transport is not used before
 * the permission is granted, because using it prompts on iOS.
 */
export function createBluetoothMonitor({ bluetooth, permissions, onChange }) {
  let unsubscribe = null;
  let isDisposed = false;

  async function refresh({ shouldPrompt }) {
    const permission = await (
      shouldPrompt
        ? permissions.requestPermission('bluetooth')
        : permissions.checkPermission('bluetooth')
    ).catch(() => 'unavailable');
    if (isDisposed) {
      return;
    }
    unsubscribe?.();
    unsubscribe = null;
    if (permission === 'granted') {
      unsubscribe = bluetooth.subscribeToState(onChange);
    } else {
      onChange(STATES_BY_PERMISSION[permission]);
    }
  }

  function dispose() {
    isDisposed = true;
    unsubscribe?.();
  }

  return { refresh, dispose };
}
