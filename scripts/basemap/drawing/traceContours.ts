import type { ScreenPoint } from '@ptarmigan/domain/map/camera';
import { contours } from 'd3-contour';

import type { ElevationGrid } from '../sources/elevationGrid';

const METERS_PER_FOOT = 0.3048;
/** Highest zoom first. The 200 ft interval is that of the USGS 1:250,000 sheets of Alaska. */
const INTERVALS = [
  { minZoom: 10, intervalFeet: 200, indexFeet: 1000 },
  { minZoom: 9, intervalFeet: 500, indexFeet: 2000 },
  { minZoom: 8, intervalFeet: 1000, indexFeet: Infinity },
];

export interface Contour {
  feet: number;
  /** Index contours are drawn heavier, and are labelled first. */
  isIndex: boolean;
  /** Alternating x and y, in points from `origin`. */
  lines: Float32Array[];
}

/** d3-contour closes each ring along the edge of the data, and that part is not a contour. */
function splitAtVoids(ring: number[][], { heights, size }: ElevationGrid): number[][][] {
  const hasHeight = (x: number, y: number): boolean =>
    x >= 0 && x < size && Number.isFinite(heights[Math.floor(y) * size + Math.floor(x)]);
  const lines: number[][][] = [[]];
  for (const vertex of ring) {
    const x = vertex[0] ?? NaN;
    const y = vertex[1] ?? NaN;
    const isInsideData =
      hasHeight(x - 1, y) && hasHeight(x + 1, y) && hasHeight(x, y - 1) && hasHeight(x, y + 1);
    if (isInsideData && hasHeight(x, y)) lines.at(-1)?.push(vertex);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

/** Returns the contours above sea level that the grid's zoom shows. */
export function traceContours(grid: ElevationGrid, origin: ScreenPoint): Contour[] {
  const { heights, size, zoom, spacingPoints } = grid;
  const intervals = INTERVALS.find(({ minZoom }) => minZoom <= zoom);
  if (!intervals) return [];
  const maxMeters = heights.reduce((max, height) => (height > max ? height : max), 0);
  const minMeters = heights.reduce((min, height) => (height < min ? height : min), maxMeters);
  const intervalMeters = intervals.intervalFeet * METERS_PER_FOOT;
  const firstLevel = Math.floor(Math.max(minMeters, 0) / intervalMeters) + 1;
  const length = Math.floor(maxMeters / intervalMeters) - firstLevel + 1;
  const generator = contours().size([size, size]);
  const values = Array.from(heights);

  function convertLine(vertices: number[][]): Float32Array {
    const line = new Float32Array(vertices.length * 2);
    vertices.forEach(([x = 0, y = 0], index) => {
      line[index * 2] = grid.origin.x - origin.x + x * spacingPoints;
      line[index * 2 + 1] = grid.origin.y - origin.y + y * spacingPoints;
    });
    return line;
  }

  return Array.from({ length }, (_, index) => {
    const feet = (firstLevel + index) * intervals.intervalFeet;
    const rings = generator.contour(values, feet * METERS_PER_FOOT).coordinates.flat();
    const lines = rings.flatMap((ring) => splitAtVoids(ring, grid)).map(convertLine);
    return { feet, isIndex: feet % intervals.indexFeet === 0, lines };
  });
}
