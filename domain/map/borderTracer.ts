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

/** A power of two, and several times the segment count of a view. */
const SLOT_COUNT = 2 ** 14;
const SLOT_MASK = SLOT_COUNT - 1;
/** Fibonacci hashing. */
const HASH_MULTIPLIER = (SLOT_COUNT * (Math.sqrt(5) - 1)) / 2;

/** A set of segment keys. A `Set` is slow on Hermes, so it holds only the hash collisions. */
interface SegmentSet {
  /** 0 marks an empty slot. */
  slots: Float64Array;
  collidedKeys: Set<number>;
}

function appendRingBorders(
  lines: Line[],
  ring: Ring,
  window: DrawingWindow,
  { columnsPerDegree, rowsPerDegree }: CellGrid,
  { slots, collidedKeys }: SegmentSet,
): void {
  let start = ring[0];
  if (!start) return;
  const windowBox = getWindowBox(window, start[0]);
  const { west, south, east, north } = windowBox;
  const vertexCount = ring.length;
  let startCell = 0;
  let lineStartIndex = 0;

  // Runs once per vertex, on an interpreter, so it avoids iterators and most calls.
  for (let index = 0; index < vertexCount; index++) {
    const end: Position = ring[index] ?? start;
    const lon = end[0];
    const lat = end[1];
    const endCell =
      (((lon * columnsPerDegree) & GRID_MASK) << GRID_BITS) | ((lat * rowsPerDegree) & GRID_MASK);
    let isSkipped = index === 0;
    if (lon < west || lon > east || lat < south || lat > north) {
      isSkipped ||= isSegmentOutside(start, end, windowBox);
    }
    if (lon === 180 || lon === -180) isSkipped ||= isAntimeridianCut(start, end);
    if (!isSkipped) {
      // A neighbour may list the same segment in the opposite direction.
      const key =
        1 +
        (startCell < endCell ? startCell * CELL_COUNT + endCell : endCell * CELL_COUNT + startCell);
      const slotIndex = ((startCell + endCell) * HASH_MULTIPLIER) & SLOT_MASK;
      const slotKey = slots[slotIndex];
      if (slotKey === 0) slots[slotIndex] = key;
      else if (slotKey === key || collidedKeys.has(key)) isSkipped = true;
      else collidedKeys.add(key);
    }

    if (isSkipped) {
      if (index - lineStartIndex > 1) lines.push(ring.slice(lineStartIndex, index));
      lineStartIndex = index;
    }
    start = end;
    startCell = endCell;
  }
  if (lineStartIndex === 0) lines.push(ring);
  else if (vertexCount - lineStartIndex > 1) lines.push(ring.slice(lineStartIndex));
}

/** Allocating 128 KB for each tracer would bring on a garbage collection every few views. */
const sharedSlots = new Float64Array(SLOT_COUNT);

/** `grid` must be the one that the shapes were simplified with. Invalidates every earlier tracer. */
export function createBorderTracer(window: DrawingWindow, grid: CellGrid): BorderTracer {
  const tracedSegments = { slots: sharedSlots.fill(0), collidedKeys: new Set<number>() };
  return (shapes) => {
    const lines: Line[] = [];
    const traceRing = (ring: Ring): void =>
      appendRingBorders(lines, ring, window, grid, tracedSegments);
    const tracePolygon = (rings: Polygon): void => rings.forEach(traceRing);
    shapes.forEach(({ polygons }) => polygons.forEach(tracePolygon));
    return lines;
  };
}
