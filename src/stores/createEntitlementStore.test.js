import { createFakeServices } from '../../dev/createFakeServices';
import { createTestStores } from '../../test/createTestStores';

const DAY_MS = 86400000;
const START_MS = Date.parse('2027-01-01T00:00:00Z');
const EXPIRY_MS = START_MS + 30 * DAY_MS;

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  services = createFakeServices();
});

async function launchStores(accountId) {
  const stores = await createTestStores({ services, accountId });
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}

const launchEntitlement = async accountId =>
  (await launchStores(accountId)).entitlement.getState();

async function canOpenReportAt(timeMs) {
  jest.setSystemTime(timeMs);
  return (await launchEntitlement()).checkAccess('report');
}

describe('the project limit', () => {
  test.each([
    [1, 1, true],
    [2, 1, false],
    [0, 2, true],
    [0, 3, false],
  ])('with %i projects, adding %i: %s', async (count, added, isAllowed) => {
    const { entitlement, projects } = await launchStores();
    for (let index = 0; index < count; index += 1) {
      projects.getState().createProject({ name: 'Project' });
    }
    expect(
      entitlement
        .getState()
        .checkAccess('newProject', { newProjectCount: added }),
    ).toBe(isAllowed);
  });
});

describe('offline after a monthly purchase', () => {
  beforeEach(async () => {
    await (await launchEntitlement()).purchase('monthly');
    await jest.advanceTimersByTimeAsync(0);
    services.network.controls.setOnline(false);
  });

  test('Pro holds just before 7 days past expiry', async () => {
    expect(await canOpenReportAt(EXPIRY_MS + 7 * DAY_MS - 1)).toBe(true);
  });

  test('Pro ends just after 7 days past expiry', async () => {
    expect(await canOpenReportAt(EXPIRY_MS + 7 * DAY_MS + 1)).toBe(false);
  });

  test('a restart with the clock set back does not bring Pro back', async () => {
    await canOpenReportAt(EXPIRY_MS + 8 * DAY_MS);
    expect(await canOpenReportAt(START_MS)).toBe(false);
  });

  test('another account on the phone is not Pro', async () => {
    const { checkAccess } = await launchEntitlement('account-2');
    expect(checkAccess('report')).toBe(false);
  });

  test('reconnecting ends the grace of a plan that was not renewed', async () => {
    jest.setSystemTime(EXPIRY_MS + DAY_MS);
    const { checkAccess } = await launchEntitlement();
    services.network.controls.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(checkAccess('report')).toBe(false);
  });

  test('reconnecting corrects a clock that had jumped ahead', async () => {
    await canOpenReportAt(EXPIRY_MS + 900 * DAY_MS);
    services.network.controls.setOnline(true);
    expect(await canOpenReportAt(START_MS + DAY_MS)).toBe(true);
  });

  test('an unreachable server leaves the status as it was', async () => {
    services.backend.controls.setReachable(false);
    services.network.controls.setOnline(true);
    expect(await canOpenReportAt(START_MS + DAY_MS)).toBe(true);
  });
});

test('a new phone learns the status from the server', async () => {
  services.backend.controls.setProExpiry(EXPIRY_MS);
  expect(await canOpenReportAt(START_MS)).toBe(true);
});

test('a status read before a purchase does not undo it', async () => {
  const { checkAccess, purchase, refresh } = await launchEntitlement();
  const staleStatus = await services.billing.getStatus();
  services.billing.getStatus = () =>
    new Promise(resolve => setTimeout(resolve, 1000, staleStatus));
  refresh();
  await purchase('yearly');
  await jest.advanceTimersByTimeAsync(1000);
  expect(checkAccess('report')).toBe(true);
});

test('a purchase while offline never reaches the store', async () => {
  const { purchase } = await launchEntitlement();
  services.network.controls.setOnline(false);
  expect((await purchase('yearly')).errorCode).toBe('offline');
  expect((await services.billing.getStatus()).proActive).toBe(false);
});
