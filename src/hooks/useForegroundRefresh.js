import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from './useStores';

/** Checks the plan and the synced settings whenever the app comes to the front. */
export function useForegroundRefresh() {
  const { entitlement, settingsSync } = useStores();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        entitlement.getState().refresh();
        settingsSync.getState().syncSettings();
      }
    });
    return () => subscription.remove();
  }, [entitlement, settingsSync]);
}
