import { generateKeyPairSync, randomBytes } from 'node:crypto';

import type { SignedFields } from '@ptarmigan/domain/credentials/signedCode';
import type { PublicKeySet } from '@ptarmigan/domain/credentials/verificationData';
import { createSigner } from '@ptarmigan/server/credentials/signingKeys';
import { credentials } from '@ptarmigan/server/credentials/tables';
import { eq } from 'drizzle-orm';

import type { TestBackend } from './testBackend';

export const SAMPLE_FIELDS: SignedFields = {
  serial: '5f3c9a71e2084bd6c410',
  name: 'Paul Iñuŋŋuaq',
  dob: '1975-01-01',
  number: '7K3M-9Q2X-WD4B',
  kind: 'fishing',
  type: 'Resident sport fishing licence',
  residency: 'resident',
  validFrom: '2027-01-01',
  validTo: '2027-12-31',
  issueDate: '2026-12-15',
};

/** A signer with a new key, and the key set that publishes it. */
export function createTestKey() {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const kid = randomBytes(6).toString('base64url');
  const x = publicKey.export({ format: 'jwk' }).x!;
  const signer = createSigner(kid, privateKey);
  const keySet: PublicKeySet = {
    keys: [{ kty: 'OKP', crv: 'Ed25519', alg: 'EdDSA', use: 'sig', kid, x }],
  };
  return { signer, keySet };
}

/** The verdict that `admin verify` prints for `code`. */
export async function getVerdictLabel(backend: TestBackend, code: string) {
  const { stdout } = await backend.runAdmin('verify', code);
  return stdout.split('\n')[0];
}

export async function loadCredential({ db }: TestBackend, number: string) {
  const [credential] = await db.select().from(credentials).where(eq(credentials.number, number));
  return credential;
}
