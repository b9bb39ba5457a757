import type { Coordinate } from '../geo/geometry';

/** The highest zoom of the statewide package. The map enlarges it where it has nothing sharper. */
export const OVERVIEW_MAX_ZOOM = 6;

/** A tile of the XYZ scheme: x grows eastward from the antimeridian, and y southward. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A Web Mercator point, measured in tiles. Its integer parts address the tile that holds it. */
export interface GridPoint {
  x: number;
  y: number;
}

export function projectLongitude(lon: number, zoom: number): number {
  return ((lon + 180) / 360) * 2 ** zoom;
}

export function projectLatitude(lat: number, zoom: number): number {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return ((1 - northing / Math.PI) / 2) * 2 ** zoom;
}

export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): GridPoint {
  return { x: projectLongitude(lon, zoom), y: projectLatitude(lat, zoom) };
}

/** For a tile's x and y, the result is the tile's northwest corner. */
export function unprojectPoint({ x, y }: GridPoint, zoom: number): Coordinate {
  const gridSize = 2 ** zoom;
  const northing = Math.PI * (1 - (2 * y) / gridSize);
  return { lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI, lon: (x / gridSize) * 360 - 180 };
}

export function formatTilePath({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}.png`;
}
