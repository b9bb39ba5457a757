import type { Revocations } from '@ptarmigan/domain/credentials/verificationData';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { and, eq, gte, isNull, ne, or, sql, type Column, type SQL } from 'drizzle-orm';

import { customers } from '../customers/tables';
import type { Database } from '../database/connection';
import { OperatorError } from '../operatorError';
import { credentials, withdrawnSerials } from './tables';

type SerialLists = Pick<Revocations, 'revoked' | 'used' | 'withdrawn'>;

interface RevokedCredential {
  number: string;
  type: string;
  holderName: string;
  wasAlreadyRevoked: boolean;
}

/** Lists the serials of codes that are not valid although they have not expired at `now`. */
export async function listRevocations(db: Database, now: Date): Promise<Revocations> {
  const matchUnexpired = (validTo: Column): SQL | undefined =>
    or(isNull(validTo), gte(validTo, getAlaskaDate(now)));

  // One statement reads one snapshot, so a serial that moves between the tables is not missed.
  const rows = await db
    .select({ serial: credentials.serial, list: sql<keyof SerialLists>`${credentials.status}` })
    .from(credentials)
    .where(and(ne(credentials.status, 'active'), matchUnexpired(credentials.validTo)))
    .unionAll(
      db
        .select({ serial: withdrawnSerials.serial, list: sql<keyof SerialLists>`'withdrawn'` })
        .from(withdrawnSerials)
        .where(matchUnexpired(withdrawnSerials.validTo)),
    );

  const lists: SerialLists = { revoked: [], used: [], withdrawn: [] };
  for (const { serial, list } of rows) lists[list].push(serial);
  return { serverTime: now.toISOString(), ...lists };
}

export async function revokeCredential(db: Database, number: string): Promise<RevokedCredential> {
  const [row] = await db
    .select({ credential: credentials, holderName: customers.name })
    .from(credentials)
    .innerJoin(customers, eq(customers.id, credentials.customerId))
    .where(eq(credentials.normalizedNumber, normalizeIdentifier(number)));
  if (!row) throw new OperatorError(`No credential has the number "${number}".`);

  const { credential, holderName } = row;
  await db.update(credentials).set({ status: 'revoked' }).where(eq(credentials.id, credential.id));
  return {
    number: credential.number,
    type: credential.type,
    holderName,
    wasAlreadyRevoked: credential.status === 'revoked',
  };
}
