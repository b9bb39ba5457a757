import {
  credentialsResponseSchema,
  type Credential,
  type CredentialsResponse,
} from '@ptarmigan/domain/credentials/credential';
import { getCredentialStatus } from '@ptarmigan/domain/credentials/status';
import { publicKeySetSchema } from '@ptarmigan/domain/credentials/verificationData';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { getYear, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { eq } from 'drizzle-orm';

import { executeAuthenticated, principalSubquery, SESSION_SECURITY } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { listPublicKeys } from './signingKeys';
import { credentials, type CredentialRow } from './tables';

function serializeCredential(
  row: CredentialRow,
  userId: string,
  today: CalendarDate,
  fetchedAt: string,
): Credential {
  const hasOwnSpecies = row.kind === 'lockingTag' || row.speciesCodes.length === 1;
  return {
    id: row.id,
    userId,
    kind: row.kind,
    code: row.productCode,
    type: row.type,
    year: getYear(row.validFrom),
    number: row.number,
    validFrom: row.validFrom,
    validTo: row.validTo,
    issueDate: row.issueDate,
    permanent: row.validTo === null,
    status: getCredentialStatus(row, today) === 'expired' ? 'expired' : row.status,
    speciesCode: hasOwnSpecies ? (row.speciesCodes[0] ?? null) : null,
    speciesCodes: row.speciesCodes,
    signedPayload: row.signedPayload,
    fetchedAt,
  };
}

export function registerCredentialRoutes(
  server: ApiServer,
  { db, clock, agencyName }: ServerDependencies,
): void {
  // This is the busiest route, so one query both authenticates and reads.
  const credentialsQuery = db
    .select()
    .from(principalSubquery)
    .leftJoin(credentials, eq(credentials.customerId, principalSubquery.customerId))
    .prepare('select_customer_credentials');

  server.get(
    '/credentials',
    {
      schema: {
        summary: "List the account's credentials",
        security: SESSION_SECURITY,
        response: { 200: credentialsResponseSchema },
      },
    },
    async (request): Promise<CredentialsResponse> => {
      const now = clock.getTime();
      const joinedRows = await executeAuthenticated(credentialsQuery, request, now);
      const { accountId, customerId } = joinedRows[0].principal;
      const rows = joinedRows.flatMap((row) => row.credentials ?? []);
      const today = getAlaskaDate(now);
      const serverTime = now.toISOString();
      return {
        userId: accountId,
        customerId,
        issuer: agencyName,
        serverTime,
        credentials: rows.map((row) => serializeCredential(row, accountId, today, serverTime)),
      };
    },
  );

  server.get(
    '/.well-known/jwks.json',
    { schema: { summary: 'List the public signing keys', response: { 200: publicKeySetSchema } } },
    () => listPublicKeys(db),
  );
}
