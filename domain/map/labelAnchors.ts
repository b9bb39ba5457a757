import type { BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Polygon } from '../geo/geometry';
import { unwrapLongitude, type ViewportSize } from './camera';
import { isRangeInside, listSpans, scanPolygons, type PolygonScan, type Span } from './polygonScan';

const ROW_SPACING_POINTS = 12;
const MAX_ANCHOR_COUNT = 16;
/** Smaller islands are too many to scan, and a label would hide them. */
const MAX_POLYGON_COUNT = 4;

/** The visible part of an area, scanned for one label. */
interface LabelRegion {
  scan: PolygonScan;
  lonPerPoint: number;
  latPerRow: number;
  /** Of the label, in degrees of longitude. */
  halfWidth: number;
}

interface Anchor extends Coordinate {
  span: Span;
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

/** At most one anchor for each of `spans`, nearest to their centroid first. Longitudes are unwrapped. */
function listCentralAnchors(
  spans: Span[],
  { lonPerPoint, latPerRow, halfWidth }: LabelRegion,
): Anchor[] {
  const { meanLon, meanRow } = computeCentroid(spans);
  const maxMargin = 2 * halfWidth;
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
    const squaredDistance = x * x + y * y;
    if (squaredDistance >= (anchors[MAX_ANCHOR_COUNT - 1]?.squaredDistance ?? Infinity)) return;
    insertAnchor(anchors, { lat: row * latPerRow, lon, span, squaredDistance });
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

function listAnchorsBetween(region: LabelRegion, minLon: number, maxLon: number): Coordinate[] {
  const { scan, halfWidth } = region;
  const spans = listSpans(scan, minLon, maxLon);
  if (spans.length === 0) return [];
  const clearAnchors: Coordinate[] = [];
  const otherAnchors: Coordinate[] = [];
  listCentralAnchors(spans, region).forEach((anchor) => {
    const { span, lon } = anchor;
    const west = lon - halfWidth;
    const east = lon + halfWidth;
    const isClear =
      span.west <= west &&
      span.east >= east &&
      isRangeInside(scan, span.row - 1, west, east) &&
      isRangeInside(scan, span.row + 1, west, east);
    (isClear ? clearAnchors : otherAnchors).push(anchor);
  });
  return clearAnchors.concat(otherAnchors);
}

/** `polygons` are sorted largest first, and `labelWidth` is in points. */
export function scanLabelRegion(
  polygons: Polygon[],
  labelWidth: number,
  viewBox: BoundingBox,
  viewport: ViewportSize,
): LabelRegion {
  const lonPerPoint = (viewBox.east - viewBox.west) / viewport.width;
  const latPerRow = (ROW_SPACING_POINTS * (viewBox.north - viewBox.south)) / viewport.height;
  const scan = scanPolygons(polygons.slice(0, MAX_POLYGON_COUNT), viewBox, latPerRow);
  return { scan, lonPerPoint, latPerRow, halfWidth: (labelWidth / 2) * lonPerPoint };
}

/**
 * Coordinates inside `region`, in unwrapped longitudes, best first: those where the label touches no
 * boundary, then the others, each by distance from the region's centre.
 */
export function listLabelAnchors(region: LabelRegion): Coordinate[] {
  return listAnchorsBetween(region, -Infinity, Infinity);
}

/** The anchors of the parts of `region` that lie west, and then east, of `coordinate`. */
export function listAnchorsBeside(region: LabelRegion, coordinate: Coordinate): Coordinate[] {
  const lon = unwrapLongitude(coordinate.lon);
  return listAnchorsBetween(region, -Infinity, lon).concat(
    listAnchorsBetween(region, lon, Infinity),
  );
}
