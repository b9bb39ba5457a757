import { randomLcg } from 'd3-random';

import type { Body } from './body';
import {
  createColorScale,
  createEllipse,
  drawPixels,
  fillPolygon,
  HIGHLIGHT,
  parseColor,
  SHADOW,
  strokeCurve,
  type Color,
  type Layer,
} from './canvas';
import {
  interpolate,
  parseCurve,
  sliceCurve,
  smoothStep,
  translateCurve,
  type Point,
} from './curves';
import type { Fish, GradientText, Mottling, Range } from './fish';
import { getNoise } from './noise';
import { drawSpots } from './spots';

const ROUNDING_SHADE =
  '0 #06101866, 0.12 #06101814, 0.3 #06101800, 0.6 #10202c00, 0.82 #10202c1c, 0.95 #10202c48, 1 #10202c28';
const SHEEN =
  '0.1 #ffffff00, 0.22 #f4fbff70, 0.3 #ffffff14, 0.42 #ffffff20, 0.54 #ffffff60, 0.7 #ffffff00';

function shadeBody(
  layer: Layer,
  body: Body,
  getColor: (point: Point, depth: number) => Color | null,
): void {
  drawPixels(layer, (point) => {
    const depth = body.getDepth(point);
    // Hooked jaws reach outside the span between the back and the belly.
    const isNearJaws = point.x < 60 && Math.abs(point.y) < 90;
    return isNearJaws || (depth > -0.05 && depth < 1.05) ? getColor(point, depth) : null;
  });
}

function drawCountershading(
  layer: Layer,
  body: Body,
  gradient: GradientText,
  getOpacity: (point: Point) => number,
): void {
  const getColor = createColorScale(gradient);
  shadeBody(layer, body, (point, depth) =>
    getColor(depth + 0.11 * (getNoise(point.x / 16, point.y / 9) - 0.5), getOpacity(point)),
  );
}

function getRangeWeight([min, max]: Range, value: number, margin: number): number {
  return (
    smoothStep(min - margin, min + margin, value) * smoothStep(max + margin, max - margin, value)
  );
}

function getBarLevel({ x, y }: Point, barSpacing: number): number {
  return 0.2 * Math.sin(2 * Math.PI * (x / barSpacing + getNoise(x / 80, y / 70)));
}

function drawMottling(layer: Layer, body: Body, mottling: Mottling, seed: number): void {
  const { size, threshold, barSpacing, softness = 0.05 } = mottling;
  const [red, green, blue, opacity] = parseColor(mottling.color);
  shadeBody(layer, body, ({ x, y }, depth) => {
    const weight = getRangeWeight(mottling.x, x, 40) * getRangeWeight(mottling.depth, depth, 0.16);
    if (weight === 0) return null;
    const jitter = 14 * getNoise(x / 9, y / 7);
    const blotches = getNoise((x + jitter) / size[0] + 37 * seed, y / size[1] + 11.5 * seed);
    const grain = 0.16 * (getNoise(x / 3.5, y / 3.5) - 0.5);
    const noise =
      blotches + grain + (barSpacing ? getBarLevel({ x: x + jitter, y }, barSpacing) : 0);
    const coverage = smoothStep(
      threshold - softness,
      threshold + softness,
      noise - 0.25 * (1 - weight),
    );
    return [red, green, blue, opacity * coverage * Math.sqrt(weight)];
  });
}

function drawScales(layer: Layer, body: Body, scaleSize: number, shine: number): void {
  const random = randomLcg(scaleSize);
  const getHeight = (x: number): number => body.getPoint(x, 1).y - body.getPoint(x, 0).y;
  const maxHeight = getHeight(body.length * 0.42);

  for (let column = 0; column * scaleSize * 0.55 < body.length; column += 1) {
    const x = column * scaleSize * 0.55;
    // Rows are evenly spaced around the body, so they crowd together near its outline.
    const angleStep = (2 * scaleSize) / maxHeight ** 0.35 / Math.max(1, getHeight(x)) ** 0.65;
    const rowCount = Math.floor(Math.PI / 2 / angleStep);
    for (let row = -rowCount; row < rowCount; row += 1) {
      const angle = (row + (column % 2) / 2) * angleStep;
      const center = body.getPoint(x, 0.5 + Math.sin(angle) / 2);
      const strength = (1 - body.getHeadWeight(center)) * Math.cos(angle);
      if (strength < 0.1) continue;
      const halfHeight = (getHeight(x) * angleStep * Math.cos(angle)) / 4;
      const rim = sliceCurve(createEllipse(center, scaleSize * 0.55, halfHeight * 1.1), 0, 0.5);
      const rimOpacity =
        strength * getNoise(x / 50, center.y / 30) * 0.48 * smoothStep(0.85, -0.3, angle);
      strokeCurve(layer, rim, { color: SHADOW, width: 0.7 + scaleSize / 18, opacity: rimOpacity });
      const glint = createEllipse(center, scaleSize * 0.4, halfHeight * 0.8);
      fillPolygon(layer, glint, {
        color: HIGHLIGHT,
        opacity: strength ** 3 * shine * 0.4 * random() ** 4,
      });
    }
  }
}

function drawLighting(layer: Layer, body: Body, shine: number): void {
  const getShade = createColorScale(ROUNDING_SHADE);
  const getSheen = createColorScale(SHEEN);
  shadeBody(layer, body, (_point, depth) => getShade(depth, 1));
  shadeBody(layer, body, ({ x, y }, depth) => {
    const strength = getRangeWeight([90, body.length * 0.8], x, 140) * getNoise(x / 70, y / 14);
    return getSheen(depth, strength * (0.75 + 0.5 * shine));
  });
  strokeCurve(layer, body.belly, { color: SHADOW, width: 3, opacity: 0.3, blur: 1 });
  // The rim light separates a dark back from the app's dark panels.
  strokeCurve(layer, body.back, { color: '#d5e8ee', width: 4, opacity: 0.5, blur: 0.8 });
}

/** Draws beyond the body's outline, so `layer` must be clipped to it. */
export function drawSkin(layer: Layer, body: Body, fish: Fish): void {
  drawCountershading(layer, body, fish.body, () => 1);
  if (fish.head) drawCountershading(layer, body, fish.head, body.getHeadWeight);
  fish.mottling?.forEach((mottling, index) => drawMottling(layer, body, mottling, index + 1));
  for (const { curve, ...stroke } of fish.streaks ?? [])
    strokeCurve(layer, parseCurve(curve), stroke);
  if (fish.scaleSize) drawScales(layer, body, fish.scaleSize, fish.shine);

  const lateralLine = parseCurve(fish.anatomy.lateralLine);
  strokeCurve(layer, lateralLine, { color: SHADOW, width: 1.8, opacity: 0.4 });
  strokeCurve(layer, translateCurve(lateralLine, 0, 1.8), {
    color: HIGHLIGHT,
    width: 1.6,
    opacity: 0.3,
  });

  for (const spots of fish.spots ?? []) {
    // The exponent thins the spots out towards the belly.
    drawSpots(layer, spots, (along, across) =>
      body.getPoint(interpolate(...spots.x, along), interpolate(...spots.depth, across ** 1.35)),
    );
  }
  drawLighting(layer, body, fish.shine);
}
