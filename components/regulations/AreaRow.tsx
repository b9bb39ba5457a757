import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useStatewidePackage } from '@/hooks/useStatewidePackage';

import { openArea } from './regulationNavigation';

const MAX_COMMUNITY_COUNT = 3;

/** A unit with its subunits, or a leaf area with a few of its communities to recognise it by. */
export function AreaRow({ area }: { area: RegArea }): ReactNode {
  const { areas, places } = useStatewidePackage();
  const subunitIds = getChildAreas(areas, area.id).map(({ id }) => id);
  const communityNames = places
    .filter(({ areaId }) => areaId === area.id)
    .slice(0, MAX_COMMUNITY_COUNT)
    .map(({ name }) => name);
  return (
    <ListRow
      title={area.name}
      detail={(subunitIds.length > 0 ? subunitIds : communityNames).join(' · ')}
      onPress={() => openArea(area.id)}
    />
  );
}
