import { createCanvas, ImageData, type Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { ScreenPoint } from '@ptarmigan/domain/map/camera';

import type { ElevationGrid } from '../sources/elevationGrid';
import { BASEMAP_COLORS } from '../style';
import { listCorners, type LabelBox } from './labelGeometry';
import { fillPath, strokePath, tracePath } from './paths';
import { shadeRelief } from './shadeRelief';
import type { Contour } from './traceContours';

const MIN_GLACIER_OUTLINE_ZOOM = 7;

interface Terrain {
  grid: ElevationGrid;
  /** The metatile's top left corner. */
  origin: ScreenPoint;
  contours: Contour[];
  labels: LabelBox[];
}

function drawContours(context: SKRSContext2D, contours: Contour[]): void {
  context.save();
  context.lineJoin = 'bevel';
  for (const { isIndex, lines } of contours) {
    context.globalAlpha = isIndex ? 0.68 : 0.44;
    for (const line of lines) {
      strokePath(context, tracePath([line]), BASEMAP_COLORS.contour, isIndex ? 0.8 : 0.5);
    }
  }
  context.restore();
}

/** Draws shaded relief, and contours with a gap at each label. */
export function drawTerrain(
  context: SKRSContext2D,
  { grid, origin, contours, labels }: Terrain,
): void {
  const relief = createCanvas(grid.size, grid.size);
  relief.getContext('2d').putImageData(new ImageData(shadeRelief(grid), grid.size), 0, 0);
  const side = grid.size * grid.spacingPoints;
  const bounds = [grid.origin.x - origin.x, grid.origin.y - origin.y, side, side] as const;
  context.drawImage(relief, ...bounds);
  drawContours(context, contours);

  // Repainting the gaps is faster than clipping every contour.
  const gaps = labels.map((label) =>
    Float32Array.from(listCorners(label).flatMap(({ x, y }) => [x, y])),
  );
  context.save();
  context.clip(tracePath(gaps));
  context.fillStyle = BASEMAP_COLORS.land;
  context.fillRect(...bounds);
  context.drawImage(relief, ...bounds);
  context.restore();
}

/** Whitens the ground, and turns the shading and the contours that are already drawn blue. */
export function drawGlaciers(context: SKRSContext2D, glaciers: Path2D, zoom: number): void {
  context.save();
  context.globalCompositeOperation = 'color';
  fillPath(context, glaciers, BASEMAP_COLORS.iceShadow);
  context.globalCompositeOperation = 'source-over';
  context.globalAlpha = 0.35;
  fillPath(context, glaciers, BASEMAP_COLORS.ice);
  context.globalAlpha = 0.6;
  if (zoom >= MIN_GLACIER_OUTLINE_ZOOM) strokePath(context, glaciers, BASEMAP_COLORS.shore, 0.5);
  context.restore();
}
