import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { selectReadiness, type ReadinessItem } from '@/state/packages/readiness';

import { useOptionalAccount } from './useAccount';
import { useClock, useCurrentMinute } from './useClock';
import { usePackages } from './usePackages';
import { useSpecies } from './useSpecies';

const NO_WALLET_STORE = { subscribe: () => (): void => {}, getState: (): null => null };

export function useReadiness(): ReadinessItem[] {
  const walletStore = useOptionalAccount()?.wallet ?? NO_WALLET_STORE;
  const wallet = useSyncExternalStore(walletStore.subscribe, () => walletStore.getState());
  const packages = usePackages((state) => state);
  const species = useSpecies((state) => state);
  const clock = useClock(useShallow(({ today, latestDate }) => ({ today, latestDate })));
  return selectReadiness({ packages, species, wallet, clock }, useCurrentMinute());
}
