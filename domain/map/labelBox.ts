import type { Coordinate } from '../geo/geometry';
import type { SpecialArea } from '../regulations/specialArea';
import type { ScreenPoint, ViewportSize } from './camera';
import type { PlaceLabelKind } from './labelledPlaces';

/** A special area's name wraps at this width. */
export const MAX_LABEL_WIDTH_POINTS = 116;
export const LINE_HEIGHT_POINTS = 14;

export interface MapLabel {
  id: string;
  kind: 'area' | 'pointer' | PlaceLabelKind | SpecialArea['effect'];
  text: string;
  coordinate: Coordinate;
  /** From a place's mark down to the centre of its name, in points, if the name has been moved. */
  nameOffset?: number;
  /** A pointer's direction, clockwise from north. */
  bearingDegrees?: number;
}

/** In points from the viewport's top left corner. */
export interface ScreenBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** In points. */
interface LabelMetrics {
  characterWidth: number;
  maxWidth: number;
  /** The width and height that the label has besides its text. */
  extraWidth: number;
  extraHeight: number;
  /** From the coordinate down to the label's centre. A place's name is below its symbol. */
  offsetY: number;
  /** The distance that the label keeps from earlier ones. */
  gap: number;
}

const PLACE_METRICS = {
  characterWidth: 7,
  maxWidth: Infinity,
  extraWidth: 6,
  extraHeight: 8,
  offsetY: 8,
  gap: 6,
};
const FEATURE_METRICS = { ...PLACE_METRICS, characterWidth: 5.8, gap: 14 };
const SPECIAL_METRICS = {
  characterWidth: 6.2,
  maxWidth: MAX_LABEL_WIDTH_POINTS,
  extraWidth: 10,
  extraHeight: 20,
  offsetY: 0,
  gap: 4,
};
export const LABEL_METRICS: Record<MapLabel['kind'], LabelMetrics> = {
  area: {
    characterWidth: 8,
    maxWidth: Infinity,
    extraWidth: 8,
    extraHeight: 4,
    offsetY: 0,
    gap: 9,
  },
  pointer: { ...FEATURE_METRICS, extraWidth: 26, extraHeight: 4, offsetY: 0, gap: 4 },
  community: PLACE_METRICS,
  peak: FEATURE_METRICS,
  water: FEATURE_METRICS,
  landform: FEATURE_METRICS,
  closed: SPECIAL_METRICS,
  restricted: SPECIAL_METRICS,
  info: SPECIAL_METRICS,
};

export function measureLabel({ kind, text }: Pick<MapLabel, 'kind' | 'text'>): ViewportSize {
  const { characterWidth, maxWidth, extraWidth, extraHeight } = LABEL_METRICS[kind];
  const lineWidth = text.length * characterWidth + extraWidth;
  if (lineWidth <= maxWidth) return { width: lineWidth, height: LINE_HEIGHT_POINTS + extraHeight };
  const lineCount = Math.ceil(lineWidth / maxWidth);
  return { width: maxWidth, height: lineCount * LINE_HEIGHT_POINTS + extraHeight };
}

/** The box of `label` when its coordinate is drawn at `x`, `y`. */
export function computeLabelBox(
  label: Omit<MapLabel, 'coordinate'>,
  { x, y }: ScreenPoint,
): ScreenBox {
  const { width, height: fullHeight } = measureLabel(label);
  // A moved name leaves its mark behind, where the position's dot may cover it.
  const height = label.nameOffset === undefined ? fullHeight : LINE_HEIGHT_POINTS;
  const top = y + (label.nameOffset ?? LABEL_METRICS[label.kind].offsetY) - height / 2;
  return { left: x - width / 2, top, right: x + width / 2, bottom: top + height };
}

export function isInViewport(
  { left, top, right, bottom }: ScreenBox,
  { width, height }: ViewportSize,
  margin = 0,
): boolean {
  return left >= margin && top >= margin && right <= width - margin && bottom <= height - margin;
}
