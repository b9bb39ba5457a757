import {
  harvestPageSchema,
  harvestRequestSchema,
  historyChecksumsSchema,
  submittedHarvestSchema,
  type HarvestPage,
  type HistoryChecksums,
  type SubmittedHarvest,
} from '@ptarmigan/domain/harvests/harvest';
import {
  validationRequestSchema,
  validationResponseSchema,
  type ValidationResponse,
} from '@ptarmigan/domain/harvests/validation';
import { numberTextSchema, uuidSchema } from '@ptarmigan/domain/schemas';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { requireCarriedCustomer } from '../accounts/access';
import { recordAttempt } from '../accounts/attemptLimits';
import { createAuthenticator, SESSION_SECURITY, type Principal } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { acceptHarvest } from './acceptHarvest';
import { acceptValidation } from './acceptValidation';
import { loadHistoryChecksums, loadHistoryPage } from './history';
import type { HarvestRow } from './tables';

const pageQuerySchema = v.object({
  customerId: v.optional(uuidSchema),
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

  async function authenticateSender(request: FastifyRequest): Promise<Principal> {
    const principal = await authenticateRequest(request);
    await recordAttempt(dependencies, 'reportsByAccount', principal.accountId);
    return principal;
  }

  server.post(
    '/harvests',
    {
      schema: {
        summary: 'Report a harvest',
        description: 'A repeated id returns the stored report. A broken rule answers 422.',
        security: SESSION_SECURITY,
        body: harvestRequestSchema,
        response: { 200: submittedHarvestSchema },
      },
    },
    async (request): Promise<SubmittedHarvest> => {
      const principal = await authenticateSender(request);
      return serializeHarvest(await acceptHarvest(db, principal, request.body, clock.getTime()));
    },
  );

  server.get(
    '/harvests',
    {
      schema: {
        summary: "List a customer's harvests that were accepted after a cursor",
        security: SESSION_SECURITY,
        querystring: pageQuerySchema,
        response: { 200: harvestPageSchema },
      },
    },
    async (request): Promise<HarvestPage> => {
      const principal = await authenticateRequest(request);
      const customerId = await requireCarriedCustomer(db, principal, request.query.customerId);
      const { rows, ...page } = await loadHistoryPage(db, customerId, request.query.after);
      const harvests = rows.map(serializeHarvest);
      return { ...page, userId: principal.accountId, customerId, harvests };
    },
  );

  server.get(
    '/harvests/checksums',
    {
      schema: {
        summary: 'Tell which of the carried customers’ histories have changed',
        security: SESSION_SECURITY,
        response: { 200: historyChecksumsSchema },
      },
    },
    async (request): Promise<HistoryChecksums> => {
      const { accountId } = await authenticateRequest(request);
      return loadHistoryChecksums(db, accountId);
    },
  );

  server.post(
    '/validations',
    {
      schema: {
        summary: 'Validate a harvest ticket, locking tag or hunt permit',
        description: 'A repeated id returns the stored validation. A broken rule answers 422.',
        security: SESSION_SECURITY,
        body: validationRequestSchema,
        response: { 200: validationResponseSchema },
      },
    },
    async (request): Promise<ValidationResponse> => {
      const principal = await authenticateSender(request);
      const row = await acceptValidation(db, principal, request.body, clock.getTime());
      return { ...row, validatedAt: row.validatedAt.toISOString() };
    },
  );
}
