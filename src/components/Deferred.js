import { useDeferredValue } from 'react';

/**
 * Renders changes to `children` in the background, after the rest of the screen
 * is drawn. Until then their handlers are those of the previous render, so
 * they must not submit what the user has just entered elsewhere.
 */
export default function Deferred({ isEnabled = true, children }) {
  const deferredChildren = useDeferredValue(children);
  return isEnabled ? deferredChildren : children;
}
