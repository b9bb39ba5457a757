import type { Coordinate } from './geometry';

/** Example: `64.07° N, 141.94° W`. */
export function formatCoordinate({ lat, lon }: Coordinate, decimalCount: number): string {
  const latitude = `${Math.abs(lat).toFixed(decimalCount)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(decimalCount)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
