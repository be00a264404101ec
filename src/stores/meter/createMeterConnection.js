import { openMeterSession } from './openMeterSession';

const RETRY_DELAYS_MS = [500, 1000, 2000, 4000, 8000, 15000];

/**
 * The connection state machine, which holds at most one session:
 *
 *   none --start--> searching --ready--> connected
 *                   ^   |  ^---- drop -------'
 *                   '---' failure, with backoff
 *
 * `stop()` returns to 'none' from any state.
 */
export function createMeterConnection({ bluetooth, onStatusChange, onEvent }) {
  let session = null;
  let retryTimer = null;
  let currentRequest = null;

  function closeSession() {
    clearTimeout(retryTimer);
    return session?.close();
  }

  function stop() {
    currentRequest = null;
    closeSession();
    onStatusChange('none');
  }

  function handleEnd(request, reason) {
    if (request.onFailure && !request.hasConnected) {
      stop();
      request.onFailure(reason);
      return;
    }
    const delayIndex = Math.min(
      request.failureCount,
      RETRY_DELAYS_MS.length - 1,
    );
    request.failureCount += 1;
    retryTimer = setTimeout(
      () => connect(request),
      RETRY_DELAYS_MS[delayIndex],
    );
    onStatusChange('searching');
  }

  function handleReady(request) {
    request.hasConnected = true;
    request.failureCount = 0;
    onStatusChange('connected');
    request.onConnected();
  }

  async function connect(request) {
    // A disconnect that is still in flight would end the new session.
    await closeSession();
    if (request === currentRequest) {
      session = openMeterSession({
        bluetooth,
        deviceId: request.deviceId,
        onEvent,
        onReady: () => handleReady(request),
        onEnd: reason => handleEnd(request, reason),
      });
    }
  }

  /**
   * Connects to `deviceId` and keeps reconnecting. With `onFailure`, a failure
   * before the first connection is reported instead of retried.
   */
  function start({ deviceId, onConnected, onFailure }) {
    currentRequest = {
      deviceId,
      onConnected,
      onFailure,
      failureCount: 0,
      hasConnected: false,
    };
    onStatusChange('searching');
    connect(currentRequest);
  }

  return { start, stop };
}
