import type { Polygon, Position, Ring } from '../geo/geometry';
import { isAntimeridianCut } from '../geo/ringTree';
import { getWindowBox, type DrawingWindow } from './drawingWindow';
import { isSegmentOutside, type CellGrid } from './simplifyPolygon';

export type Line = Position[];

/** Returns the borders of `shapes` that lie in the window and that no earlier call returned. */
type BorderTracer = (shapes: { polygons: Polygon[] }[]) => Line[];

/** Column and row numbers repeat, but only far beyond the size of any window. */
const GRID_BITS = 13;
const GRID_MASK = 2 ** GRID_BITS - 1;
const CELL_COUNT = 2 ** (2 * GRID_BITS);

function traceRing(
  ring: Ring,
  window: DrawingWindow,
  { columnsPerDegree, rowsPerDegree }: CellGrid,
  tracedSegments: Set<number>,
): Line[] {
  let start = ring[0];
  if (!start) return [];
  const windowBox = getWindowBox(window, start[0]);
  const { west, south, east, north } = windowBox;
  const lines: Line[] = [];
  let startCell = 0;
  let lineStartIndex = 0;

  // Runs once per vertex, on an interpreter, so it avoids iterators and most calls.
  for (let index = 0; index < ring.length; index++) {
    const end: Position = ring[index] ?? start;
    const lon = end[0];
    const lat = end[1];
    const endCell =
      (((lon * columnsPerDegree) & GRID_MASK) << GRID_BITS) | ((lat * rowsPerDegree) & GRID_MASK);
    // A neighbour may list the same segment in the opposite direction.
    const segmentKey =
      startCell < endCell ? startCell * CELL_COUNT + endCell : endCell * CELL_COUNT + startCell;
    const isEndOutside = lon < west || lon > east || lat < south || lat > north;
    const isSkipped =
      index === 0 ||
      (isEndOutside && isSegmentOutside(start, end, windowBox)) ||
      ((lon === 180 || lon === -180) && isAntimeridianCut(start, end)) ||
      tracedSegments.has(segmentKey);

    if (isSkipped) {
      if (index - lineStartIndex > 1) lines.push(ring.slice(lineStartIndex, index));
      lineStartIndex = index;
    } else {
      tracedSegments.add(segmentKey);
    }
    start = end;
    startCell = endCell;
  }
  if (ring.length - lineStartIndex > 1) lines.push(ring.slice(lineStartIndex));
  return lines;
}

/** `grid` must be the one that the shapes were simplified with. */
export function createBorderTracer(window: DrawingWindow, grid: CellGrid): BorderTracer {
  const tracedSegments = new Set<number>();
  return (shapes) =>
    shapes
      .flatMap(({ polygons }) => polygons.flat())
      .flatMap((ring) => traceRing(ring, window, grid, tracedSegments));
}
