import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface RemoveButtonProps {
  /** Who or what is removed. */
  name: string;
  /** What the removal will do. */
  message: string;
  onRemove: () => Promise<void>;
  /** Further content for the dialog. */
  children?: ReactNode;
}

/** Asks before it calls `onRemove`. */
export function RemoveButton({ name, message, onRemove, children }: RemoveButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await onRemove();
    setIsConfirming(false);
  });

  return (
    <>
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${name}`}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title={`Remove ${name}?`}
        message={message}
        onDismiss={() => setIsConfirming(false)}
      >
        {children}
        <ErrorBanner message={errorMessage} />
        <Button label="Remove" variant="destructive" busy={isRunning} onPress={runAction} />
      </Dialog>
    </>
  );
}
