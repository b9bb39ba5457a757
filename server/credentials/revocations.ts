import { isSingleUse } from '@ptarmigan/domain/harvests/harvest';
import { overlapsPeriod } from '@ptarmigan/domain/store/term';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { and, eq, ne } from 'drizzle-orm';

import { customers } from '../customers/tables';
import type { Database, Transaction } from '../database/connection';
import { OperatorError } from '../operatorError';
import { credentials, type CredentialRow } from './tables';

async function lockCredential(
  transaction: Transaction,
  number: string,
): Promise<{ credential: CredentialRow; description: string }> {
  const [row] = await transaction
    .select({ credential: credentials, holderName: customers.name })
    .from(credentials)
    .innerJoin(customers, eq(customers.id, credentials.customerId))
    .where(eq(credentials.normalizedNumber, normalizeIdentifier(number)))
    .for('no key update', { of: credentials });
  if (!row) throw new OperatorError(`No credential has the number "${number}".`);

  const { credential, holderName } = row;
  return { credential, description: `${credential.number} (${credential.type}, ${holderName})` };
}

/** For a credential that is already revoked, only `barsProduct` changes. */
export function revokeCredential(
  db: Database,
  number: string,
  { barsProduct }: Pick<CredentialRow, 'barsProduct'>,
): Promise<{ description: string; wasAlreadyRevoked: boolean }> {
  return db.transaction(async (transaction) => {
    const { credential, description } = await lockCredential(transaction, number);
    await transaction
      .update(credentials)
      .set({ status: 'revoked', barsProduct })
      .where(eq(credentials.id, credential.id));
    return { description, wasAlreadyRevoked: credential.status === 'revoked' };
  });
}

/** The numbers of the holder's unrevoked credentials for the same product and dates. */
async function listDuplicateNumbers(
  transaction: Transaction,
  revoked: CredentialRow,
): Promise<string[]> {
  const rows = await transaction
    .select()
    .from(credentials)
    .where(
      and(
        eq(credentials.customerId, revoked.customerId),
        eq(credentials.productCode, revoked.productCode),
        ne(credentials.status, 'revoked'),
      ),
    );
  return rows.filter((row) => overlapsPeriod(row, revoked)).map(({ number }) => number);
}

/** Keeps the serial, so the code on a phone that has not synced since verifies again. */
export function reinstateCredential(
  db: Database,
  number: string,
): Promise<{ description: string; duplicateNumbers: string[] }> {
  return db.transaction(async (transaction) => {
    const { credential, description } = await lockCredential(transaction, number);
    if (credential.status !== 'revoked') throw new OperatorError(`${description} is not revoked.`);

    const duplicateNumbers = await listDuplicateNumbers(transaction, credential);
    const isUsed = isSingleUse(credential) && credential.acceptedReport !== null;
    await transaction
      .update(credentials)
      .set({ status: isUsed ? 'used' : 'active', barsProduct: false })
      .where(eq(credentials.id, credential.id));
    return { description, duplicateNumbers };
  });
}
