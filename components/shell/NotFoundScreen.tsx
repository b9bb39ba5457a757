import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="compass-off-outline"
        title="Nothing here"
        message="That link does not lead anywhere in Ptarmigan."
      >
        <Button label="Go to licences" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
