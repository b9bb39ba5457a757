import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHarvests } from '@/hooks/useHarvests';

import { DeleteHarvestDialog } from './DeleteHarvestDialog';

interface DeleteRecordButtonProps {
  id: string;
  accessibilityLabel: string;
  onDeleted?: () => void;
}

export function DeleteRecordButton({
  id,
  accessibilityLabel,
  onDeleted,
}: DeleteRecordButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRecord = useHarvests((harvests) => harvests.deleteRecord);
  const deletion = useAsyncAction(() => deleteRecord(id).then(onDeleted));

  return (
    <>
      <ErrorBanner message={deletion.errorMessage} />
      <Button
        label="Delete"
        accessibilityLabel={accessibilityLabel}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteHarvestDialog
        visible={isConfirming}
        onDelete={deletion.runAction}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
