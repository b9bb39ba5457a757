import { isEditable } from '@ptarmigan/domain/harvests/transitions';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useHarvests } from '@/hooks/useHarvests';
import type { LocalHarvest } from '@/services/harvests/harvestStorage';
import { selectHarvest } from '@/state/harvestSelectors';

import { HarvestDetails } from './HarvestDetails';
import { HarvestForm } from './HarvestForm';
import { NEW_HARVEST_ID, returnToHarvestList } from './harvestNavigation';
import { UnreadableCard } from './UnreadableCard';

function MissingHarvest({ id }: { id: string }): ReactNode {
  const { loadStatus, history, unreadableIds, loadHistory } = useHarvests((harvests) => harvests);
  useEffect(() => void loadHistory(), [loadHistory]);

  if (unreadableIds.includes(id)) return <UnreadableCard id={id} />;
  if (loadStatus === 'loading' || !history) return <LoadingState message="Opening your harvest" />;
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="Harvest not found"
      message="This record could not be found on this phone."
    >
      <Button label="Go to harvests" onPress={returnToHarvestList} />
    </EmptyState>
  );
}

function StoredHarvest({ id }: { id: string }): ReactNode {
  const harvest = useHarvests((harvests) => selectHarvest(harvests, id));
  // Once open, the form stays mounted until it navigates away, even after Submit or Delete.
  const [editedHarvest, setEditedHarvest] = useState<LocalHarvest>();
  if (!editedHarvest && harvest && isEditable(harvest.state)) setEditedHarvest(harvest);

  if (editedHarvest) return <HarvestForm storedHarvest={editedHarvest} />;
  if (harvest) return <HarvestDetails harvest={harvest} />;
  return (
    <StackScreen title="Harvest">
      <MissingHarvest id={id} />
    </StackScreen>
  );
}

export function HarvestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The defaults of a new form depend on the wallet and on the pending harvests.
  const isLoading = useHarvests(({ loadStatus }) => loadStatus === 'loading');
  return id === NEW_HARVEST_ID && !isLoading ? <HarvestForm /> : <StoredHarvest key={id} id={id} />;
}
