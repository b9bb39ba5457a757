import {
  createEllipse,
  drawClipped,
  fillPolygon,
  HIGHLIGHT,
  SHADOW,
  strokeCurve,
  type Layer,
} from './canvas';
import {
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
import type { Fish, Head } from './fish';
import { getNoise } from './noise';

const DEFAULT_MOUTH_COLOR = '#7d6460';
const TOOTH_COLOR = '#ddd6c2';
const TEETH_PER_JAW = 8;

function drawCrease(layer: Layer, curve: Point[], strength: number): void {
  strokeCurve(layer, translateCurve(curve, 1.5, 1.5), {
    color: SHADOW,
    width: 6,
    opacity: 0.35 * strength,
    blur: 2.2,
  });
  strokeCurve(layer, translateCurve(curve, -1.6, -1.2), {
    color: HIGHLIGHT,
    width: 2.4,
    opacity: 0.4 * strength,
    blur: 0.7,
  });
  strokeCurve(layer, curve, { color: SHADOW, width: 1.8, opacity: 0.75 * strength });
}

/** `direction` is 1 for teeth that point down, and -1 for teeth that point up. */
function drawTeeth(layer: Layer, lip: Point[], toothLength: number, direction: number): void {
  for (const fraction of listFractions(TEETH_PER_JAW)) {
    const { x, y } = getPointAt(
      lip,
      interpolate(0.08, 0.66, fraction) + 0.06 * getNoise(fraction * 31, direction),
    );
    const length = toothLength * (0.3 + 0.9 * (1 - fraction) ** 2) * (0.4 + 1.2 * getNoise(x, y));
    const tooth = sampleBezier([
      { x, y: y - direction * 2 },
      { x: x - length * 0.1, y: y + direction * length * 0.6 },
      { x: x + length * 0.2, y: y + direction * length },
    ]);
    strokeCurve(layer, tooth, { color: TOOTH_COLOR, width: 1.2 + length * 0.3, taper: 'end' });
  }
}

/** Draws the parts that the body overlaps: the inside of the mouth, the teeth and any barbel. */
export function drawMouth(layer: Layer, fish: Fish): void {
  const { head } = fish.anatomy;
  const [upperLip, lowerLip] = [parseCurve(head.upperLip), parseCurve(head.lowerLip)];
  const farCheek = sampleBezier([
    getPointAt(lowerLip, 0.1),
    mixPoints(getPointAt(lowerLip, 0.36), getPointAt(upperLip, 0.36), 0.5),
    getPointAt(upperLip, 0.1),
  ]);
  const interior = [
    ...translateCurve(sliceCurve(upperLip, 0.1, 1), 0, -2),
    ...translateCurve(sliceCurve(lowerLip, 1, 0.1), 0, 2),
    ...farCheek,
  ];
  fillPolygon(layer, interior, { color: fish.mouth ?? DEFAULT_MOUTH_COLOR });
  drawClipped(layer, interior, () => {
    strokeCurve(layer, upperLip, { color: SHADOW, width: 18, opacity: 0.7, blur: 4 });
    fillPolygon(layer, createEllipse(getPointAt(upperLip, 1), 44), {
      color: SHADOW,
      opacity: 0.75,
      blur: 14,
    });
  });
  if (head.toothLength > 0) {
    drawTeeth(layer, upperLip, head.toothLength * 0.85, 1);
    drawTeeth(layer, lowerLip, head.toothLength, -1);
  }
  if (head.barbel)
    strokeCurve(layer, parseCurve(head.barbel), { color: '#cdbf8c', width: 6, taper: 'end' });
}

function drawGillCover(layer: Layer, head: Head, shine: number): void {
  const [cheek, gillCover] = [parseCurve(head.cheek), parseCurve(head.gillCover)];
  const gloss = { color: HIGHLIGHT, opacity: 0.1 + 0.4 * shine, blur: 5 };
  strokeCurve(layer, translateCurve(sliceCurve(gillCover, 0.15, 0.75), -20, 0), {
    ...gloss,
    width: 18,
  });
  strokeCurve(layer, translateCurve(sliceCurve(cheek, 0.2, 0.75), -16, -2), {
    ...gloss,
    width: 15,
  });
  strokeCurve(layer, translateCurve(cheek, 7, 0), {
    color: SHADOW,
    width: 14,
    opacity: 0.16,
    blur: 5,
  });
  strokeCurve(layer, translateCurve(gillCover, 6, 1), {
    color: SHADOW,
    width: 10,
    opacity: 0.25,
    blur: 4,
  });

  for (const fraction of listFractions(14)) {
    const ridge = sampleBezier([
      getPointAt(cheek, interpolate(0.12, 0.5, fraction)),
      getPointAt(gillCover, interpolate(0.2, 0.75, fraction)),
    ]);
    strokeCurve(layer, sliceCurve(ridge, 0.3, 0.95), { color: SHADOW, width: 1, opacity: 0.08 });
  }
  const [seamStart, seamEnd] = [getPointAt(cheek, 0.66), getPointAt(gillCover, 0.42)];
  drawCrease(
    layer,
    sampleBezier([
      seamStart,
      { x: interpolate(seamStart.x, seamEnd.x, 0.6), y: seamStart.y + 4 },
      seamEnd,
    ]),
    0.25,
  );
  drawCrease(layer, cheek, 0.42);
  drawCrease(layer, gillCover, 0.72);
}

function drawJaws(layer: Layer, { anatomy: { head }, gums }: Fish): void {
  const [lowerLip, maxilla] = [parseCurve(head.lowerLip), parseCurve(head.maxilla)];
  const { gumWidth = 7 } = head;
  strokeCurve(layer, translateCurve(lowerLip, 0, 2), {
    color: SHADOW,
    width: gumWidth + 8,
    opacity: 0.55,
    blur: 2,
  });
  strokeCurve(layer, translateCurve(lowerLip, 0, 5), {
    color: HIGHLIGHT,
    width: 3,
    opacity: 0.3,
    blur: 1,
  });
  strokeCurve(
    layer,
    lowerLip,
    gums ? { color: gums, width: gumWidth, blur: 0.5 } : { color: SHADOW, width: 2, opacity: 0.6 },
  );
  strokeCurve(layer, parseCurve(head.upperLip), { color: SHADOW, width: 2, opacity: 0.6 });

  strokeCurve(layer, translateCurve(sliceCurve(maxilla, 0.4, 0.8), 1.5, 3), {
    color: SHADOW,
    width: 5,
    opacity: 0.35,
    blur: 1.8,
  });
  drawClipped(layer, maxilla, () => {
    fillPolygon(layer, maxilla, { color: SHADOW, opacity: 0.12 });
    strokeCurve(layer, translateCurve(sliceCurve(maxilla, 0, 0.5), -1, 4), {
      color: HIGHLIGHT,
      width: 5,
      opacity: 0.28,
      blur: 1.6,
    });
  });
  strokeCurve(layer, maxilla, { color: SHADOW, width: 1.3, opacity: 0.5 });
}

/** Draws over the skin, so `layer` must be clipped to the body's outline. */
export function drawHeadBones(layer: Layer, fish: Fish): void {
  const { head } = fish.anatomy;
  drawGillCover(layer, head, fish.shine);
  for (const crease of head.creases) drawCrease(layer, parseCurve(crease), 0.4);
  drawJaws(layer, fish);

  const nostril = mixPoints(
    getPointAt(parseCurve(head.top), 0.15),
    { x: head.eye.x - head.eye.radius, y: head.eye.y },
    0.62,
  );
  fillPolygon(layer, createEllipse(nostril, 4.4, 3.4), {
    color: HIGHLIGHT,
    opacity: 0.2,
    blur: 0.6,
  });
  fillPolygon(layer, createEllipse(nostril, 2.8, 2), { color: SHADOW, opacity: 0.7, blur: 0.4 });
}

export function drawHeadSpines(layer: Layer, head: Head): void {
  for (const spine of (head.spines ?? []).map(parseCurve)) {
    const [{ x, y }, tip] = [getPointAt(spine, 0), getPointAt(spine, 1)];
    strokeCurve(layer, spine, {
      color: HIGHLIGHT,
      width: 7,
      opacity: 0.16,
      blur: 1.5,
      taper: 'end',
    });
    drawCrease(layer, sampleBezier([{ x, y: y - 5 }, tip]), 0.25);
    drawCrease(layer, sampleBezier([{ x, y: y + 6 }, tip]), 0.6);
  }
}

export function drawEye(layer: Layer, eye: Head['eye'], irisColor: string): void {
  const { x, y, radius, pupilRadius = radius * 0.65 } = eye;
  const iris = createEllipse(eye, radius);
  fillPolygon(layer, createEllipse(eye, radius * 1.5, radius * 1.35), {
    color: SHADOW,
    opacity: 0.35,
    blur: 2.5,
  });
  strokeCurve(layer, sliceCurve(createEllipse(eye, radius * 1.3), 0.2, 0.8), {
    color: HIGHLIGHT,
    width: 2,
    opacity: 0.22,
    blur: 0.8,
  });
  fillPolygon(layer, createEllipse(eye, radius + 1), { color: SHADOW, opacity: 0.7 });
  fillPolygon(layer, iris, { color: irisColor });
  drawClipped(layer, iris, () =>
    strokeCurve(layer, translateCurve(createEllipse(eye, radius * 1.1), 0, 2), {
      color: SHADOW,
      width: 7.5,
      opacity: 0.6,
      blur: 1.6,
      taper: 'none',
    }),
  );
  fillPolygon(layer, createEllipse(eye, radius * 0.72, radius * 0.66), { color: irisColor });
  fillPolygon(layer, createEllipse(eye, pupilRadius, pupilRadius * 0.9), { color: '#04070a' });
  fillPolygon(
    layer,
    createEllipse(
      { x: x - pupilRadius * 0.34, y: y - pupilRadius * 0.46 },
      pupilRadius * 0.26,
      pupilRadius * 0.15,
    ),
    { color: HIGHLIGHT, opacity: 0.75, blur: 0.5 },
  );
}
