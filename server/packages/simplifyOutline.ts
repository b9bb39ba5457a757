import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { MultiPolygon, Ring } from '@ptarmigan/domain/geo/geometry';
import simplify from 'simplify-js';

import { MIN_RING_LENGTH } from '../regulations/parseGeometry';

export const OUTLINE_ERROR_METERS = 500;

/** The length of a degree at the poles, where it is longest. */
const MAX_METERS_PER_DEGREE = 111_700;
const MIN_TOLERANCE_METERS = 1;

function simplifyRing(ring: Ring): Ring {
  // Both scales are the largest that occur on the ring, so no distance is underestimated.
  const { south, north } = computeBoundingBox(ring);
  const lowestLatitude = Math.max(south, -north, 0);
  const xScale = MAX_METERS_PER_DEGREE * Math.cos((lowestLatitude * Math.PI) / 180);
  const points = ring.map((position) => ({
    x: position[0] * xScale,
    y: position[1] * MAX_METERS_PER_DEGREE,
    position,
  }));

  // A small island collapses at the full tolerance. Dropping it would make the error unbounded.
  for (let tolerance = OUTLINE_ERROR_METERS; tolerance >= MIN_TOLERANCE_METERS; tolerance /= 2) {
    // The last argument skips a radial pass that could double the error.
    const keptPoints = simplify(points, tolerance, true) as typeof points;
    if (keptPoints.length >= MIN_RING_LENGTH) return keptPoints.map(({ position }) => position);
  }
  return ring;
}

/** No point of the result is more than OUTLINE_ERROR_METERS from the boundary, or the reverse. */
export function simplifyOutline(geometry: MultiPolygon): MultiPolygon {
  const coordinates = geometry.coordinates.map((polygon) => polygon.map(simplifyRing));
  return { type: 'MultiPolygon', coordinates };
}
