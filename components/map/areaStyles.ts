import { colors, getTint } from '@/constants/theme';
import type { MapPolygonStyle } from '@/device/mapView';

const plain = { strokeColor: colors.tealDark, strokeWidth: 1, fillColor: 'transparent' };
const downloaded = { ...plain, fillColor: getTint('teal', 'tile') };
const selection = { strokeColor: colors.amber, strokeWidth: 2.5 };

export const AREA_STYLES = {
  plain,
  downloaded,
  selection: { ...selection, fillColor: 'transparent' },
} satisfies Record<string, MapPolygonStyle>;
