import assert from 'node:assert';

import { checkValidation } from '@ptarmigan/domain/harvests/validateHarvest';
import type { ValidationRequest } from '@ptarmigan/domain/harvests/validation';
import { and, eq } from 'drizzle-orm';

import type { Principal } from '../accounts/sessions';
import { credentials } from '../credentials/tables';
import type { Database } from '../database/connection';
import { HttpError } from '../http/httpError';
import { assertMayRead, beginFiling, lockHarvestContext } from './filing';
import { validations, type ValidationRow } from './tables';

function createUnknownCredentialError(): HttpError {
  const message = 'The agency has no record of this ticket, tag or permit.';
  return new HttpError(422, 'unknown_credential', message);
}

/**
 * Stores the validation for the credential's holder, or throws a 422. A repeated `request.id`
 * returns the stored row.
 */
export function acceptValidation(
  db: Database,
  principal: Principal,
  request: ValidationRequest,
  now: Date,
): Promise<ValidationRow> {
  const { id, credentialId, date } = request;
  return db.transaction(async (transaction) => {
    const [holder] = await transaction
      .select({ id: credentials.customerId })
      .from(credentials)
      .where(eq(credentials.id, credentialId));
    if (!holder) throw createUnknownCredentialError();

    const filing = await beginFiling(transaction, principal, holder.id, now);
    const [existingRow] = await transaction
      .select()
      .from(validations)
      .where(and(eq(validations.customerId, holder.id), eq(validations.id, id)));
    if (existingRow) {
      assertMayRead(filing, existingRow);
      return existingRow;
    }

    const context = await lockHarvestContext(transaction, filing, [credentialId]);
    // An import may have moved the credential to another customer before it was locked.
    const [credential] = context.credentials;
    if (!credential) throw createUnknownCredentialError();
    const message = checkValidation(request, credential, context.today);
    if (message !== undefined) throw new HttpError(422, 'validation_rejected', message);

    const validatedAt = new Date(request.validatedAt);
    const [row] = await transaction
      .insert(validations)
      .values({ ...request, ...filing, validatedAt })
      .returning();
    assert(row, 'The insert into validations returned no row.');
    if (row.disposition === 'accepted') {
      const summary = { id: row.id, date, validatedAt: validatedAt.toISOString() };
      await transaction
        .update(credentials)
        .set({ validations: [...credential.validations, summary] })
        .where(eq(credentials.id, credentialId));
    }
    return row;
  });
}
