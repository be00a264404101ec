const { assertReceipt } = require('../../functions/src/assertReceipt');

const TOKEN_PATTERN = /^([\w-]+):(\d{1,15}):(\d{1,15})$/;

/** Trusts any token of the form `subscriptionId:purchasedAtMs:expiresAtMs`. */
async function verifySandboxReceipt(token) {
  const match = TOKEN_PATTERN.exec(token);
  assertReceipt(match, 'token is not a sandbox receipt');
  return {
    subscriptionId: match[1],
    purchasedAtMs: Number(match[2]),
    attestedAtMs: Date.now(),
    expiresAtMs: Number(match[3]),
  };
}

module.exports = { verifySandboxReceipt };
