import CheapRuler from 'cheap-ruler';

import type { LocationFix, Ring } from '../geo/geometry';

const SEGMENT_COUNT = 48;

export function createAccuracyRing({ lat, lon, accuracyMeters }: LocationFix): Ring {
  const ruler = new CheapRuler(lat, 'meters');
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    ruler.destination([lon, lat], accuracyMeters, (360 * (index % SEGMENT_COUNT)) / SEGMENT_COUNT),
  );
}
