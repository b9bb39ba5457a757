import { isSingleUse, namesCredential } from '@ptarmigan/domain/harvests/harvest';
import { isEditable } from '@ptarmigan/domain/harvests/transitions';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { navigateBack, StackScreen } from '@/components/ui/Screen';
import { useCredentials } from '@/hooks/useCredentials';
import { useHarvests } from '@/hooks/useHarvests';
import { useWallet } from '@/hooks/useWallet';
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

function hasForm({ state, outcome }: LocalHarvest): boolean {
  return isEditable(state) && outcome === 'harvested';
}

function StoredHarvest({ id }: { id: string }): ReactNode {
  const harvest = useHarvests((harvests) => selectHarvest(harvests, id));
  // Once open, the form stays mounted until it navigates away, even after Submit or Delete.
  const [editedHarvest, setEditedHarvest] = useState<LocalHarvest>();
  if (!editedHarvest && harvest && hasForm(harvest)) setEditedHarvest(harvest);

  if (editedHarvest)
    return <HarvestForm storedHarvest={editedHarvest} onClose={returnToHarvestList} />;
  if (harvest) return <HarvestDetails harvest={harvest} />;
  return (
    <StackScreen title="Harvest">
      <MissingHarvest id={id} />
    </StackScreen>
  );
}

/** Opened from the wallet, to which it returns. One animal has one draft, so that is continued. */
function CredentialReport({ credentialId }: { credentialId: string }): ReactNode {
  const credential = useCredentials().find(({ id }) => id === credentialId);
  const localHarvests = useHarvests((harvests) => harvests.localHarvests);
  const [draft] = useState(() =>
    credential && isSingleUse(credential)
      ? localHarvests.find((harvest) => hasForm(harvest) && namesCredential(harvest, credentialId))
      : undefined,
  );
  const source = draft ? { storedHarvest: draft } : { credential };
  return <HarvestForm {...source} onClose={navigateBack} />;
}

export function HarvestScreen(): ReactNode {
  const { id, credentialId } = useLocalSearchParams<{ id: string; credentialId?: string }>();
  // The defaults of a new form depend on the wallet and on the pending harvests.
  const areHarvestsLoading = useHarvests(({ loadStatus }) => loadStatus === 'loading');
  const isWalletLoading = useWallet(({ loadStatus }) => loadStatus === 'loading');

  if (id !== NEW_HARVEST_ID || areHarvestsLoading || isWalletLoading)
    return <StoredHarvest key={id} id={id} />;
  if (credentialId) return <CredentialReport key={credentialId} credentialId={credentialId} />;
  return <HarvestForm onClose={returnToHarvestList} />;
}
