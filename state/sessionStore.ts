import type {
  ConfirmEmailCodeRequest,
  EmailCodePurpose,
  SignInRequest,
} from '@ptarmigan/domain/accounts/requests';
import { sessionResponseSchema, userResponseSchema } from '@ptarmigan/domain/accounts/user';
import { acknowledgementSchema } from '@ptarmigan/domain/api';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/services/concurrency';
import { FailureError } from '@/services/failure';
import {
  deleteSession,
  readPhoneKey,
  readSession,
  writePhoneKey,
  writeSession,
  type Session,
} from '@/services/storage/sessionStorage';

import { createActiveAccount, type ActiveAccount, type TokenSource } from './activeAccount';
import type { StoreDependencies } from './lifecycle';
import { createPeopleActions, type PeopleActions } from './peopleActions';
import { createSessionRevoker } from './sessionRevoker';

/** Actions reject with the error to show, except `syncWithServer`, which never rejects. */
export interface SessionState extends Session, PeopleActions {
  /** Null when signed out. */
  account: ActiveAccount | null;
  /** A sign-in since launch has found another account at this one's address. */
  isAccountReplaced: boolean;
  loadFromStorage: () => Promise<void>;
  syncWithServer: () => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  requestEmailCode: (purpose: EmailCodePurpose, email: string) => Promise<void>;
  confirmEmailCode: (purpose: EmailCodePurpose, request: ConfirmEmailCodeRequest) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function selectNeedsSignIn({ account, token }: SessionState): boolean {
  return account !== null && token === null;
}

/** The account has no record of its own. */
export function selectIsUnlinked({ user }: SessionState): boolean {
  return user?.customerId === null;
}

const REPLACED_ACCOUNT_MESSAGE =
  'The agency has lost your old account, and this address now has a new one. Write down the licences and harvests on this phone. Then sign out under More, sign in again, and report the harvests again.';

const CUSTOMER_FIELDS = ['customerId', 'customerNumber', 'name', 'dob', 'residency'] as const;

/** The wallet lists the account's own record too, so it tells when the user must be fetched. */
function selectIsUserOutdated({ account, user }: SessionState): boolean {
  if (!account) return false;
  const person = account.wallet.getState().people.find(({ isOwn }) => isOwn);
  return CUSTOMER_FIELDS.some((name) => user?.[name] !== (person?.[name] ?? null));
}

export function createSessionStore(dependencies: StoreDependencies): SessionStore {
  const { api, records } = dependencies.services;
  // A slow GET /auth/user must not overwrite the result of a later link request.
  const enqueueUserRequest = createTaskQueue();
  const revokeToken = createSessionRevoker(dependencies);

  return createStore<SessionState>((set, get) => {
    const tokens: TokenSource = {
      getToken: () => get().token,
      // The stored token stays, so a launch after a mistaken 401 recovers without a sign-in.
      onTokenRejected: (token) => {
        if (get().token === token) set({ token: null });
      },
    };

    function activateAccount(accountId: string, session: Session): Promise<void> {
      const account = createActiveAccount(dependencies, accountId, session.user, tokens);
      set({ account, ...session });
      account.wallet.subscribe(({ isSyncing, lastSync }, previous) => {
        if (isSyncing && lastSync !== previous.lastSync) void syncUser();
      });
      return account.loadFromStorage();
    }

    async function startSession(path: string, body: unknown): Promise<void> {
      const { phoneKey, ...session } = await api.sendRequest({
        method: 'POST',
        path,
        body,
        responseSchema: sessionResponseSchema,
      });
      await writePhoneKey(records, phoneKey);
      const isSameAccount = get().account?.id === session.user.id;
      // A restore lost the account, so this phone may hold the only copy of its records.
      if (!isSameAccount && get().user?.authSubject === session.user.authSubject) {
        set({ isAccountReplaced: true });
        await revokeToken(session.token);
        throw new FailureError('refused', { message: REPLACED_ACCOUNT_MESSAGE });
      }
      if (!isSameAccount) await get().signOut();
      await writeSession(records, session.user.id, session);
      set({ isAccountReplaced: false });
      if (isSameAccount) set(session);
      else await activateAccount(session.user.id, session);
      void get().account?.syncWithServer();
    }

    function getAccount(): ActiveAccount {
      const { account } = get();
      if (!account) throw new FailureError('unauthorized');
      return account;
    }

    async function updateUser(method: 'GET' | 'POST', path: string, body?: unknown): Promise<void> {
      const account = getAccount();
      await enqueueUserRequest(async () => {
        const request = { method, path, body, responseSchema: userResponseSchema };
        const { user } = await account.api.sendRequest(request);
        set({ user });
        await writeSession(records, account.id, { user, token: get().token });
      });
    }

    // If the user cannot be refreshed, the stored one stays; the wallet reports the failure.
    const syncUser = dependencies.scheduler.addTask(async () => {
      if (!selectIsUserOutdated(get())) return 'skipped';
      await updateUser('GET', '/auth/user');
      return 'succeeded';
    });

    return {
      account: null,
      user: null,
      token: null,
      isAccountReplaced: false,
      loadFromStorage: async () => {
        const stored = await readSession(dependencies.services);
        if (stored) await activateAccount(stored.accountId, stored.session);
      },
      syncWithServer: async () => {
        await get().account?.syncWithServer();
        await syncUser();
      },
      signIn: async (request) =>
        startSession('/auth/login', { ...request, phoneKey: await readPhoneKey(records) }),
      requestEmailCode: async (purpose, email) => {
        await api.sendRequest({
          method: 'POST',
          path: `/auth/${purpose}`,
          body: { email },
          responseSchema: acknowledgementSchema,
        });
      },
      confirmEmailCode: (purpose, request) => startSession(`/auth/${purpose}/confirm`, request),
      ...createPeopleActions(getAccount, updateUser),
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
        if (token !== null) await revokeToken(token);
      },
    };
  });
}
