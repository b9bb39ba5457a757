import assert from 'node:assert';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addCredentialUse } from '@ptarmigan/domain/harvests/credentialUse';
import type { HarvestContext } from '@ptarmigan/domain/harvests/validateHarvest';
import { parseOrNull, uuidSchema } from '@ptarmigan/domain/schemas';
import { and, eq, inArray } from 'drizzle-orm';

import { createNotCarriedError, resolveCustomerAccess } from '../accounts/access';
import type { Principal } from '../accounts/sessions';
import { credentials, UNUSED_CREDENTIAL } from '../credentials/tables';
import { customers } from '../customers/tables';
import type { Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';

/** Who is sending a report or validation, for whom, and when. These are columns of the record. */
interface Filing {
  accountId: string;
  customerId: string;
  disposition: 'accepted' | 'review';
  receivedAt: Date;
}

/**
 * Checks the account's access, and takes the customer's lock. That serializes concurrent repeats,
 * and makes a customer's rows commit in sequence order, so that a history cursor never skips one.
 */
export async function beginFiling(
  transaction: Transaction,
  principal: Principal,
  requestedCustomerId: string | null,
  receivedAt: Date,
): Promise<Filing> {
  const access = await resolveCustomerAccess(transaction, principal, requestedCustomerId);
  const { customerId, isRemoved } = access;
  await acquireLock(transaction, `harvests:${customerId}`);
  const disposition = isRemoved ? 'review' : 'accepted';
  return { accountId: principal.accountId, customerId, disposition, receivedAt };
}

/** A removed carrier may learn the answer to its own earlier request, and to nobody else's. */
export function assertMayRead(filing: Filing, row: { accountId: string }): void {
  if (filing.disposition === 'review' && row.accountId !== filing.accountId) {
    throw createNotCarriedError();
  }
}

/** Locks the credentials `credentialIds`, leaving out any that the customer does not hold. */
export async function lockHarvestContext(
  transaction: Transaction,
  { customerId, disposition, receivedAt }: Filing,
  credentialIds: (string | null)[],
): Promise<HarvestContext> {
  // The insert takes this lock anyway. Taking it first keeps the customer import's lock order.
  const [customer] = await transaction
    .select({ residency: customers.residency })
    .from(customers)
    .where(eq(customers.id, customerId))
    .for('key share');
  assert(customer, `Customer ${customerId} does not exist.`);

  const ids = credentialIds.flatMap((id) => parseOrNull(uuidSchema, id) ?? []);
  const rows = await transaction
    .select()
    .from(credentials)
    .where(and(eq(credentials.customerId, customerId), inArray(credentials.id, ids)))
    .orderBy(credentials.id)
    .for('no key update');
  return {
    today: getAlaskaDate(receivedAt),
    customerId,
    residency: customer.residency,
    // A record for review is kept whatever became of its ticket, which its sender must not learn.
    credentials: rows.map((row) =>
      addCredentialUse(disposition === 'review' ? { ...row, ...UNUSED_CREDENTIAL } : row),
    ),
  };
}
