import type {
  ConfirmEmailCodeRequest,
  EmailCodePurpose,
  LinkRequest,
  NewCustomerRequest,
  SignInRequest,
} from '@ptarmigan/domain/accounts/requests';
import { sessionResponseSchema, userResponseSchema } from '@ptarmigan/domain/accounts/user';
import { acknowledgementSchema } from '@ptarmigan/domain/api';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/services/concurrency';
import {
  deleteSession,
  readSession,
  writeSession,
  type Session,
} from '@/services/storage/sessionStorage';

import { createActiveAccount, type ActiveAccount, type TokenSource } from './activeAccount';
import type { StoreDependencies } from './lifecycle';

/** Actions reject with the error to show, except `syncWithServer`, which never rejects. */
export interface SessionState extends Session {
  /** Null when signed out. */
  account: ActiveAccount | null;
  loadFromStorage: () => Promise<void>;
  syncWithServer: () => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  requestEmailCode: (purpose: EmailCodePurpose, email: string) => Promise<void>;
  confirmEmailCode: (purpose: EmailCodePurpose, request: ConfirmEmailCodeRequest) => Promise<void>;
  linkCustomer: (request: LinkRequest) => Promise<void>;
  createCustomer: (request: NewCustomerRequest) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function selectNeedsSignIn({ account, token }: SessionState): boolean {
  return account !== null && token === null;
}

export function createSessionStore(dependencies: StoreDependencies): SessionStore {
  const { api, records } = dependencies.services;
  // A slow GET /auth/user must not overwrite the result of a later link request.
  const enqueueUserRequest = createTaskQueue();

  return createStore<SessionState>((set, get) => {
    const tokens: TokenSource = {
      getToken: () => get().token,
      // The stored token stays, so a launch after a mistaken 401 recovers without a sign-in.
      onTokenRejected: (token) => {
        if (get().token === token) set({ token: null });
      },
    };

    function activateAccount(accountId: string, session: Session): Promise<void> {
      const account = createActiveAccount(dependencies, accountId, tokens);
      set({ account, ...session });
      return account.loadFromStorage();
    }

    async function startSession(path: string, body: unknown): Promise<void> {
      const session = await api.sendRequest({
        method: 'POST',
        path,
        body,
        responseSchema: sessionResponseSchema,
      });
      const isSameAccount = get().account?.id === session.user.id;
      if (!isSameAccount) await get().signOut();
      await writeSession(records, session.user.id, session);
      if (isSameAccount) set(session);
      else await activateAccount(session.user.id, session);
      void get().account?.syncWithServer();
    }

    async function updateUser(method: 'GET' | 'POST', path: string, body?: unknown): Promise<void> {
      const { account } = get();
      if (!account) return;
      await enqueueUserRequest(async () => {
        const request = { method, path, body, responseSchema: userResponseSchema };
        const { user } = await account.api.sendRequest(request);
        set({ user });
        await writeSession(records, account.id, { user, token: get().token });
      });
    }

    // If the user cannot be refreshed, the stored one stays; the wallet reports the failure.
    const syncUser = dependencies.scheduler.addTask(async () => {
      if (!get().account) return 'skipped';
      await updateUser('GET', '/auth/user');
      return 'succeeded';
    });

    async function attachCustomer(path: string, body: unknown): Promise<void> {
      await updateUser('POST', path, body);
      void get().account?.syncWithServer();
    }

    function revokeToken(token: string): Promise<unknown> {
      const path = '/auth/logout';
      return api.sendRequest({
        method: 'POST',
        path,
        token,
        responseSchema: acknowledgementSchema,
      });
    }

    return {
      account: null,
      user: null,
      token: null,
      loadFromStorage: async () => {
        const stored = await readSession(dependencies.services);
        if (stored) await activateAccount(stored.accountId, stored.session);
      },
      syncWithServer: async () => {
        await Promise.all([get().account?.syncWithServer(), syncUser()]);
      },
      signIn: (request) => startSession('/auth/login', request),
      requestEmailCode: async (purpose, email) => {
        await api.sendRequest({
          method: 'POST',
          path: `/auth/${purpose}`,
          body: { email },
          responseSchema: acknowledgementSchema,
        });
      },
      confirmEmailCode: (purpose, request) => startSession(`/auth/${purpose}/confirm`, request),
      linkCustomer: (request) => attachCustomer('/auth/link', request),
      createCustomer: (request) => attachCustomer('/auth/customer', request),
      signOut: async () => {
        const { account, user, token } = get();
        if (!account) return;
        try {
          await account.eraseFromStorage();
          await deleteSession(records, account.id);
        } catch (error) {
          await activateAccount(account.id, { user, token });
          throw error;
        }
        set({ account: null, user: null, token: null });
        // Signing out works offline. The token is then gone from the phone, and expires by itself.
        if (token !== null) revokeToken(token).catch(() => {});
      },
    };
  });
}
