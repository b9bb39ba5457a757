import { parseMapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { RulesGate } from '@/components/downloads/RulesGate';
import { RegulationNotFound } from '@/components/regulations/RegulationNotFound';
import { StackScreen } from '@/components/ui/Screen';
import { useApp } from '@/hooks/useApp';
import { useOutlines } from '@/hooks/useDocuments';
import { useOptionalRules } from '@/hooks/useRules';

import { NoMapNotice } from './NoMapNotice';
import { RegulationsMap } from './RegulationsMap';

/** One area on a map that is pushed above the tabs, so that Back returns to its link. */
export function AreaMapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { MapView } = useApp().device;
  const areas = useOptionalRules()?.areas;
  const outlines = useOutlines().value;
  const target = useMemo(
    () => parseMapTarget({ area: id }, areas ?? [], outlines.areas),
    [id, areas, outlines],
  );

  function renderContent(): ReactNode {
    if (!target) return <RegulationNotFound title="Area not found" />;
    if (!MapView) return <NoMapNotice message="Use the written boundary, or Near me, instead." />;
    return <RegulationsMap MapView={MapView} target={target} />;
  }

  return (
    <StackScreen title={target ? `Map of ${target.name}` : 'Map'} scrollable={false}>
      <RulesGate document="outlines">{renderContent()}</RulesGate>
    </StackScreen>
  );
}
