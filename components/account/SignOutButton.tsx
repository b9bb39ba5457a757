import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { useState, type ReactNode } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useUnsentHarvests } from '@/hooks/useUnsentHarvests';

const MAX_NAMED_HARVESTS = 5;

function UnsentHarvestsWarning(): ReactNode {
  const unsentHarvests = useUnsentHarvests();
  if (unsentHarvests.length === 0) return null;

  const lines = unsentHarvests.slice(0, MAX_NAMED_HARVESTS).map(({ label }) => label);
  const unnamedCount = unsentHarvests.length - lines.length;
  if (unnamedCount > 0) lines.push(`and ${unnamedCount} more`);
  lines.push('Unsent harvests wait on this phone until you sign in again.');
  return (
    <Banner
      kind="warning"
      title={`${formatCount(unsentHarvests.length, 'harvest')} not sent`}
      message={lines.join('\n')}
    />
  );
}

export function SignOutButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAsyncAction(useSession((session) => session.signOut));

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
        <UnsentHarvestsWarning />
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
