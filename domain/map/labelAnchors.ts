import type { BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Polygon, Position } from '../geo/geometry';
import { wrapLongitude } from '../geo/planarRuler';
import { clamp, unwrapLongitude, type ViewportSize } from './camera';

const ROW_SPACING_POINTS = 12;
const MAX_ANCHOR_COUNT = 16;
/** Smaller islands are too many to scan, and a label would hide them. */
const MAX_POLYGON_COUNT = 4;

/** The part of a parallel that is inside an area, in unwrapped longitudes. */
interface Span {
  row: number;
  west: number;
  east: number;
}

/** The longitudes at which `polygons` cross each parallel that is a multiple of `latPerRow`. */
function findCrossings(
  polygons: Polygon[],
  viewBox: BoundingBox,
  latPerRow: number,
): Map<number, number[]> {
  const crossingsByRow = new Map<number, number[]>();
  const firstRow = Math.ceil(viewBox.south / latPerRow);
  const lastRow = Math.floor(viewBox.north / latPerRow);

  function addCrossings(start: Position, end: Position, startRow: number, endRow: number): void {
    const lowRow = startRow < endRow ? startRow : endRow;
    const highRow = startRow < endRow ? endRow : startRow;
    const lonPerLat = (end[0] - start[0]) / (end[1] - start[1]);
    for (let row = Math.max(lowRow + 1, firstRow); row <= highRow && row <= lastRow; row++) {
      const lon = unwrapLongitude(start[0] + lonPerLat * (row * latPerRow - start[1]));
      const crossings = crossingsByRow.get(row);
      if (crossings) crossings.push(lon);
      else crossingsByRow.set(row, [lon]);
    }
  }

  for (const ring of polygons.flat()) {
    let startRow = 0;
    // Runs once per vertex, on an interpreter, so it avoids iterators and calls.
    for (let index = 0; index < ring.length; index++) {
      const end = ring[index];
      if (!end) break;
      const endRow = (end[1] / latPerRow) | 0;
      if (index > 0 && endRow !== startRow) {
        addCrossings(ring[index - 1] ?? end, end, startRow, endRow);
      }
      startRow = endRow;
    }
  }
  return crossingsByRow;
}

/** Sorts `crossings` in place. */
function pairCrossings(row: number, crossings: number[], viewBox: BoundingBox): Span[] {
  const longitudes = crossings.sort((left, right) => left - right);
  const spans: Span[] = [];
  for (let index = 1; index < longitudes.length; index += 2) {
    const west = Math.max(longitudes[index - 1] ?? Infinity, viewBox.west);
    const east = Math.min(longitudes[index] ?? -Infinity, viewBox.east);
    if (west < east) spans.push({ row, west, east });
  }
  return spans;
}

function computeCentroid(spans: Span[]): { meanLon: number; meanRow: number } {
  let totalWidth = 0;
  let lonSum = 0;
  let rowSum = 0;
  for (const { row, west, east } of spans) {
    const width = east - west;
    totalWidth += width;
    lonSum += (width * (west + east)) / 2;
    rowSum += width * row;
  }
  return { meanLon: lonSum / totalWidth, meanRow: rowSum / totalWidth };
}

/**
 * Coordinates inside the visible part of `polygons` (largest first), best first: those where a label `labelWidth`
 * points wide touches no boundary, then the others, each by distance from the part's centre.
 */
export function listLabelAnchors(
  polygons: Polygon[],
  labelWidth: number,
  viewBox: BoundingBox,
  viewport: ViewportSize,
): Coordinate[] {
  const lonPerPoint = (viewBox.east - viewBox.west) / viewport.width;
  const latPerRow = (ROW_SPACING_POINTS * (viewBox.north - viewBox.south)) / viewport.height;
  const halfWidth = (labelWidth / 2) * lonPerPoint;

  const spansByRow = new Map<number, Span[]>();
  findCrossings(polygons.slice(0, MAX_POLYGON_COUNT), viewBox, latPerRow).forEach(
    (crossings, row) => spansByRow.set(row, pairCrossings(row, crossings, viewBox)),
  );
  const spans = [...spansByRow.values()].flat();
  const { meanLon, meanRow } = computeCentroid(spans);

  function isRowClear(row: number, lon: number): boolean {
    const rowSpans = spansByRow.get(row) ?? [];
    return rowSpans.some(({ west, east }) => west <= lon - halfWidth && east >= lon + halfWidth);
  }

  const anchors = spans
    .map(({ row, west, east }) => {
      const margin = Math.min(2 * halfWidth, (east - west) / 2);
      const lon = clamp(meanLon, west + margin, east - margin);
      const x = (lon - meanLon) / lonPerPoint;
      const y = (row - meanRow) * ROW_SPACING_POINTS;
      return { row, lon, squaredDistance: x * x + y * y };
    })
    .sort((left, right) => left.squaredDistance - right.squaredDistance)
    .slice(0, MAX_ANCHOR_COUNT)
    .map(({ row, lon }) => ({
      coordinate: { lat: row * latPerRow, lon: wrapLongitude(lon) },
      isClear: isRowClear(row, lon) && isRowClear(row - 1, lon) && isRowClear(row + 1, lon),
    }));
  return anchors
    .filter(({ isClear }) => isClear)
    .concat(anchors.filter(({ isClear }) => !isClear))
    .map(({ coordinate }) => coordinate);
}

/** The anchors of the visible parts of `polygons` that lie west, and then east, of `coordinate`. */
export function listAnchorsBeside(
  coordinate: Coordinate,
  polygons: Polygon[],
  labelWidth: number,
  viewBox: BoundingBox,
  viewport: ViewportSize,
): Coordinate[] {
  const lon = unwrapLongitude(coordinate.lon);
  const pointsPerLon = viewport.width / (viewBox.east - viewBox.west);
  return [
    { ...viewBox, east: lon },
    { ...viewBox, west: lon },
  ].flatMap((box) => {
    const width = (box.east - box.west) * pointsPerLon;
    return listLabelAnchors(polygons, labelWidth, box, { ...viewport, width });
  });
}
