import type { FillKind, LineKind } from '@ptarmigan/domain/map/mapGeometry';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';

import { colors, getTint, type ColorName } from '@/constants/theme';
import type { MapStroke } from '@/device/mapView';

export const EFFECT_COLORS: Record<SpecialArea['effect'], ColorName> = {
  closed: 'mapClosed',
  restricted: 'mapRestricted',
  info: 'mapInfo',
};

/** Bottom first. */
export const LINE_KINDS: LineKind[] = [
  'approximate',
  'info',
  'restricted',
  'closed',
  'overview',
  'boundary',
  'selected',
];
export const FILL_KINDS: FillKind[] = ['downloaded', 'selected', 'restricted', 'closed'];

/** Each kind has its own width or dashes, so that none depends on its colour. */
export const STROKES: Record<LineKind | 'accuracy', MapStroke> = {
  overview: { color: colors.mapBoundary, width: 1 },
  boundary: { color: colors.mapBoundary, width: 2.5 },
  selected: { color: colors.mapBoundary, width: 4 },
  approximate: { color: colors.mapApproximate, width: 9 },
  closed: { color: colors.mapClosed, width: 2.5, dashPattern: [10, 5] },
  restricted: { color: colors.mapRestricted, width: 2, dashPattern: [9, 3, 2, 3] },
  info: { color: colors.mapInfo, width: 2, dashPattern: [2, 4] },
  accuracy: { color: colors.mapPosition, width: 1 },
};

export const FILL_COLORS: Record<FillKind | 'accuracy', string> = {
  downloaded: getTint('teal', 'tile'),
  selected: getTint('amber', 'tile'),
  closed: getTint('red', 'badge'),
  restricted: getTint('amber', 'notice'),
  accuracy: getTint('blue', 'tile'),
};
