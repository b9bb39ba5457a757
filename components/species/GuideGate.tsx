import type { Species } from '@ptarmigan/domain/species/guide';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useSpecies } from '@/hooks/useSpecies';

interface GuideGateProps {
  children: (allSpecies: Species[]) => ReactNode;
}

/** Loads the guide, and renders `children` once it has at least one species. */
export function GuideGate({ children }: GuideGateProps): ReactNode {
  const { guide, hasReadStorage, failure, loadGuide, syncWithServer } = useSpecies(
    (state) => state,
  );
  useEffect(() => {
    void loadGuide();
  }, [loadGuide]);

  if (guide && guide.species.length > 0) return children(guide.species);
  if (guide?.unknownCount) {
    return (
      <EmptyState
        icon="update"
        tone="amber"
        title="Update the app"
        message="This version of the app cannot show the guide."
      />
    );
  }
  if (!hasReadStorage || (!guide && !failure)) {
    return (
      <LoadingState
        message={hasReadStorage ? 'Saving the guide to this phone' : 'Opening the guide'}
      />
    );
  }

  const retryButton = <Button label="Try again" onPress={() => void syncWithServer()} />;
  if (!failure) {
    return (
      <EmptyState
        icon="fish"
        tone="supporting"
        title="No species yet"
        message="The agency has not published its guide. It will appear here when it does."
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (failure.reason === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="amber"
        title="Connect once to get the guide"
        message="It is not on this phone yet. It loads when you have a signal, and then works without one."
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="amber"
      title="The guide could not be loaded"
      message={failure.message}
    >
      {retryButton}
    </EmptyState>
  );
}
