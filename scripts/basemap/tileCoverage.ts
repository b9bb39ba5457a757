import { PAN_LIMITS } from '@ptarmigan/domain/map/camera';
import { projectCoordinate, type TileAddress } from '@ptarmigan/domain/map/tileGrid';
import type { MultiPoint } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import { readStateOutline } from './sources/readStateOutline';

// More than half a phone's screen, so a camera at the pan limits sees no edge.
const MARGIN_TILES = { x: 1.5, y: 2.5 };
/** Higher zooms have tiles only near Alaska. */
const MAX_FULL_COVERAGE_ZOOM = 7;
const OUTLINE_EXTENT = 4096;
/** At this zoom, tiles reach one tile (13 to 24 km) past the state's outline. */
const OUTLINE_ZOOM = 10;
/** Little Diomede, King Island and Middleton Island are too small for the outline. */
const OUTLYING_ISLANDS: MultiPoint = {
  type: 'MultiPoint',
  coordinates: [
    [-168.92, 65.75],
    [-168.06, 64.97],
    [-146.33, 59.44],
  ],
};

/** Inclusive. `minX` is negative, because columns west of the antimeridian are unwrapped. */
interface TileRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function getTileRange(zoom: number): TileRange {
  const topLeft = projectCoordinate({ lat: PAN_LIMITS.north, lon: PAN_LIMITS.west }, zoom);
  const bottomRight = projectCoordinate({ lat: PAN_LIMITS.south, lon: PAN_LIMITS.east }, zoom);
  return {
    minX: Math.floor(topLeft.x - MARGIN_TILES.x),
    maxX: Math.floor(bottomRight.x + MARGIN_TILES.x),
    minY: Math.max(Math.floor(topLeft.y - MARGIN_TILES.y), 0),
    maxY: Math.floor(bottomRight.y + MARGIN_TILES.y),
  };
}

function keepTilesNearState(tiles: TileAddress[]): TileAddress[] {
  const geometries = [readStateOutline(), OUTLYING_ISLANDS];
  const outline = new GeoJSONVT(
    { type: 'GeometryCollection', geometries },
    {
      extent: OUTLINE_EXTENT,
      buffer: OUTLINE_EXTENT,
      tolerance: 0,
    },
  );
  return tiles.filter(({ z, x, y }) => {
    const shift = Math.max(z - OUTLINE_ZOOM, 0);
    return Boolean(outline.getTileRaw(z - shift, x >> shift, y >> shift)?.features.length);
  });
}

export function listTiles(zoom: number): TileAddress[] {
  const { minX, maxX, minY, maxY } = getTileRange(zoom);
  const tiles: TileAddress[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) tiles.push({ z: zoom, x: x < 0 ? x + 2 ** zoom : x, y });
  }
  return zoom <= MAX_FULL_COVERAGE_ZOOM ? tiles : keepTilesNearState(tiles);
}
