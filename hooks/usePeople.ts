import { personSchema, type Person } from '@ptarmigan/domain/accounts/person';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import { useMemo } from 'react';

import { useSession } from './useSession';

/** Everyone whom the account carries, its own record first. */
export function usePeople(): Person[] {
  const user = useSession((session) => session.user);
  return useMemo(() => {
    const person = parseOrNull(personSchema, { ...user, isOwn: true });
    return person ? [person] : [];
  }, [user]);
}

/** Undefined if the account does not carry `customerId`, or no longer does. */
export function usePerson(customerId: string | null | undefined): Person | undefined {
  return usePeople().find((person) => person.customerId === customerId);
}
