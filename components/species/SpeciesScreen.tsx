import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useSpecies } from '@/hooks/useSpecies';

import { GuideGate } from './GuideGate';
import { SpeciesDetails } from './SpeciesDetails';

function SpeciesNotFound(): ReactNode {
  const hasUnknownSpecies = useSpecies(({ guide }) => Boolean(guide?.unknownCount));
  return (
    <EmptyState
      icon="fish-off"
      tone="supporting"
      title="Not in the guide"
      message={
        hasUnknownSpecies
          ? 'Some species need a newer app. Update the app to see them.'
          : 'The guide has no page for this species.'
      }
    >
      <Button label="See all species" onPress={() => router.dismissTo('/species')} />
    </EmptyState>
  );
}

export function SpeciesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const species = useSpecies(({ guide }) =>
    guide?.species.find((candidate) => candidate.id === id),
  );
  return (
    <StackScreen title={species?.commonName ?? 'Species guide'}>
      <GuideGate>
        {(allSpecies) =>
          species ? (
            <SpeciesDetails species={species} allSpecies={allSpecies} />
          ) : (
            <SpeciesNotFound />
          )
        }
      </GuideGate>
    </StackScreen>
  );
}
