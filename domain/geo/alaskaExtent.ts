import { isInBoundingBox, type BoundingBox } from './boundingBox';
import type { Coordinate } from './geometry';

const ALASKA_BOXES: BoundingBox[] = [
  // The mainland and its seas, as far as the Canadian border on the 141st meridian.
  { west: -180, south: 50, east: -140.9, north: 73 },
  // Southeast.
  { west: -141, south: 54, east: -129.9, north: 60.4 },
  // The Aleutians beyond the antimeridian.
  { west: 171, south: 50, east: 180, north: 55 },
];

const MARGIN_DEGREES = 3;
const WIDENED_BOXES = ALASKA_BOXES.map(({ west, south, east, north }) => ({
  west: Math.max(west - MARGIN_DEGREES, -180),
  south: south - MARGIN_DEGREES,
  east: Math.min(east + MARGIN_DEGREES, 180),
  north: north + MARGIN_DEGREES,
}));

/** A coarse test that includes offshore waters, where a fish can be caught outside every unit. */
export function isInAlaska(coordinate: Coordinate): boolean {
  return ALASKA_BOXES.some((box) => isInBoundingBox(coordinate, box));
}

/** Also true across the border, where the gazetteer puts a river that flows into Canada. */
export function isNearAlaska(coordinate: Coordinate): boolean {
  return WIDENED_BOXES.some((box) => isInBoundingBox(coordinate, box));
}
