import { getIndexedGeometry, type IndexedPolygon } from '../geo/areaIndex';
import type { BoundingBox } from '../geo/boundingBox';
import type { MultiPolygon, Polygon } from '../geo/geometry';
import type { RingTree } from '../geo/ringTree';
import { isInWindow, type DrawingWindow } from './drawingWindow';
import { simplifyPolygon, type CellGrid } from './simplifyPolygon';

const MIN_RING_CELL_COUNT = 2;
/** Real boundaries have thousands of islets, and on iOS each line is a native view. */
const MAX_ISLAND_COUNT = 80;

/** What a window shows of an area. Inside the window, `polygons` cover what the area covers. */
export interface AreaShape<Area> {
  area: Area;
  polygons: Polygon[];
}

interface DrawableArea {
  geometry: MultiPolygon;
  coarseGeometry?: MultiPolygon;
}

type GeometryDetail = 'full' | 'coarse';

interface SizedPolygon {
  rings: IndexedPolygon;
  box: BoundingBox;
  /** The longer side of `box`, in degrees of longitude. */
  size: number;
}

const sizedPolygonCache = new WeakMap<MultiPolygon, SizedPolygon[]>();

function measureBox({ west, south, east, north }: BoundingBox): number {
  return Math.max(east - west, (north - south) / Math.cos((south * Math.PI) / 180));
}

function compareSizes(left: SizedPolygon, right: SizedPolygon): number {
  return right.size - left.size;
}

/** Largest first. */
function getSizedPolygons(geometry: MultiPolygon): SizedPolygon[] {
  const polygons =
    sizedPolygonCache.get(geometry) ??
    getIndexedGeometry(geometry)
      .polygons.flatMap((rings) => {
        const box = rings[0]?.root.box;
        return box ? { rings, box, size: measureBox(box) } : [];
      })
      .sort(compareSizes);
  sizedPolygonCache.set(geometry, polygons);
  return polygons;
}

/** Largest first. */
function listVisiblePolygons(
  geometry: MultiPolygon,
  window: DrawingWindow,
  minSize: number,
): SizedPolygon[] {
  if (!isInWindow(getIndexedGeometry(geometry).box, window)) return [];
  const polygons: SizedPolygon[] = [];
  const sizedPolygons = getSizedPolygons(geometry);
  for (let index = 0; index < sizedPolygons.length; index++) {
    const polygon = sizedPolygons[index];
    if (!polygon || polygon.size < minSize || polygons.length > MAX_ISLAND_COUNT) break;
    if (isInWindow(polygon.box, window)) polygons.push(polygon);
  }
  return polygons;
}

function hasRings(polygon: Polygon): boolean {
  return polygon.length > 0;
}

function selectGeometry(area: DrawableArea, detail: GeometryDetail): MultiPolygon {
  return detail === 'coarse' ? (area.coarseGeometry ?? area.geometry) : area.geometry;
}

/** Simplifies each area's largest polygon in `window`, and the largest of the other polygons. */
export function buildAreaShapes<Area extends DrawableArea>(
  areas: Area[],
  detail: GeometryDetail,
  window: DrawingWindow,
  grid: CellGrid,
): AreaShape<Area>[] {
  const minSize = MIN_RING_CELL_COUNT / grid.columnsPerDegree;
  const visibleAreas = areas
    .map((area) => ({
      area,
      polygons: listVisiblePolygons(selectGeometry(area, detail), window, minSize),
    }))
    .filter(({ polygons }) => polygons.length > 0);
  const drawnIslands = new Set(
    visibleAreas
      .flatMap(({ polygons }) => polygons.slice(1))
      .sort(compareSizes)
      .slice(0, MAX_ISLAND_COUNT),
  );

  // The outer ring is known to be visible.
  const isRingVisible = ({ root: { box } }: RingTree, index: number): boolean =>
    index === 0 || (isInWindow(box, window) && measureBox(box) >= minSize);
  const isDrawn = (polygon: SizedPolygon, index: number): boolean =>
    index === 0 || drawnIslands.has(polygon);
  const simplifyRings = ({ rings }: SizedPolygon): Polygon =>
    simplifyPolygon(rings.filter(isRingVisible), window, grid);

  return visibleAreas.map(({ area, polygons }) => ({
    area,
    polygons: polygons.filter(isDrawn).map(simplifyRings).filter(hasRings),
  }));
}
