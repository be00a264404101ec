const { HttpsError, onCall } = require('firebase-functions/https');
const { doesAccountExist } = require('./doesAccountExist');
const { recordSubscription } = require('./recordSubscription');

const MAX_TOKEN_LENGTH = 20000;

/**
 * @typedef {object} Subscription What a store confirmed about one receipt.
 * @property {string} subscriptionId Constant across renewals.
 * @property {number} purchasedAtMs Start of the purchase the receipt covers.
 * @property {number} attestedAtMs When the store attested to this state.
 * @property {number} expiresAtMs End of access, earlier after a revocation.
 */

function parseReceipt(data) {
  const { store, token } = data?.receipt ?? {};
  if (typeof store !== 'string') {
    throw new HttpsError('invalid-argument', 'receipt.store must be a string.');
  }
  if (typeof token !== 'string' || !token || token.length > MAX_TOKEN_LENGTH) {
    throw new HttpsError(
      'invalid-argument',
      `receipt.token must be a string of 1 to ${MAX_TOKEN_LENGTH} characters.`,
    );
  }
  return { store, token };
}

/**
 * Returns the callable. `verifiers` maps a store name to
 * `(token) => Promise<Subscription>`; a receipt of any other store is refused.
 */
function createVerifyProStatus({ verifiers, secrets = [] }) {
  return onCall({ secrets }, async ({ auth, data }) => {
    // An ID token stays valid for up to an hour after its account is deleted.
    if (!auth || !(await doesAccountExist(auth.uid))) {
      throw new HttpsError('unauthenticated', 'A signed-in user is required.');
    }
    const { store, token } = parseReceipt(data);
    if (!verifiers.has(store)) {
      throw new HttpsError(
        'failed-precondition',
        'No verifier is configured for receipt.store.',
      );
    }
    const subscription = await verifiers.get(store)(token);
    return recordSubscription({ accountId: auth.uid, store, subscription });
  });
}

module.exports = { createVerifyProStatus };
