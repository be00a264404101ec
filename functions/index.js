const { initializeApp } = require('firebase-admin/app');
const { createStoreVerifiers } = require('./src/createStoreVerifiers');
const { createVerifyProStatus } = require('./src/createVerifyProStatus');

initializeApp();

exports.verifyProStatus = createVerifyProStatus({
  verifiers: createStoreVerifiers(process.env),
  secrets: ['GOOGLE_PLAY_SERVICE_ACCOUNT'],
});
