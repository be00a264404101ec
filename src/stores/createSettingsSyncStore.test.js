import { createFakeServices } from '../../dev/createFakeServices';
import { createTestStores } from '../../test/createTestStores';

const ACCOUNT_ID = 'account-1';

let services;

jest.useFakeTimers();
beforeEach(() => {
  services = createFakeServices();
});

const readServerSettings = () => services.backend.readSettings(ACCOUNT_ID);
const writeServerSettings = changes =>
  services.backend.writeSettings(ACCOUNT_ID, changes);

async function launchStores() {
  const stores = await createTestStores({ services });
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}

async function updateSettings(stores, changes) {
  stores.settings.getState().updateSettings(changes);
  await jest.advanceTimersByTimeAsync(0);
}

async function setOnline(isOnline) {
  services.network.controls.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

test("a new phone takes the account's settings", async () => {
  const remote = { units: 'imperial', defaultWastePct: 7, toolbar: ['draw'] };
  await writeServerSettings(remote);
  expect((await launchStores()).settings.getState()).toMatchObject(remote);
});

test('uploads only the synced fields that the user changed', async () => {
  await updateSettings(await launchStores(), { defaultWastePct: 7, taxPct: 5 });
  expect(await readServerSettings()).toEqual({ defaultWastePct: 7 });
});

test('an offline change wins over the server copy after a restart', async () => {
  await writeServerSettings({ defaultWastePct: 5 });
  const firstStores = await launchStores();
  await setOnline(false);
  await updateSettings(firstStores, { defaultWastePct: 7 });
  await firstStores.dispose();
  const { settings } = await launchStores();
  await setOnline(true);
  expect(settings.getState().defaultWastePct).toBe(7);
  expect(await readServerSettings()).toEqual({ defaultWastePct: 7 });
});

test('a change whose upload fails is not overwritten', async () => {
  await writeServerSettings({ defaultWastePct: 5 });
  const stores = await launchStores();
  services.backend.writeSettings = () => Promise.reject(new Error('Refused.'));
  await updateSettings(stores, { defaultWastePct: 7 });
  await stores.settingsSync.getState().syncSettings();
  expect(stores.settings.getState().defaultWastePct).toBe(7);
});

test('a change made during an upload is uploaded too', async () => {
  const stores = await launchStores();
  const { writeSettings } = services.backend;
  services.backend.writeSettings = async (...args) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await writeSettings(...args);
  };
  await updateSettings(stores, { defaultWastePct: 7 });
  await updateSettings(stores, { defaultWastePct: 8 });
  await jest.advanceTimersByTimeAsync(2000);
  expect(await readServerSettings()).toEqual({ defaultWastePct: 8 });
});

test("another phone's later change replaces an uploaded one", async () => {
  const stores = await launchStores();
  await updateSettings(stores, { defaultWastePct: 7 });
  await writeServerSettings({ defaultWastePct: 9 });
  await stores.settingsSync.getState().syncSettings();
  expect(stores.settings.getState().defaultWastePct).toBe(9);
});

test('ignores a server value that this version does not know', async () => {
  await writeServerSettings({ units: 'cubits' });
  expect((await launchStores()).settings.getState().units).toBe('metric');
});
