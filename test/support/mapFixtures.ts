import type { Polygon, Ring } from '@ptarmigan/domain/geo/geometry';
import { wrapLongitude } from '@ptarmigan/domain/geo/planarRuler';
import { MIN_ZOOM, PAN_LIMITS, type MapCamera } from '@ptarmigan/domain/map/camera';
import { computeWindowExtent, createDrawingWindow } from '@ptarmigan/domain/map/drawingWindow';
import {
  listExactAreaIds,
  prepareMapGeometry,
  type MapSources,
} from '@ptarmigan/domain/map/mapGeometry';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import fc from 'fast-check';

export const VIEWPORT = { width: 390, height: 660 };

export function createRectangleRing(
  west: number,
  south: number,
  east: number,
  north: number,
): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function createBoxPolygon(
  west: number,
  south: number,
  width: number,
  height: number,
): Polygon {
  return [createRectangleRing(west, south, west + width, south + height)];
}

export function createLeafArea(id: string, polygons: Polygon[], parentId = 'region-3'): LeafArea {
  return {
    id,
    level: 'subunit',
    parentId,
    name: `Unit ${id}`,
    description: null,
    isLeaf: true,
    geometry: { type: 'MultiPolygon', coordinates: polygons },
    packageId: '3',
  };
}

function generateHundredths(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

export function generateCamera({ west, south, east, north } = PAN_LIMITS) {
  return fc.record({
    center: fc.record({
      lat: generateHundredths(south, north),
      lon: generateHundredths(west, east).map(wrapLongitude),
    }),
    zoom: generateHundredths(MIN_ZOOM, 9),
  });
}

/** As the app does, uses only those of `exactAreas` that the view asks for. */
export function prepareView(
  {
    outlines = { areas: [], outlineErrorMeters: 0 },
    exactAreas = [],
    ...sources
  }: Partial<MapSources>,
  camera: MapCamera,
) {
  const window = createDrawingWindow(computeWindowExtent(camera, VIEWPORT));
  const exactIds = listExactAreaIds(outlines, window);
  return prepareMapGeometry(
    {
      outlines,
      exactAreas: exactAreas.filter(({ id }) => exactIds.includes(id)),
      specialAreas: [],
      selectedIds: [],
      downloadedIds: [],
      ...sources,
    },
    window,
  );
}
