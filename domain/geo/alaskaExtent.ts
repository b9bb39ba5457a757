import type { Coordinate } from './geometry';

/** Whether `coordinate` is in a box around Alaska and its waters, which spans 180°. */
export function isNearAlaska({ lat, lon }: Coordinate): boolean {
  return lat >= 48 && lat <= 76 && Math.abs(lon) <= 180 && (lon <= -126 || lon >= 170);
}
