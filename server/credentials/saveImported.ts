import assert from 'node:assert';

import type { Signer } from '@ptarmigan/domain/credentials/signedCode';

import { customers } from '../customers/tables';
import { matchAny, upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import { buildCredential, withdrawSerials, type CredentialDetails } from './issuing';
import type { RestoreData } from './restoreData';
import { credentials, type CredentialRow } from './tables';

/** The part of a credential that an import decides. */
export type ImportedFields = Omit<CredentialDetails, 'signature'> & { customerId: string };

export interface CredentialChange {
  fields: ImportedFields;
  /** Only fields outside the signed code have changed, so the code on phones stays valid. */
  keepsCode: boolean;
  restoreData?: RestoreData;
}

async function signChanges(
  transaction: Transaction,
  signer: Signer,
  changes: CredentialChange[],
): Promise<CredentialRow[]> {
  const { id, name, dob, residency } = customers;
  const holderIds = changes.map(({ fields }) => fields.customerId);
  // The lock excludes a correction in the app, which would outdate the signed details.
  const holders = await transaction
    .select({ id, name, dob, residency })
    .from(customers)
    .where(matchAny(id, holderIds))
    .for('key share');
  const holdersById = new Map(holders.map((holder) => [holder.id, holder]));
  return Promise.all(
    changes.map(({ fields, restoreData }) => {
      const holder = holdersById.get(fields.customerId);
      assert(holder, `Customer ${fields.customerId} does not exist.`);
      return buildCredential({ ...fields, signature: null }, holder, signer, restoreData);
    }),
  );
}

export async function saveImportedCredentials(
  transaction: Transaction,
  signer: Signer,
  changes: CredentialChange[],
): Promise<void> {
  const signedRows = await signChanges(transaction, signer, changes);
  const keys = signedRows.map((row) => row.normalizedNumber);
  // Status and serial are read under a row lock, so a concurrent harvest or revocation is kept.
  const replacedRows = await transaction
    .select()
    .from(credentials)
    .where(matchAny(credentials.normalizedNumber, keys))
    .orderBy(credentials.id)
    .for('update');
  const replacedByKey = new Map(replacedRows.map((row) => [row.normalizedNumber, row]));

  const withdrawnRows: CredentialRow[] = [];
  const rows = signedRows.map((row, index): CredentialRow => {
    const replaced = replacedByKey.get(row.normalizedNumber);
    if (!replaced) return row;
    if (changes[index]?.keepsCode) {
      return {
        ...replaced,
        isPaper: row.isPaper,
        reportDue: row.reportDue,
        surcharge: row.surcharge,
      };
    }
    withdrawnRows.push(replaced);
    const { id, status, barsProduct, validations, acceptedReport } = replaced;
    const signature = replaced.customerId === row.customerId ? replaced.signature : null;
    return { ...row, id, status, barsProduct, validations, acceptedReport, signature };
  });
  await withdrawSerials(transaction, withdrawnRows);
  await upsertRows(transaction, credentials, credentials.id, rows);
}
