import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LinkCustomer } from '@/components/account/LinkCustomer';
import { StackScreen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useSession } from '@/hooks/useSession';
import { selectIsUnlinked } from '@/state/sessionStore';

function handleLinked(): void {
  showToast('Added to your account');
  router.dismissTo('/family');
}

/** An account that carries others but has lost its own record links that first. */
export function AddPersonScreen(): ReactNode {
  const [isOwnRecord] = useState(useSession(selectIsUnlinked));
  return (
    <StackScreen title={isOwnRecord ? 'Your record' : 'Add a person'}>
      <LinkCustomer role={isOwnRecord ? 'holder' : 'carrier'} onLinked={handleLinked} />
    </StackScreen>
  );
}
