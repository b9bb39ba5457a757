import { eq, gt, lt } from 'drizzle-orm';

import { customers } from '../customers/tables';
import { upsertRows } from '../database/bulk';
import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { IMPORT_LOCK } from '../imports/runImport';
import { signCredential } from './issuing';
import { createSigningKey, loadSigner, SIGNING_KEY_LOCK } from './signingKeys';
import { credentials, signingKeys, type CredentialRow } from './tables';

const BATCH_ROW_COUNT = 2000;

/** Creates the key that signs from now on, and returns its id. Older keys stay published. */
export function rotateSigningKey(
  db: Database,
  signingSecret: string,
  { isNewSecret }: { isNewSecret: boolean },
): Promise<string> {
  return db.transaction(async (transaction) => {
    // Waiting for SIGNING_KEY_LOCK blocks sales, so first wait here for a long import to end.
    await acquireLock(transaction, IMPORT_LOCK);
    await acquireLock(transaction, SIGNING_KEY_LOCK);
    // A mistyped secret would store a key that the server cannot decrypt; loadSigner throws on it.
    const hasKey = (await transaction.$count(signingKeys)) > 0;
    if (hasKey && !isNewSecret) await loadSigner(transaction, signingSecret);
    return (await createSigningKey(transaction, signingSecret)).keyId;
  });
}

async function signNextBatch(
  transaction: Transaction,
  signingSecret: string,
  afterId: string | undefined,
): Promise<CredentialRow[]> {
  // An import locks the same rows in another order, which could deadlock.
  await acquireLock(transaction, IMPORT_LOCK);
  const signer = await loadSigner(transaction, signingSecret);
  const rows = await transaction
    .select({ credential: credentials, holder: customers })
    .from(credentials)
    .innerJoin(customers, eq(customers.id, credentials.customerId))
    .where(afterId === undefined ? undefined : gt(credentials.id, afterId))
    .orderBy(credentials.id)
    .limit(BATCH_ROW_COUNT)
    .for('update', { of: credentials });

  // The serials stay, so the revocation list covers both the old codes and the new ones.
  const signedRows = await Promise.all(
    rows.map(({ credential, holder }) =>
      signCredential(credential, holder, signer, credential.serial),
    ),
  );
  await upsertRows(transaction, credentials, credentials.id, signedRows);
  return signedRows;
}

/**
 * Signs every credential with the current key, and returns how many there are. Each batch commits
 * separately, so sales and harvest reports continue meanwhile.
 */
export async function signAllCredentials(
  db: Database,
  signingSecret: string,
  reportProgress: (message: string) => void,
): Promise<number> {
  const totalCount = await db.$count(credentials);
  let signedCount = 0;
  let lastId: string | undefined;
  do {
    const batch = await db.transaction((transaction) =>
      signNextBatch(transaction, signingSecret, lastId),
    );
    signedCount += batch.length;
    lastId = batch.at(-1)?.id;
    reportProgress(`Signed ${signedCount} of ${totalCount} credentials`);
  } while (lastId !== undefined);
  return signedCount;
}

/** Deletes the keys that were created before `keyId`, and returns their ids. */
export async function deleteOlderKeys(db: Database, keyId: string): Promise<string[]> {
  const generation = db
    .select({ generation: signingKeys.generation })
    .from(signingKeys)
    .where(eq(signingKeys.id, keyId));
  const deletedKeys = await db
    .delete(signingKeys)
    .where(lt(signingKeys.generation, generation))
    .returning({ id: signingKeys.id });
  return deletedKeys.map(({ id }) => id);
}
