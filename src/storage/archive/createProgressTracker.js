import { ArchiveError } from './ArchiveError';

const YIELD_INTERVAL_MS = 25;

/**
 * Returns `advance(byteCount)`, for a long copy on the JavaScript thread. It
 * reports the fraction done, yields so that touches and renders get through,
 * and throws a 'cancelled' ArchiveError once `signal` is aborted.
 */
export function createProgressTracker({ totalBytes = 0, onProgress, signal }) {
  let doneBytes = 0;
  let lastYieldMs = Date.now();

  return async function advance(byteCount) {
    doneBytes += byteCount;
    if (Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(Math.min(1, doneBytes / Math.max(1, totalBytes)));
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    if (signal?.aborted) {
      throw new ArchiveError('cancelled', 'signal was aborted');
    }
  };
}
