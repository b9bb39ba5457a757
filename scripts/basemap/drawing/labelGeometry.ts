import type { ScreenPoint } from '@ptarmigan/domain/map/camera';

const CELL_POINTS = 2;
/** Under a cell's width divided by √2, so that a rotated box misses none of the cells inside it. */
const BOX_STEP_POINTS = 1.4;
const LINE_STEP_POINTS = 2;
const CANDIDATE_INTERVAL_STEPS = 4;

/** A rectangle in points, centred on x and y, and rotated clockwise by `angle` radians. */
export interface LabelBox extends ScreenPoint {
  width: number;
  height: number;
  angle: number;
}

/** The middle of a chord of a line, with an angle at which text is upright. */
export interface Chord extends ScreenPoint {
  angle: number;
  /** How far the line strays above and below the chord, in points. */
  above: number;
  below: number;
}

/** The point at `along` and `down` from the anchor, in the anchor's rotated axes. */
export function offsetPoint(
  { x, y, angle }: ScreenPoint & { angle: number },
  along: number,
  down: number,
): ScreenPoint {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x + along * cosine - down * sine, y: y + along * sine + down * cosine };
}

export function listCorners(box: LabelBox): ScreenPoint[] {
  const halfWidth = box.width / 2;
  const halfHeight = box.height / 2;
  return [
    offsetPoint(box, -halfWidth, -halfHeight),
    offsetPoint(box, halfWidth, -halfHeight),
    offsetPoint(box, halfWidth, halfHeight),
    offsetPoint(box, -halfWidth, halfHeight),
  ];
}

/** Identifies the cell of the collision grid that holds a point. */
export function getCellKey({ x, y }: ScreenPoint): number {
  return Math.floor(x / CELL_POINTS) * 2 ** 20 + Math.floor(y / CELL_POINTS);
}

export function listCellKeys(box: LabelBox): number[] {
  const keys: number[] = [];
  for (let along = 0; along < box.width + BOX_STEP_POINTS; along += BOX_STEP_POINTS) {
    for (let down = 0; down < box.height + BOX_STEP_POINTS; down += BOX_STEP_POINTS) {
      keys.push(getCellKey(offsetPoint(box, along - box.width / 2, down - box.height / 2)));
    }
  }
  return keys;
}

/** Returns evenly spaced points along a line of alternating x and y. */
export function sampleLine(line: Float32Array): ScreenPoint[] {
  const points: ScreenPoint[] = [];
  let distance = 0;
  for (let index = 2; index < line.length; index += 2) {
    const x = line[index - 2] ?? 0;
    const y = line[index - 1] ?? 0;
    const deltaX = (line[index] ?? 0) - x;
    const deltaY = (line[index + 1] ?? 0) - y;
    const length = Math.sqrt(deltaX ** 2 + deltaY ** 2);
    for (; distance < length; distance += LINE_STEP_POINTS) {
      points.push({ x: x + (deltaX * distance) / length, y: y + (deltaY * distance) / length });
    }
    distance -= length;
  }
  return points;
}

function measureChord(points: ScreenPoint[]): Chord {
  const [start = { x: 0, y: 0 }] = points;
  const end = points.at(-1) ?? start;
  const angle = Math.atan((end.y - start.y) / (end.x - start.x));
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const offsets = points.map(({ x, y }) => (y - start.y) * cosine - (x - start.x) * sine);
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    angle,
    above: -Math.min(...offsets),
    below: Math.max(...offsets),
  };
}

/** Returns the chords of overlapping sections of `line` that are `length` points long. */
export function listChords(line: Float32Array, length: number): Chord[] {
  const points = sampleLine(line);
  const stepCount = Math.ceil(length / LINE_STEP_POINTS);
  const chords: Chord[] = [];
  for (let start = 0; start + stepCount < points.length; start += CANDIDATE_INTERVAL_STEPS) {
    chords.push(measureChord(points.slice(start, start + stepCount + 1)));
  }
  return chords;
}
