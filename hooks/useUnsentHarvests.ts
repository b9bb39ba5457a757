import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { formatHarvestDate, formatHarvestTitle } from '@ptarmigan/domain/harvests/formatHarvest';
import { consumesCredential } from '@ptarmigan/domain/harvests/harvest';
import { createStore, useStore } from 'zustand';

import type { LocalHarvests } from '@/services/harvests/harvestStorage';

import { useOptionalAccount } from './useAccount';
import { useHarvests } from './useHarvests';
import { useWallet } from './useWallet';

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

/** The date of the pending harvest that consumes this ticket or tag, or null. */
export function usePendingHarvestDate(credentialId: string): CalendarDate | null {
  const credential = useWallet(({ credentials }) =>
    credentials.find(({ id }) => id === credentialId),
  );
  return useHarvests(({ localHarvests }) => {
    if (!credential) return null;
    const pendingHarvest = localHarvests.find(
      (harvest) => harvest.state === 'pending' && consumesCredential(harvest, credential),
    );
    return pendingHarvest?.date ?? null;
  });
}
