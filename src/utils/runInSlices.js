export const SLICE_BUDGET_MS = 6;

const waitForNextTask = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Steps through `iterator` in short slices, returning to the event loop before
 * each. Resolves to its return value, or to null once `isCancelled()` is true.
 */
export async function runInSlices(iterator, isCancelled = () => false) {
  let step = { done: false };
  while (!step.done) {
    await waitForNextTask();
    if (isCancelled()) {
      return null;
    }
    const deadlineMs = Date.now() + SLICE_BUDGET_MS;
    do {
      step = iterator.next();
    } while (!step.done && Date.now() < deadlineMs);
  }
  return step.value;
}

/** Steps through `iterator` without pausing and returns its return value. */
export function runToEnd(iterator) {
  let step = iterator.next();
  while (!step.done) {
    step = iterator.next();
  }
  return step.value;
}
