import { createCanvas } from '@napi-rs/canvas';

import { CANVAS_PIXELS, MARGIN_PIXELS } from '../metatilePixels';
import { getMetatileOrigin } from '../metatiles';
import type { ElevationGrid } from '../sources/elevationGrid';
import { BASEMAP_COLORS, PIXEL_RATIO } from '../style';
import { drawGlaciers, drawTerrain } from './drawTerrain';
import { drawTransport } from './drawTransport';
import { drawWater } from './drawWater';
import { drawLabel, type Label } from './labelText';
import { selectParts, tracePath } from './paths';
import { placeLabels, type LabelSources } from './placeLabels';
import { traceContours } from './traceContours';

export type MetatileContent = Pick<LabelSources, 'metatile' | 'features' | 'placeBoxes'>;

const canvas = createCanvas(CANVAS_PIXELS, CANVAS_PIXELS);

/** Returns the metatile's labels, and its RGBA pixels, which are valid until the next call. */
export function drawMetatile(
  { metatile, features, placeBoxes }: MetatileContent,
  grid: ElevationGrid | null,
): { labels: Label[]; pixels: Buffer } {
  const context = canvas.getContext('2d');
  context.reset();
  const origin = getMetatileOrigin(metatile);
  const contours = grid ? traceContours(grid, origin) : [];
  const water = tracePath(selectParts(features, 'sea', 'lake', 'riverArea'));
  const labels = placeLabels({
    metatile,
    features,
    placeBoxes,
    contours,
    isOnWater: ({ x, y }) => context.isPointInPath(water, x, y),
  });

  context.fillStyle = BASEMAP_COLORS.land;
  context.fillRect(0, 0, CANVAS_PIXELS, CANVAS_PIXELS);
  context.translate(MARGIN_PIXELS, MARGIN_PIXELS);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  if (grid) drawTerrain(context, { grid, origin, contours, labels });
  drawGlaciers(context, tracePath(selectParts(features, 'glacier')), metatile.zoom);
  drawWater(context, metatile, features);
  drawTransport(context, metatile.zoom, features);
  for (const label of labels) drawLabel(context, label);
  return { labels, pixels: canvas.data() };
}
