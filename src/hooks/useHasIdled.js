import { startTransition, useEffect, useState } from 'react';
import { runWhenIdle } from '../utils/runWhenIdle';

/**
 * Turns true, in a background render, once the app has had nothing else to do
 * while `isEnabled`.
 */
export function useHasIdled({ isEnabled = true } = {}) {
  const [hasIdled, setHasIdled] = useState(false);
  useEffect(
    () =>
      isEnabled
        ? runWhenIdle([() => startTransition(() => setHasIdled(true))])
        : undefined,
    [isEnabled],
  );
  return hasIdled;
}
