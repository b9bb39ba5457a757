import { listRegionUnits } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { STATUS_CHIPS } from '@/components/downloads/statusChips';
import { ListRow } from '@/components/ui/ListRow';
import { useDownloadSummary } from '@/hooks/useDownloads';
import { useRules } from '@/hooks/useRules';

import { openArea } from './regulationNavigation';

export function RegionRow({ region }: { region: RegArea }): ReactNode {
  const { label, icon, tone } = STATUS_CHIPS[useDownloadSummary(region.id)?.status ?? 'none'];
  const units = listRegionUnits(useRules().areas, region);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={region.name}
      detail={`Region ${region.packageId} · ${label}\nUnits ${units.join(', ')}`}
      onPress={() => openArea(region.id)}
    />
  );
}
