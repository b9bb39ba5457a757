import { findAreaCandidates, type BoundarySet } from '../geo/areaResolution';
import { formatCoordinate } from '../geo/formatCoordinate';
import type { Place } from '../regulations/regulation';
import { parseCoordinates } from './parseCoordinates';

const DECIMAL_COUNT = 4;

/** The position that `text` gives, as one place for each area that it may be in. */
export function searchCoordinates(outlines: BoundarySet, text: string): Place[] {
  if (outlines.areas.length === 0) return [];
  return parseCoordinates(text).flatMap((coordinate) => {
    const candidates = findAreaCandidates({ ...coordinate, accuracyMeters: 0 }, outlines);
    const isNearBoundary = candidates.some(({ distanceMeters }) => distanceMeters > 0);
    const areaIds = candidates.length > 0 ? candidates.map(({ area }) => area.id) : [null];
    return areaIds.map((areaId) => ({
      name: formatCoordinate(coordinate, DECIMAL_COUNT),
      altNames: [],
      kind: isNearBoundary ? 'position near a boundary' : 'position',
      areaId,
      ...coordinate,
    }));
  });
}
