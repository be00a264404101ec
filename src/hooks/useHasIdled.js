import { startTransition, useEffect, useState } from 'react';
import { runWhenIdle } from '../utils/runWhenIdle';

/** Turns true, in a background render, once the app has had nothing else to do. */
export function useHasIdled() {
  const [hasIdled, setHasIdled] = useState(false);
  useEffect(
    () => runWhenIdle([() => startTransition(() => setHasIdled(true))]),
    [],
  );
  return hasIdled;
}
