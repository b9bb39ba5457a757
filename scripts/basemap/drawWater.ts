import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { TILE_POINTS } from '@ptarmigan/domain/map/camera';
import type { TileAddress } from '@ptarmigan/domain/map/tileGrid';

import { BASEMAP_COLORS } from './style';
import { TILE_EXTENT, type TileRing, type WaterSources } from './waterSources';

const POINTS_PER_UNIT = TILE_POINTS / TILE_EXTENT;

/** Leaves out the vertical segments at `skippedX`. */
function traceRings(rings: TileRing[], skippedX: number | null = null): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index += 2) {
      const x = ring[index] ?? 0;
      const y = ring[index + 1] ?? 0;
      const startsSubpath = index === 0 || (x === skippedX && ring[index - 2] === skippedX);
      if (startsSubpath) path.moveTo(x * POINTS_PER_UNIT, y * POINTS_PER_UNIT);
      else path.lineTo(x * POINTS_PER_UNIT, y * POINTS_PER_UNIT);
    }
  }
  return path;
}

/** The antimeridian's x within `tile`, or null if the tile does not touch it. */
function getAntimeridianX({ z, x }: TileAddress): number | null {
  if (x === 0) return 0;
  return x === 2 ** z - 1 ? TILE_EXTENT : null;
}

function strokePath(context: SKRSContext2D, path: Path2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function drawSeas(context: SKRSContext2D, tile: TileAddress, polygons: TileRing[][]): void {
  const rings = polygons.flat();
  const seaPath = traceRings(rings);
  // The source cuts the sea at the antimeridian, and that cut is not a coast.
  const coastPath = traceRings(rings, getAntimeridianX(tile));
  context.fillStyle = BASEMAP_COLORS.sea;
  context.fill(seaPath, 'evenodd');
  context.save();
  context.clip(seaPath, 'evenodd');
  strokePath(context, coastPath, BASEMAP_COLORS.nearshore, Math.min(tile.z, 8));
  context.restore();
  strokePath(context, coastPath, BASEMAP_COLORS.coast, tile.z < 7 ? 0.5 : 0.7);
}

/** Curves through the midpoints of the edges, because the source snaps inland water to a grid. */
function traceRoundedRing(context: SKRSContext2D, ring: TileRing): void {
  // The last vertex repeats the first.
  const valueCount = ring.length - 2;
  const getValue = (index: number): number => (ring[index % valueCount] ?? 0) * POINTS_PER_UNIT;
  context.moveTo((getValue(0) + getValue(2)) / 2, (getValue(1) + getValue(3)) / 2);
  for (let index = 2; index <= valueCount; index += 2) {
    const x = getValue(index);
    const y = getValue(index + 1);
    context.quadraticCurveTo(x, y, (x + getValue(index + 2)) / 2, (y + getValue(index + 3)) / 2);
  }
}

function drawInlandWater(context: SKRSContext2D, tile: TileAddress, polygons: TileRing[][]): void {
  context.fillStyle = BASEMAP_COLORS.inlandWater;
  // The outline shows rivers narrower than a pixel, and joins the source's fragments.
  context.strokeStyle = BASEMAP_COLORS.inlandWater;
  context.lineWidth = 0.5 + 2 ** (tile.z - 9);
  for (const rings of polygons) {
    context.beginPath();
    for (const ring of rings) traceRoundedRing(context, ring);
    context.fill('evenodd');
    context.stroke();
  }
}

export function drawWater(context: SKRSContext2D, tile: TileAddress, sources: WaterSources): void {
  context.lineJoin = 'round';
  context.lineCap = 'round';
  const linkPath = traceRings(sources.getRiverLinks(tile).flat());
  strokePath(context, linkPath, BASEMAP_COLORS.inlandWater, 2 ** (tile.z - 7));
  drawInlandWater(context, tile, [...sources.getRivers(tile), ...sources.getLakes(tile)]);
  drawSeas(context, tile, sources.getSeas(tile));
}
