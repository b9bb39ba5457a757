import { findAreaCandidates } from '@ptarmigan/domain/geo/areaResolution';
import { formatDistance } from '@ptarmigan/domain/geo/formatDistance';
import type { Place } from '@ptarmigan/domain/regulations/regulation';
import { formatPlaceName } from '@ptarmigan/domain/search/placeNames';
import type { ReactNode } from 'react';

import { openArea } from '@/components/regulations/regulationNavigation';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useOutlines } from '@/hooks/useDocuments';

import { returnToMapAtPlace } from './searchNavigation';

const SEARCH_RADIUS_METERS = 50_000;
const MAX_UNIT_COUNT = 3;

interface NearestUnitsDialogProps {
  /** A place that lies in no area, such as a bay. */
  place: Place;
  onDismiss: () => void;
}

export function NearestUnitsDialog({ place, onDismiss }: NearestUnitsDialogProps): ReactNode {
  const outlines = useOutlines().value;
  const circle = { lat: place.lat, lon: place.lon, accuracyMeters: SEARCH_RADIUS_METERS };
  const candidates = findAreaCandidates(circle, outlines).slice(0, MAX_UNIT_COUNT);
  const hasCandidates = candidates.length > 0;

  return (
    <Dialog
      visible
      title={formatPlaceName(place.name)}
      message={`Its map point is outside every unit. ${hasCandidates ? 'Nearest to it:' : 'None is near it.'}`}
      onDismiss={onDismiss}
    >
      {hasCandidates && (
        <ListCard>
          {candidates.map(({ area, distanceMeters }) => (
            <ListRow
              key={area.id}
              title={area.name}
              detail={`Within ${formatDistance(distanceMeters + outlines.outlineErrorMeters)}`}
              onPress={() => {
                onDismiss();
                openArea(area.id);
              }}
            />
          ))}
        </ListCard>
      )}
      <Button
        label="Show on the map"
        variant="link"
        onPress={() => {
          onDismiss();
          returnToMapAtPlace(place);
        }}
      />
    </Dialog>
  );
}
