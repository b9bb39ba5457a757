import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/hooks/useSession';
import { selectNeedsSignIn } from '@/state/sessionStore';

import { useOpenAuthScreen } from './authNavigation';

/** Asks for a new sign-in after the session has expired, and otherwise renders nothing. */
export function SignInBanner({ message }: { message: string }): ReactNode {
  const needsSignIn = useSession(selectNeedsSignIn);
  const openAuthScreen = useOpenAuthScreen();
  if (!needsSignIn) return null;

  return (
    <Banner
      kind="warning"
      title="Sign in again"
      message={message}
      action={{ label: 'Sign in', onPress: () => openAuthScreen('/sign-in') }}
    />
  );
}
