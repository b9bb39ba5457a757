import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import { isLeafArea } from '@ptarmigan/domain/regulations/regulation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { StackScreen } from '@/components/ui/Screen';
import { useOptionalStatewidePackage } from '@/hooks/useStatewidePackage';

import { LeafAreaScreen } from './LeafAreaScreen';
import { RegionScreen } from './RegionScreen';
import { RegulationNotFound } from './RegulationNotFound';
import { UnitScreen } from './UnitScreen';

export function AreaScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const areas = useOptionalStatewidePackage()?.areas ?? [];
  const area = findArea(areas, id);

  if (area === undefined) {
    return (
      <StackScreen title="Regulations">
        <StatewideGate>
          <RegulationNotFound title="Area not found" />
        </StatewideGate>
      </StackScreen>
    );
  }
  if (area.level === 'region') return <RegionScreen region={area} areas={areas} />;
  if (isLeafArea(area)) return <LeafAreaScreen key={area.id} area={area} />;
  return <UnitScreen unit={area} areas={areas} />;
}
