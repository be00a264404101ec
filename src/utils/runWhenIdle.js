/** Runs each of `tasks` in an idle period of its own. Returns a function that cancels the rest. */
export function runWhenIdle(tasks) {
  let callbackId;

  function scheduleTask(index) {
    callbackId = requestIdleCallback(() => {
      if (index + 1 < tasks.length) {
        scheduleTask(index + 1);
      }
      tasks[index]();
    });
  }

  scheduleTask(0);
  return () => cancelIdleCallback(callbackId);
}
