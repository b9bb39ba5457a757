import { randomBytes } from 'node:crypto';

import { encodeSignedCode, type Signer } from '@ptarmigan/domain/credentials/signedCode';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { eq } from 'drizzle-orm';
import { v7 as generateOrderedUuid } from 'uuid';

import { customers, type Customer } from '../customers/tables';
import { matchAny, upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import type { RestoreData } from './restoreData';
import { credentials, UNUSED_CREDENTIAL, withdrawnSerials, type CredentialRow } from './tables';

export type Holder = Pick<Customer, 'id' | 'name' | 'dob' | 'residency'>;

export type CredentialDetails = Pick<
  CredentialRow,
  | 'number'
  | 'productCode'
  | 'kind'
  | 'type'
  | 'speciesCodes'
  | 'reportDue'
  | 'surcharge'
  | 'signature'
  | 'isPaper'
  | 'validFrom'
  | 'validTo'
  | 'issueDate'
>;

const SERIAL_BYTE_COUNT = 10;

/** Signs `credential` under a new random serial, unless `serial` is given. */
export async function signCredential(
  credential: Omit<CredentialRow, 'serial' | 'signedPayload'>,
  { name, dob, residency }: Holder,
  signer: Signer,
  serial: string = randomBytes(SERIAL_BYTE_COUNT).toString('hex'),
): Promise<CredentialRow> {
  const fields = { ...credential, serial, name, dob, residency };
  return { ...credential, serial, signedPayload: await encodeSignedCode(fields, signer) };
}

export function buildCredential(
  details: CredentialDetails,
  holder: Holder,
  signer: Signer,
  restoreData?: RestoreData,
): Promise<CredentialRow> {
  const identity = {
    // Random ids would make a large import write to every page of the primary key's index.
    id: generateOrderedUuid(),
    customerId: holder.id,
    normalizedNumber: normalizeIdentifier(details.number),
  };
  const credential = { ...details, ...identity, ...UNUSED_CREDENTIAL, ...restoreData };
  return signCredential(credential, holder, signer, restoreData?.serial);
}

export async function issueCredential(
  transaction: Transaction,
  signer: Signer,
  holder: Holder,
  details: CredentialDetails,
): Promise<CredentialRow> {
  const credential = await buildCredential(details, holder, signer);
  await transaction.insert(credentials).values(credential);
  return credential;
}

/** Adds the current serials of `replacedCredentials` to the revocation list. */
export async function withdrawSerials(
  transaction: Transaction,
  replacedCredentials: CredentialRow[],
): Promise<void> {
  const rows = replacedCredentials.map(({ serial, validTo }) => ({ serial, validTo }));
  await upsertRows(transaction, withdrawnSerials, withdrawnSerials.serial, rows);
}

/** Signs every credential of `customerIds` under a new serial, and withdraws the old serials. */
export async function reissueCredentials(
  transaction: Transaction,
  signer: Signer,
  customerIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ credential: credentials, holder: customers })
    .from(credentials)
    .innerJoin(customers, eq(customers.id, credentials.customerId))
    .where(matchAny(credentials.customerId, customerIds))
    .for('update', { of: credentials });

  const previous = rows.map(({ credential }) => credential);
  const reissued = await Promise.all(
    rows.map(({ credential, holder }) => signCredential(credential, holder, signer)),
  );
  await withdrawSerials(transaction, previous);
  await upsertRows(transaction, credentials, credentials.id, reissued);
}
