import type { ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** `sendCode` must reject unless a mail was sent. */
export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }): ReactNode {
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await sendCode();
    showToast('Email sent');
  });
  return (
    <>
      <Button label="Send a new code" variant="link" busy={isRunning} onPress={runAction} />
      <ErrorBanner message={errorMessage} />
    </>
  );
}
