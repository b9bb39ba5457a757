import { consumesCredential } from '@ptarmigan/domain/harvests/harvest';
import type { HarvestContext } from '@ptarmigan/domain/harvests/validateHarvest';

import { useToday } from './useClock';
import { useHarvests } from './useHarvests';
import { useSession } from './useSession';
import { useWallet } from './useWallet';

/** What the harvest `harvestId` is validated against. */
export function useHarvestContext(harvestId: string): HarvestContext {
  const today = useToday();
  const residency = useSession((session) => session.user?.residency);
  const credentials = useWallet((wallet) => wallet.credentials);
  const otherPendingHarvests = useHarvests((harvests) => harvests.localHarvests).filter(
    ({ id, state }) => id !== harvestId && state === 'pending',
  );

  return {
    today,
    // The user is null while the stored session is corrupt.
    residency: residency ?? credentials[0]?.residency ?? 'resident',
    credentials: credentials.map((credential) =>
      otherPendingHarvests.some((harvest) => consumesCredential(harvest, credential))
        ? { ...credential, status: 'used' }
        : credential,
    ),
  };
}
