import { addCredentialUse } from '@ptarmigan/domain/harvests/credentialUse';
import type { HarvestContext } from '@ptarmigan/domain/harvests/validateHarvest';

import { useToday } from './useClock';
import { useHarvests } from './useHarvests';
import { useSession } from './useSession';
import { useWallet } from './useWallet';

/** What the harvest `harvestId` is validated against. */
export function useHarvestContext(harvestId: string): HarvestContext {
  const today = useToday();
  const user = useSession((session) => session.user);
  const credentials = useWallet((wallet) => wallet.credentials);
  const harvests = useHarvests((state) => state.localHarvests).filter(({ id }) => id !== harvestId);

  return {
    today,
    customerId: user?.customerId ?? null,
    // The user is null while the stored session is corrupt.
    residency: user?.residency ?? credentials[0]?.residency ?? 'resident',
    credentials: credentials.map((item) => addCredentialUse(item, { harvests, validations: [] })),
  };
}
