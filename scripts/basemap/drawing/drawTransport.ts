import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { ScreenPoint } from '@ptarmigan/domain/map/camera';

import type { MetatileFeature } from '../sources/layers';
import { BASEMAP_COLORS } from '../style';
import { fillPath, selectParts, strokePath, tracePath } from './paths';

/** In drawing order, with their widths in points at FULL_WIDTH_ZOOM. */
const CASED_ROADS = [
  { kind: 'majorRoad', width: 1.2 },
  { kind: 'highway', width: 1.9 },
] as const;
const FULL_WIDTH_ZOOM = 10;
const MIN_RAILWAY_TIE_ZOOM = 8;
const AIRSTRIP_KINDS = ['airstrip', 'seaplaneBase'] as const;
export const AIRSTRIP_POINTS = 10;
const AIRPLANE_OUTLINE =
  'M0 -4.5 L0.7 -3.6 V-1.4 L4.5 0.8 V1.7 L0.7 0.6 V2.8 L1.8 3.7 V4.4 L0 3.9 ' +
  'L-1.8 4.4 V3.7 L-0.7 2.8 V0.6 L-4.5 1.7 V0.8 L-0.7 -1.4 V-3.6 Z';

interface AirstripSymbol extends ScreenPoint {
  color: string;
}

function drawRailways(context: SKRSContext2D, path: Path2D, zoom: number): void {
  strokePath(context, path, BASEMAP_COLORS.railway, 0.6);
  if (zoom < MIN_RAILWAY_TIE_ZOOM) return;
  context.save();
  context.lineCap = 'butt';
  context.setLineDash([0.6, 7]);
  strokePath(context, path, BASEMAP_COLORS.railway, 3.5);
  context.restore();
}

export function listAirstrips(features: MetatileFeature[]): AirstripSymbol[] {
  const symbols = AIRSTRIP_KINDS.flatMap((kind) =>
    selectParts(features, kind).map(([x = 0, y = 0]) => ({ x, y, color: BASEMAP_COLORS[kind] })),
  );
  // A symbol yields to any earlier one, drawn or not, so that neighbouring metatiles agree.
  return symbols.filter(
    (symbol) =>
      symbols.find(({ x, y }) => Math.hypot(x - symbol.x, y - symbol.y) < AIRSTRIP_POINTS) ===
      symbol,
  );
}

function drawAirstrips(context: SKRSContext2D, symbols: AirstripSymbol[]): void {
  const airplane = new Path2D(AIRPLANE_OUTLINE);
  for (const { x, y, color } of symbols) {
    context.save();
    context.translate(x, y);
    strokePath(context, airplane, BASEMAP_COLORS.halo, 1.5);
    fillPath(context, airplane, color);
    context.restore();
  }
}

export function drawTransport(
  context: SKRSContext2D,
  zoom: number,
  features: MetatileFeature[],
): void {
  const widthScale = 0.87 ** Math.max(FULL_WIDTH_ZOOM - zoom, 0);
  strokePath(
    context,
    tracePath(selectParts(features, 'localRoad')),
    BASEMAP_COLORS.localRoad,
    0.5 * widthScale,
  );
  drawRailways(context, tracePath(selectParts(features, 'railway')), zoom);
  for (const { kind, width } of CASED_ROADS) {
    const path = tracePath(selectParts(features, kind));
    strokePath(context, path, BASEMAP_COLORS.halo, (width + 1.2) * widthScale);
    strokePath(context, path, BASEMAP_COLORS[kind], width * widthScale);
  }
  drawAirstrips(context, listAirstrips(features));
}
