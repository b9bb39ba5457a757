import type { Coordinate, Position } from './geometry';

/** In degrees, with `west <= east`: a box never crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The box around `positions`, or around those from `firstIndex` to `lastIndex`, both included. */
export function computeBoundingBox(
  positions: readonly Position[],
  firstIndex = 0,
  lastIndex = positions.length - 1,
): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // Runs once per vertex, on an interpreter, so it avoids iterators and calls.
  for (let index = firstIndex; index <= lastIndex; index++) {
    const position = positions[index];
    if (!position) break;
    const lon = position[0];
    const lat = position[1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { west, south, east, north };
}

export function mergeBoundingBoxes(boxes: readonly BoundingBox[]): BoundingBox {
  const merged = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const box of boxes) {
    merged.west = Math.min(merged.west, box.west);
    merged.south = Math.min(merged.south, box.south);
    merged.east = Math.max(merged.east, box.east);
    merged.north = Math.max(merged.north, box.north);
  }
  return merged;
}

export function isInBoundingBox({ lat, lon }: Coordinate, box: BoundingBox): boolean {
  return lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;
}

export function doBoxesIntersect(left: BoundingBox, right: BoundingBox): boolean {
  return (
    left.west <= right.east &&
    left.east >= right.west &&
    left.south <= right.north &&
    left.north >= right.south
  );
}
