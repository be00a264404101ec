// The production entry, configured with a root certificate that the test makes.
import { deleteApp, getApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createSandboxReceipt } from '../../dev/billing.fake';
import { createStoreVerifiers } from '../../functions/src/createStoreVerifiers';
import { callAs, createAccountId, readEntitlement } from './support/accounts';
import {
  BUNDLE_ID,
  DAY_MS,
  PRODUCT_ID,
  createChain,
  createRoot,
  createTransaction,
  signTransaction,
} from './support/appStore';

let verifyProStatus;
let root;
let chain;
let accountId;

beforeAll(async () => {
  root = await createRoot();
  chain = await createChain(root);
  Object.assign(process.env, {
    PRO_PRODUCT_IDS: PRODUCT_ID,
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_ROOT_CERTIFICATE: root.base64,
    GOOGLE_PLAY_PACKAGE_NAME: '',
  });
  ({ verifyProStatus } = require('../../functions'));
});
beforeEach(async () => {
  accountId = await createAccountId();
});
afterAll(() => deleteApp(getApp()));

const sendReceipt = (receipt, callerId = accountId) =>
  callAs(verifyProStatus, callerId, receipt);
const sendToken = (token, callerId) =>
  sendReceipt({ store: 'appStore', token }, callerId);
const sendTransaction = async (transaction, callerId) =>
  sendToken(await signTransaction(transaction, chain), callerId);
const toIsoDate = timeMs => new Date(timeMs).toISOString();

async function expectRefusal(request, code) {
  await expect(request).rejects.toMatchObject({ code });
  expect(await readEntitlement(accountId)).toBeUndefined();
}

test('stores and returns the status of a valid receipt', async () => {
  const transaction = createTransaction();
  const expectedStatus = {
    proActive: true,
    proExpiresAt: toIsoDate(transaction.expiresDate),
  };
  expect(await sendTransaction(transaction)).toEqual(expectedStatus);
  expect(await readEntitlement(accountId)).toEqual(expectedStatus);
});

describe('the caller', () => {
  test('must be signed in', async () => {
    await expectRefusal(verifyProStatus.run({ data: {} }), 'unauthenticated');
  });

  test('must not have been deleted', async () => {
    await getAuth().deleteUser(accountId);
    await expectRefusal(
      sendTransaction(createTransaction()),
      'unauthenticated',
    );
  });
});

test.each([
  ['no receipt', undefined],
  ['a null receipt', null],
  ['a text receipt', 'receipt'],
  ['no store', { token: 'token' }],
  ['an empty token', { store: 'appStore', token: '' }],
  ['a numeric token', { store: 'appStore', token: 5 }],
  ['an oversized token', { store: 'appStore', token: 'a'.repeat(20001) }],
])('refuses %s as an invalid argument', async (_, receipt) => {
  await expectRefusal(sendReceipt(receipt), 'invalid-argument');
});

describe('fails closed', () => {
  test('on a sandbox receipt', async () => {
    const receipt = createSandboxReceipt({
      subscriptionId: accountId,
      expiresAtMs: Date.now() + DAY_MS,
    });
    await expectRefusal(sendReceipt(receipt), 'failed-precondition');
  });

  test('on a store that is not configured', async () => {
    const receipt = { store: 'googlePlay', token: 'token' };
    await expectRefusal(sendReceipt(receipt), 'failed-precondition');
  });

  test('with no verifier at all when nothing is configured', () => {
    expect(createStoreVerifiers({}).size).toBe(0);
  });
});

describe('refuses an App Store receipt', () => {
  test('that is not a JWS', async () => {
    await expectRefusal(sendToken('a.b.c'), 'permission-denied');
  });

  test('whose payload was edited', async () => {
    const token = await signTransaction(createTransaction(), chain);
    const [header, , signature] = token.split('.');
    const payload = Buffer.from(JSON.stringify(createTransaction()));
    await expectRefusal(
      sendToken(`${header}.${payload.toString('base64url')}.${signature}`),
      'permission-denied',
    );
  });

  test.each([
    ['from another root', async () => createChain(await createRoot())],
    ['with no intermediate', async () => chain.slice(0, 1)],
    [
      'with a foreign leaf on the real intermediate',
      async () => [(await createChain(await createRoot()))[0], chain[1], root],
    ],
    [
      'with an intermediate that is no authority',
      () => createChain(root, { intermediate: { isAuthority: false } }),
    ],
    [
      "with a leaf that lacks the App Store's marker",
      () => createChain(root, { leaf: { markerOid: null } }),
    ],
    [
      'with a leaf that had expired',
      () =>
        createChain(root, { leaf: { notAfterMs: Date.now() - 9 * DAY_MS } }),
    ],
  ])('%s', async (_, createForgedChain) => {
    const token = await signTransaction(
      createTransaction(),
      await createForgedChain(),
    );
    await expectRefusal(sendToken(token), 'permission-denied');
  });

  test.each([
    ['of another app', { bundleId: 'com.example.other' }],
    ['of another product', { productId: 'coins' }],
    ["from Apple's sandbox", { environment: 'Sandbox' }],
    ['with no expiry', { expiresDate: undefined }],
  ])('%s', async (_, overrides) => {
    await expectRefusal(
      sendTransaction(createTransaction(overrides)),
      'permission-denied',
    );
  });
});

describe('the entitlement', () => {
  const refund = transaction => ({
    ...transaction,
    signedDate: Date.now(),
    revocationDate: Date.now() - 1000,
  });

  test('is inactive for an expired receipt', async () => {
    const expiresDate = Date.now() - 1000;
    expect(await sendTransaction(createTransaction({ expiresDate }))).toEqual({
      proActive: false,
      proExpiresAt: toIsoDate(expiresDate),
    });
  });

  test('ends when its receipt is revoked', async () => {
    const transaction = createTransaction();
    await sendTransaction(transaction);
    await sendTransaction(refund(transaction));
    expect((await readEntitlement(accountId)).proActive).toBe(false);
  });

  test('is not revived by a receipt from before the revocation', async () => {
    const transaction = createTransaction();
    await sendTransaction(refund(transaction));
    expect((await sendTransaction(transaction)).proActive).toBe(false);
  });

  test('is not shortened by an earlier period, even if signed later', async () => {
    const renewal = createTransaction();
    await sendTransaction(renewal);
    const status = await sendTransaction({
      ...renewal,
      purchaseDate: renewal.purchaseDate - 30 * DAY_MS,
      expiresDate: renewal.purchaseDate,
      signedDate: Date.now(),
    });
    expect(status.proExpiresAt).toBe(toIsoDate(renewal.expiresDate));
  });

  test('is not shortened by a second, expired subscription', async () => {
    const current = createTransaction();
    await sendTransaction(current);
    const status = await sendTransaction(
      createTransaction({ expiresDate: Date.now() - 1000 }),
    );
    expect(status.proExpiresAt).toBe(toIsoDate(current.expiresDate));
  });
});

describe('one subscription', () => {
  test('is refused to a second account', async () => {
    const transaction = createTransaction();
    await sendTransaction(transaction, await createAccountId());
    await expectRefusal(sendTransaction(transaction), 'already-exists');
  });

  test('goes to exactly one of two accounts that claim it at once', async () => {
    const transaction = createTransaction();
    const accountIds = [accountId, await createAccountId()];
    await Promise.allSettled(
      accountIds.map(callerId => sendTransaction(transaction, callerId)),
    );
    const entitlements = await Promise.all(accountIds.map(readEntitlement));
    expect(entitlements.filter(Boolean)).toHaveLength(1);
  });

  test('can be claimed again after its account is deleted', async () => {
    const transaction = createTransaction();
    const deletedAccountId = await createAccountId();
    await sendTransaction(transaction, deletedAccountId);
    await getAuth().deleteUser(deletedAccountId);
    expect((await sendTransaction(transaction)).proActive).toBe(true);
  });
});
