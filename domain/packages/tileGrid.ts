/** A tile of the Web Mercator grid. `x` counts east from 180° W and `y` counts south. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** In degrees, with `west` <= `east`: an extent that crosses the antimeridian is two of these. */
export interface GeographicExtent {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const MAX_TILE_ZOOM = 22;

/** Converts a fraction of the world's width or height to a tile index at zoom `z`. */
function getTileIndex(fraction: number, z: number): number {
  return Math.min(Math.max(Math.floor(fraction * 2 ** z), 0), 2 ** z - 1);
}

function getTileX(lon: number, z: number): number {
  return getTileIndex((lon + 180) / 360, z);
}

function getTileY(lat: number, z: number): number {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return getTileIndex((1 - mercatorY / Math.PI) / 2, z);
}

export function listTilesInExtent(extent: GeographicExtent, z: number): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let x = getTileX(extent.west, z); x <= getTileX(extent.east, z); x += 1) {
    for (let y = getTileY(extent.north, z); y <= getTileY(extent.south, z); y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** The tile's path in a bundle and below `/tiles/`. A JPEG tile has the same extension. */
export function formatTilePath({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}.png`;
}
