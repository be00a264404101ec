import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from './useStores';

/** Connects the paired meter at start and on each return to the app. */
export function useMeterLifecycle() {
  const { meter } = useStores();

  useEffect(() => {
    const { setIsForeground } = meter.getState();
    setIsForeground(true);
    const subscription = AppState.addEventListener('change', appState =>
      setIsForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, [meter]);
}
