import { createStore } from 'zustand/vanilla';

export function createFakeNetwork() {
  const connection = createStore(() => true);
  return {
    isOnline: connection.getState,
    subscribe: connection.subscribe,
    controls: { setOnline: isOnline => connection.setState(isOnline) },
  };
}
