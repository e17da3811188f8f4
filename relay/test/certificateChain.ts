import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import jwt from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** Apple's library requires these marker extensions on the intermediate and the leaf. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([0x05, 0x00]);

async function issueCertificate(subject, extensions, issuer) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    },
    webcrypto,
  );
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Creates a chain with the structure of the App Store's, and a function that signs with it. */
export async function createCertificateChain() {
  const caExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [caExtension]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [caExtension, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jwt.sign(payload, KeyObject.from(leaf.privateKey), { algorithm: 'ES256', header: { x5c } }),
  };
}
