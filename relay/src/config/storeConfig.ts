import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod';

import { commaSeparatedListSchema, positiveIntegerSchema } from './parseEnvironment';

/** Returns a schema that reads the file at a path and outputs `parseContent` of it. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      // The parser's own message can quote the secret.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseCertificate(content: Buffer): Buffer {
  return new X509Certificate(content).raw;
}

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

function parseServiceAccount(content: Buffer): { email: string; key: string } {
  const account = serviceAccountSchema.parse(JSON.parse(content.toString()));
  return { email: account.client_email, key: parsePrivateKey(account.private_key) };
}

export const storeConfigSchema = z
  .object({
    APPLE_APP_ID: positiveIntegerSchema,
    APPLE_ISSUER_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY_FILE: createFileSchema('PEM private key', parsePrivateKey),
    APPLE_ROOT_CERTIFICATE_FILES: commaSeparatedListSchema.pipe(
      z.array(createFileSchema('X.509 certificate', parseCertificate)),
    ),
    GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema('service account JSON key', parseServiceAccount),
  })
  .transform((variables) => ({
    apple: {
      appId: variables.APPLE_APP_ID,
      issuerId: variables.APPLE_ISSUER_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY_FILE,
      rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
    },
    google: variables.GOOGLE_SERVICE_ACCOUNT_FILE,
  }));

export type StoreConfig = z.infer<typeof storeConfigSchema>;
