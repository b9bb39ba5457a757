import type { Polygon, Ring } from '@ptarmigan/domain/geo/geometry';
import { wrapLongitude } from '@ptarmigan/domain/geo/planarRuler';
import { MIN_ZOOM, PAN_LIMITS } from '@ptarmigan/domain/map/camera';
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
