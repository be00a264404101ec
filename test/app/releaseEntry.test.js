import { readFileSync } from 'node:fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadEntry } from '../loadEntry';
import { advanceTime } from '../renderApp';

jest.mock('../../release.config.json', () => ({
  firebase: { apiKey: 'key', projectId: 'demo-entry-test', appId: 'app' },
  sentry: { dsn: 'http://key@127.0.0.1/1' },
}));

const ACCOUNT = { id: 'account-1', email: 'owner@seamline.test' };
/** What Firebase leaves in AsyncStorage after a sign-in. */
const PERSISTED_USER = {
  uid: ACCOUNT.id,
  email: ACCOUNT.email,
  emailVerified: false,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh-token', expirationTime: 0 },
};

let entry;

beforeAll(async () => {
  await createAsyncStorage('firebase-auth').setItem(
    'firebase:authUser:key:[DEFAULT]',
    JSON.stringify(PERSISTED_USER),
  );
  entry = loadEntry(() => require('../../index'));
});

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function mountApp() {
  render(<entry.Root />);
  await advanceTime();
}

test.each([
  'android/app/src/main/java/com/seamline/estimator/MainActivity.kt',
  'ios/Seamline/AppDelegate.swift',
])('registers the component that %s starts', path => {
  const source = readFileSync(require.resolve(`../../${path}`), 'utf8');
  expect(source).toContain(`"${entry.name}"`);
});

test('starts Sentry with the configured DSN', () => {
  expect(require('@sentry/react-native').init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'http://key@127.0.0.1/1' }),
  );
});

test('opens Home with no network from the session in AsyncStorage', async () => {
  await mountApp();
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
});

test('has no plans for sale', async () => {
  await mountApp();
  await pressButton('Settings');
  await pressButton(/^Account/);
  await pressButton('Upgrade to Pro');
  expect(screen.getByText('Plans are unavailable')).toBeVisible();
});
