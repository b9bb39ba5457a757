import { carriersResponseSchema, type AccessRole } from '@ptarmigan/domain/accounts/person';
import {
  LINK_PATHS,
  linkRequestSchema,
  newCustomerRequestSchema,
} from '@ptarmigan/domain/accounts/requests';
import { userResponseSchema, type User } from '@ptarmigan/domain/accounts/user';
import { uuidSchema } from '@ptarmigan/domain/schemas';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { requireCarriedCustomer } from './access';
import { listCarriers, removeCarriers } from './carriers';
import type { Applicant } from './consent';
import { MAIL_RATE_LIMIT } from './emailCodes';
import { linkExistingCustomer } from './linking';
import { createAuthenticator, requireCustomerId, SESSION_SECURITY } from './sessions';
import { correctRecord, removeRecord, startRecord } from './startedRecords';
import { carriers } from './tables';
import { loadUser } from './users';

const USER_ROUTE = { security: SESSION_SECURITY, response: { 200: userResponseSchema } };
const CARRIERS_ROUTE = { security: SESSION_SECURITY, response: { 200: carriersResponseSchema } };
const idSchema = v.pipe(uuidSchema, v.toLowerCase());
const personParamsSchema = v.object({ customerId: idSchema });

function registerLinkRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
  role: AccessRole,
): void {
  const { db } = dependencies;
  const authenticateRequest = createAuthenticator(dependencies);

  async function answerLinkRequest(
    request: FastifyRequest,
    linkRecord: (applicant: Applicant) => Promise<void>,
  ): Promise<{ user: User }> {
    const principal = await authenticateRequest(request);
    const { accountId } = principal;
    const user = await loadUser(db, accountId);
    // A linked account gets its user, so that a retry after a lost reply succeeds.
    if (role === 'holder' && user.customerId !== null) return { user };
    if (role === 'carrier') requireCustomerId(principal);

    await linkRecord({ accountId, accountEmail: user.authSubject, role, logger: request.log });
    return { user: await loadUser(db, accountId) };
  }

  server.post(
    LINK_PATHS[role].existing,
    {
      config: { rateLimit: MAIL_RATE_LIMIT },
      schema: {
        ...USER_ROUTE,
        summary: `Become a ${role} of an existing customer record`,
        description: 'The error `code_required` asks for the same request with a mailed code.',
        body: linkRequestSchema,
      },
    },
    (request) =>
      answerLinkRequest(request, (applicant) =>
        linkExistingCustomer(dependencies, applicant, request.body),
      ),
  );

  server.post(
    LINK_PATHS[role].new,
    {
      schema: {
        ...USER_ROUTE,
        summary: `Start a customer record, as its ${role}`,
        body: newCustomerRequestSchema,
      },
    },
    (request) =>
      answerLinkRequest(request, ({ accountId }) =>
        startRecord(dependencies, { accountId, clientAddress: request.ip }, role, request.body),
      ),
  );
}

export function registerPeopleRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, clock } = dependencies;
  const authenticateRequest = createAuthenticator(dependencies);
  registerLinkRoutes(server, dependencies, 'holder');
  registerLinkRoutes(server, dependencies, 'carrier');

  server.post(
    '/people/:customerId',
    {
      schema: {
        ...USER_ROUTE,
        summary: 'Correct a record that was started in the app and is still empty',
        params: personParamsSchema,
        body: newCustomerRequestSchema,
      },
    },
    async (request) => {
      const principal = await authenticateRequest(request);
      const customerId = await requireCarriedCustomer(db, principal, request.params.customerId);
      const requester = { accountId: principal.accountId, clientAddress: request.ip };
      await correctRecord(dependencies, requester, customerId, request.body);
      return { user: await loadUser(db, principal.accountId) };
    },
  );

  server.post(
    '/people/:customerId/remove',
    {
      schema: { ...USER_ROUTE, summary: 'Stop carrying a record', params: personParamsSchema },
    },
    async (request) => {
      const principal = await authenticateRequest(request);
      await removeRecord(dependencies, principal, request.params.customerId);
      return { user: await loadUser(db, principal.accountId) };
    },
  );

  server.get(
    '/carriers',
    { schema: { ...CARRIERS_ROUTE, summary: "List who else carries the account's own record" } },
    async (request) => {
      const customerId = requireCustomerId(await authenticateRequest(request));
      return { carriers: await listCarriers(db, customerId) };
    },
  );

  server.post(
    '/carriers/:accountId/remove',
    {
      schema: {
        ...CARRIERS_ROUTE,
        summary: "Take the account's own record from a carrier",
        params: v.object({ accountId: idSchema }),
      },
    },
    async (request) => {
      const customerId = requireCustomerId(await authenticateRequest(request));
      const isRequestedCarrier = eq(carriers.accountId, request.params.accountId);
      await removeCarriers(db, { customerId, updatedAt: clock.getTime() }, isRequestedCarrier);
      return { carriers: await listCarriers(db, customerId) };
    },
  );
}
