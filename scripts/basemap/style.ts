import { TILE_POINTS } from '@ptarmigan/domain/map/camera';

export const PIXEL_RATIO = 2;
export const TILE_PIXELS = TILE_POINTS * PIXEL_RATIO;

export const BASEMAP_COLORS = {
  // Both encoders store these two colours unchanged, so JPEG and PNG tiles meet without a seam.
  land: '#EDEFE1',
  water: '#C5DBE9',
  shore: '#5C9BC6',
  river: '#4F97CB',
  ice: '#FFFFFF',
  iceShadow: '#B0BEC8',
  contour: '#9A6633',
  highway: '#D23B2A',
  majorRoad: '#E0742F',
  localRoad: '#857D73',
  railway: '#33302C',
  airstrip: '#33302C',
  seaplaneBase: '#1D5C8F',
  halo: '#FBFBF4',
  waterLabel: '#1D5C8F',
  landLabel: '#54432F',
  roadLabel: '#2B2622',
  contourLabel: '#7D4A1C',
} as const;
