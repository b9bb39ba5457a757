import { useState, type ReactNode } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { selectNeedsSignIn } from '@/state/sessionStore';

import { LostPurchasesWarning } from './LostPurchasesWarning';
import { UnsentHarvestsWarning } from './UnsentHarvestsWarning';

export function SignOutButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAsyncAction(useSession((session) => session.signOut));
  const needsSignIn = useSession(selectNeedsSignIn);
  const isAccountReplaced = useSession((session) => session.isAccountReplaced);

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title="Sign out?"
        message="Every licence on your account will be removed from this phone. To get them back you will need a connection, your email and your password."
        onDismiss={() => setIsConfirming(false)}
      >
        {isAccountReplaced && (
          <Banner
            kind="warning"
            title="Missing at the agency"
            message="This phone may hold the only copy of your licences and reports. Write them all down first."
          />
        )}
        {needsSignIn && !isAccountReplaced && (
          <Banner
            kind="warning"
            title="Sign in again first"
            message="This phone may hold the only copy of your reports. If your password fails, reset it or create the account again."
          />
        )}
        <UnsentHarvestsWarning
          consequence={
            isAccountReplaced
              ? 'Write these down, and report them again after you sign in.'
              : 'Unsent harvests wait on this phone until you sign in again.'
          }
        />
        <LostPurchasesWarning />
        <ErrorBanner message={signOut.errorMessage} />
        <Button
          label="Sign out"
          variant="destructive"
          busy={signOut.isRunning}
          onPress={signOut.runAction}
        />
      </Dialog>
    </>
  );
}
