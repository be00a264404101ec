// The app's Firebase adapters against the emulators and the dev function.
import { randomUUID } from 'node:crypto';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorServices } from '../../dev/createEmulatorServices';
import { describeAuthError } from '../../src/domain/account/authErrors';
import { createBilling } from '../../src/services/billing';

const PASSWORD = 'long-enough';
const { auth, backend, billing } = createEmulatorServices({
  persistence: inMemoryPersistence,
});
const releaseBilling = createBilling({ backend });
let account;

beforeEach(async () => {
  account = await auth.signUp(`${randomUUID()}@seamline.test`, PASSWORD);
});
afterAll(() => deleteApp(getApp()));

const getRefusalMessage = async request =>
  (await request.catch(describeAuthError)).message;

describe('auth', () => {
  test('signs in to the account that signed up', async () => {
    await auth.signOut();
    expect(await auth.signIn(account.email, PASSWORD)).toEqual(account);
  });

  test('refuses a wrong password in plain words', async () => {
    expect(await getRefusalMessage(auth.signIn(account.email, 'wrong'))).toBe(
      'Wrong e-mail or password.',
    );
  });

  test('refuses a second sign-up in plain words', async () => {
    expect(
      await getRefusalMessage(auth.signUp(account.email, PASSWORD)),
    ).toMatch('already has an account');
  });

  test('resolves a password reset for an unknown address too', async () => {
    await expect(
      auth.sendPasswordReset(`${randomUUID()}@seamline.test`),
    ).resolves.toBeUndefined();
  });

  test('cannot sign in to a deleted account', async () => {
    await auth.reauthenticate(PASSWORD);
    await auth.deleteAccount();
    await expect(auth.signIn(account.email, PASSWORD)).rejects.toThrow();
  });
});

describe('backend', () => {
  test('merges each upload into the settings', async () => {
    await backend.writeSettings(account.id, { units: 'metric' });
    await backend.writeSettings(account.id, { toolbar: ['draw'] });
    expect(await backend.readSettings(account.id)).toEqual({
      units: 'metric',
      toolbar: ['draw'],
    });
  });

  test('deletes the settings', async () => {
    await backend.writeSettings(account.id, { units: 'metric' });
    await backend.deleteSettings(account.id);
    expect(await backend.readSettings(account.id)).toEqual({});
  });

  test('reads the server time in milliseconds', async () => {
    const offsetMs = (await backend.readServerTimeMs()) - Date.now();
    expect(Math.abs(offsetMs)).toBeLessThan(3600000);
  });

  test('cannot verify a receipt while signed out', async () => {
    await auth.signOut();
    await expect(billing.controls.grantPro()).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });
});

describe('the fake store', () => {
  test('grants Pro through the function', async () => {
    await billing.purchase('monthly');
    expect((await backend.readProStatus()).proActive).toBe(true);
  });

  test('can lapse a plan', async () => {
    await billing.purchase('yearly');
    await billing.controls.lapsePlan();
    expect((await backend.readProStatus()).proActive).toBe(false);
  });
});

describe('the release billing service', () => {
  test('has no plans', async () => {
    expect(await releaseBilling.getPlans()).toEqual([]);
  });

  test('refuses a purchase', async () => {
    await expect(releaseBilling.purchase('yearly')).rejects.toMatchObject({
      code: 'billing/unavailable',
    });
  });

  test('restores nothing to a free account', async () => {
    expect(await releaseBilling.restore()).toEqual({
      proActive: false,
      proExpiresAt: null,
    });
  });

  test("reports the server's status", async () => {
    const status = await billing.controls.grantPro();
    expect(await releaseBilling.getStatus()).toEqual(status);
  });
});
