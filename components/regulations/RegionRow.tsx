import { listRegionUnits } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { StatusChip, type StatusChipProps } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { usePackageStatus } from '@/hooks/usePackageStatus';
import { useStatewidePackage } from '@/hooks/useStatewidePackage';

import { openArea } from './regulationNavigation';

function getOfflineChip(status: ReturnType<typeof usePackageStatus>): StatusChipProps {
  if (status === null) return { label: 'Not saved', tone: 'supporting' };
  if (status.outdatedReason === 'behind') return { label: 'Update', tone: 'amber', icon: 'update' };
  if (!status.isDownloaded) return { label: 'Rules only', tone: 'blue' };
  return { label: 'Saved', tone: 'green', icon: 'check-circle' };
}

export function RegionRow({ region }: { region: RegArea }): ReactNode {
  const chip = getOfflineChip(usePackageStatus(region.packageId));
  const units = listRegionUnits(useStatewidePackage().areas, region);
  const detail = `Region ${region.packageId} · Units ${units.join(', ')}`;
  return (
    <ListRow
      title={region.name}
      detail={detail}
      trailing={<StatusChip {...chip} />}
      accessibilityLabel={`${region.name}, ${detail}, ${chip.label}`}
      onPress={() => openArea(region.id)}
    />
  );
}
