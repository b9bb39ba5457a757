import assert from 'node:assert';

import type { AcceptedReport } from '@ptarmigan/domain/credentials/credential';
import { tracksReport } from '@ptarmigan/domain/harvests/credentialUse';
import { isSingleUse, type HarvestRequest } from '@ptarmigan/domain/harvests/harvest';
import {
  findCredential,
  validateHarvest,
  type HarvestContext,
} from '@ptarmigan/domain/harvests/validateHarvest';
import { and, eq } from 'drizzle-orm';

import type { Principal } from '../accounts/sessions';
import { credentials } from '../credentials/tables';
import type { Database, Transaction } from '../database/connection';
import { HttpError } from '../http/httpError';
import { generateReferenceNumber } from '../referenceNumber';
import { areas } from '../regulations/tables';
import { assertMayRead, beginFiling, lockHarvestContext } from './filing';
import { harvests, type HarvestRow } from './tables';

/** Undefined until the agency has imported its areas. */
async function loadAreaIds(transaction: Transaction): Promise<string[] | undefined> {
  const rows = await transaction.select({ id: areas.id }).from(areas);
  return rows.length > 0 ? rows.map(({ id }) => id) : undefined;
}

/** A report that the server has lost keeps the number that its holder was given, if that is free. */
async function chooseConfirmationNumber(
  transaction: Transaction,
  { serverId }: HarvestRequest,
): Promise<string> {
  if (serverId === null) return generateReferenceNumber();
  const useCount = await transaction.$count(harvests, eq(harvests.confirmationNumber, serverId));
  return useCount === 0 ? serverId : generateReferenceNumber();
}

export function summarizeReport({ outcome, date, receivedAt }: HarvestRow): AcceptedReport {
  return { outcome, date, receivedAt: receivedAt.toISOString() };
}

async function markReported(
  transaction: Transaction,
  context: HarvestContext,
  acceptedReport: AcceptedReport,
): Promise<void> {
  for (const credential of context.credentials.filter(tracksReport)) {
    await transaction
      .update(credentials)
      .set(isSingleUse(credential) ? { acceptedReport, status: 'used' } : { acceptedReport })
      .where(eq(credentials.id, credential.id));
  }
}

/**
 * Stores the harvest and marks its ticket and tag as used, or throws a 422. A repeated `request.id`
 * returns the stored row, whatever the other fields hold.
 */
export function acceptHarvest(
  db: Database,
  principal: Principal,
  request: HarvestRequest,
  now: Date,
): Promise<HarvestRow> {
  return db.transaction(async (transaction) => {
    const filing = await beginFiling(transaction, principal, request.customerId, now);
    const [existingRow] = await transaction
      .select()
      .from(harvests)
      .where(and(eq(harvests.customerId, filing.customerId), eq(harvests.id, request.id)));
    if (existingRow) {
      assertMayRead(filing, existingRow);
      return existingRow;
    }

    const { credentialId, lockingTagId, areaId, date, count } = request;
    const context = await lockHarvestContext(transaction, filing, [credentialId, lockingTagId]);
    const areaIds = areaId === null ? undefined : await loadAreaIds(transaction);
    const errors = validateHarvest(request, { ...context, areaIds });
    const messages = Object.values(errors);
    if (messages.length > 0) {
      const lacksCredential = [credentialId, lockingTagId].some(
        (id) => id !== null && !findCredential(context, id),
      );
      const code = lacksCredential ? 'unknown_credential' : 'harvest_rejected';
      throw new HttpError(422, code, messages.join(' '), { fields: errors });
    }
    assert(date !== null && count !== null, 'validateHarvest accepted a null date or count.');

    const confirmationNumber = await chooseConfirmationNumber(transaction, request);
    const [row] = await transaction
      .insert(harvests)
      .values({ ...request, ...filing, date, count, confirmationNumber })
      .returning();
    assert(row, 'The insert into harvests returned no row.');
    if (row.disposition === 'accepted')
      await markReported(transaction, context, summarizeReport(row));
    return row;
  });
}
