import { PAN_LIMITS } from '@ptarmigan/domain/map/camera';
import { projectCoordinate, type TileAddress } from '@ptarmigan/domain/map/tileGrid';

// More than half a phone's screen, so a camera at the pan limits sees no edge.
const MARGIN_TILES = { x: 1.5, y: 2.5 };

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

export function listTiles(zoom: number): TileAddress[] {
  const { minX, maxX, minY, maxY } = getTileRange(zoom);
  const tiles: TileAddress[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) tiles.push({ z: zoom, x: x < 0 ? x + 2 ** zoom : x, y });
  }
  return tiles;
}
