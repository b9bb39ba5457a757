import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { Ring } from '@ptarmigan/domain/geo/geometry';
import {
  formatTilePath,
  projectCoordinate,
  type TileAddress,
} from '@ptarmigan/domain/map/tileGrid';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';

/** A tile of a higher zoom is covered if its ancestor at this zoom, about 18 km wide, is. */
const MAX_COVERAGE_ZOOM = 10;
/** About 10 km in Alaska, so that the map shows what lies just beyond a boundary. */
const MARGIN_DEGREES = { lat: 0.1, lon: 0.2 };
const MAX_MERCATOR_LATITUDE = 85;

function* listTilesAround(ring: Ring): Generator<TileAddress> {
  const { west, south, east, north } = computeBoundingBox(ring);
  const northwest = {
    lat: Math.min(north + MARGIN_DEGREES.lat, MAX_MERCATOR_LATITUDE),
    lon: west - MARGIN_DEGREES.lon,
  };
  const southeast = {
    lat: Math.max(south - MARGIN_DEGREES.lat, -MAX_MERCATOR_LATITUDE),
    lon: east + MARGIN_DEGREES.lon,
  };
  for (let z = 0; z <= MAX_COVERAGE_ZOOM; z += 1) {
    const start = projectCoordinate(northwest, z);
    const end = projectCoordinate(southeast, z);
    for (let x = Math.floor(start.x); x < end.x; x += 1) {
      // The margin can reach across the antimeridian.
      const wrappedX = (x + 2 ** z) % 2 ** z;
      for (let y = Math.floor(start.y); y < end.y; y += 1) yield { z, x: wrappedX, y };
    }
  }
}

/** Returns a predicate: whether a tile touches the bounding box of a polygon of `areas`. */
export function createTileCoverage(areas: LeafArea[]): (tile: TileAddress) => boolean {
  const coveredPaths = new Set<string>();
  for (const [outerRing = []] of areas.flatMap(({ geometry }) => geometry.coordinates)) {
    for (const tile of listTilesAround(outerRing)) coveredPaths.add(formatTilePath(tile));
  }
  return ({ z, x, y }) => {
    const zoomOffset = Math.max(z - MAX_COVERAGE_ZOOM, 0);
    const ancestor = { z: z - zoomOffset, x: x >> zoomOffset, y: y >> zoomOffset };
    return coveredPaths.has(formatTilePath(ancestor));
  };
}
