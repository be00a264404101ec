// Runs the real Sentry SDK. `fetch` is replaced, so nothing leaves the process.
import * as Sentry from '@sentry/react-native';
import { startCrashReporter } from './crashReporter';

const PRIVATE_TEXT = 'Sample customer, 12 Maple Street, owner@seamline.test';

let crashReporter;

beforeAll(() => {
  jest.useRealTimers();
  global.__DEV__ = false;
  global.fetch = jest.fn();
  crashReporter = startCrashReporter({
    dsn: 'http://key@127.0.0.1/1',
    release: 'seamline@1.0.0',
  });
});
beforeEach(() => {
  fetch.mockReset().mockResolvedValue(new Response());
});
afterAll(() => Sentry.close());

async function readSentBodies() {
  await Sentry.flush();
  return fetch.mock.calls.map(([, request]) => request.body);
}

test('sends an error with its type and without its message', async () => {
  crashReporter.reportError(new RangeError(PRIVATE_TEXT));
  const [body] = await readSentBodies();
  expect(body).toContain('"type":"RangeError"');
  expect(body).not.toMatch(/customer|Maple|owner@/);
});

test('records an unhandled error', async () => {
  await global.ErrorUtils.getGlobalHandler()(
    new TypeError('Unhandled.'),
    false,
  );
  expect(await readSentBodies()).toEqual([
    expect.stringContaining('"type":"TypeError"'),
  ]);
});

test('drops an event silently when Sentry is unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  crashReporter.reportError(new SyntaxError('Undeliverable.'));
  expect(await readSentBodies()).toHaveLength(1);
});
