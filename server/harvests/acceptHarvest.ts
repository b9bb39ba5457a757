import assert from 'node:assert';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { isSingleUse, type HarvestRequest } from '@ptarmigan/domain/harvests/harvest';
import { validateHarvest } from '@ptarmigan/domain/harvests/validateHarvest';
import { parseOrNull, uuidSchema } from '@ptarmigan/domain/schemas';
import { and, eq, inArray } from 'drizzle-orm';

import { requireCustomerId, type Principal } from '../accounts/sessions';
import { credentials, type CredentialRow } from '../credentials/tables';
import { customers } from '../customers/tables';
import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { HttpError } from '../http/httpError';
import { generateReferenceNumber } from '../referenceNumber';
import { harvests, type HarvestRow } from './tables';

/** Locks the credentials that `request` names, leaving out any that the customer does not hold. */
function lockCredentials(
  transaction: Transaction,
  customerId: string,
  request: HarvestRequest,
): Promise<CredentialRow[]> {
  const ids = [request.credentialId, request.lockingTagId].flatMap(
    (id) => parseOrNull(uuidSchema, id) ?? [],
  );
  return transaction
    .select()
    .from(credentials)
    .where(and(eq(credentials.customerId, customerId), inArray(credentials.id, ids)))
    .orderBy(credentials.id)
    .for('no key update');
}

/**
 * Stores the harvest and marks its ticket and tag as used, or throws a 422. A repeated `request.id`
 * returns the first acceptance, whatever the other fields hold.
 */
export function acceptHarvest(
  db: Database,
  principal: Principal,
  request: HarvestRequest,
  now: Date,
): Promise<HarvestRow> {
  const { accountId } = principal;
  return db.transaction(async (transaction) => {
    // Serializes concurrent repeats. It also makes an account's rows commit in sequence order, so
    // that a history cursor never skips one.
    await acquireLock(transaction, `harvests:${accountId}`);
    const [existingRow] = await transaction
      .select()
      .from(harvests)
      .where(and(eq(harvests.accountId, accountId), eq(harvests.id, request.id)));
    if (existingRow) return existingRow;

    const customerId = requireCustomerId(principal);
    // The insert takes this lock anyway. Taking it first keeps the customer import's lock order.
    const [customer] = await transaction
      .select({ residency: customers.residency })
      .from(customers)
      .where(eq(customers.id, customerId))
      .for('key share');
    assert(customer, `Customer ${customerId} does not exist.`);
    const namedCredentials = await lockCredentials(transaction, customerId, request);

    const errors = validateHarvest(request, {
      today: getAlaskaDate(now),
      residency: customer.residency,
      credentials: namedCredentials,
    });
    const messages = Object.values(errors);
    if (messages.length > 0) {
      throw new HttpError(422, 'harvest_rejected', messages.join(' '), { fields: errors });
    }
    const { date, count } = request;
    assert(date !== null && count !== null, 'validateHarvest accepted a null date or count.');

    const consumedIds = namedCredentials.filter(isSingleUse).map(({ id }) => id);
    if (consumedIds.length > 0) {
      await transaction
        .update(credentials)
        .set({ status: 'used' })
        .where(inArray(credentials.id, consumedIds));
    }
    const confirmationNumber = generateReferenceNumber();
    const [row] = await transaction
      .insert(harvests)
      .values({
        ...request,
        date,
        count,
        accountId,
        customerId,
        confirmationNumber,
        receivedAt: now,
      })
      .returning();
    assert(row, 'The insert into harvests returned no row.');
    return row;
  });
}
