import type { AreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import { unprojectPoint, type TileAddress } from '@ptarmigan/domain/map/tileGrid';

/** So that the map shows what lies just beyond a boundary. */
const MARGIN_METERS = 10_000;
const EQUATOR_METERS = 40_075_017;

/** The ids of the areas that a tile touches, or lies within MARGIN_METERS of. */
export function listCoveredAreaIds(
  index: AreaIndex<{ id: string }>,
  { z, x, y }: TileAddress,
): string[] {
  const center = unprojectPoint({ x: x + 0.5, y: y + 0.5 }, z);
  const widthMeters = (EQUATOR_METERS * Math.cos((center.lat * Math.PI) / 180)) / 2 ** z;
  const radiusMeters = widthMeters * Math.SQRT1_2 + MARGIN_METERS;
  const nearbyAreas = index.findNearbyBoundaries(center, radiusMeters).map(({ area }) => area);
  return [index.findArea(center), ...nearbyAreas].flatMap((area) => area?.id ?? []);
}
