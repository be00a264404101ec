const { HttpsError } = require('firebase-functions/https');

function createReceiptError(reason) {
  return new HttpsError('permission-denied', `Receipt refused: ${reason}.`);
}

function assertReceipt(condition, reason) {
  if (!condition) {
    throw createReceiptError(reason);
  }
}

module.exports = { assertReceipt, createReceiptError };
