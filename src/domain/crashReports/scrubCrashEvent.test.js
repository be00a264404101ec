import { scrubCrashEvent } from './scrubCrashEvent';

const PRIVATE_TEXT = 'Sample customer, 12 Maple Street, owner@seamline.test';
const frame = { filename: 'app:///main.jsbundle', lineno: 1, colno: 4711 };
const event = {
  event_id: 'event-1',
  message: PRIVATE_TEXT,
  user: { email: PRIVATE_TEXT },
  extra: { project: PRIVATE_TEXT },
  tags: { route: PRIVATE_TEXT },
  breadcrumbs: [{ message: PRIVATE_TEXT }],
  contexts: { device: { name: PRIVATE_TEXT } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: `Cannot write ${PRIVATE_TEXT}.pdf`,
        mechanism: { type: 'onerror', data: { input: PRIVATE_TEXT } },
        stacktrace: { frames: [{ ...frame, vars: { name: PRIVATE_TEXT } }] },
      },
    ],
  },
};

test('leaves no name, address or e-mail anywhere in the event', () => {
  const text = JSON.stringify(scrubCrashEvent(event, PRIVATE_TEXT));
  expect(text).not.toMatch(/customer|Maple|@/);
});

test('keeps the error type and stack', () => {
  expect(scrubCrashEvent(event).exception.values[0]).toMatchObject({
    type: 'TypeError',
    stacktrace: { frames: [frame] },
  });
});

test('reports the error code in place of the message', () => {
  const { exception } = scrubCrashEvent(event, 'auth/timeout');
  expect(exception.values[0].value).toBe('auth/timeout');
});

test('drops an event that has no exception', () => {
  expect(scrubCrashEvent({ message: PRIVATE_TEXT })).toBeNull();
});
