import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCertificateChain } from './certificateChain';

const PEM_ENCODING = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};

const directories = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Writes new store credentials to temporary files, and returns the variables that name them. */
export async function createStoreEnvironment() {
  const directory = mkdtempSync(join(tmpdir(), 'relay-credentials-'));
  directories.push(directory);

  function writeFile(name, content) {
    const path = join(directory, name);
    writeFileSync(path, content);
    return path;
  }

  const chain = await createCertificateChain();
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODING });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM_ENCODING });
  const serviceAccount = { client_email: 'relay@example.com', private_key: googleKeys.privateKey };

  return {
    chain,
    applePublicKey: appleKeys.publicKey,
    googlePublicKey: googleKeys.publicKey,
    environment: {
      APPLE_APP_ID: '1234567890',
      APPLE_ISSUER_ID: 'test-issuer',
      APPLE_KEY_ID: 'TESTKEY123',
      APPLE_PRIVATE_KEY_FILE: writeFile('apple.p8', appleKeys.privateKey),
      APPLE_ROOT_CERTIFICATE_FILES: writeFile('root.cer', chain.rootCertificate),
      GOOGLE_SERVICE_ACCOUNT_FILE: writeFile('google.json', JSON.stringify(serviceAccount)),
    },
  };
}
