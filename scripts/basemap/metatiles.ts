import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { projectToPoints, TILE_POINTS, type ScreenPoint } from '@ptarmigan/domain/map/camera';
import type { TileAddress } from '@ptarmigan/domain/map/tileGrid';

/** A metatile covers the same ground as one tile this many zooms lower. */
export const METATILE_ZOOM_OFFSET = 2;
export const METATILE_SIDE_TILES = 2 ** METATILE_ZOOM_OFFSET;
export const METATILE_POINTS = METATILE_SIDE_TILES * TILE_POINTS;

/** A square of tiles that is drawn as one image, so that labels can cross the tiles' edges. */
export interface Metatile {
  zoom: number;
  column: number;
  row: number;
  /** The tiles to write, which may be fewer than the square holds. */
  tiles: TileAddress[];
}

export function groupIntoMetatiles(tiles: TileAddress[]): Metatile[] {
  const metatilesByKey = new Map<string, Metatile>();
  for (const tile of tiles) {
    const column = Math.floor(tile.x / METATILE_SIDE_TILES);
    const row = Math.floor(tile.y / METATILE_SIDE_TILES);
    const key = `${tile.z}/${column}/${row}`;
    const metatile = metatilesByKey.get(key) ?? { zoom: tile.z, column, row, tiles: [] };
    metatile.tiles.push(tile);
    metatilesByKey.set(key, metatile);
  }
  return [...metatilesByKey.values()];
}

/** The top left corner, in the coordinates of `projectToPoints`. */
export function getMetatileOrigin({ zoom, column, row }: Metatile): ScreenPoint {
  const columnCount = 2 ** (zoom - METATILE_ZOOM_OFFSET);
  const unwrappedColumn = column < columnCount / 2 ? column : column - columnCount;
  return { x: unwrappedColumn * METATILE_POINTS, y: row * METATILE_POINTS };
}

/** Where `coordinate` is drawn, in points from the metatile's top left corner. */
export function projectToMetatile(coordinate: Coordinate, metatile: Metatile): ScreenPoint {
  const { x, y } = projectToPoints(coordinate, metatile.zoom);
  const origin = getMetatileOrigin(metatile);
  return { x: x - origin.x, y: y - origin.y };
}
