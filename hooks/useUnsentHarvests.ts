import { formatHarvestDate, formatHarvestTitle } from '@ptarmigan/domain/harvests/formatHarvest';
import { createStore, useStore } from 'zustand';

import type { LocalHarvests } from '@/services/harvests/harvestStorage';

import { useOptionalAccount } from './useAccount';

const SIGNED_OUT_STORE = createStore<LocalHarvests>(() => ({
  localHarvests: [],
  unreadableIds: [],
}));

/** Every record that the server has not accepted; none when signed out. */
export function useUnsentHarvests(): { id: string; label: string }[] {
  const store = useOptionalAccount()?.harvests ?? SIGNED_OUT_STORE;
  const localHarvests = useStore(store, (harvests) => harvests.localHarvests);
  const unreadableIds = useStore(store, (harvests) => harvests.unreadableIds);
  return [
    ...localHarvests
      .filter(({ state }) => state !== 'submitted')
      .map((harvest) => ({
        id: harvest.id,
        label: `${formatHarvestTitle(harvest)}, ${formatHarvestDate(harvest)}`,
      })),
    ...unreadableIds.map((id) => ({ id, label: 'Unreadable record' })),
  ];
}
