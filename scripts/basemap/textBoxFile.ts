import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TextBox } from '@ptarmigan/domain/map/textBoxes';

import type { Label } from './drawing/labelText';
import { getMetatileOrigin, type Metatile } from './metatiles';

/** Leaves out contour figures, which are too many for every phone to hold. */
export function listTextBoxes(labels: Label[], metatile: Metatile): TextBox[] {
  const origin = getMetatileOrigin(metatile);
  return labels
    .filter(({ styleName }) => styleName !== 'contour')
    .map(({ x, y, width, height, angle }) => [
      metatile.zoom,
      Math.round(origin.x + x),
      Math.round(origin.y + y),
      Math.ceil(width),
      Math.ceil(height),
      Math.round((angle * 180) / Math.PI),
    ]);
}

/** Writes each box once, and sorted, so that the order in which threads finish changes no hash. */
export async function writeTextBoxFile(outputDirectory: string, boxes: TextBox[]): Promise<void> {
  const lines = [...new Set(boxes.map((box) => JSON.stringify(box)))].sort();
  await writeFile(path.join(outputDirectory, 'text-boxes.json'), `[${lines.join(',\n')}]`);
}
