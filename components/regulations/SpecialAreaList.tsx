import { listSpecialAreasIn } from '@ptarmigan/domain/regulations/specialArea';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSpecialAreas } from '@/hooks/useDocuments';

import { openSpecialArea } from './regulationNavigation';
import { describeSpecialAreaEffect, SPECIAL_AREA_APPEARANCES } from './specialAreaText';

/** The special areas that overlap the leaf area `areaId`. */
export function SpecialAreaList({ areaId }: { areaId: string }): ReactNode {
  const specialAreas = listSpecialAreasIn(useSpecialAreas().value, areaId);
  if (specialAreas.length === 0) return null;
  return (
    <>
      <SectionLabel title="Special areas" count={specialAreas.length} />
      <ListCard>
        {specialAreas.map((specialArea) => (
          <ListRow
            key={specialArea.id}
            icon={SPECIAL_AREA_APPEARANCES[specialArea.effect].icon}
            tone={SPECIAL_AREA_APPEARANCES[specialArea.effect].tone}
            title={specialArea.name}
            detail={describeSpecialAreaEffect(specialArea)}
            onPress={() => openSpecialArea(specialArea.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
