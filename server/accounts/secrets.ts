import { createHmac } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** Hashes with the library's defaults: Argon2id, 19 MiB, two passes. */
export function hashSecret(secret: string): Promise<string> {
  // Keyboards compose the same accented letter from different code points.
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without a `secretHash` as with one, so timing does not reveal a missing row. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash !== undefined) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}

/** An HMAC of `parts` under `signingSecret`, which a copy of the database cannot reproduce. */
export function computeMac(signingSecret: string, ...parts: string[]): string {
  return createHmac('sha256', signingSecret).update(JSON.stringify(parts)).digest('base64url');
}
