import type { User } from '@ptarmigan/domain/accounts/user';

import type { ApiClient } from '@/services/api/apiClient';
import type { Services } from '@/services/services';
import type { SyncScheduler } from '@/services/syncScheduler';

import type { ClockStore } from './clockStore';

export interface StoreDependencies {
  services: Services;
  clock: ClockStore;
  scheduler: SyncScheduler;
}

/** Account stores are created at sign-in and discarded at sign-out, so accounts never share one. */
export interface AccountStoreDependencies extends StoreDependencies {
  accountId: string;
  /** As of launch or sign-in. It tells whose the records of release 1 are. */
  storedUser: User | null;
  /** Sends the account's token. Rejects with a 401 ApiError while the account needs a sign-in. */
  api: ApiClient;
  /** Aborted at sign-out, after which `api` rejects every request. */
  signal: AbortSignal;
}

/** Neither function rejects: a failure becomes state that a screen shows. */
export interface StoreLifecycle {
  /** Called once, before `syncWithServer`. Makes no request. */
  loadFromStorage: () => Promise<void>;
  /** Runs the tasks that the store has added to the scheduler, without waiting for their turn. */
  syncWithServer: () => Promise<void>;
}

export interface AccountStoreLifecycle extends StoreLifecycle {
  /** Called at sign-out, after `signal` is aborted. A rejection cancels the sign-out. */
  eraseFromStorage: () => Promise<void>;
}
