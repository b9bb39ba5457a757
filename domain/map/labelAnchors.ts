import type { BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Polygon } from '../geo/geometry';
import { unwrapLongitude, type ViewportSize } from './camera';
import { isRangeInside, scanPolygons, visitSpans, type PolygonScan } from './polygonScan';

const ROW_SPACING_POINTS = 12;
export const MAX_ANCHOR_COUNT = 16;
/** Smaller islands are too many to scan, and a label would hide them. */
const MAX_POLYGON_COUNT = 4;
/** A label moves up to eight rows from the centre to stay off a boundary. */
const BOUNDARY_COST = (8 * ROW_SPACING_POINTS) ** 2;

/** The visible part of an area, scanned for one label. */
interface LabelRegion {
  scan: PolygonScan;
  lonPerPoint: number;
  latPerRow: number;
  /** Of the label, in degrees of longitude. */
  halfWidth: number;
}

interface Anchor extends Coordinate {
  /** The squared distance from the centroid in points, plus `BOUNDARY_COST` on a boundary. */
  cost: number;
}

function computeCentroid(
  scan: PolygonScan,
  minLon: number,
  maxLon: number,
): { meanLon: number; meanRow: number } {
  let totalWidth = 0;
  let lonSum = 0;
  let rowSum = 0;
  visitSpans(scan, minLon, maxLon, (row, west, east) => {
    const width = east - west;
    totalWidth += width;
    lonSum += (width * (west + east)) / 2;
    rowSum += width * row;
  });
  return { meanLon: lonSum / totalWidth, meanRow: rowSum / totalWidth };
}

/** Keeps `anchors` sorted by cost, and at most `maxCount` long. */
function insertAnchor(anchors: Anchor[], anchor: Anchor, maxCount: number): void {
  let index = anchors.length;
  for (; index > 0; index--) {
    const previous = anchors[index - 1];
    if (!previous || previous.cost <= anchor.cost) break;
    if (index < maxCount) anchors[index] = previous;
  }
  if (index < maxCount) anchors[index] = anchor;
}

/** At most one anchor for each span from `minLon` to `maxLon`. */
function listAnchorsBetween(
  { scan, lonPerPoint, latPerRow, halfWidth }: LabelRegion,
  minLon: number,
  maxLon: number,
  maxCount: number,
): Coordinate[] {
  const { meanLon, meanRow } = computeCentroid(scan, minLon, maxLon);
  const maxMargin = 2 * halfWidth;
  const anchors: Anchor[] = [];
  visitSpans(scan, minLon, maxLon, (row, west, east) => {
    const margin = east - west < 2 * maxMargin ? (east - west) / 2 : maxMargin;
    let lon = meanLon;
    if (lon < west + margin) lon = west + margin;
    if (lon > east - margin) lon = east - margin;
    const isClear =
      margin >= halfWidth &&
      isRangeInside(scan, row - 1, lon - halfWidth, lon + halfWidth) &&
      isRangeInside(scan, row + 1, lon - halfWidth, lon + halfWidth);
    const x = (lon - meanLon) / lonPerPoint;
    const y = (row - meanRow) * ROW_SPACING_POINTS;
    const cost = x * x + y * y + (isClear ? 0 : BOUNDARY_COST);
    insertAnchor(anchors, { lat: row * latPerRow, lon, cost }, maxCount);
  });
  return anchors;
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
 * Coordinates inside `region`, in unwrapped longitudes, best first: near the region's centre, and
 * where the label touches no boundary.
 */
export function listLabelAnchors(region: LabelRegion, maxCount: number): Coordinate[] {
  return listAnchorsBetween(region, -Infinity, Infinity, maxCount);
}

/** The anchors of the parts of `region` that lie west, and then east, of `coordinate`. */
export function listAnchorsBeside(region: LabelRegion, coordinate: Coordinate): Coordinate[] {
  const lon = unwrapLongitude(coordinate.lon);
  return listAnchorsBetween(region, -Infinity, lon, MAX_ANCHOR_COUNT).concat(
    listAnchorsBetween(region, lon, Infinity, MAX_ANCHOR_COUNT),
  );
}
