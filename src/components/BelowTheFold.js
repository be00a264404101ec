import { useDeferredValue } from 'react';

/**
 * Mounts `children` in an interruptible background render, so that the part of
 * a screen or sheet that is visible when it opens appears first.
 */
export default function BelowTheFold({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
