import type { BoundingBox } from '../geo/boundingBox';
import type { Polygon, Position, Ring } from '../geo/geometry';

/** A linked list from west to east. On Hermes, it is much cheaper than a sorted array per row. */
interface Crossing {
  /** Unwrapped, and clamped to the view. */
  lon: number;
  next: Crossing | undefined;
}

/** Where rings cross the parallels of a view. A row's latitude is `row * latPerRow`. */
export interface PolygonScan {
  firstRow: number;
  lastRow: number;
  /** The range of the rows that have crossings. */
  firstCrossedRow: number;
  lastCrossedRow: number;
  /** Indexed by `row - firstRow`. */
  crossingsByRow: (Crossing | undefined)[];
}

/** Receives a span: the part of a parallel that is inside an area, in unwrapped longitudes. */
type SpanVisitor = (row: number, west: number, east: number) => void;

/** Returns the list's new head. */
function insertCrossing(head: Crossing | undefined, lon: number): Crossing {
  if (!head || lon <= head.lon) return { lon, next: head };
  let previous = head;
  while (previous.next && previous.next.lon < lon) previous = previous.next;
  previous.next = { lon, next: previous.next };
  return head;
}

function scanRing(
  scan: PolygonScan,
  ring: Ring,
  { west, east }: BoundingBox,
  latPerRow: number,
): void {
  const { firstRow, lastRow, crossingsByRow } = scan;
  const vertexCount = ring.length;
  let endRow = 0;
  // Runs once per vertex, on an interpreter, so it avoids iterators and most calls.
  for (let index = 0; index < vertexCount; index++) {
    const end = ring[index];
    if (!end) break;
    const endLat = end[1];
    const startRow = endRow;
    endRow = (endLat / latPerRow) | 0;
    if (endRow === startRow || index === 0) continue;

    let lowRow = (startRow < endRow ? startRow : endRow) + 1;
    let highRow = startRow < endRow ? endRow : startRow;
    if (lowRow < firstRow) lowRow = firstRow;
    if (highRow > lastRow) highRow = lastRow;
    if (lowRow > highRow) continue;
    if (lowRow < scan.firstCrossedRow) scan.firstCrossedRow = lowRow;
    if (highRow > scan.lastCrossedRow) scan.lastCrossedRow = highRow;

    const start: Position = ring[index - 1] ?? end;
    const startLon = start[0];
    const startLat = start[1];
    const lonPerLat = (end[0] - startLon) / (endLat - startLat);
    for (let row = lowRow; row <= highRow; row++) {
      let lon = startLon + lonPerLat * (row * latPerRow - startLat);
      if (lon > 0) lon -= 360;
      if (lon < west) lon = west;
      if (lon > east) lon = east;
      crossingsByRow[row - firstRow] = insertCrossing(crossingsByRow[row - firstRow], lon);
    }
  }
}

export function scanPolygons(
  polygons: Polygon[],
  viewBox: BoundingBox,
  latPerRow: number,
): PolygonScan {
  const firstRow = Math.ceil(viewBox.south / latPerRow);
  const lastRow = Math.floor(viewBox.north / latPerRow);
  const rowCount = lastRow >= firstRow ? lastRow - firstRow + 1 : 0;
  const scan = {
    firstRow,
    lastRow,
    firstCrossedRow: Infinity,
    lastCrossedRow: -Infinity,
    crossingsByRow: Array<Crossing | undefined>(rowCount),
  };
  polygons.forEach((rings) => rings.forEach((ring) => scanRing(scan, ring, viewBox, latPerRow)));
  return scan;
}

/** From south to north, clipped to the longitudes from `minLon` to `maxLon`. */
export function visitSpans(
  scan: PolygonScan,
  minLon: number,
  maxLon: number,
  visitSpan: SpanVisitor,
): void {
  const { firstRow, firstCrossedRow, lastCrossedRow, crossingsByRow } = scan;
  for (let row = firstCrossedRow; row <= lastCrossedRow; row++) {
    for (let entry = crossingsByRow[row - firstRow]; entry?.next; entry = entry.next.next) {
      const west = entry.lon < minLon ? minLon : entry.lon;
      const east = entry.next.lon > maxLon ? maxLon : entry.next.lon;
      if (west < east) visitSpan(row, west, east);
    }
  }
}

/** Whether one span of `row` covers the longitudes from `west` to `east`. */
export function isRangeInside(
  { firstRow, crossingsByRow }: PolygonScan,
  row: number,
  west: number,
  east: number,
): boolean {
  for (let entry = crossingsByRow[row - firstRow]; entry?.next; entry = entry.next.next) {
    if (entry.lon <= west && entry.next.lon >= east) return true;
  }
  return false;
}
