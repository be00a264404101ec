import { FAKE_ACCOUNT, FAKE_PASSWORD } from '../../dev/auth.fake';
import { createFakeServices } from '../../dev/createFakeServices';
import { createSessionStore } from './createSessionStore';

const LOGIN = { email: FAKE_ACCOUNT.email, password: FAKE_PASSWORD };

jest.useFakeTimers();

async function launchSession(services) {
  const session = createSessionStore({ services });
  await session.getState().load();
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

describe('at launch', () => {
  test('opens the last account while Firebase is silent', async () => {
    const services = createFakeServices();
    await launchSession(services);
    services.auth.controls.setConnection('unresponsive');
    expect((await launchSession(services)).getState()).toMatchObject({
      status: 'signedIn',
      account: FAKE_ACCOUNT,
    });
  });

  test('signs out when Firebase has ended the session', async () => {
    const services = createFakeServices();
    (await launchSession(services)).getState().dispose();
    services.auth.controls.setCurrentAccount(null);
    expect((await launchSession(services)).getState().status).toBe('signedOut');
  });

  test('does not reopen an account that signed out', async () => {
    const services = createFakeServices();
    await (await launchSession(services)).getState().signOut();
    services.auth.controls.setConnection('unresponsive');
    expect((await launchSession(services)).getState().status).toBe('signedOut');
  });

  test('treats a damaged last account as signed out', async () => {
    const services = createFakeServices({ account: null });
    await services.keyValueStore.setMany({ 'session/lastAccount': '{"id' });
    expect((await launchSession(services)).getState().status).toBe('signedOut');
  });
});

describe('signIn', () => {
  test('ignores spaces around the e-mail', async () => {
    const session = await launchSession(createFakeServices({ account: null }));
    await session.getState().signIn({ ...LOGIN, email: ` ${LOGIN.email} ` });
    expect(session.getState().account).toEqual(FAKE_ACCOUNT);
  });

  test('times out after 15 s', async () => {
    const services = createFakeServices({ account: null });
    const session = await launchSession(services);
    services.auth.controls.setConnection('unresponsive');
    const request = session.getState().signIn(LOGIN);
    await jest.advanceTimersByTimeAsync(15000);
    expect((await request).message).toMatch("Can't reach the server");
  });
});

describe('deleteAccount', () => {
  const OWN_KEY = `${FAKE_ACCOUNT.id}/settings`;
  // Its account id starts with the deleted one's.
  const OTHER_KEY = `${FAKE_ACCOUNT.id}0/settings`;
  let services;
  let session;

  const listAccountKeys = async () =>
    (await services.keyValueStore.getAllKeys()).filter(
      key => !key.startsWith('session/'),
    );
  const deleteAccount = (password = FAKE_PASSWORD) =>
    session.getState().deleteAccount({ password });

  beforeEach(async () => {
    services = createFakeServices();
    session = await launchSession(services);
    for (const key of [OWN_KEY, OTHER_KEY]) {
      await services.keyValueStore.setMany({ [key]: '{}' });
      await services.files.writeBytes(key, new Uint8Array(1));
    }
    await services.backend.writeSettings(FAKE_ACCOUNT.id, { units: 'metric' });
  });

  test("removes that account's keys only", async () => {
    await deleteAccount();
    expect(await listAccountKeys()).toEqual([OTHER_KEY]);
  });

  test("removes that account's files only", async () => {
    await deleteAccount();
    expect(services.files.controls.listPaths()).toEqual([OTHER_KEY]);
  });

  test('removes the settings from the server', async () => {
    await deleteAccount();
    expect(await services.backend.readSettings(FAKE_ACCOUNT.id)).toEqual({});
  });

  test('removes nothing after a wrong password', async () => {
    await deleteAccount('wrong');
    expect(session.getState().status).toBe('signedIn');
    expect(await listAccountKeys()).toEqual([OWN_KEY, OTHER_KEY]);
  });

  test('keeps the local data when the server is unreachable', async () => {
    services.backend.controls.setReachable(false);
    expect((await deleteAccount()).message).toMatch("Can't reach the server");
    expect(await listAccountKeys()).toEqual([OWN_KEY, OTHER_KEY]);
  });

  test('finishes a failed removal at the next launch', async () => {
    services.files.controls.setFailing(true);
    await deleteAccount();
    services.files.controls.setFailing(false);
    await launchSession(services);
    expect(services.files.controls.listPaths()).toEqual([OTHER_KEY]);
  });
});
