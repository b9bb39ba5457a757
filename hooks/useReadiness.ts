import { useSyncExternalStore } from 'react';

import { selectReadiness, type ReadinessReport } from '@/state/packages/readiness';

import { useOptionalAccount } from './useAccount';
import { useCurrentMinute } from './useClock';
import { usePackages } from './usePackages';
import { useSpecies } from './useSpecies';

const NO_WALLET_STORE = { subscribe: () => (): void => {}, getState: (): null => null };

export function useReadiness(): ReadinessReport {
  const walletStore = useOptionalAccount()?.wallet ?? NO_WALLET_STORE;
  const wallet = useSyncExternalStore(walletStore.subscribe, () => walletStore.getState());
  const packages = usePackages((state) => state);
  const species = useSpecies((state) => state);
  return selectReadiness({ packages, species, wallet }, useCurrentMinute());
}
