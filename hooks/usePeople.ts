import type { Person } from '@ptarmigan/domain/accounts/person';

import { useWallet } from './useWallet';

/** Everyone whom the account carries, its own record first. */
export function usePeople(): Person[] {
  return useWallet((wallet) => wallet.people);
}

/** Undefined if the account does not carry `customerId`, or no longer does. */
export function usePerson(customerId: string | null | undefined): Person | undefined {
  return usePeople().find((person) => person.customerId === customerId);
}
