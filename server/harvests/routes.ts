import {
  harvestPageSchema,
  harvestRequestSchema,
  submittedHarvestSchema,
  type HarvestPage,
  type SubmittedHarvest,
} from '@ptarmigan/domain/harvests/harvest';
import { numberTextSchema } from '@ptarmigan/domain/schemas';
import { and, eq, gt } from 'drizzle-orm';
import * as v from 'valibot';

import { createAuthenticator, SESSION_SECURITY } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { acceptHarvest } from './acceptHarvest';
import { harvests, type HarvestRow } from './tables';

const PAGE_SIZE = 200;

const pageQuerySchema = v.object({
  after: v.optional(v.pipe(numberTextSchema, v.safeInteger(), v.minValue(0)), '0'),
});

// The response schema removes the columns that the API does not expose.
function serializeHarvest(row: HarvestRow): SubmittedHarvest {
  return {
    ...row,
    userId: row.accountId,
    state: 'submitted',
    serverId: row.confirmationNumber,
    error: null,
    updatedAt: row.receivedAt.toISOString(),
  };
}

export function registerHarvestRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, clock } = dependencies;
  const authenticateRequest = createAuthenticator(dependencies);

  server.post(
    '/harvests',
    {
      schema: {
        summary: 'Report a harvest',
        description: 'A repeated id returns the first acceptance. A broken rule answers 422.',
        security: SESSION_SECURITY,
        body: harvestRequestSchema,
        response: { 200: submittedHarvestSchema },
      },
    },
    async (request): Promise<SubmittedHarvest> => {
      const principal = await authenticateRequest(request);
      return serializeHarvest(await acceptHarvest(db, principal, request.body, clock.getTime()));
    },
  );

  server.get(
    '/harvests',
    {
      schema: {
        summary: "List the account's harvests that were accepted after a cursor",
        security: SESSION_SECURITY,
        querystring: pageQuerySchema,
        response: { 200: harvestPageSchema },
      },
    },
    async (request): Promise<HarvestPage> => {
      const { accountId } = await authenticateRequest(request);
      const { after } = request.query;
      const rows = await db
        .select()
        .from(harvests)
        .where(and(eq(harvests.accountId, accountId), gt(harvests.sequence, after)))
        .orderBy(harvests.sequence)
        .limit(PAGE_SIZE + 1);
      const pageRows = rows.slice(0, PAGE_SIZE);
      return {
        userId: accountId,
        harvests: pageRows.map(serializeHarvest),
        cursor: pageRows.at(-1)?.sequence ?? after,
        hasMore: rows.length > PAGE_SIZE,
      };
    },
  );
}
