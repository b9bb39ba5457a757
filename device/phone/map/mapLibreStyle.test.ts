import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';

import { FILL_COLORS, STROKES } from '@/components/map/mapStyles';

import { BASE_STYLE, createFillStyle, createLineStyle, listRasterZooms } from './mapLibreStyle';

const STORED_LAYER = { source: { directory: 'tiles' }, tileSize: 512, minZoom: 7, maxZoom: 9 };

test('MapLibre’s validator accepts the style with every source and layer that the view adds', () => {
  const rasters = [...listRasterZooms(STORED_LAYER, true), ...listRasterZooms(STORED_LAYER, false)];
  const layers = [
    ...rasters.map(({ layer }, index) => ({ ...layer, type: 'raster', source: `tiles-${index}` })),
    ...Object.values(FILL_COLORS).map((color) => ({ ...createFillStyle(color), source: 'shapes' })),
    ...Object.values(STROKES).map((stroke) => ({ ...createLineStyle(stroke), source: 'shapes' })),
  ];
  const sources = Object.fromEntries([
    ['shapes', { type: 'geojson', data: { type: 'FeatureCollection', features: [] } }],
    ...rasters.map(({ source }, index) => [
      `tiles-${index}`,
      { ...source, type: 'raster', tiles: ['file:///tiles/{z}/{x}/{y}.png'] },
    ]),
  ]);

  const errors = validateStyleMin({
    ...BASE_STYLE,
    sources,
    layers: [...BASE_STYLE.layers, ...layers.map((layer, index) => ({ ...layer, id: `${index}` }))],
  });

  expect(errors).toEqual([]);
});

test('the base style names nothing to fetch', () => {
  expect(JSON.stringify(BASE_STYLE)).not.toMatch(/:\/\/|glyphs|sprite/);
});

test('a stored layer above others shows each zoom only until the next one takes over', () => {
  expect(listRasterZooms(STORED_LAYER, false)).toEqual([
    { source: { minzoom: 7, maxzoom: 7, tileSize: 256 }, layer: { maxzoom: 6.5 } },
    { source: { minzoom: 8, maxzoom: 8, tileSize: 256 }, layer: { maxzoom: 7.5 } },
    { source: { minzoom: 9, maxzoom: 9, tileSize: 256 }, layer: {} },
  ]);
});
