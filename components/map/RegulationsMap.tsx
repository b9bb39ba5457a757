import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { getMetersPerPoint, type MapCamera } from '@ptarmigan/domain/map/camera';
import type { MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useState, type ReactNode } from 'react';

import { openArea } from '@/components/regulations/regulationNavigation';
import { ListCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAreaPress } from '@/hooks/useAreaPress';
import { useWatchedFix } from '@/hooks/useLocation';

import { MapCanvas } from './MapCanvas';
import { MapFooter } from './MapFooter';
import { MapMessage } from './MapMessage';
import { MapOfflineNotice } from './MapOfflineNotice';
import { PositionBar } from './PositionBar';

/** A press this close to an area counts, because many islands are smaller than a fingertip. */
const TOUCH_SLOP_POINTS = 12;

interface RegulationsMapProps {
  target: MapTarget | null;
  /** A MapMessage. The answer to a press outside every unit takes its place. */
  children?: ReactNode;
}

/** The map on which a press opens an area's regulations. */
export function RegulationsMap({ target, children }: RegulationsMapProps): ReactNode {
  const position = useWatchedFix();
  const [shownCamera, setShownCamera] = useState<MapCamera | null>(null);
  const { unresolvedPress, resolvePress, resetPress } = useAreaPress(openArea);

  function pressMap({ lat, lon }: Coordinate, camera: MapCamera): void {
    // A press on the position's dot is no more accurate than the position.
    const isOnPosition = lat === position?.lat && lon === position.lon;
    const fix = isOnPosition ? position : { lat, lon, accuracyMeters: 0 };
    void resolvePress(fix, TOUCH_SLOP_POINTS * getMetersPerPoint(camera));
  }

  return (
    <>
      <MapCanvas
        target={target}
        position={position}
        marker={target?.kind === 'place' ? target.coordinate : null}
        onPress={pressMap}
        onCameraChange={setShownCamera}
      >
        {unresolvedPress?.areas.length === 0 ? (
          <MapMessage
            text={
              unresolvedPress.isUnavailable
                ? 'The boundaries there have changed. Connect to update them.'
                : 'No hunting unit there.'
            }
            onDismiss={resetPress}
          />
        ) : (
          children
        )}
      </MapCanvas>
      <PositionBar position={position} onPress={resolvePress} />
      <MapOfflineNotice camera={shownCamera} />
      <MapFooter />
      {unresolvedPress && unresolvedPress.areas.length > 1 && (
        <Dialog
          visible
          title="Which unit?"
          message="That spot is close to more than one."
          onDismiss={resetPress}
        >
          <ListCard>
            {unresolvedPress.areas.map((area) => (
              <ListRow
                key={area.id}
                title={area.name}
                onPress={() => {
                  resetPress();
                  openArea(area.id, unresolvedPress.fix);
                }}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}
