import { startTransition, useEffect, useState } from 'react';

/** Turns true, in a background render, once the app has had nothing else to do. */
export function useHasIdled() {
  const [hasIdled, setHasIdled] = useState(false);

  useEffect(() => {
    const callbackId = requestIdleCallback(() =>
      startTransition(() => setHasIdled(true)),
    );
    return () => cancelIdleCallback(callbackId);
  }, []);

  return hasIdled;
}
