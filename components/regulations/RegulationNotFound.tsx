import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function RegulationNotFound({ title }: { title: string }): ReactNode {
  return (
    <EmptyState
      icon="map-marker-question-outline"
      tone="supporting"
      title={title}
      message="It is not in the rules on this phone. The link may be wrong, or the rules may have changed."
    >
      <Button label="Browse regulations" onPress={() => router.dismissTo('/regulations')} />
    </EmptyState>
  );
}
