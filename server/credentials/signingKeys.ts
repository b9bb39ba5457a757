import {
  createPrivateKey,
  generateKeyPairSync,
  randomBytes,
  sign,
  type KeyObject,
} from 'node:crypto';
import { promisify } from 'node:util';

import type { Signer } from '@ptarmigan/domain/credentials/signedCode';
import type { PublicKeySet } from '@ptarmigan/domain/credentials/verificationData';
import { desc } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../database/connection';
import { acquireSharedLock } from '../database/locks';
import { OperatorError } from '../operatorError';
import { signingKeys } from './tables';

/** Signing holds this lock shared and rotation exclusively, so no code outlives a retired key. */
export const SIGNING_KEY_LOCK = 'signing-key';
const KEY_ID_BYTE_COUNT = 6;

// With a callback, `sign` runs on the thread pool, so a batch is signed on several cores.
const signAsync = promisify(sign);

export function createSigner(keyId: string, privateKey: KeyObject): Signer {
  return { keyId, signMessage: (message) => signAsync(null, message, privateKey) };
}

export async function createSigningKey(
  transaction: Transaction,
  signingSecret: string,
): Promise<Signer> {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const id = randomBytes(KEY_ID_BYTE_COUNT).toString('base64url');
  await transaction.insert(signingKeys).values({
    id,
    publicKey: String(publicKey.export({ format: 'jwk' }).x),
    encryptedPrivateKey: privateKey
      .export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: signingSecret })
      .toString(),
  });
  return createSigner(id, privateKey);
}

/** Returns the current key's signer, valid until `transaction` ends. Creates the first key. */
export async function loadSigner(transaction: Transaction, signingSecret: string): Promise<Signer> {
  await acquireSharedLock(transaction, SIGNING_KEY_LOCK);
  const [key] = await transaction
    .select()
    .from(signingKeys)
    .orderBy(desc(signingKeys.generation))
    .limit(1);
  if (!key) return createSigningKey(transaction, signingSecret);

  try {
    const privateKey = createPrivateKey({
      key: key.encryptedPrivateKey,
      passphrase: signingSecret,
    });
    return createSigner(key.id, privateKey);
  } catch {
    throw new OperatorError(`Setting SIGNING_SECRET does not decrypt signing key ${key.id}.`);
  }
}

export async function listPublicKeys(db: QueryExecutor): Promise<PublicKeySet> {
  const rows = await db
    .select({ kid: signingKeys.id, x: signingKeys.publicKey })
    .from(signingKeys)
    .orderBy(desc(signingKeys.generation));
  return {
    keys: rows.map((row) => ({ kty: 'OKP', crv: 'Ed25519', alg: 'EdDSA', use: 'sig', ...row })),
  };
}
