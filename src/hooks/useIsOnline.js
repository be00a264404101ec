import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsOnline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
