import * as v from 'valibot';

import { integerSchema } from '../schemas';
import {
  projectToPoints,
  TILE_POINTS,
  type MapCamera,
  type ScreenPoint,
  type ViewportSize,
} from './camera';
import type { ScreenBox } from './labelBox';

const MAX_SIDE_POINTS = 1024;
/** Enlarged further, a name is a few blurred letters that fill the screen. */
const MAX_LEGIBLE_SCALE = 8;
/** Covers the text's halo, and the rounding of its box. */
const PADDING_POINTS = 1;

const sideSchema = v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_SIDE_POINTS));

/** A name in the tiles of `zoom`: centred on x and y of `projectToPoints`, and rotated clockwise. */
export type TextBox = [
  zoom: number,
  x: number,
  y: number,
  width: number,
  height: number,
  degrees: number,
];
export const textBoxSchema: v.GenericSchema<TextBox> = v.strictTuple([
  integerSchema,
  integerSchema,
  integerSchema,
  sideSchema,
  sideSchema,
  integerSchema,
]);

export interface TextBoxIndex {
  /** Above this zoom, the map enlarges its tiles. */
  maxTileZoom: number;
  /** Each box is listed in every row of tiles that it may reach. */
  boxesByRow: Map<string, TextBox[]>;
}

/** A rotated rectangle, in points from the viewport's top left corner. */
interface TextObstacle extends ScreenPoint {
  halfWidth: number;
  halfHeight: number;
  cosine: number;
  sine: number;
}

function listRowKeys(zoom: number, centerY: number, height: number): string[] {
  const firstRow = Math.floor((centerY - height / 2) / TILE_POINTS);
  const lastRow = Math.floor((centerY + height / 2) / TILE_POINTS);
  const keys: string[] = [];
  for (let row = firstRow; row <= lastRow; row++) keys.push(`${zoom}/${row}`);
  return keys;
}

export function indexTextBoxes(boxes: TextBox[], maxTileZoom: number): TextBoxIndex {
  const boxesByRow = new Map<string, TextBox[]>();
  for (const box of boxes) {
    const [zoom, , y, width, height] = box;
    for (const key of listRowKeys(zoom, y, width + height)) {
      const rowBoxes = boxesByRow.get(key);
      if (rowBoxes) rowBoxes.push(box);
      else boxesByRow.set(key, [box]);
    }
  }
  return { maxTileZoom, boxesByRow };
}

/** The separating axis test, on the two axes of each rectangle. */
export function overlapsText(box: ScreenBox, text: TextObstacle): boolean {
  const halfWidth = (box.right - box.left) / 2;
  const halfHeight = (box.bottom - box.top) / 2;
  const deltaX = box.left + halfWidth - text.x;
  const deltaY = box.top + halfHeight - text.y;
  const cosine = text.cosine < 0 ? -text.cosine : text.cosine;
  const sine = text.sine < 0 ? -text.sine : text.sine;
  const maxDeltaY = halfHeight + text.halfWidth * sine + text.halfHeight * cosine;
  // Most pairs are separated on this axis, so it is tested without a call.
  if (deltaY >= maxDeltaY || deltaY <= -maxDeltaY) return false;

  const deltaAlong = deltaX * text.cosine + deltaY * text.sine;
  const deltaAcross = deltaY * text.cosine - deltaX * text.sine;
  return (
    Math.abs(deltaX) < halfWidth + text.halfWidth * cosine + text.halfHeight * sine &&
    Math.abs(deltaAlong) < text.halfWidth + halfWidth * cosine + halfHeight * sine &&
    Math.abs(deltaAcross) < text.halfHeight + halfWidth * sine + halfHeight * cosine
  );
}

/** The legible names in view. Map libraries round a fractional zoom either way, so both count. */
export function listTextObstacles(
  { maxTileZoom, boxesByRow }: TextBoxIndex,
  camera: MapCamera,
  viewport: ViewportSize,
): TextObstacle[] {
  const zoom = Math.min(camera.zoom, maxTileZoom);
  const viewportBox = { left: 0, top: 0, right: viewport.width, bottom: viewport.height };
  return [...new Set([Math.floor(zoom), Math.ceil(zoom)])].flatMap((tileZoom) => {
    const scale = 2 ** (camera.zoom - tileZoom);
    if (scale > MAX_LEGIBLE_SCALE) return [];
    const center = projectToPoints(camera.center, tileZoom);
    const viewWidth = viewport.width / scale;
    // Destructuring each of a row's boxes is slow on Hermes.
    const mayReachView = (box: TextBox): boolean =>
      2 * Math.abs(box[1] - center.x) < viewWidth + box[3] + box[4];
    const boxes = listRowKeys(tileZoom, center.y, viewport.height / scale).flatMap(
      (key) => boxesByRow.get(key)?.filter(mayReachView) ?? [],
    );
    return [...new Set(boxes)]
      .map(([, x, y, width, height, degrees]) => ({
        x: (x - center.x) * scale + viewport.width / 2,
        y: (y - center.y) * scale + viewport.height / 2,
        halfWidth: (width / 2 + PADDING_POINTS) * scale,
        halfHeight: (height / 2 + PADDING_POINTS) * scale,
        cosine: Math.cos((degrees * Math.PI) / 180),
        sine: Math.sin((degrees * Math.PI) / 180),
      }))
      .filter((obstacle) => overlapsText(viewportBox, obstacle));
  });
}
