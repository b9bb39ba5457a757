import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { getDistance, getVertex, interpolate, type Point } from './curves';
import type { GradientText } from './fish';

export type Layer = SKRSContext2D;
/** Red, green and blue from 0 to 255, then opacity from 0 to 1. */
export type Color = [number, number, number, number];

interface Paint {
  color: string | ReturnType<Layer['createLinearGradient']>;
  opacity?: number;
  blur?: number;
}

interface Stroke extends Paint {
  width: number;
  /** Which ends narrow to a point. */
  taper?: 'both' | 'end' | 'none';
}

export const SHADOW = '#0b1014';
export const HIGHLIGHT = '#ffffff';

const PIXELS_PER_UNIT = 2;
const BOUNDS = { left: -20, top: -280, width: 1040, height: 560 };
const GRADIENT_STEPS = 512;

const TAPER_PROFILES = {
  both: (fraction: number) => Math.sin(Math.PI * fraction) ** 0.6,
  end: (fraction: number) => (1 - fraction) ** 0.6,
  none: () => 1,
};

export function createLayer(): Layer {
  const { left, top, width, height } = BOUNDS;
  const layer = createCanvas(width * PIXELS_PER_UNIT, height * PIXELS_PER_UNIT).getContext('2d');
  layer.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  layer.translate(-left, -top);
  return layer;
}

export function drawLayer(target: Layer, source: Layer): void {
  target.drawImage(source.canvas, BOUNDS.left, BOUNDS.top, BOUNDS.width, BOUNDS.height);
}

function createPath(polygon: Point[]): Path2D {
  return new Path2D(`M${polygon.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`);
}

function createBoundingBox(path: Path2D, margin: number): Path2D {
  const [left, top, right, bottom] = path.getBounds();
  const box = new Path2D();
  box.rect(left - margin, top - margin, right - left + 2 * margin, bottom - top + 2 * margin);
  return box;
}

export function drawClipped(layer: Layer, polygon: Point[], draw: () => void): void {
  layer.save();
  layer.clip(createPath(polygon));
  draw();
  layer.restore();
}

export function fillPolygon(layer: Layer, polygon: Point[], paint: Paint): void {
  layer.save();
  layer.fillStyle = paint.color;
  layer.globalAlpha = paint.opacity ?? 1;
  const path = createPath(polygon);
  if (paint.blur) {
    // Without a clip, Skia blurs the whole canvas for each shape.
    layer.clip(createBoundingBox(path, 3 * paint.blur + 1));
    layer.filter = `blur(${paint.blur * PIXELS_PER_UNIT}px)`;
  }
  layer.fill(path);
  layer.restore();
}

export function strokeCurve(layer: Layer, curve: Point[], stroke: Stroke): void {
  const getProfile = TAPER_PROFILES[stroke.taper ?? 'both'];
  const offsetCurve = (side: number): Point[] =>
    curve.map(({ x, y }, index) => {
      const [previous, next] = [getVertex(curve, index - 1), getVertex(curve, index + 1)];
      const halfWidth = (stroke.width / 2) * getProfile(index / (curve.length - 1));
      const ratio = (side * halfWidth) / (getDistance(previous, next) || 1);
      return { x: x - (next.y - previous.y) * ratio, y: y + (next.x - previous.x) * ratio };
    });
  fillPolygon(layer, [...offsetCurve(1), ...offsetCurve(-1).reverse()], stroke);
}

export function createEllipse({ x, y }: Point, radiusX: number, radiusY = radiusX): Point[] {
  return Array.from({ length: 33 }, (_, index) => {
    const angle = (index / 16) * Math.PI;
    return { x: x + radiusX * Math.sin(angle), y: y - radiusY * Math.cos(angle) };
  });
}

export function createGradient(
  layer: Layer,
  text: GradientText,
  start: Point,
  end: Point,
): Paint['color'] {
  const gradient = layer.createLinearGradient(start.x, start.y, end.x, end.y);
  for (const stop of text.split(', ')) {
    const [position, color = ''] = stop.split(' ');
    gradient.addColorStop(Number(position), color);
  }
  return gradient;
}

/** Makes `layer` transparent by degrees, from not at all at `start` to wholly at `end`. */
export function fadeLayer(layer: Layer, start: Point, end: Point): void {
  layer.save();
  layer.globalCompositeOperation = 'destination-out';
  layer.fillStyle = createGradient(layer, '0 #00000000, 1 #000000', start, end);
  layer.fillRect(BOUNDS.left, BOUNDS.top, BOUNDS.width, BOUNDS.height);
  layer.restore();
}

/** Parses `#rrggbb` or `#rrggbbaa`. */
export function parseColor(text: string): Color {
  const [red = 0, green = 0, blue = 0, alpha = 255] = Buffer.from(text.slice(1), 'hex');
  return [red, green, blue, alpha / 255];
}

export function createColorScale(text: GradientText): (position: number, opacity: number) => Color {
  const strip = createCanvas(GRADIENT_STEPS, 1).getContext('2d');
  strip.fillStyle = createGradient(strip, text, { x: 0, y: 0 }, { x: GRADIENT_STEPS, y: 0 });
  strip.fillRect(0, 0, GRADIENT_STEPS, 1);
  const { data } = strip.getImageData(0, 0, GRADIENT_STEPS, 1);
  return (position, opacity) => {
    const offset =
      4 * Math.round(interpolate(0, GRADIENT_STEPS - 1, Math.min(1, Math.max(0, position))));
    const getChannel = (index: number): number => data[offset + index] ?? 0;
    return [getChannel(0), getChannel(1), getChannel(2), (getChannel(3) / 255) * opacity];
  };
}

/** Draws the colour that `getColor` returns for each pixel, or nothing where it returns null. */
export function drawPixels(layer: Layer, getColor: (point: Point) => Color | null): void {
  const source = createLayer();
  const image = source.createImageData(source.canvas.width, source.canvas.height);
  const { width, height, data } = image;
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const color = getColor({
        x: BOUNDS.left + column / PIXELS_PER_UNIT,
        y: BOUNDS.top + row / PIXELS_PER_UNIT,
      });
      if (color)
        data.set([color[0], color[1], color[2], color[3] * 255], 4 * (row * width + column));
    }
  }
  source.putImageData(image, 0, 0);
  drawLayer(layer, source);
}
