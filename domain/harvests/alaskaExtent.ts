import { isInBoundingBox, type BoundingBox } from '../geo/boundingBox';
import type { Coordinate } from '../geo/geometry';

const ALASKA_BOXES: BoundingBox[] = [
  // The mainland and its seas, as far as the Canadian border on the 141st meridian.
  { west: -180, south: 50, east: -140.9, north: 73 },
  // Southeast.
  { west: -141, south: 54, east: -129.9, north: 60.4 },
  // The Aleutians beyond the antimeridian.
  { west: 171, south: 50, east: 180, north: 55 },
];

/** A coarse test that includes offshore waters, where a fish can be caught outside every unit. */
export function isInAlaska(coordinate: Coordinate): boolean {
  return ALASKA_BOXES.some((box) => isInBoundingBox(coordinate, box));
}
