import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { useRules } from '@/hooks/useRules';
import { useSyncOnFocus } from '@/hooks/useSyncOnFocus';

import { HuntList } from './HuntList';
import { PositionGate } from './PositionGate';
import { openAreaOnMap } from './regulationNavigation';

/** A subunit, or a unit without subunits. */
export function LeafAreaScreen({ area }: { area: RegArea }): ReactNode {
  const { entriesByAreaId } = useRules();
  useSyncOnFocus();
  return (
    <StackScreen
      title={area.name}
      scrollable={false}
      headerAction={
        <IconButton
          icon="map-outline"
          color="teal"
          accessibilityLabel={`Show ${area.name} on the map`}
          onPress={() => openAreaOnMap(area.id)}
        />
      }
    >
      <PositionGate>
        <HuntList area={area} entries={entriesByAreaId.get(area.id) ?? []} />
      </PositionGate>
    </StackScreen>
  );
}
