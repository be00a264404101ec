const { createAppStoreVerifier } = require('./createAppStoreVerifier');
const { createGooglePlayVerifier } = require('./createGooglePlayVerifier');

const GOOGLE_PLAY_API_URL =
  'https://androidpublisher.googleapis.com/androidpublisher/v3';

function parseList(text = '') {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Returns a verifier for each store whose variables are all set in `env`. */
function createStoreVerifiers(env) {
  const verifiers = new Map();
  const productIds = parseList(env.PRO_PRODUCT_IDS);
  if (productIds.length === 0) {
    return verifiers;
  }

  if (env.APP_STORE_BUNDLE_ID && env.APP_STORE_ROOT_CERTIFICATE) {
    verifiers.set(
      'appStore',
      createAppStoreVerifier({
        rootCertificateBase64: env.APP_STORE_ROOT_CERTIFICATE,
        bundleId: env.APP_STORE_BUNDLE_ID,
        environments: parseList(env.APP_STORE_ENVIRONMENTS || 'Production'),
        productIds,
      }),
    );
  }
  if (env.GOOGLE_PLAY_PACKAGE_NAME && env.GOOGLE_PLAY_SERVICE_ACCOUNT) {
    verifiers.set(
      'googlePlay',
      createGooglePlayVerifier({
        apiUrl: GOOGLE_PLAY_API_URL,
        serviceAccount: JSON.parse(env.GOOGLE_PLAY_SERVICE_ACCOUNT),
        packageName: env.GOOGLE_PLAY_PACKAGE_NAME,
        productIds,
      }),
    );
  }
  return verifiers;
}

module.exports = { createStoreVerifiers };
