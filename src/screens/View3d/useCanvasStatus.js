import { useEffect, useMemo, useState } from 'react';

// Lets the screen show its loading state before three is evaluated.
const MOUNT_DELAY_MS = 50;
// expo-gl reports no error when it cannot create a context.
export const CONTEXT_TIMEOUT_MS = 20000;

/** `status` is 'waiting', 'starting', 'ready', 'unavailable' or 'lost'. */
export function useCanvasStatus() {
  const [status, setStatus] = useState('waiting');

  useEffect(() => {
    const [nextStatus, delayMs] =
      {
        waiting: ['starting', MOUNT_DELAY_MS],
        starting: ['unavailable', CONTEXT_TIMEOUT_MS],
      }[status] ?? [];
    const timer =
      nextStatus && setTimeout(() => setStatus(nextStatus), delayMs);
    return () => clearTimeout(timer);
  }, [status]);

  const actions = useMemo(
    () => ({
      markReady: () => setStatus('ready'),
      markUnavailable: () => setStatus('unavailable'),
      markLost: () => setStatus('lost'),
      restart: () => setStatus('waiting'),
    }),
    [],
  );
  return { status, ...actions };
}
