import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { listCommunityNames } from '@ptarmigan/domain/search/mainCommunities';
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
  const communityNames = listCommunityNames(places, area.id).slice(0, MAX_COMMUNITY_COUNT);
  return (
    <ListRow
      title={area.name}
      detail={(subunitIds.length > 0 ? subunitIds : communityNames).join(' · ')}
      onPress={() => openArea(area.id)}
    />
  );
}
