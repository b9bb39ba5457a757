import type { Person } from '@ptarmigan/domain/accounts/person';
import {
  credentialsResponseSchema,
  type CredentialsResponse,
} from '@ptarmigan/domain/credentials/credential';
import { getCredentialStatus } from '@ptarmigan/domain/credentials/status';
import { publicKeySetSchema } from '@ptarmigan/domain/credentials/verificationData';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { getYear, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { sql } from 'drizzle-orm';

import { selectCarriedIds, selectRemovedIds } from '../accounts/access';
import { executeAuthenticated, principalSubquery, SESSION_SECURITY } from '../accounts/sessions';
import { customers } from '../customers/tables';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { listPublicKeys } from './signingKeys';
import { credentials, type CredentialRow } from './tables';

type WalletRow = Omit<CredentialRow, 'normalizedNumber' | 'serial'>;

const CARRIED_IDS = sql`array${selectCarriedIds(sql`principal.account_id`)}`;

// The driver and Drizzle decode one JSON value much faster than a cell for each field.
const WALLET_ROWS_JSON = sql<WalletRow[]>`(
  select coalesce(json_agg(wallet), '[]') from (
    select id, customer_id as "customerId", number, kind, type, status, product_code as "productCode",
      species_codes as "speciesCodes", valid_from as "validFrom", valid_to as "validTo",
      issue_date as "issueDate", signed_payload as "signedPayload", is_paper as "isPaper",
      report_due as "reportDue", validations, accepted_report as "acceptedReport", surcharge,
      signature, bars_product as "barsProduct"
    from ${credentials} where customer_id = any(${CARRIED_IDS})
  ) as wallet)`;

const PEOPLE_JSON = sql<Person[]>`(
  select coalesce(json_agg(person order by "isOwn" desc, dob, "customerId"), '[]') from (
    select id as "customerId", number as "customerNumber", name, dob, residency,
      id is not distinct from principal.customer_id as "isOwn",
      status = 'started' as "isStartedInApp"
    from ${customers} where id = any(${CARRIED_IDS})
  ) as person)`;

function serializeCredential(
  row: WalletRow,
  userId: string,
  today: CalendarDate,
): CredentialsResponse['credentials'][number] {
  const hasOwnSpecies = row.kind === 'lockingTag' || row.speciesCodes.length === 1;
  return {
    id: row.id,
    userId,
    customerId: row.customerId,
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
    barsProduct: row.status === 'revoked' ? row.barsProduct : undefined,
    speciesCode: hasOwnSpecies ? (row.speciesCodes[0] ?? null) : null,
    speciesCodes: row.speciesCodes,
    isPaper: row.isPaper,
    reportDue: row.reportDue,
    surcharge: row.surcharge,
    signature: row.signature,
    validations: row.validations,
    acceptedReport: row.acceptedReport,
    signedPayload: row.signedPayload,
  };
}

export function registerCredentialRoutes(
  server: ApiServer,
  { db, clock, agencyName }: ServerDependencies,
): void {
  // This is the busiest route, so one query both authenticates and reads.
  const walletQuery = db
    .select({
      accountId: principalSubquery.accountId,
      customerId: principalSubquery.customerId,
      people: PEOPLE_JSON,
      removedCustomerIds: selectRemovedIds(sql`principal.account_id`),
      rows: WALLET_ROWS_JSON,
    })
    .from(principalSubquery)
    .prepare('select_wallet');

  server.get(
    '/credentials',
    {
      schema: {
        summary: 'List the people whom the account carries, and their credentials',
        security: SESSION_SECURITY,
        response: { 200: credentialsResponseSchema },
      },
    },
    async (request): Promise<CredentialsResponse> => {
      const now = clock.getTime();
      const { accountId, customerId, people, removedCustomerIds, rows } =
        await executeAuthenticated(walletQuery, request, now);
      const today = getAlaskaDate(now);
      return {
        userId: accountId,
        customerId,
        issuer: agencyName,
        people,
        removedCustomerIds,
        credentials: rows.map((row) => serializeCredential(row, accountId, today)),
      };
    },
  );

  server.get(
    '/.well-known/jwks.json',
    { schema: { summary: 'List the public signing keys', response: { 200: publicKeySetSchema } } },
    () => listPublicKeys(db),
  );
}
