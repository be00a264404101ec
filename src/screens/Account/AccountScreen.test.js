import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT, FAKE_PASSWORD } from '../../../dev/auth.fake';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

let services;

beforeEach(() => {
  services = createFakeServices();
});

const openAccount = options =>
  renderScreen(ROUTES.account, { services, ...options });

async function confirmDeletion(password) {
  await pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await advanceTime();
  await pressButton('Delete account');
}

test('shows the e-mail and the free plan', async () => {
  await openAccount();
  expect(screen.getByText(FAKE_ACCOUNT.email)).toBeVisible();
  expect(screen.getByText('Free plan')).toBeVisible();
});

test.each([
  [2099, /Paid through March 15, 2099/],
  [2020, /Pro ended on March 15, 2020/],
])('shows an expiry in %i', async (year, expectedText) => {
  services.backend.controls.setProExpiry(new Date(year, 2, 15, 12).getTime());
  await openAccount();
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('signing out', () => {
  test('says that projects stay on the phone', async () => {
    await openAccount();
    await pressButton('Sign out');
    expect(screen.getByText(/stay on this device and come/)).toBeOnTheScreen();
  });

  test('warns while offline', async () => {
    services.network.controls.setOnline(false);
    await openAccount();
    await pressButton('Sign out');
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('warns about changes that are not saved', async () => {
    services.keyValueStore.controls.setWritesFailing(true);
    await openAccount({ settings: { taxPct: 5 } });
    await pressButton('Sign out');
    expect(screen.getByText(/will be lost/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  test('names the projects that go with it', async () => {
    await openAccount({ projects: [createSampleHome({ name: 'Upstairs' })] });
    await pressButton('Delete account');
    expect(screen.getByText(/1 project .*“Upstairs”/)).toBeOnTheScreen();
  });

  test('is refused with a wrong password', async () => {
    await openAccount();
    await confirmDeletion('wrong');
    expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
    expect(services.auth.controls.getCurrentAccount()).toEqual(FAKE_ACCOUNT);
  });

  test('goes ahead with the right password', async () => {
    await openAccount();
    await confirmDeletion(FAKE_PASSWORD);
    expect(services.auth.controls.getCurrentAccount()).toBeNull();
  });
});
