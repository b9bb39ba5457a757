import type { Coordinate, Position } from './geometry';

/** In degrees, with `west <= east`: a box never crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function computeBoundingBox(positions: readonly Position[]): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // Runs once per vertex. Destructuring and Math.min are several times slower on Hermes.
  for (const position of positions) {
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
