import { parseMapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { RegulationNotFound } from '@/components/regulations/RegulationNotFound';
import { StackScreen } from '@/components/ui/Screen';
import { useApp } from '@/hooks/useApp';
import { useOptionalStatewidePackage } from '@/hooks/useStatewidePackage';

import { NoMapNotice } from './NoMapNotice';
import { RegulationsMap } from './RegulationsMap';

/** One area on a map that is pushed above the tabs, so that Back returns to its link. */
export function AreaMapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { MapView } = useApp().device;
  const areas = useOptionalStatewidePackage()?.areas;
  const target = useMemo(() => parseMapTarget({ area: id }, areas ?? []), [id, areas]);

  function renderContent(): ReactNode {
    if (!target) return <RegulationNotFound title="Area not found" />;
    if (!MapView) return <NoMapNotice message="Use the written boundary, or Near me, instead." />;
    return <RegulationsMap MapView={MapView} target={target} />;
  }

  return (
    <StackScreen title={target ? `Map of ${target.name}` : 'Map'} scrollable={false}>
      <StatewideGate>{renderContent()}</StatewideGate>
    </StackScreen>
  );
}
