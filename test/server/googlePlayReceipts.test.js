// The Google Play verifier against a loopback mock of the OAuth and Developer APIs.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { jwtVerify } from 'jose';
import { createGooglePlayVerifier } from '../../functions/src/createGooglePlayVerifier';
import { createVerifyProStatus } from '../../functions/src/createVerifyProStatus';
import { callAs, createAccountId, readEntitlement } from './support/accounts';

const ACCESS_TOKEN = 'access-token';
const EXPIRY_TIME = new Date(Date.now() + 30 * 86400000).toISOString();
const TOKENS_PATH =
  '/applications/com.seamline.estimator/purchases/subscriptionsv2/tokens';

const app = initializeApp();
const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});
let verifyProStatus;
let accountId;
let purchaseToken;
let sendPurchaseReply;
const earlierRepliesByUrl = new Map();

async function handleRequest(request, response) {
  if (request.url === '/token') {
    const assertion = new URLSearchParams(await text(request)).get('assertion');
    await jwtVerify(assertion, publicKey, { issuer: 'server@seamline.test' });
    response.end(JSON.stringify({ access_token: ACCESS_TOKEN }));
  } else if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
    response.writeHead(401).end();
  } else if (request.url === `${TOKENS_PATH}/${purchaseToken}`) {
    sendPurchaseReply(response);
  } else if (earlierRepliesByUrl.has(request.url)) {
    earlierRepliesByUrl.get(request.url)(response);
  } else {
    response.writeHead(400).end();
  }
}
const server = createServer(handleRequest);

function setPurchase(state, overrides) {
  const purchase = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    startTime: '2026-01-01T00:00:00Z',
    lineItems: [{ productId: 'pro', expiryTime: EXPIRY_TIME }],
    ...overrides,
  };
  sendPurchaseReply = response => response.end(JSON.stringify(purchase));
}

/** Issues a new token for the current subscription, as a plan change does. */
function replacePurchase() {
  earlierRepliesByUrl.set(`${TOKENS_PATH}/${purchaseToken}`, sendPurchaseReply);
  setPurchase('ACTIVE', { linkedPurchaseToken: purchaseToken });
  purchaseToken = randomUUID();
}

const sendToken = (token = purchaseToken) =>
  callAs(verifyProStatus, accountId, { store: 'googlePlay', token });

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const verifier = createGooglePlayVerifier({
    apiUrl,
    serviceAccount: {
      client_email: 'server@seamline.test',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${apiUrl}/token`,
    },
    packageName: 'com.seamline.estimator',
    productIds: ['pro'],
  });
  verifyProStatus = createVerifyProStatus({
    verifiers: new Map([['googlePlay', verifier]]),
  });
});
beforeEach(async () => {
  accountId = await createAccountId();
  purchaseToken = randomUUID();
  setPurchase('ACTIVE');
});
afterAll(async () => {
  server.close();
  await deleteApp(app);
});

test.each(['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'])(
  'grants Pro until the expiry time in state %s',
  async state => {
    setPurchase(state);
    expect(await sendToken()).toEqual({
      proActive: true,
      proExpiresAt: EXPIRY_TIME,
    });
  },
);

test.each(['EXPIRED', 'ON_HOLD', 'PAUSED'])(
  'ends Pro in state %s',
  async state => {
    await sendToken();
    setPurchase(state);
    expect((await sendToken()).proActive).toBe(false);
  },
);

test.each([
  ['that is still pending', { startTime: undefined }],
  ['of another product', { lineItems: [{ productId: 'other' }] }],
])('refuses a purchase %s', async (_, overrides) => {
  setPurchase('ACTIVE', overrides);
  await expect(sendToken()).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each([
  ['that the store does not know', 'unknown-token'],
  ['that holds a path separator', 'a/b'],
])('refuses a token %s', async (_, token) => {
  await expect(sendToken(token)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each([
  ['an HTTP 503', response => response.writeHead(503).end()],
  ['a body that is not JSON', response => response.end('<html>')],
  ['a dropped connection', response => response.destroy()],
])('keeps the status after %s', async (_, sendFailure) => {
  const status = await sendToken();
  sendPurchaseReply = sendFailure;
  await expect(sendToken()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await readEntitlement(accountId)).toEqual(status);
});

test('refuses the replacement tokens of a subscription to a second account', async () => {
  await sendToken();
  replacePurchase();
  replacePurchase();
  accountId = await createAccountId();
  await expect(sendToken()).rejects.toMatchObject({ code: 'already-exists' });
});

test('grants Pro when the store has dropped the linked token', async () => {
  setPurchase('ACTIVE', { linkedPurchaseToken: randomUUID() });
  expect((await sendToken()).proActive).toBe(true);
});

test('grants Pro during a deferred plan change', async () => {
  setPurchase('ACTIVE', {
    lineItems: [
      { productId: 'pro' },
      { productId: 'pro', expiryTime: EXPIRY_TIME },
    ],
  });
  expect((await sendToken()).proExpiresAt).toBe(EXPIRY_TIME);
});
