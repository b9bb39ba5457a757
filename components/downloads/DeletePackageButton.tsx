import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { usePackages } from '@/hooks/usePackages';
import type { PackageSummary } from '@/state/packages/packageSummary';

export function DeletePackageButton({ summary }: { summary: PackageSummary }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePackage = usePackages((packages) => packages.deletePackage);

  function confirmDelete(): void {
    setIsConfirming(false);
    void deletePackage(summary.id);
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
        message="Its regulations and map will be removed from this phone. You will need a connection to read them again."
        onDismiss={() => setIsConfirming(false)}
      >
        <Button label="Delete" variant="destructive" onPress={confirmDelete} />
      </Dialog>
    </>
  );
}
