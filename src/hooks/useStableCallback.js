import { useCallback, useRef } from 'react';

/** Returns a function whose identity never changes and that calls the latest `callback`. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  callbackRef.current = callback;
  return useCallback((...args) => callbackRef.current(...args), []);
}
