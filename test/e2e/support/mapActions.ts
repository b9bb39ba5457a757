import { expect, type Page } from '@playwright/test';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { projectToViewport, TILE_POINTS } from '@ptarmigan/domain/map/camera';
import { PLACE_ZOOM } from '@ptarmigan/domain/map/mapTarget';
import {
  formatTilePath,
  projectCoordinate,
  unprojectPoint,
  type TileAddress,
} from '@ptarmigan/domain/map/tileGrid';
import sharp from 'sharp';

import type { TestBackend } from '@/test/support/testBackend';

// In the default base map, water has less red than this and land more.
const MAX_WATER_RED = 24;
const HIDE_OVERLAYS_CSS = '.leaflet-overlay-pane, .leaflet-marker-pane { display: none }';

type Surface = 'water' | 'land';

export function getMap(page: Page) {
  return page.getByRole('application', { name: 'Map' });
}

export function getMapLabel(page: Page, text: string) {
  return getMap(page).getByText(text, { exact: true });
}

export async function setPosition(page: Page, { lat, lon }: Coordinate, accuracy = 10) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
}

export function getPlacePath({ lat, lon }: Coordinate) {
  return `/map?lat=${lat}&lon=${lon}`;
}

async function getMapBox(page: Page) {
  await expect(getMap(page)).toBeVisible();
  return (await getMap(page).boundingBox())!;
}

/** `center` is the place that the map was opened at. */
export async function tapCoordinate(page: Page, coordinate: Coordinate, center: Coordinate) {
  const position = projectToViewport(
    coordinate,
    { center, zoom: PLACE_ZOOM },
    await getMapBox(page),
  );
  await getMap(page).tap({ position });
}

/** The tile that a link to `coordinate` shows, and that tile's centre. */
export function findPlaceTile(coordinate: Coordinate) {
  const point = projectCoordinate(coordinate, PLACE_ZOOM);
  const tile = { z: PLACE_ZOOM, x: Math.floor(point.x), y: Math.floor(point.y) };
  return { ...tile, center: unprojectPoint({ x: tile.x + 0.5, y: tile.y + 0.5 }, PLACE_ZOOM) };
}

/** One row of booleans for each point of a square image that is `sizePoints` wide. */
async function readSurfaceMask(png: Buffer, surface: Surface, sizePoints: number) {
  const reds = await sharp(png).resize(sizePoints).extractChannel('red').raw().toBuffer();
  const mask = Array.from(reds, (red) => (red < MAX_WATER_RED ? 'water' : 'land') === surface);
  return Array.from({ length: sizePoints }, (_, y) =>
    mask.slice(y * sizePoints, (y + 1) * sizePoints),
  );
}

function computeOverlap(left: boolean[], right: boolean[]) {
  const intersection = left.filter((isSet, index) => isSet && right[index]);
  const union = left.filter((isSet, index) => isSet || right[index]);
  return intersection.length / union.length;
}

/**
 * Compares the screen's pixels at the centre of the map with the server's copy of `tile`, and
 * returns the intersection over union of `surface` in the two. Needs a device scale factor of 2.
 */
export async function measureTileOverlap(
  page: Page,
  backend: TestBackend,
  tile: TileAddress,
  surface: Surface,
) {
  const box = await getMapBox(page);
  // Leaflet rounds a tile's position to whole points, so each offset of one point is tried.
  const offsets = [0, 1, 2];
  const clipSize = TILE_POINTS + 2;
  const clip = {
    x: Math.round(box.x + (box.width - clipSize) / 2),
    y: Math.round(box.y + (box.height - clipSize) / 2),
    width: clipSize,
    height: clipSize,
  };
  const screenRows = await readSurfaceMask(
    await page.screenshot({ clip, style: HIDE_OVERLAYS_CSS }),
    surface,
    clipSize,
  );
  const response = await backend.apiServer.inject(`/tiles/${formatTilePath(tile)}`);
  const tileMask = (await readSurfaceMask(response.rawPayload, surface, TILE_POINTS)).flat();
  const cropScreen = (x: number, y: number) =>
    screenRows.slice(y, y + TILE_POINTS).flatMap((row) => row.slice(x, x + TILE_POINTS));
  return Math.max(
    ...offsets.flatMap((x) => offsets.map((y) => computeOverlap(cropScreen(x, y), tileMask))),
  );
}
