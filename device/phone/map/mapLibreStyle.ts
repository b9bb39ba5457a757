import type {
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  RasterSourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { TILE_POINTS } from '@ptarmigan/domain/map/camera';

import { colors } from '@/constants/theme';

import type { MapStroke, MapTileLayer } from '../../mapView';

/** MapLibre's world is 512 points wide at zoom 0, so its zoom is ours minus this. */
export const ZOOM_OFFSET = 1;
/** An invisible layer that keeps tiles beneath the lines, whenever the tiles are added. */
export const TILE_CEILING_ID = 'tile-ceiling';

/** Has no glyphs, sprite or remote source, so it loads without a network. */
export const BASE_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': colors.mapGround } },
    { id: TILE_CEILING_ID, type: 'background', layout: { visibility: 'none' } },
  ],
};

interface RasterZooms {
  source: Pick<RasterSourceSpecification, 'minzoom' | 'maxzoom' | 'tileSize'>;
  layer: Pick<RasterLayerSpecification, 'minzoom' | 'maxzoom'>;
}

/**
 * MapLibre fills a missing tile with its enlarged ancestor, which would cover a sharp tile of a
 * lower layer. So a stored layer above others gets one source for each zoom.
 */
export function listRasterZooms(
  { source, minZoom, maxZoom }: MapTileLayer,
  isBottomLayer: boolean,
): RasterZooms[] {
  if (isBottomLayer || 'baseUrl' in source) {
    return [{ source: { minzoom: minZoom, maxzoom: maxZoom, tileSize: TILE_POINTS }, layer: {} }];
  }
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => {
    const zoom = minZoom + index;
    return {
      source: { minzoom: zoom, maxzoom: zoom, tileSize: TILE_POINTS },
      // MapLibre rounds the camera's zoom to choose a raster tile.
      layer: zoom < maxZoom ? { maxzoom: zoom - ZOOM_OFFSET + 0.5 } : {},
    };
  });
}

export function createFillStyle(color: string): Omit<FillLayerSpecification, 'id' | 'source'> {
  // Antialiasing would outline each polygon.
  return { type: 'fill', paint: { 'fill-color': color, 'fill-antialias': false } };
}

export function createLineStyle({
  color,
  width,
  dashPattern,
}: MapStroke): Omit<LineLayerSpecification, 'id' | 'source'> {
  return {
    type: 'line',
    layout: { 'line-cap': dashPattern ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': width,
      // MapLibre measures dashes in line widths.
      ...(dashPattern && { 'line-dasharray': dashPattern.map((points) => points / width) }),
    },
  };
}
