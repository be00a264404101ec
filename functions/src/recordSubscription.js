const { createHash } = require('node:crypto');
const { getFirestore } = require('firebase-admin/firestore');
const { HttpsError } = require('firebase-functions/https');
const { doesAccountExist } = require('./doesAccountExist');

/** Hashed, because a Google Play token is both secret and too long for an id. */
function getReceiptId(store, subscriptionId) {
  const hash = createHash('sha256').update(subscriptionId).digest('hex');
  return `${store}-${hash}`;
}

/**
 * A later purchase wins. For the same purchase the later attestation wins, so a
 * receipt from before a refund cannot undo the refund.
 */
function selectNewerState(stored, incoming) {
  if (!stored) {
    return incoming;
  }
  const leadMs =
    incoming.purchasedAtMs - stored.purchasedAtMs ||
    incoming.attestedAtMs - stored.attestedAtMs;
  return leadMs >= 0 ? incoming : stored;
}

function computeStatus(receipts) {
  const expiresAtMs = Math.max(...receipts.map(receipt => receipt.expiresAtMs));
  return {
    proActive: expiresAtMs > Date.now(),
    proExpiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/**
 * Binds `subscription` to `accountId`, stores the entitlement that all of the
 * account's subscriptions give, and resolves to `{ proActive, proExpiresAt }`.
 */
function recordSubscription({ accountId, store, subscription }) {
  const firestore = getFirestore();
  const receipts = firestore.collection('receipts');
  const entitlements = firestore.collection('entitlements');
  const { subscriptionId, ...incoming } = subscription;
  const receiptRef = receipts.doc(getReceiptId(store, subscriptionId));

  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(receiptRef)).data();
    const isTransfer = stored !== undefined && stored.accountId !== accountId;
    if (isTransfer && (await doesAccountExist(stored.accountId))) {
      throw new HttpsError(
        'already-exists',
        'The subscription belongs to another account.',
      );
    }
    const accountReceipts = await transaction.get(
      receipts.where('accountId', '==', accountId),
    );
    const otherReceipts = accountReceipts.docs
      .filter(snapshot => snapshot.id !== receiptRef.id)
      .map(snapshot => snapshot.data());
    const receipt = { ...selectNewerState(stored, incoming), accountId };
    const status = computeStatus([receipt, ...otherReceipts]);

    if (isTransfer) {
      transaction.delete(entitlements.doc(stored.accountId));
    }
    transaction.set(receiptRef, receipt);
    transaction.set(entitlements.doc(accountId), status, { merge: true });
    return status;
  });
}

module.exports = { recordSubscription };
