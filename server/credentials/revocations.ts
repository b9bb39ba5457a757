import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { eq } from 'drizzle-orm';

import { customers } from '../customers/tables';
import type { Database } from '../database/connection';
import { OperatorError } from '../operatorError';
import { credentials } from './tables';

interface RevokedCredential {
  number: string;
  type: string;
  holderName: string;
  wasAlreadyRevoked: boolean;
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
