import { parseMapTarget, type MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { RulesGate } from '@/components/downloads/RulesGate';
import { RegulationNotFound } from '@/components/regulations/RegulationNotFound';
import { StackScreen } from '@/components/ui/Screen';
import { useOutlines, useSpecialAreas } from '@/hooks/useDocuments';
import { useOptionalRules } from '@/hooks/useRules';

import { RegulationsMap } from './RegulationsMap';

/** Areas on a map that is pushed above the tabs, so that Back returns to its link. */
export function AreaMapScreen(): ReactNode {
  const { id, kind, title } = useLocalSearchParams<{ id: string; kind?: string; title?: string }>();
  const areas = useOptionalRules()?.areas;
  const outlines = useOutlines().value;
  const specialAreas = useSpecialAreas();
  const specialArea =
    kind === 'specialArea'
      ? specialAreas.value.find((candidate) => candidate.id === id)
      : undefined;
  const target = useMemo(
    (): MapTarget | null =>
      specialArea
        ? { kind: 'areas', name: specialArea.name, areas: [specialArea] }
        : parseMapTarget({ area: id }, areas ?? [], outlines.areas),
    [id, specialArea, areas, outlines],
  );

  return (
    <StackScreen title={title ?? (target ? `Map of ${target.name}` : 'Map')} scrollable={false}>
      <RulesGate document="outlines">
        {target && <RegulationsMap target={target} />}
        {!target && specialAreas.status !== 'loading' && (
          <RegulationNotFound title="Area not found" />
        )}
      </RulesGate>
    </StackScreen>
  );
}
