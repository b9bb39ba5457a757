import type { SKRSContext2D } from '@napi-rs/canvas';

import { getMetatileOrigin, type Metatile } from '../metatiles';
import type { MetatileFeature } from '../sources/layers';
import { BASEMAP_COLORS } from '../style';
import { fillPath, selectParts, strokePath, tracePath } from './paths';

export function drawWater(
  context: SKRSContext2D,
  metatile: Metatile,
  features: MetatileFeature[],
): void {
  const { river, shore, water } = BASEMAP_COLORS;
  const riverWidth = Math.min(0.1 * metatile.zoom, 1);
  strokePath(context, tracePath(selectParts(features, 'river')), river, riverWidth * 0.9);
  strokePath(context, tracePath(selectParts(features, 'majorRiver')), river, riverWidth * 1.5);

  const rings = selectParts(features, 'sea', 'lake', 'riverArea');
  // The source cuts the sea at the antimeridian, and that cut is not a coast.
  const antimeridianX = -getMetatileOrigin(metatile).x;
  // The fill covers the inner half of the stroke, and all of it where two waters meet.
  strokePath(context, tracePath(rings, antimeridianX), shore, 0.5 + 0.08 * metatile.zoom);
  fillPath(context, tracePath(selectParts(features, 'lake', 'riverArea')), water);
  fillPath(context, tracePath(selectParts(features, 'sea')), water);
}
