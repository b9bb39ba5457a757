import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';

export function FishingScreen(): ReactNode {
  return (
    <StackScreen title="Fishing">
      <EmptyState
        icon="fish"
        tone="blue"
        title="Coming later"
        message="Sport fishing regulations are not in the app yet. Check the sport fishing booklet and its emergency orders before you fish."
      >
        <Button
          label="Personal use rules"
          variant="secondary"
          onPress={() => router.navigate('/reference/personalUse')}
        />
        <Button
          label="Species guide"
          variant="secondary"
          onPress={() => router.navigate('/species')}
        />
      </EmptyState>
    </StackScreen>
  );
}
