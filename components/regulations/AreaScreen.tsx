import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RulesGate, RulesPlaceholder } from '@/components/downloads/RulesGate';
import { StackScreen } from '@/components/ui/Screen';
import { useOptionalRules } from '@/hooks/useRules';

import { LeafAreaScreen } from './LeafAreaScreen';
import { RegionScreen } from './RegionScreen';
import { RegulationNotFound } from './RegulationNotFound';
import { UnitScreen } from './UnitScreen';

export function AreaScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { areas = [], missingLeafIds } = useOptionalRules() ?? {};
  const area = findArea(areas, id);

  if (area === undefined) {
    return (
      <StackScreen title="Regulations">
        <RulesGate>
          <RegulationNotFound title="Area not found" />
        </RulesGate>
      </StackScreen>
    );
  }
  if (missingLeafIds?.includes(area.id)) {
    return (
      <StackScreen title={area.name}>
        <RulesPlaceholder />
      </StackScreen>
    );
  }
  if (area.level === 'region') return <RegionScreen region={area} areas={areas} />;
  if (area.isLeaf) return <LeafAreaScreen key={area.id} area={area} />;
  return <UnitScreen unit={area} areas={areas} />;
}
