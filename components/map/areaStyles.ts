import { colors, getTint } from '@/constants/theme';
import type { MapPolygonStyle } from '@/device/mapView';

const plain = { strokeColor: colors.tealDark, strokeWidth: 1, fillColor: 'transparent' };

export const AREA_STYLES = {
  plain,
  downloaded: { ...plain, fillColor: getTint('teal', 'badge') },
  selection: { ...plain, strokeColor: colors.amber, strokeWidth: 1.5 },
} satisfies Record<string, MapPolygonStyle>;
