// The connection drops between the requests of one operation.
import { FAKE_PASSWORD } from '../../../dev/auth.fake';
import { createTestStores } from '../../../test/createTestStores';
import { addSampleHome, readDeviceState } from '../../../test/projectData';
import { createCodedError } from '../../utils/createCodedError';
import { createSessionStore } from '../createSessionStore';

let stores;
let services;
const getEntitlement = () => stores.entitlement.getState();

function failNextRequest(serviceName, methodName) {
  jest
    .spyOn(services[serviceName], methodName)
    .mockRejectedValueOnce(createCodedError('unavailable', 'Connection lost.'));
}

beforeEach(async () => {
  stores = await createTestStores();
  ({ services } = stores);
});

test('a verified purchase counts when the server time does not arrive', async () => {
  failNextRequest('backend', 'readServerTimeMs');
  await getEntitlement().purchase('monthly');
  expect(getEntitlement().checkAccess('report')).toBe(true);
});

test('a purchase whose reply is lost counts at the next refresh', async () => {
  const { purchase } = services.billing;
  services.billing.purchase = async planId => {
    await purchase(planId);
    throw createCodedError('unavailable', 'Connection lost.');
  };
  await getEntitlement().purchase('monthly');

  await getEntitlement().refresh();

  expect(getEntitlement().checkAccess('report')).toBe(true);
});

test('a failed Restore leaves Pro in force', async () => {
  await getEntitlement().purchase('monthly');
  failNextRequest('backend', 'readProStatus');
  await getEntitlement().restore();
  expect(getEntitlement().checkAccess('report')).toBe(true);
});

test.each([
  ['auth', 'reauthenticate'],
  ['backend', 'deleteSettings'],
  ['auth', 'deleteAccount'],
])(
  'an account deletion that fails at %s.%s keeps the local data',
  async (serviceName, methodName) => {
    const session = createSessionStore({ services });
    await session.getState().load();
    await addSampleHome(stores, { photoCount: 1 });
    const expectedState = await readDeviceState(stores);
    failNextRequest(serviceName, methodName);

    await session.getState().deleteAccount({ password: FAKE_PASSWORD });

    expect(await readDeviceState(stores)).toMatchObject(expectedState);
  },
);
