import { randomUUID, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

export const DAY_MS = 86400000;
export const BUNDLE_ID = 'com.seamline.estimator';
export const PRODUCT_ID = 'pro.yearly';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate({
  name,
  issuer,
  isAuthority,
  markerOid,
  notAfterMs = Date.now() + 900 * DAY_MS,
}) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await x509.X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date(Date.now() - 900 * DAY_MS),
      notAfter: new Date(notAfterMs),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [
        new x509.BasicConstraintsExtension(isAuthority, undefined, true),
        ...(markerOid ? [new x509.Extension(markerOid, false, DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { name, keys, base64: certificate.toString('base64') };
}

export function createRoot() {
  return createCertificate({ name: 'Test root', isAuthority: true });
}

/** Returns `[leaf, intermediate, root]`, shaped like the App Store's chain. */
export async function createChain(root, overrides = {}) {
  const intermediate = await createCertificate({
    name: 'Test intermediate',
    issuer: root,
    isAuthority: true,
    markerOid: INTERMEDIATE_MARKER_OID,
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Test leaf',
    issuer: intermediate,
    isAuthority: false,
    markerOid: LEAF_MARKER_OID,
    ...overrides.leaf,
  });
  return [leaf, intermediate, root];
}

export function createTransaction(overrides) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    purchaseDate: Date.now() - DAY_MS,
    signedDate: Date.now() - DAY_MS,
    expiresDate: Date.now() + 30 * DAY_MS,
    ...overrides,
  };
}

export function signTransaction(transaction, chain) {
  return new CompactSign(new TextEncoder().encode(JSON.stringify(transaction)))
    .setProtectedHeader({
      alg: 'ES256',
      x5c: chain.map(certificate => certificate.base64),
    })
    .sign(chain[0].keys.privateKey);
}
