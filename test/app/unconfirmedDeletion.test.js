import { act, screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT, FAKE_PASSWORD } from '../../dev/auth.fake';
import { createFakeServices } from '../../dev/createFakeServices';
import { createSessionStore } from '../../src/stores/createSessionStore';
import { createCodedError } from '../../src/utils/createCodedError';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

const PHOTO_PATH = `${FAKE_ACCOUNT.id}/project/photo.jpg`;

let services;

const hasLocalData = () => services.files.hasFile(PHOTO_PATH);
const queryOffer = () =>
  screen.queryByRole('button', { name: 'Remove projects' });

async function relaunch() {
  screen.unmount();
  await renderApp({ services });
}

// The deletion gets no reply, and Firebase ends the session before the next launch.
beforeEach(async () => {
  services = createFakeServices();
  await services.files.writeBytes(PHOTO_PATH, new Uint8Array(1));
  jest
    .spyOn(services.auth, 'deleteAccount')
    .mockRejectedValue(createCodedError('auth/network-request-failed', ''));
  const session = createSessionStore({ services });
  await session.getState().load();
  await jest.advanceTimersByTimeAsync(0);
  await session.getState().deleteAccount({ password: FAKE_PASSWORD });
  session.getState().dispose();
  services.auth.controls.setCurrentAccount(null);
  await renderApp({ services });
});

test('Remove projects removes the local data', async () => {
  await pressButton('Remove projects');
  expect(hasLocalData()).toBe(false);
});

test('the offer does not return after the removal', async () => {
  await pressButton('Remove projects');
  await relaunch();
  expect(queryOffer()).toBeNull();
});

test('Not now keeps the local data', async () => {
  await pressButton('Not now');
  await relaunch();
  expect(hasLocalData()).toBe(true);
});

test('the offer returns at the launch after Not now', async () => {
  await pressButton('Not now');
  await relaunch();
  expect(queryOffer()).toBeOnTheScreen();
});

test('a sign-in to the account withdraws the offer', async () => {
  await pressButton('Not now');
  await enterText('E-mail', FAKE_ACCOUNT.email);
  await enterText('Password', FAKE_PASSWORD);
  await pressButton('Sign in');
  await act(() => services.auth.signOut());
  await advanceTime();
  await relaunch();
  expect(queryOffer()).toBeNull();
});
