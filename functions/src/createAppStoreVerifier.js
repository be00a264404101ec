const { X509Certificate } = require('node:crypto');
const { compactVerify, decodeProtectedHeader } = require('jose');
const { assertReceipt, createReceiptError } = require('./assertReceipt');

// Apple's root also certifies keys that any developer can obtain. These marker
// extensions (DER-encoded object identifiers) single out the App Store's own:
// 1.2.840.113635.100.6.11.1 on the leaf, 1.2.840.113635.100.6.2.1 on its issuer.
const LEAF_MARKER_OID = Buffer.from('060a2a864886f76364060b01', 'hex');
const INTERMEDIATE_MARKER_OID = Buffer.from('060a2a864886f76364060201', 'hex');

function parseCertificate(base64Der) {
  return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

/** Verifies the signature only; the caller decides whether to trust `leaf`. */
async function parseSignedTransaction(token) {
  try {
    const [leaf, intermediate] = decodeProtectedHeader(token)
      .x5c.slice(0, 2)
      .map(parseCertificate);
    const { payload } = await compactVerify(token, leaf.publicKey, {
      algorithms: ['ES256'],
    });
    const transaction = JSON.parse(Buffer.from(payload).toString());
    return { leaf, intermediate, transaction };
  } catch {
    throw createReceiptError(
      'token is not an ES256 JWS signed by its x5c leaf',
    );
  }
}

function isIssuedBy(certificate, issuer) {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(certificate, timeMs) {
  return (
    Date.parse(certificate.validFrom) <= timeMs &&
    timeMs <= Date.parse(certificate.validTo)
  );
}

function assertChain({ leaf, intermediate, root, signedAtMs }) {
  assertReceipt(
    intermediate &&
      isIssuedBy(leaf, intermediate) &&
      isIssuedBy(intermediate, root),
    'x5c does not chain to the configured root',
  );
  assertReceipt(
    leaf.raw.includes(LEAF_MARKER_OID) &&
      intermediate.raw.includes(INTERMEDIATE_MARKER_OID),
    'x5c is not an App Store signing chain',
  );
  assertReceipt(
    [leaf, intermediate, root].every(each => isValidAt(each, signedAtMs)),
    'a certificate was not valid at signedDate',
  );
}

/** Returns a verifier of StoreKit 2 signed transactions. It needs no network. */
function createAppStoreVerifier({
  rootCertificateBase64,
  bundleId,
  environments,
  productIds,
}) {
  const root = parseCertificate(rootCertificateBase64);

  return async function verifyAppStoreReceipt(token) {
    const { leaf, intermediate, transaction } =
      await parseSignedTransaction(token);
    assertChain({
      leaf,
      intermediate,
      root,
      signedAtMs: transaction?.signedDate,
    });
    assertReceipt(transaction.bundleId === bundleId, 'bundleId differs');
    assertReceipt(
      environments.includes(transaction.environment),
      'environment is not accepted',
    );
    assertReceipt(
      productIds.includes(transaction.productId),
      'productId is not a Pro plan',
    );
    assertReceipt(
      typeof transaction.originalTransactionId === 'string' &&
        Number.isFinite(transaction.purchaseDate) &&
        Number.isFinite(transaction.expiresDate),
      'the transaction is not a subscription',
    );
    return {
      subscriptionId: `${transaction.environment}:${transaction.originalTransactionId}`,
      purchasedAtMs: transaction.purchaseDate,
      attestedAtMs: transaction.signedDate,
      expiresAtMs: Math.min(
        transaction.expiresDate,
        transaction.revocationDate ?? Infinity,
      ),
    };
  };
}

module.exports = { createAppStoreVerifier };
