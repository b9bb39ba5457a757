import type { MapTarget } from '@ptarmigan/domain/map/mapTarget';
import type { ComponentType, ReactNode } from 'react';

import { openArea } from '@/components/regulations/regulationNavigation';
import { ListCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import type { MapViewProps } from '@/device/mapView';
import { useAreaPress } from '@/hooks/useAreaPress';

import { MapCanvas } from './MapCanvas';
import { MapFooter } from './MapFooter';
import { MapMessage } from './MapMessage';
import { MapOutdatedNotice } from './MapOutdatedNotice';

interface RegulationsMapProps {
  MapView: ComponentType<MapViewProps>;
  target: MapTarget | null;
  /** A MapMessage. The answer to a press outside every unit takes its place. */
  children?: ReactNode;
}

/** The map on which a press opens an area's regulations. */
export function RegulationsMap({ MapView, target, children }: RegulationsMapProps): ReactNode {
  const { unresolvedAreas, resolvePress, resetPress } = useAreaPress(openArea);
  return (
    <>
      <MapCanvas
        MapView={MapView}
        target={target}
        marker={target?.kind === 'place' ? target.coordinate : null}
        onPress={resolvePress}
      >
        {unresolvedAreas?.length === 0 ? (
          <MapMessage text="No hunting unit there." onDismiss={resetPress} />
        ) : (
          children
        )}
      </MapCanvas>
      <MapOutdatedNotice />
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
