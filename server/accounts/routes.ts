import { agencySchema } from '@ptarmigan/domain/accounts/agency';
import {
  confirmEmailCodeRequestSchema,
  EMAIL_CODE_PURPOSES,
  emailCodeRequestSchema,
  signInRequestSchema,
  signOutRequestSchema,
} from '@ptarmigan/domain/accounts/requests';
import { sessionResponseSchema, userResponseSchema } from '@ptarmigan/domain/accounts/user';
import { acknowledgementSchema, type Acknowledgement } from '@ptarmigan/domain/api';
import * as v from 'valibot';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { MAIL_RATE_LIMIT } from './emailCodes';
import { confirmPasswordCode, sendPasswordCode } from './passwords';
import { registerPeopleRoutes } from './peopleRoutes';
import { createAuthenticator, deleteSession, extendSession, SESSION_SECURITY } from './sessions';
import { signIn } from './signIn';
import { loadUser } from './users';

export function registerAccountRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, clock, agencyName, agencyContact } = dependencies;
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
    (request) => signIn(dependencies, request.body, request.ip),
  );

  server.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session of the bearer token, or the one that the body names',
        security: SESSION_SECURITY,
        body: v.nullish(signOutRequestSchema),
        response: { 200: acknowledgementSchema },
      },
    },
    async (request): Promise<Acknowledgement> => {
      await deleteSession(db, request, request.body?.tokenSha256);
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
        await sendPasswordCode(dependencies, purpose, request.body.email, request.log);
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
      (request) => confirmPasswordCode(dependencies, purpose, request.body),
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

  server.get(
    '/agency',
    { schema: { summary: "Get the agency's name and contact", response: { 200: agencySchema } } },
    () => ({ name: agencyName, contact: agencyContact }),
  );

  registerPeopleRoutes(server, dependencies);
}
