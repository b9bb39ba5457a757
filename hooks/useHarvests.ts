import { useStore } from 'zustand';

import type { HarvestsState } from '@/state/harvestsStore';

import { useAccount } from './useAccount';

export function useHarvests<Selection>(selector: (state: HarvestsState) => Selection): Selection {
  return useStore(useAccount().harvests, selector);
}
