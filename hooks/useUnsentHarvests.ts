import { formatHarvestDate, formatHarvestTitle } from '@ptarmigan/domain/harvests/formatHarvest';
import { createStore, useStore } from 'zustand';

import { NO_LOCAL_HARVESTS } from '@/services/harvests/harvestStorage';
import { listUnsentValidations } from '@/state/harvestSelectors';

import { useOptionalAccount } from './useAccount';

const SIGNED_OUT_STORE = createStore(() => NO_LOCAL_HARVESTS);

/** Every record that the server has not accepted; none when signed out. */
export function useUnsentHarvests(): { id: string; customerId?: string | null; label: string }[] {
  const store = useOptionalAccount()?.harvests ?? SIGNED_OUT_STORE;
  const localHarvests = useStore(store, (harvests) => harvests.localHarvests);
  const validations = useStore(store, (harvests) => harvests.validations);
  const unreadableIds = useStore(store, (harvests) => harvests.unreadableIds);
  const unsentHarvests = localHarvests.filter(({ state }) => state !== 'submitted');
  return [
    ...unsentHarvests.map((harvest) => ({
      id: harvest.id,
      customerId: harvest.customerId,
      label: `${formatHarvestTitle(harvest)}, ${formatHarvestDate(harvest)}`,
    })),
    ...listUnsentValidations({ validations, localHarvests }).map(
      ({ id, customerId, credentialName }) => ({
        id,
        customerId,
        label: `Validation of ${credentialName}`,
      }),
    ),
    ...unreadableIds.map((id) => ({ id, label: 'Unreadable record' })),
  ];
}
