import type { ComponentType, ReactNode } from 'react';

import { openArea } from '@/components/regulations/regulationNavigation';
import { ListCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import type { MapViewProps } from '@/device/mapView';
import { useAreaPress } from '@/hooks/useAreaPress';
import { useMapTarget } from '@/hooks/useMapTarget';

import { MapCanvas } from './MapCanvas';
import { MapFooter } from './MapFooter';
import { MapMessage } from './MapMessage';

/** The map on which a press opens an area's regulations. */
export function RegulationsMap({ MapView }: { MapView: ComponentType<MapViewProps> }): ReactNode {
  const { target, isNotFound, clearTarget } = useMapTarget();
  const { unresolvedAreas, resolvePress, resetPress } = useAreaPress(openArea);

  function renderMessage(): ReactNode {
    if (unresolvedAreas?.length === 0) {
      return <MapMessage text="No hunting unit there." onDismiss={resetPress} />;
    }
    if (isNotFound)
      return <MapMessage text="That place is not on this map." onDismiss={clearTarget} />;
    return (
      target && (
        <MapMessage
          text={target.name ?? 'Marked spot'}
          icon="map-marker-outline"
          tone="amber"
          onDismiss={clearTarget}
        />
      )
    );
  }

  return (
    <>
      <MapCanvas
        MapView={MapView}
        target={target}
        marker={target?.kind === 'place' ? target.coordinate : null}
        onPress={resolvePress}
      >
        {renderMessage()}
      </MapCanvas>
      <MapFooter />
      {unresolvedAreas !== null && unresolvedAreas.length > 1 && (
        <Dialog
          visible
          title="Which unit?"
          message="That spot is close to more than one."
          onDismiss={resetPress}
        >
          <ListCard>
            {unresolvedAreas.map((area) => (
              <ListRow
                key={area.id}
                title={area.name}
                onPress={() => {
                  resetPress();
                  openArea(area.id);
                }}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}
