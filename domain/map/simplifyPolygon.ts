import { doBoxesIntersect, type BoundingBox } from '../geo/boundingBox';
import type { Polygon, Position, Ring } from '../geo/geometry';
import type { RingNode, RingTree } from '../geo/ringTree';
import { getWindowBox, type DrawingWindow } from './drawingWindow';

/**
 * A boundary is straight in degrees, but a map view draws straight in Web Mercator. The two part by
 * 50 m over a 50 km segment, so longer segments than this are divided.
 */
const MAX_SEGMENT_CELL_COUNT = 48;
const MIN_RING_LENGTH = 4;

/** A position is in the column `lon * columnsPerDegree` and the row `lat * rowsPerDegree`, truncated. */
export interface CellGrid {
  columnsPerDegree: number;
  rowsPerDegree: number;
}

export function createCellGrid(window: DrawingWindow, cellPoints: number): CellGrid {
  return {
    columnsPerDegree: 1 / (window.lonPerPoint * cellPoints),
    rowsPerDegree: 1 / (window.latPerPoint * cellPoints),
  };
}

/** Whether the bounding box of the segment misses `box`. */
export function isSegmentOutside(start: Position, end: Position, box: BoundingBox): boolean {
  return (
    (start[0] < box.west && end[0] < box.west) ||
    (start[0] > box.east && end[0] > box.east) ||
    (start[1] < box.south && end[1] < box.south) ||
    (start[1] > box.north && end[1] > box.north)
  );
}

/** The points that divide the segment evenly where it passes `windowBox`, without its ends. */
function divideSegment(
  start: Position,
  end: Position,
  cellCount: number,
  windowBox: BoundingBox,
): Position[] {
  if (cellCount <= MAX_SEGMENT_CELL_COUNT || isSegmentOutside(start, end, windowBox)) return [];
  const middle: Position = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  return divideSegment(start, middle, cellCount / 2, windowBox).concat(
    [middle],
    divideSegment(middle, end, cellCount / 2, windowBox),
  );
}

/** Appends to `output` each vertex of the node that is in another cell than the vertex before it. */
function appendCellEntries(
  output: Position[],
  ring: Ring,
  { firstIndex, lastIndex }: RingNode,
  { columnsPerDegree, rowsPerDegree }: CellGrid,
  windowBox: BoundingBox,
): void {
  let lastColumn = 0;
  let lastRow = 0;
  // Runs once per vertex, on an interpreter, so it avoids iterators and calls.
  for (let index = firstIndex; index <= lastIndex; index++) {
    const position = ring[index];
    if (!position) break;
    const column = (position[0] * columnsPerDegree) | 0;
    const row = (position[1] * rowsPerDegree) | 0;
    if (column === lastColumn && row === lastRow) continue;
    const columnStep = column - lastColumn;
    const rowStep = row - lastRow;
    lastColumn = column;
    lastRow = row;
    if (index === firstIndex) continue;

    const squaredStep = columnStep * columnStep + rowStep * rowStep;
    if (squaredStep > MAX_SEGMENT_CELL_COUNT * MAX_SEGMENT_CELL_COUNT) {
      const start = ring[index - 1] ?? position;
      output.push(...divideSegment(start, position, Math.sqrt(squaredStep), windowBox));
    }
    output[output.length] = position;
  }
}

function appendNode(
  output: Position[],
  ring: Ring,
  node: RingNode,
  grid: CellGrid,
  windowBox: BoundingBox,
): void {
  const lastPosition = ring[node.lastIndex];
  const leftChild = node.children[0];
  const rightChild = node.children[1];
  if (lastPosition && !doBoxesIntersect(node.box, windowBox)) {
    output.push(lastPosition);
  } else if (leftChild && rightChild) {
    appendNode(output, ring, leftChild, grid, windowBox);
    appendNode(output, ring, rightChild, grid, windowBox);
  } else {
    appendCellEntries(output, ring, node, grid, windowBox);
  }
}

/**
 * Keeps one vertex of `ring` for each grid cell that it enters, so two rings that share a border
 * pass through the same cells. Runs outside `window` become straight segments, unread.
 */
function simplifyRing({ ring, root }: RingTree, window: DrawingWindow, grid: CellGrid): Ring {
  const output = ring.slice(0, 1);
  appendNode(output, ring, root, grid, getWindowBox(window, root.box.west));
  // The last cell is the first one, and its first vertex closes the ring.
  if (output[0]) output[output.length - 1] = output[0];
  return output;
}

function hasArea(ring: Ring): boolean {
  return ring.length >= MIN_RING_LENGTH;
}

/** Leaves out the rings that collapse. */
export function simplifyPolygon(rings: RingTree[], window: DrawingWindow, grid: CellGrid): Polygon {
  return rings.map((ring) => simplifyRing(ring, window, grid)).filter(hasArea);
}
