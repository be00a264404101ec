import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT, FAKE_PASSWORD } from '../../../dev/auth.fake';
import { createFakeServices } from '../../../dev/createFakeServices';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  services = createFakeServices({ account: null });
  await renderApp({ services });
});

async function enterLogin(email, password) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await advanceTime();
}

async function signIn(email, password) {
  await enterLogin(email, password);
  await pressButton('Sign in');
}

async function signUp(email, password) {
  fireEvent.press(screen.getByRole('radio', { name: 'Sign up' }));
  await enterLogin(email, password);
  await pressButton('Create account');
}

test('signing in opens Home', async () => {
  await signIn(FAKE_ACCOUNT.email, FAKE_PASSWORD);
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
});

test('signing up opens Home', async () => {
  await signUp('new@seamline.test', 'long enough');
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
});

test.each([
  ['', 'password', 'Enter your e-mail address.'],
  ['owner@seamline', 'password', "That doesn't look like an e-mail address."],
  [FAKE_ACCOUNT.email, '', 'Enter your password.'],
  [FAKE_ACCOUNT.email, 'wrong', 'Wrong e-mail or password.'],
])('sign-in with "%s" and "%s" says: %s', async (email, password, message) => {
  await signIn(email, password);
  expect(screen.getByText(message)).toBeVisible();
});

test.each([
  ['new@seamline.test', '1234567', /Use at least 8 characters/],
  [FAKE_ACCOUNT.email, 'long enough', /already has an account/],
])('sign-up with "%s" and "%s" says: %s', async (email, password, message) => {
  await signUp(email, password);
  expect(screen.getByText(message)).toBeVisible();
});

test('an unreachable server is named, and the typed text stays', async () => {
  services.auth.controls.setConnection('offline');
  await signIn(FAKE_ACCOUNT.email, FAKE_PASSWORD);
  expect(screen.getByText(/Can't reach the server/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(FAKE_PASSWORD);
});

test('being offline is explained before any attempt', () => {
  act(() => services.network.controls.setOnline(false));
  expect(screen.getByText(/Connect once to sign in/)).toBeVisible();
});

test('a double tap sends one request', async () => {
  const signInSpy = jest.spyOn(services.auth, 'signIn');
  await enterLogin(FAKE_ACCOUNT.email, 'wrong');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await pressButton('Sign in');
  expect(signInSpy).toHaveBeenCalledTimes(1);
});

test('a password reset goes to the e-mail already typed', async () => {
  await enterLogin(FAKE_ACCOUNT.email, '');
  await pressButton('Forgot password?');
  await pressButton('Send reset link');
  expect(services.auth.controls.resetEmails).toEqual([FAKE_ACCOUNT.email]);
  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});
