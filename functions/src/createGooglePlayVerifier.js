const { HttpsError } = require('firebase-functions/https');
const { importPKCS8, SignJWT } = require('jose');
const { assertReceipt } = require('./assertReceipt');

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 6000;
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A canceled subscription has stopped renewing but is paid until its expiry.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

function createOutageError(cause) {
  return new HttpsError('unavailable', `Google Play request failed: ${cause}.`);
}

async function sendRequest(url, options) {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return await fetch(url, { ...options, signal });
  } catch (error) {
    throw createOutageError(error.name);
  }
}

async function readJsonBody(response) {
  if (!response.ok) {
    throw createOutageError(`HTTP ${response.status}`);
  }
  try {
    return await response.json();
  } catch {
    throw createOutageError('the body is not JSON');
  }
}

async function fetchAccessToken(serviceAccount) {
  const assertion = await new SignJWT({ scope: API_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(serviceAccount.private_key, 'RS256'));
  const response = await sendRequest(serviceAccount.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return (await readJsonBody(response)).access_token;
}

/** Returns a verifier that looks tokens up in `purchases.subscriptionsv2`. */
function createGooglePlayVerifier({
  apiUrl,
  serviceAccount,
  packageName,
  productIds,
}) {
  /** Resolves to null for a token that Google Play does not know. */
  async function fetchPurchase(token, accessToken) {
    const response = await sendRequest(
      `${apiUrl}/applications/${packageName}/purchases/subscriptionsv2/tokens/${token}`,
      { headers: { Authorization: `Bearer ${accessToken}` } },
    );
    return UNKNOWN_TOKEN_STATUSES.includes(response.status)
      ? null
      : readJsonBody(response);
  }

  /**
   * A plan change or a new sign-up before expiry issues a new token for the
   * same subscription, linked to the previous one.
   */
  async function findOriginalToken(token, purchase, accessToken) {
    const linkedToken = purchase?.linkedPurchaseToken;
    if (!linkedToken) {
      return token;
    }
    const linkedPurchase = await fetchPurchase(linkedToken, accessToken);
    return findOriginalToken(linkedToken, linkedPurchase, accessToken);
  }

  return async function verifyGooglePlayReceipt(token) {
    assertReceipt(
      PURCHASE_TOKEN_PATTERN.test(token),
      'token is not a purchase token',
    );
    const attestedAtMs = Date.now();
    const accessToken = await fetchAccessToken(serviceAccount);
    const purchase = await fetchPurchase(token, accessToken);
    assertReceipt(purchase, 'Google Play has no such purchase for this app');
    const lineItems = (purchase.lineItems ?? []).filter(({ productId }) =>
      productIds.includes(productId),
    );
    assertReceipt(lineItems.length > 0, 'productId is not a Pro plan');
    const purchasedAtMs = Date.parse(purchase.startTime);
    // A deferred plan change lists both plans, the next one without an expiry.
    const paidUntilMs = Math.max(
      ...lineItems
        .map(({ expiryTime }) => Date.parse(expiryTime))
        .filter(Number.isFinite),
    );
    assertReceipt(
      Number.isFinite(purchasedAtMs) && Number.isFinite(paidUntilMs),
      'the purchase is not paid',
    );
    return {
      subscriptionId: await findOriginalToken(token, purchase, accessToken),
      purchasedAtMs,
      attestedAtMs,
      expiresAtMs: ENTITLED_STATES.includes(purchase.subscriptionState)
        ? paidUntilMs
        : Math.min(paidUntilMs, attestedAtMs),
    };
  };
}

module.exports = { createGooglePlayVerifier };
