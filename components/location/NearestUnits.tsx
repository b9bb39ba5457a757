import { findAreaCandidates, type AreaSummary } from '@ptarmigan/domain/geo/areaResolution';
import { formatDistance } from '@ptarmigan/domain/geo/formatDistance';
import type { Coordinate, LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOutlines } from '@/hooks/useDocuments';

const SEARCH_RADIUS_METERS = 50_000;
const MAX_UNIT_COUNT = 3;

interface NearestUnitsProps {
  /** A position that lies in no area, as on the water. */
  coordinate: Coordinate;
  /** The circle of `fix` reaches into `area`, so that a closed area on its shore applies. */
  onSelect: (area: AreaSummary, fix: LocationFix) => void;
}

export function NearestUnits({ coordinate: { lat, lon }, onSelect }: NearestUnitsProps): ReactNode {
  const outlines = useOutlines().value;
  if (outlines.areas.length === 0) return null;

  const candidates = findAreaCandidates(
    { lat, lon, accuracyMeters: SEARCH_RADIUS_METERS },
    outlines,
  );
  if (candidates.length === 0) {
    return (
      <Text color="supporting">No unit is within {formatDistance(SEARCH_RADIUS_METERS)}.</Text>
    );
  }
  return (
    <>
      <Text variant="label" color="supporting">
        Nearest units
      </Text>
      <ListCard>
        {candidates.slice(0, MAX_UNIT_COUNT).map(({ area, distanceMeters }) => {
          const accuracyMeters = distanceMeters + outlines.outlineErrorMeters;
          return (
            <ListRow
              key={area.id}
              title={area.name}
              detail={`Within ${formatDistance(accuracyMeters)}`}
              onPress={() => onSelect(area, { lat, lon, accuracyMeters })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
