import type { Ring } from '@ptarmigan/domain/geo/geometry';
import { memo, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Polygon, type LatLng } from 'react-native-maps';

import type { MapPolygon } from '../mapView';

// Google Maps reads 180 as -180, and Apple Maps does not.
const MAX_LONGITUDE = 179.9999;

function convertRing(ring: Ring): LatLng[] {
  return ring.map(([lon, lat]) => ({
    latitude: lat,
    longitude: Math.min(Math.max(lon, -MAX_LONGITUDE), MAX_LONGITUDE),
  }));
}

export const PhoneMapPolygon = memo(function PhoneMapPolygon({
  rings,
  style,
}: Omit<MapPolygon, 'id'>): ReactNode {
  const { outerRing, holes } = useMemo(() => {
    const [firstRing = [], ...otherRings] = rings.map(convertRing);
    return { outerRing: firstRing, holes: otherRings };
  }, [rings]);

  return (
    <>
      <Polygon holes={holes} coordinates={outerRing} tappable={false} {...style} />
      {/* On iOS, `holes` has no effect if it is applied after `coordinates`, and the order varies. */}
      {Platform.OS === 'ios' &&
        holes.map((hole, index) => (
          <Polygon key={index} coordinates={hole} {...style} fillColor="transparent" />
        ))}
    </>
  );
});
