import type { User } from '@ptarmigan/domain/accounts/user';

import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, isUnauthorized } from '@/services/api/errors';

import { createOnDemand } from './createOnDemand';
import { createHarvestsStore, type HarvestsStore } from './harvestsStore';
import type {
  AccountStoreDependencies,
  AccountStoreLifecycle,
  StoreDependencies,
} from './lifecycle';
import { createOrdersStore, type OrdersStore } from './ordersStore';
import { createWalletStore, type WalletStore } from './walletStore';

/** The stores and the API client of the account that is on this phone. */
export interface ActiveAccount extends AccountStoreLifecycle {
  id: string;
  api: ApiClient;
  wallet: WalletStore;
  harvests: HarvestsStore;
  orders: OrdersStore;
  /** Also loads the stores that the first screen does not need. */
  loadAllStores: () => Promise<unknown>;
}

export interface TokenSource {
  getToken: () => string | null;
  onTokenRejected: (token: string) => void;
}

function createAccountApi(api: ApiClient, tokens: TokenSource, signal: AbortSignal): ApiClient {
  async function sendWithToken<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
    const token = tokens.getToken();
    if (token === null) throw new ApiError(401, 'sign_in_required', 'Sign in again to continue.');
    try {
      return await send(token);
    } catch (error) {
      if (isUnauthorized(error)) tokens.onTokenRejected(token);
      throw error;
    }
  }

  return {
    sendRequest: (request) =>
      sendWithToken((token) => api.sendRequest({ ...request, token, signal })),
    fetchSnapshot: (request) =>
      sendWithToken((token) => api.fetchSnapshot({ ...request, token, signal })),
  };
}

export function createActiveAccount(
  storeDependencies: StoreDependencies,
  accountId: string,
  storedUser: User | null,
  tokens: TokenSource,
): ActiveAccount {
  const controller = new AbortController();
  const { signal } = controller;
  const api = createAccountApi(storeDependencies.services.api, tokens, signal);
  const dependencies: AccountStoreDependencies = {
    ...storeDependencies,
    accountId,
    storedUser,
    api,
    signal,
  };
  const wallet = createWalletStore(dependencies);
  const harvests = createHarvestsStore(dependencies, wallet);
  const getOrders = createOnDemand(() => createOrdersStore(dependencies, wallet));

  // Harvests load first, or a ticket with a pending harvest would be drawn as active for a moment.
  const loadFromStorage = createOnDemand(async () => {
    await harvests.getState().loadFromStorage();
    await wallet.getState().loadFromStorage();
  });

  const loadAllStores = createOnDemand(async (): Promise<AccountStoreLifecycle[]> => {
    await loadFromStorage();
    await getOrders().getState().loadFromStorage();
    return [wallet.getState(), harvests.getState(), getOrders().getState()];
  });

  return {
    id: accountId,
    api,
    wallet,
    harvests,
    get orders() {
      return getOrders();
    },
    loadFromStorage,
    loadAllStores,
    syncWithServer: async () => {
      const lifecycles = await loadAllStores();
      await Promise.all(lifecycles.map(({ syncWithServer }) => syncWithServer()));
    },
    eraseFromStorage: async () => {
      controller.abort();
      const lifecycles = await loadAllStores();
      await Promise.all(lifecycles.map(({ eraseFromStorage }) => eraseFromStorage()));
    },
  };
}
