import { getChildAreas, listLeafIds } from '@ptarmigan/domain/regulations/areaTree';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useRules } from '@/hooks/useRules';

/** For a screen that covers the whole state, if a region's file was lost while offline. */
export function MissingRulesNotice(): ReactNode {
  const { areas, missingLeafIds } = useRules();
  if (missingLeafIds.length === 0) return null;
  const names = getChildAreas(areas, null)
    .filter((region) => listLeafIds(areas, region).some((id) => missingLeafIds.includes(id)))
    .map(({ name }) => name);
  return (
    <Banner
      kind="warning"
      title="Some rules are not on this phone"
      message={`Hunts in ${names.join('; ')} are left out until you have a signal.`}
    />
  );
}
