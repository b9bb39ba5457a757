import {
  carriersResponseSchema,
  type AccessRole,
  type Carrier,
} from '@ptarmigan/domain/accounts/person';
import {
  LINK_PATHS,
  type LinkRequest,
  type NewCustomerRequest,
} from '@ptarmigan/domain/accounts/requests';

import type { ActiveAccount } from './activeAccount';

/** Each change to the account's records resolves after the wallet has tried to fetch it. */
export interface PeopleActions {
  /** Rejects with the error code `code_required` if someone must agree first. */
  linkRecord: (role: AccessRole, request: LinkRequest) => Promise<void>;
  /** Rejects with the error code `similar_customer` if the record may be a duplicate. */
  startRecord: (role: AccessRole, request: NewCustomerRequest) => Promise<void>;
  correctRecord: (customerId: string, request: NewCustomerRequest) => Promise<void>;
  removeRecord: (customerId: string) => Promise<void>;
  /** These two resolve to the other accounts that carry this account's own record. */
  fetchCarriers: () => Promise<Carrier[]>;
  removeCarrier: (accountId: string) => Promise<Carrier[]>;
}

export function createPeopleActions(
  getAccount: () => ActiveAccount,
  updateUser: (method: 'POST', path: string, body?: unknown) => Promise<void>,
): PeopleActions {
  async function changeRecords(path: string, body?: unknown): Promise<void> {
    const account = getAccount();
    await updateUser('POST', path, body);
    await account.wallet.getState().syncWithServer();
    void account.harvests.getState().syncWithServer();
  }

  async function requestCarriers(method: 'GET' | 'POST', path: string): Promise<Carrier[]> {
    const request = { method, path, responseSchema: carriersResponseSchema };
    return (await getAccount().api.sendRequest(request)).carriers;
  }

  return {
    linkRecord: (role, request) => changeRecords(LINK_PATHS[role].existing, request),
    startRecord: (role, request) => changeRecords(LINK_PATHS[role].new, request),
    correctRecord: (customerId, request) => changeRecords(`/people/${customerId}`, request),
    removeRecord: async (customerId) => {
      await changeRecords(`/people/${customerId}/remove`);
      // Only the account's other phones need the notice.
      await getAccount().wallet.getState().dismissFormerPerson(customerId);
    },
    fetchCarriers: () => requestCarriers('GET', '/carriers'),
    removeCarrier: (accountId) => requestCarriers('POST', `/carriers/${accountId}/remove`),
  };
}
