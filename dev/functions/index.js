// Stops Google's auth library from probing for a Compute Engine metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const { initializeApp } = require('firebase-admin/app');
const {
  createVerifyProStatus,
} = require('../../functions/src/createVerifyProStatus');
const { verifySandboxReceipt } = require('./verifySandboxReceipt');

initializeApp();

exports.verifyProStatus = createVerifyProStatus({
  verifiers: new Map([['sandbox', verifySandboxReceipt]]),
});
