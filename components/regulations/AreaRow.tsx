import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { usePlaces } from '@/hooks/useDocuments';
import { useRules } from '@/hooks/useRules';

import { openArea } from './regulationNavigation';

const MAX_COMMUNITY_COUNT = 3;

/** A unit with its subunits, or a leaf area with a few of its communities to recognise it by. */
export function AreaRow({ area }: { area: RegArea }): ReactNode {
  const { areas } = useRules();
  const places = usePlaces().value;
  const subunitIds = getChildAreas(areas, area.id).map(({ id }) => id);
  const communityNames = places
    .filter(({ areaId, kind }) => areaId === area.id && kind === 'community')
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
