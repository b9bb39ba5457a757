import { TILE_POINTS } from '@ptarmigan/domain/map/camera';

export const PIXEL_RATIO = 2;
export const TILE_PIXELS = TILE_POINTS * PIXEL_RATIO;

export const BASEMAP_COLORS = {
  land: '#293D56',
  sea: '#081426',
  nearshore: '#0C2039',
  inlandWater: '#0C2039',
  coast: '#56728E',
  waterLabel: '#6C9BCB',
  landLabel: '#A0B4CA',
  townLabel: '#DCE8F5',
} as const;
