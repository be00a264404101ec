import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns `runOnce(action)`, which ignores the second tap of a double tap. */
export function useDoubleTapGuard() {
  const lastRunAtMsRef = useRef(-Infinity);
  return function runOnce(action) {
    if (
      Math.abs(Date.now() - lastRunAtMsRef.current) >= DOUBLE_TAP_INTERVAL_MS
    ) {
      action();
      lastRunAtMsRef.current = Date.now();
    }
  };
}
