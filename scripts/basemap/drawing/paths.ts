import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import type { FeatureKind, MetatileFeature } from '../sources/layers';

export function selectParts(features: MetatileFeature[], ...kinds: FeatureKind[]): Float32Array[] {
  return features.filter(({ kind }) => kinds.includes(kind)).flatMap(({ parts }) => parts);
}

/** Leaves out the vertical segments at `skippedX`. */
export function tracePath(parts: Float32Array[], skippedX: number | null = null): Path2D {
  const path = new Path2D();
  for (const part of parts) {
    for (let index = 0; index < part.length; index += 2) {
      const x = part[index] ?? 0;
      const y = part[index + 1] ?? 0;
      if (index === 0 || (x === skippedX && part[index - 2] === skippedX)) path.moveTo(x, y);
      else path.lineTo(x, y);
    }
  }
  return path;
}

export function strokePath(
  context: SKRSContext2D,
  path: Path2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

export function fillPath(context: SKRSContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
}
