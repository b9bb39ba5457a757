import {
  confirmEmailCodeRequestSchema,
  EMAIL_CODE_PURPOSES,
  emailCodeRequestSchema,
  linkRequestSchema,
  newCustomerRequestSchema,
  signInRequestSchema,
} from '@ptarmigan/domain/accounts/requests';
import { sessionResponseSchema, userResponseSchema } from '@ptarmigan/domain/accounts/user';
import { acknowledgementSchema, type Acknowledgement } from '@ptarmigan/domain/api';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { confirmEmailCode, sendEmailCode } from './emailCodes';
import { linkExistingCustomer, linkNewCustomer } from './linking';
import { createAuthenticator, deleteSession, extendSession, SESSION_SECURITY } from './sessions';
import { signIn } from './signIn';
import { loadUser } from './users';

// Bounds the mail that one client address can cause, whichever recipients it names.
const MAIL_RATE_LIMIT = { max: 300, timeWindow: '1 hour' };

export function registerAccountRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, clock } = dependencies;
  const authenticateRequest = createAuthenticator(dependencies);
  const userRouteSchema = { security: SESSION_SECURITY, response: { 200: userResponseSchema } };

  server.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in',
        body: signInRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    (request) => signIn(dependencies, request.body),
  );

  server.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session',
        security: SESSION_SECURITY,
        response: { 200: acknowledgementSchema },
      },
    },
    async (request): Promise<Acknowledgement> => {
      await deleteSession(db, request);
      return { ok: true };
    },
  );

  for (const purpose of EMAIL_CODE_PURPOSES) {
    server.post(
      `/auth/${purpose}`,
      {
        config: { rateLimit: MAIL_RATE_LIMIT },
        schema: {
          summary: 'Mail a single-use code',
          body: emailCodeRequestSchema,
          response: { 200: acknowledgementSchema },
        },
      },
      async (request): Promise<Acknowledgement> => {
        await sendEmailCode(dependencies, purpose, request.body.email, request.log);
        return { ok: true };
      },
    );

    server.post(
      `/auth/${purpose}/confirm`,
      {
        schema: {
          summary: 'Set the password with a mailed code, and sign in',
          body: confirmEmailCodeRequestSchema,
          response: { 200: sessionResponseSchema },
        },
      },
      (request) => confirmEmailCode(dependencies, purpose, request.body),
    );
  }

  server.get(
    '/auth/user',
    { schema: { ...userRouteSchema, summary: 'Get the signed-in user and extend the session' } },
    async (request) => {
      const { accountId } = await authenticateRequest(request);
      await extendSession(db, request, clock.getTime());
      return { user: await loadUser(db, accountId) };
    },
  );

  // Both link routes answer a linked account with its user, so a retry after a lost reply succeeds.
  server.post(
    '/auth/link',
    { schema: { ...userRouteSchema, summary: 'Link a customer record', body: linkRequestSchema } },
    async (request) => {
      const { accountId, customerId } = await authenticateRequest(request);
      if (customerId !== null) return { user: await loadUser(db, accountId) };
      return {
        user: await linkExistingCustomer(dependencies, accountId, request.body, request.log),
      };
    },
  );

  server.post(
    '/auth/customer',
    {
      schema: {
        ...userRouteSchema,
        summary: 'Create and link a customer record',
        body: newCustomerRequestSchema,
      },
    },
    async (request) => {
      const { accountId, customerId } = await authenticateRequest(request);
      if (customerId !== null) return { user: await loadUser(db, accountId) };
      return { user: await linkNewCustomer(dependencies, accountId, request.body) };
    },
  );
}
