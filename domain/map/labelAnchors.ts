import type { BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Polygon } from '../geo/geometry';
import { wrapLongitude } from '../geo/planarRuler';
import { unwrapLongitude, type ViewportSize } from './camera';
import { isRangeInside, listSpans, scanPolygons, type Span } from './polygonScan';

const ROW_SPACING_POINTS = 12;
const MAX_ANCHOR_COUNT = 16;
/** Smaller islands are too many to scan, and a label would hide them. */
const MAX_POLYGON_COUNT = 4;

interface Anchor {
  span: Span;
  lon: number;
  /** From the centroid, in points. */
  squaredDistance: number;
}

function computeCentroid(spans: Span[]): { meanLon: number; meanRow: number } {
  let totalWidth = 0;
  let lonSum = 0;
  let rowSum = 0;
  spans.forEach(({ row, west, east }) => {
    const width = east - west;
    totalWidth += width;
    lonSum += (width * (west + east)) / 2;
    rowSum += width * row;
  });
  return { meanLon: lonSum / totalWidth, meanRow: rowSum / totalWidth };
}

/** Keeps `anchors` sorted by distance, and at most `MAX_ANCHOR_COUNT` long. */
function insertAnchor(anchors: Anchor[], anchor: Anchor): void {
  let index = anchors.length;
  for (; index > 0; index--) {
    const previous = anchors[index - 1];
    if (!previous || previous.squaredDistance <= anchor.squaredDistance) break;
    if (index < MAX_ANCHOR_COUNT) anchors[index] = previous;
  }
  if (index < MAX_ANCHOR_COUNT) anchors[index] = anchor;
}

/** At most one anchor for each of `spans`, nearest to their centroid first. */
function listCentralAnchors(spans: Span[], maxMargin: number, lonPerPoint: number): Anchor[] {
  const { meanLon, meanRow } = computeCentroid(spans);
  const anchors: Anchor[] = [];

  function addAnchor(span: Span | undefined): void {
    if (!span) return;
    const { row, west, east } = span;
    const margin = east - west < 2 * maxMargin ? (east - west) / 2 : maxMargin;
    let lon = meanLon;
    if (lon < west + margin) lon = west + margin;
    if (lon > east - margin) lon = east - margin;
    const x = (lon - meanLon) / lonPerPoint;
    const y = (row - meanRow) * ROW_SPACING_POINTS;
    insertAnchor(anchors, { span, lon, squaredDistance: x * x + y * y });
  }

  // From the middle outward, the anchors are almost sorted already.
  const middleIndex = spans.length >> 1;
  addAnchor(spans[middleIndex]);
  for (let offset = 1; offset <= middleIndex; offset++) {
    addAnchor(spans[middleIndex - offset]);
    addAnchor(spans[middleIndex + offset]);
  }
  return anchors;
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

  const scan = scanPolygons(polygons.slice(0, MAX_POLYGON_COUNT), viewBox, latPerRow);
  const spans = listSpans(scan);
  if (spans.length === 0) return [];
  const clearAnchors: Coordinate[] = [];
  const otherAnchors: Coordinate[] = [];
  listCentralAnchors(spans, 2 * halfWidth, lonPerPoint).forEach(({ span, lon }) => {
    const west = lon - halfWidth;
    const east = lon + halfWidth;
    const isClear =
      span.west <= west &&
      span.east >= east &&
      isRangeInside(scan, span.row - 1, west, east) &&
      isRangeInside(scan, span.row + 1, west, east);
    const coordinate = { lat: span.row * latPerRow, lon: wrapLongitude(lon) };
    (isClear ? clearAnchors : otherAnchors).push(coordinate);
  });
  return clearAnchors.concat(otherAnchors);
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
