import { createTaskQueue } from './createTaskQueue';

test('a task starts after the earlier one has settled', async () => {
  const enqueue = createTaskQueue();
  const events = [];

  enqueue(async () => {
    await new Promise(setImmediate);
    events.push('first ended');
  });
  await enqueue(() => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

test('a rejected task does not stop the next', async () => {
  const enqueue = createTaskQueue();

  enqueue(() => Promise.reject(new Error('The task failed')));

  await expect(enqueue(() => 'result')).resolves.toBe('result');
});
