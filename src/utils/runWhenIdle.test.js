import { runWhenIdle } from './runWhenIdle';

// React Native identifies a callback by an opaque object.
const callbacksByHandle = new Map();

beforeEach(() => {
  callbacksByHandle.clear();
  global.requestIdleCallback = callback => {
    const handle = {};
    callbacksByHandle.set(handle, callback);
    return handle;
  };
  global.cancelIdleCallback = handle => callbacksByHandle.delete(handle);
});

function runIdlePeriod() {
  const callbacks = [...callbacksByHandle.values()];
  callbacksByHandle.clear();
  callbacks.forEach(callback => callback());
}

const countCalls = tasks => tasks.map(task => task.mock.calls.length);

test('each idle period runs one task', () => {
  const tasks = [jest.fn(), jest.fn(), jest.fn()];
  runWhenIdle(tasks);

  runIdlePeriod();
  runIdlePeriod();

  expect(countCalls(tasks)).toEqual([1, 1, 0]);
});

test('cancelling skips the remaining tasks', () => {
  const tasks = [jest.fn(), jest.fn()];
  const cancelTasks = runWhenIdle(tasks);
  runIdlePeriod();

  cancelTasks();
  runIdlePeriod();

  expect(countCalls(tasks)).toEqual([1, 0]);
});

test('nothing is scheduled after the last task', () => {
  runWhenIdle([jest.fn()]);

  runIdlePeriod();

  expect(callbacksByHandle.size).toBe(0);
});
