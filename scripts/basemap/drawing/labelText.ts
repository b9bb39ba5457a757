import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { BASEMAP_COLORS } from '../style';
import type { LabelBox } from './labelGeometry';

const require = createRequire(import.meta.url);
const FONT_PATHS = {
  MapUpright: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  MapItalic:
    require.resolve('@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf'),
};
const LINE_HEIGHT = 1.35;
const SIDE_PADDING_POINTS = 2;
const HALO_WIDTH_POINTS = 2.4;
const HALO_OPACITY = 0.8;

interface TextStyle {
  font: keyof typeof FONT_PATHS;
  size: number;
  letterSpacing: number;
  color: string;
  hasHalo: boolean;
}

const { waterLabel, landLabel, roadLabel, contourLabel } = BASEMAP_COLORS;
const TEXT_STYLES = {
  sea: { font: 'MapItalic', size: 10.5, letterSpacing: 2, color: waterLabel, hasHalo: false },
  range: { font: 'MapUpright', size: 10, letterSpacing: 3, color: landLabel, hasHalo: true },
  highway: { font: 'MapUpright', size: 9, letterSpacing: 0.2, color: roadLabel, hasHalo: true },
  road: { font: 'MapUpright', size: 8, letterSpacing: 0.1, color: landLabel, hasHalo: true },
  river: { font: 'MapItalic', size: 9, letterSpacing: 0.4, color: waterLabel, hasHalo: true },
  contour: { font: 'MapItalic', size: 8, letterSpacing: 0.2, color: contourLabel, hasHalo: false },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

export interface Label extends LabelBox {
  /** A newline starts another line. */
  text: string;
  styleName: TextStyleName;
}

for (const [family, fontPath] of Object.entries(FONT_PATHS)) {
  if (!GlobalFonts.registerFromPath(fontPath, family)) {
    throw new Error(`Cannot load the font ${fontPath}.`);
  }
}
const measuringContext = createCanvas(1, 1).getContext('2d');

function setFont(context: SKRSContext2D, { font, size, letterSpacing }: TextStyle): void {
  context.font = `${size}px ${font}`;
  context.letterSpacing = `${letterSpacing}px`;
}

export function measureLabel(
  text: string,
  styleName: TextStyleName,
): Pick<LabelBox, 'width' | 'height'> {
  const style = TEXT_STYLES[styleName];
  setFont(measuringContext, style);
  const widths = text.split('\n').map((line) => measuringContext.measureText(line).width);
  return {
    width: Math.max(...widths) + 2 * SIDE_PADDING_POINTS,
    height: style.size * (1 + (widths.length - 1) * LINE_HEIGHT),
  };
}

export function drawLabel(context: SKRSContext2D, { text, styleName, x, y, angle }: Label): void {
  const style = TEXT_STYLES[styleName];
  const lines = text.split('\n');
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  setFont(context, style);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = style.color;
  context.strokeStyle = BASEMAP_COLORS.halo;
  context.lineWidth = HALO_WIDTH_POINTS;
  lines.forEach((line, index) => {
    const lineY = (index - (lines.length - 1) / 2) * style.size * LINE_HEIGHT;
    context.globalAlpha = HALO_OPACITY;
    if (style.hasHalo) context.strokeText(line, 0, lineY);
    context.globalAlpha = 1;
    context.fillText(line, 0, lineY);
  });
  context.restore();
}
