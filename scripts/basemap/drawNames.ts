import path from 'node:path';

import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { projectToPoints, TILE_POINTS } from '@ptarmigan/domain/map/camera';
import { TILE_TOWN_ZOOM, TILE_TOWNS } from '@ptarmigan/domain/map/mainTowns';
import {
  OVERVIEW_MAX_ZOOM,
  unprojectPoint,
  type TileAddress,
} from '@ptarmigan/domain/map/tileGrid';

import { fontFamilies } from '../../constants/theme';
import { FEATURE_NAMES, type FeatureName } from './featureNames';
import { BASEMAP_COLORS } from './style';

const FONT_DIRECTORY = path.resolve(import.meta.dirname, '../../assets/fonts');
const LINE_HEIGHT_POINTS = 15;
const MAX_NAME_RADIUS_POINTS = 120;

const { land, sea, inlandWater, landLabel, waterLabel, townLabel } = BASEMAP_COLORS;
const NAME_STYLES = {
  sea: { color: waterLabel, haloColor: sea, spacedCapitals: true },
  range: { color: landLabel, haloColor: land, spacedCapitals: true },
  lake: { color: waterLabel, haloColor: inlandWater, spacedCapitals: false },
};

export function registerFont(): void {
  const fontPath = path.join(FONT_DIRECTORY, `${fontFamilies.regular}.ttf`);
  if (!GlobalFonts.registerFromPath(fontPath, fontFamilies.regular)) {
    throw new Error(`Cannot load the font ${fontPath}.`);
  }
}

/** Calls `draw` with the origin at `coordinate`, unless nothing drawn there could reach `tile`. */
function drawAtCoordinate(
  context: SKRSContext2D,
  tile: TileAddress,
  coordinate: Coordinate,
  draw: () => void,
): void {
  const point = projectToPoints(coordinate, tile.z);
  const tileOrigin = projectToPoints(unprojectPoint(tile, tile.z), tile.z);
  const x = point.x - tileOrigin.x;
  const y = point.y - tileOrigin.y;
  if (Math.max(-x, -y, x - TILE_POINTS, y - TILE_POINTS) > MAX_NAME_RADIUS_POINTS) return;
  context.save();
  context.translate(x, y);
  draw();
  context.restore();
}

function drawFeatureName(context: SKRSContext2D, name: FeatureName): void {
  const { color, haloColor, spacedCapitals } = NAME_STYLES[name.kind];
  const lines = (spacedCapitals ? name.text.toUpperCase() : name.text).split('\n');
  context.rotate(((name.rotationDegrees ?? 0) * Math.PI) / 180);
  context.letterSpacing = spacedCapitals ? '2px' : '0px';
  context.textAlign = 'center';
  context.fillStyle = color;
  context.strokeStyle = haloColor;
  lines.forEach((line, index) => {
    const y = (index - (lines.length - 1) / 2) * LINE_HEIGHT_POINTS;
    context.strokeText(line, 0, y);
    context.fillText(line, 0, y);
  });
}

function drawTown(context: SKRSContext2D, name: string): void {
  context.letterSpacing = '0px';
  context.textAlign = 'left';
  context.fillStyle = townLabel;
  context.strokeStyle = sea;
  context.beginPath();
  context.arc(0, 0, 2, 0, 2 * Math.PI);
  context.stroke();
  context.fill();
  context.strokeText(name, 6, 0);
  context.fillText(name, 6, 0);
}

export function drawNames(context: SKRSContext2D, tile: TileAddress): void {
  // The app enlarges this zoom outside downloaded regions, where text would be huge and blurred.
  if (tile.z === OVERVIEW_MAX_ZOOM) return;
  context.font = `11px ${fontFamilies.regular}`;
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 2.5;
  for (const name of FEATURE_NAMES.filter(({ minZoom }) => minZoom <= tile.z)) {
    drawAtCoordinate(context, tile, name, () => drawFeatureName(context, name));
  }
  if (tile.z !== TILE_TOWN_ZOOM) return;
  for (const town of TILE_TOWNS) {
    drawAtCoordinate(context, tile, town, () => drawTown(context, town.name));
  }
}
