import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createManyProjects } from '../../../dev/samples/createManyProjects';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

const DAY_MS = 86400000;

let services;

beforeEach(() => {
  services = createFakeServices();
});

const openPaywall = () => renderScreen(ROUTES.paywall, { services });
const queryProjectForm = () => screen.queryByLabelText('Project name');

async function requestThirdProject() {
  await renderScreen(ROUTES.home, {
    services,
    projects: createManyProjects(2),
  });
  await pressButton('New project');
}

test("shows the store's prices and the yearly saving", async () => {
  await openPaywall();
  expect(screen.getByText('$29.99 a month')).toBeVisible();
  expect(screen.getByText('$299.99 a year')).toBeVisible();
  expect(screen.getByText('Save 17%')).toBeVisible();
});

test('buys the selected plan once on a double tap', async () => {
  const purchaseSpy = jest.spyOn(services.billing, 'purchase');
  await openPaywall();
  fireEvent.press(screen.getByText('Monthly'));
  fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
  await pressButton('Subscribe');
  expect(purchaseSpy.mock.calls).toEqual([['monthly']]);
});

describe('the locked action', () => {
  test('goes ahead after a purchase', async () => {
    await requestThirdProject();
    await pressButton('Subscribe');
    expect(queryProjectForm()).toBeOnTheScreen();
  });

  test('goes ahead after a restore', async () => {
    await requestThirdProject();
    services.backend.controls.setProExpiry(Date.now() + DAY_MS);
    await pressButton('Restore');
    expect(queryProjectForm()).toBeOnTheScreen();
  });

  test('is dropped when the Paywall closes before a slow purchase ends', async () => {
    await requestThirdProject();
    services.billing.controls.setBehavior('slow');
    await pressButton('Subscribe');
    await pressButton('Close');
    await advanceTime(5000);
    expect(queryProjectForm()).toBeNull();
  });

  test('does not run after a later, unrelated purchase', async () => {
    await requestThirdProject();
    await pressButton('Close');
    await pressButton('Settings');
    await pressButton(/^Account/);
    await pressButton('Upgrade to Pro');
    await pressButton('Subscribe');
    await pressButton('Back');
    await pressButton('Back');
    expect(queryProjectForm()).toBeNull();
  });
});

test('a canceled purchase leaves the Paywall unchanged', async () => {
  services.billing.controls.setBehavior('cancel');
  await openPaywall();
  await pressButton('Subscribe');
  expect(screen.getByRole('button', { name: 'Subscribe' })).not.toBeBusy();
  expect(screen.queryByText(/store couldn't/)).toBeNull();
});

test('a failed purchase says that the plan is unchanged', async () => {
  await openPaywall();
  services.billing.controls.setBehavior('fail');
  await pressButton('Subscribe');
  expect(screen.getByText(/your plan hasn't changed/)).toBeOnTheScreen();
});

test('a restore with no subscription says so', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
});

test.each([
  ['slow', 'Loading plans'],
  ['fail', "Can't load the plans"],
  ['noPlans', 'Plans are unavailable'],
])('a store set to %s shows "%s" and no offer', async (behavior, title) => {
  services.billing.controls.setBehavior(behavior);
  await openPaywall();
  expect(screen.getByText(title)).toBeVisible();
  expect(screen.queryByText('Subscribe')).toBeNull();
});

test('loads the plans again on request', async () => {
  services.billing.controls.setBehavior('fail');
  await openPaywall();
  services.billing.controls.setBehavior('succeed');
  await pressButton('Try again');
  expect(screen.getByText('Yearly')).toBeVisible();
});

test('loads the plans when the connection returns', async () => {
  services.network.controls.setOnline(false);
  await openPaywall();
  expect(screen.getByText("You're offline")).toBeVisible();
  act(() => services.network.controls.setOnline(true));
  await advanceTime();
  expect(screen.getByText('Yearly')).toBeVisible();
});

test('offers nothing to an account that is already Pro', async () => {
  services.backend.controls.setProExpiry(Date.now() + DAY_MS);
  await openPaywall();
  expect(screen.getByText('You already have Pro')).toBeVisible();
  expect(screen.queryByText('Subscribe')).toBeNull();
});
