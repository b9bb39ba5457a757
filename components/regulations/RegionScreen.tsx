import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { DownloadControl } from '@/components/downloads/DownloadControl';
import { ListCard } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { AreaRow } from './AreaRow';
import { RegulationNotices } from './RegulationNotices';

export function RegionScreen({ region, areas }: { region: RegArea; areas: RegArea[] }): ReactNode {
  const units = getChildAreas(areas, region.id);
  return (
    <StackScreen title={region.name}>
      <RegulationNotices packageId={region.packageId} />
      <DownloadControl area={region} />
      <SectionLabel title={`Units in Region ${region.packageId}`} count={units.length} />
      <ListCard>
        {units.map((unit) => (
          <AreaRow key={unit.id} area={unit} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
