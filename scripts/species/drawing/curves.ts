import type { CurveText } from './fish';

export interface Point {
  x: number;
  y: number;
}

const SAMPLES_PER_SEGMENT = 16;

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** `count` evenly spaced numbers from 0 to 1. */
export function listFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

export function mixPoints(start: Point, end: Point, fraction: number): Point {
  return { x: interpolate(start.x, end.x, fraction), y: interpolate(start.y, end.y, fraction) };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function translateCurve(curve: Point[], offsetX: number, offsetY: number): Point[] {
  return curve.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
}

/** Clamps `index` to the ends of `curve`. */
export function getVertex(curve: Point[], index: number): Point {
  const vertex = curve[Math.min(curve.length - 1, Math.max(0, index))];
  if (!vertex) throw new Error(`The curve has no vertex at index ${index}.`);
  return vertex;
}

export function getPointAt(curve: Point[], fraction: number): Point {
  const position = fraction * (curve.length - 1);
  const index = Math.floor(position);
  return mixPoints(getVertex(curve, index), getVertex(curve, index + 1), position - index);
}

export function sliceCurve(curve: Point[], start: number, end: number): Point[] {
  return listFractions(curve.length).map((fraction) =>
    getPointAt(curve, interpolate(start, end, fraction)),
  );
}

function evaluateBezier(controls: Point[], fraction: number): Point {
  if (controls.length === 1) return getVertex(controls, 0);
  const reduced = controls
    .slice(1)
    .map((end, index) => mixPoints(getVertex(controls, index), end, fraction));
  return evaluateBezier(reduced, fraction);
}

export function sampleBezier(controls: Point[]): Point[] {
  return listFractions(SAMPLES_PER_SEGMENT).map((fraction) => evaluateBezier(controls, fraction));
}

/** The Bézier control point after `vertex`, on the way to `next`. */
function getHandle(previous: Point, vertex: Point, next: Point): Point {
  const ratio = getDistance(vertex, next) / getDistance(previous, next) / 3;
  return {
    x: vertex.x + (next.x - previous.x) * ratio,
    y: vertex.y + (next.y - previous.y) * ratio,
  };
}

function resampleEvenly(curve: Point[]): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  for (const [index, end] of curve.slice(1).entries()) {
    const start = getVertex(curve, index);
    const length = getDistance(start, end);
    for (; offset < length; offset += 1) samples.push(mixPoints(start, end, offset / length));
    offset -= length;
  }
  return [...samples, getPointAt(curve, 1)];
}

/** Returns a polyline whose vertices are one unit apart. */
export function parseCurve(text: CurveText): Point[] {
  const knots = text.split(' ').map((pair) => {
    const [x = NaN, y = NaN] = pair.split(',').map(Number);
    if (Number.isNaN(x + y)) throw new Error(`"${pair}" in "${text}" is not an x,y pair.`);
    return { x, y };
  });
  const segments = knots.slice(1).flatMap((end, index) => {
    const start = getVertex(knots, index);
    const startHandle = getHandle(getVertex(knots, index - 1), start, end);
    const endHandle = getHandle(getVertex(knots, index + 2), end, start);
    return sampleBezier([start, startHandle, endHandle, end]);
  });
  return resampleEvenly(segments);
}

/** Treats `curve` as a function of `inputAxis`, which is constant beyond the curve's ends. */
export function createLookup(curve: Point[], inputAxis: keyof Point): (input: number) => number {
  const outputAxis = inputAxis === 'x' ? 'y' : 'x';
  const cache = new Map<number, number>();
  function computeOutput(input: number): number {
    const index = curve.findLastIndex((point) => point[inputAxis] <= input);
    const [start, end] = [getVertex(curve, index), getVertex(curve, index + 1)];
    if (start === end) return start[outputAxis];
    const fraction = (input - start[inputAxis]) / (end[inputAxis] - start[inputAxis]);
    return interpolate(start[outputAxis], end[outputAxis], fraction);
  }
  return (input) => {
    const output = cache.get(input) ?? computeOutput(input);
    cache.set(input, output);
    return output;
  };
}
