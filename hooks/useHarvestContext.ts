import type { HarvestContext } from '@ptarmigan/domain/harvests/validateHarvest';

import { useToday } from './useClock';
import { useCredentials } from './useCredentials';
import { usePeople } from './usePeople';

/** Returns a function that gives what a person's harvest is checked against. Null is the account's own. */
export function useHarvestContext(): (customerId: string | null) => HarvestContext {
  const today = useToday();
  const people = usePeople();
  const credentials = useCredentials();

  return (requestedId) => {
    const customerId = requestedId ?? people[0]?.customerId ?? null;
    const heldCredentials = credentials.filter((item) => item.customerId === customerId);
    const person = people.find((item) => item.customerId === customerId);
    return {
      today,
      customerId,
      residency: person?.residency ?? 'resident',
      credentials: heldCredentials,
    };
  };
}
