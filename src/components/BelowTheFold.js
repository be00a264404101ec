import { useHasIdled } from '../hooks/useHasIdled';

/**
 * Mounts `children` in an interruptible background render, so that the part of
 * a screen or sheet that is visible when it opens appears first.
 */
export default function BelowTheFold({ children }) {
  return useHasIdled() ? children : null;
}
