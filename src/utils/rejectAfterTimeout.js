import { createCodedError } from './createCodedError';

const REQUEST_TIMEOUT_MS = 15000;

/** Settles like `promise`, or rejects with the code `timeout` if it is late. */
export function rejectAfterTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(createCodedError('timeout', `No reply in ${timeoutMs} ms.`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
