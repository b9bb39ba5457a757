import type { Body } from './body';
import {
  createGradient,
  createLayer,
  drawClipped,
  drawLayer,
  fadeLayer,
  fillPolygon,
  HIGHLIGHT,
  SHADOW,
  strokeCurve,
  type Layer,
} from './canvas';
import {
  getDistance,
  getPointAt,
  interpolate,
  listFractions,
  mixPoints,
  parseCurve,
  sampleBezier,
  sliceCurve,
  translateCurve,
  type Point,
} from './curves';
import type { Fin, FinColoring, Fish, Range } from './fish';
import { getNoise } from './noise';
import { drawSpots } from './spots';

interface FinShape {
  base: Point[];
  outline: Point[];
  /** `position` runs from 0 at the first ray to 1 at the last. */
  getRay: (position: number) => Point[];
}

const ALL_RAYS: Range = [0, 1];

/** How far a ray bows, as a fraction of its length, at the first ray and at the last. */
const RAY_CURVATURES: Record<Fin['name'], [first: number, last: number]> = {
  spinyDorsal: [-0.08, -0.04],
  dorsal: [-0.11, -0.04],
  adipose: [-0.3, 0.1],
  tail: [-0.075, 0.075],
  anal: [0.1, 0.03],
  pelvic: [0.12, -0.06],
  pectoral: [0.12, -0.08],
};

function createBase({ name, base }: Fin, body: Body): Point[] {
  if (typeof base === 'string') return parseCurve(base);
  const depth = name === 'anal' ? 0.985 : 0.015;
  return listFractions(60).map((fraction) => body.getPoint(interpolate(...base, fraction), depth));
}

function createFinShape(fin: Fin, body: Body): FinShape {
  const base = createBase(fin, body);
  const origin = getPointAt(base, 0);
  const edge = translateCurve(parseCurve(fin.edge), origin.x, origin.y);

  function getRay(position: number): Point[] {
    const [root, tip] = [getPointAt(base, position), getPointAt(edge, position)];
    const curvature = interpolate(...RAY_CURVATURES[fin.name], position);
    const { x, y } = mixPoints(root, tip, 0.5);
    return sampleBezier([
      root,
      { x: x - (tip.y - root.y) * curvature, y: y + (tip.x - root.x) * curvature },
      tip,
    ]);
  }

  const raySpacing = 1 / (fin.rayCount - 1);
  const margin = listFractions(fin.rayCount)
    .slice(1)
    .flatMap((position) => {
      const notchDepth = fin.notchDepth ?? 0.014 * getNoise(position * 40, origin.x) ** 2;
      return sampleBezier([
        getPointAt(edge, position - raySpacing),
        getPointAt(getRay(position - raySpacing / 2), 1 - 2 * notchDepth),
        getPointAt(getRay(position), 1 - notchDepth),
      ]);
    });
  return {
    base,
    getRay,
    outline: [...getRay(0), ...margin, ...getRay(1).reverse(), ...base.toReversed()],
  };
}

function drawMembrane(layer: Layer, { getRay }: FinShape, { gradient }: FinColoring): void {
  for (const ray of listFractions(160).map(getRay)) {
    const color = createGradient(layer, gradient, getPointAt(ray, 0), getPointAt(ray, 1));
    strokeCurve(layer, ray, { color, width: 9, taper: 'none' });
  }
}

function drawSoftRays(layer: Layer, { getRay }: FinShape, rayCount: number): void {
  const raySpacing = 1 / (rayCount - 1);
  for (const position of listFractions(rayCount)) {
    const [ray, fold] = [getRay(position), getRay(position + raySpacing / 2)];
    const gap = getDistance(getPointAt(ray, 0.7), getPointAt(fold, 0.7));
    const opacity = 0.08 + 0.32 * getNoise(position * 9, rayCount);
    strokeCurve(layer, fold, { color: SHADOW, width: Math.min(3, gap * 0.7), opacity, blur: 0.4 });
    strokeCurve(layer, sliceCurve(ray, 0, 0.75), { color: HIGHLIGHT, width: 1.6, opacity: 0.16 });
    // A soft ray forks towards its tip.
    for (const side of [-0.2, 0.2]) {
      const branch = sliceCurve(getRay(position + side * raySpacing), 0.5, 1);
      strokeCurve(layer, branch, { color: HIGHLIGHT, width: 1, opacity: 0.13 });
    }
  }
}

function drawSpines(
  layer: Layer,
  { getRay }: FinShape,
  spineCount: number,
  { gradient }: FinColoring,
): void {
  for (const spine of listFractions(spineCount).map(getRay)) {
    const color = createGradient(layer, gradient, getPointAt(spine, 0), getPointAt(spine, 1));
    strokeCurve(layer, translateCurve(spine, 3, 0), {
      color: SHADOW,
      width: 7,
      opacity: 0.35,
      blur: 1,
      taper: 'end',
    });
    strokeCurve(layer, spine, { color, width: 7, taper: 'end' });
    strokeCurve(layer, spine, { color: HIGHLIGHT, width: 3.5, opacity: 0.24, taper: 'end' });
  }
}

function drawMarkings(
  layer: Layer,
  { getRay }: FinShape,
  { spots = [], stripes, leadingEdge }: FinColoring,
): void {
  if (stripes) {
    for (const fraction of listFractions(stripes.count)) {
      const stripe = sliceCurve(getRay(interpolate(0.12, 0.88, fraction)), 0.1, 0.9);
      strokeCurve(layer, stripe, { color: stripes.color, width: 3.6, blur: 0.5 });
    }
  }
  for (const { rays = ALL_RAYS, rowCount, ...pattern } of spots) {
    drawSpots(layer, pattern, (along, across) => {
      const position = rowCount ? (Math.floor(along * rowCount) + 0.5) / rowCount : along;
      return getPointAt(getRay(interpolate(...rays, position)), interpolate(0.12, 0.92, across));
    });
  }
  if (leadingEdge) {
    strokeCurve(layer, getRay(0), {
      color: SHADOW,
      width: 17,
      opacity: 0.55,
      blur: 1.5,
      taper: 'none',
    });
    strokeCurve(layer, getRay(0), { color: leadingEdge, width: 10, blur: 0.4, taper: 'none' });
  } else {
    strokeCurve(layer, getRay(0), { color: SHADOW, width: 9, opacity: 0.25, blur: 2 });
  }
}

export function isPairedFin({ name }: Fin): boolean {
  return name === 'pectoral' || name === 'pelvic';
}

export function drawFin(target: Layer, body: Body, fin: Fin, { fins }: Fish): void {
  const coloring = { ...fins.all, ...fins[fin.name] };
  const shape = createFinShape(fin, body);
  const layer = createLayer();

  drawClipped(layer, shape.outline, () => {
    drawMembrane(layer, shape, coloring);
    if (fin.name !== 'adipose' && !fin.notchDepth) drawSoftRays(layer, shape, fin.rayCount);
    drawMarkings(layer, shape, coloring);
    strokeCurve(layer, shape.outline, {
      color: HIGHLIGHT,
      width: 2.4,
      opacity: 0.2,
      taper: 'none',
    });
    strokeCurve(layer, shape.base, { color: SHADOW, width: 12, opacity: 0.3, blur: 3 });
  });
  if (fin.notchDepth) drawSpines(layer, shape, fin.rayCount, coloring);

  if (isPairedFin(fin)) {
    const middleRay = shape.getRay(0.5);
    fadeLayer(layer, getPointAt(middleRay, 0.2), getPointAt(middleRay, 0));
    const shadow = shape.outline.filter(({ x }) => x > getPointAt(middleRay, 0.15).x);
    drawClipped(target, body.outline, () =>
      fillPolygon(target, translateCurve(shadow, 2, 6), {
        color: SHADOW,
        opacity: 0.42,
        blur: 3.5,
      }),
    );
  }
  drawLayer(target, layer);
}
