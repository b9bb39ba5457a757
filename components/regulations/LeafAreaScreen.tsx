import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { useRegionRules } from '@/hooks/useRegionRules';

import { HuntList } from './HuntList';
import { openAreaOnMap } from './regulationNavigation';
import { RulesUnavailable } from './RulesUnavailable';

/** A subunit, or a unit without subunits. */
export function LeafAreaScreen({ area }: { area: RegArea }): ReactNode {
  const result = useRegionRules(area.packageId);
  return (
    <StackScreen
      title={area.name}
      scrollable={result.status !== 'ready'}
      headerAction={
        <IconButton
          icon="map-outline"
          color="teal"
          accessibilityLabel={`Show ${area.name} on the map`}
          onPress={() => openAreaOnMap(area.id)}
        />
      }
    >
      {result.status === 'ready' ? (
        <HuntList area={area} entries={result.rules.entriesByAreaId.get(area.id) ?? []} />
      ) : (
        <RulesUnavailable area={area} result={result} />
      )}
    </StackScreen>
  );
}
