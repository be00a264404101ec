import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The reachability probe requests a third-party address; the link state is enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while the state is unknown.
    isOnline = isConnected !== false;
    listeners.forEach(listener => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
