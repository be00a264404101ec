/**
 * Returns `enqueue(task)`, which runs `task` after every earlier task has
 * settled, and settles as `task` does.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
