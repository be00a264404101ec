const STORAGE_KEY = 'isOffline';

/**
 * Makes `fetch` follow the fake `network`, so Firebase is unreachable while it
 * is offline. Like airplane mode, the state survives a restart of the app.
 */
export function installOfflineSwitch(network) {
  network.controls.setOnline(sessionStorage.getItem(STORAGE_KEY) !== 'true');
  network.subscribe(isOnline =>
    sessionStorage.setItem(STORAGE_KEY, String(!isOnline)),
  );

  const onlineFetch = window.fetch.bind(window);
  window.fetch = (resource, options) => {
    const url = new URL(resource.url ?? resource, location.href);
    // The preview's own origin serves stand-ins for work done on the device.
    const isLocal = url.origin === location.origin || url.protocol === 'data:';
    return isLocal || network.isOnline()
      ? onlineFetch(resource, options)
      : Promise.reject(new TypeError('Failed to fetch'));
  };
}
