import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { usePackages } from '@/hooks/usePackages';
import type { DownloadSummary } from '@/state/packages/selectors';

export function DeleteDownloadButton({ summary }: { summary: DownloadSummary }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDownload = usePackages((packages) => packages.deleteDownload);

  function confirmDelete(): void {
    setIsConfirming(false);
    void deleteDownload(summary.areaId);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={`Delete ${summary.name}`}
        color="supporting"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title={`Delete ${summary.name}?`}
        message="Its detailed map and exact boundaries will be removed from this phone. The rules stay."
        onDismiss={() => setIsConfirming(false)}
      >
        <Button label="Delete" variant="destructive" onPress={confirmDelete} />
      </Dialog>
    </>
  );
}
