import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface DeleteHarvestDialogProps {
  visible: boolean;
  onDelete: () => void;
  /** Also called before `onDelete`. */
  onDismiss: () => void;
}

export function DeleteHarvestDialog({
  visible,
  onDelete,
  onDismiss,
}: DeleteHarvestDialogProps): ReactNode {
  function confirmDelete(): void {
    onDismiss();
    onDelete();
  }

  return (
    <Dialog
      visible={visible}
      title="Delete this record?"
      message="It will be removed from this phone. This cannot be undone."
      onDismiss={onDismiss}
    >
      <Button label="Delete" variant="destructive" onPress={confirmDelete} />
    </Dialog>
  );
}
